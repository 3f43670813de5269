import { limits } from '@pleat/core/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PieceForm } from '../../hooks/usePieceForm.ts';
import CurrencyRow from '../common/CurrencyRow.tsx';
import InputRow from '../common/InputRow.tsx';
import Section from '../common/Section.tsx';
import TextField from '../common/TextField.tsx';
import BrandSuggestions from './BrandSuggestions.tsx';
import PurchaseMonthRow from './PurchaseMonthRow.tsx';

type Props = { form: PieceForm };

const PiecePurchase = ({ form: { draft, change, errors } }: Props): ReactElement => {
  const { t } = useTranslation(['closet', 'common']);
  const placeholder = t('common:notSet');
  return (
    <Section title={t('section.purchase')}>
      <View>
        <InputRow
          label={t('field.brand')}
          placeholder={placeholder}
          maxLength={limits.nameLength}
          value={draft.brand ?? ''}
          onChangeText={(brand) => change({ brand: brand || null })}
          error={errors.brand?.message}
        />
        {!!draft.brand && <BrandSuggestions typed={draft.brand} onChoose={(brand) => change({ brand })} />}
        <InputRow
          label={t('field.size')}
          placeholder={placeholder}
          maxLength={20}
          value={draft.size ?? ''}
          onChangeText={(size) => change({ size: size || null })}
          error={errors.size?.message}
        />
        <InputRow
          label={t('field.price')}
          placeholder={placeholder}
          inputMode="decimal"
          maxLength={30}
          value={draft.price ?? ''}
          onChangeText={(price) => change({ price: price || null })}
          error={errors.price?.message}
        />
        <CurrencyRow value={draft.currency} onChange={(currency) => change({ currency })} />
        <PurchaseMonthRow value={draft.purchaseMonth} onChange={(purchaseMonth) => change({ purchaseMonth })} />
      </View>
      <TextField
        multiline
        label={t('field.notes')}
        maxLength={limits.notesLength}
        value={draft.notes}
        onChangeText={(notes) => change({ notes })}
        error={errors.notes?.message}
      />
    </Section>
  );
};

export default PiecePurchase;

import { conditions } from '@pleat/core/vocabulary/terms';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Shopping } from '../../hooks/useShopping.ts';
import { useTerms } from '../../hooks/useTerms.ts';
import PieceStrip from '../closet/PieceStrip.tsx';
import ChipGroup from '../common/ChipGroup.tsx';
import DetailRow from '../common/DetailRow.tsx';
import TextField from '../common/TextField.tsx';
import PiecesSheet from '../plan/PiecesSheet.tsx';

type Props = { shopping: Shopping };

const goals = ['full', 'finish'] as const;

const ShoppingForm = ({ shopping: { currency, wish, changeWish, base, budgetError } }: Props): ReactElement => {
  const { t } = useTranslation(['shop', 'stylist']);
  const terms = useTerms();
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <TextField
        label={t('form.budget', { currency })}
        placeholder={t('form.budgetExample')}
        inputMode="decimal"
        returnKeyType="done"
        maxLength={30}
        value={wish.budget}
        onChangeText={(budget) => changeWish({ budget })}
        error={budgetError}
      />
      <ChipGroup
        label={t('form.goal')}
        options={goals.map((value) => ({ value, label: t(`form.${value}`) }))}
        value={base.length > 0 ? 'finish' : 'full'}
        onChange={(goal) => (goal === 'finish' ? setChoosing(true) : changeWish({ basePieceIds: [] }))}
      />
      {base.length > 0 && (
        <View>
          <DetailRow
            label={t('form.base')}
            value={t('form.pieces', { count: base.length })}
            onPress={() => setChoosing(true)}
          />
          <PieceStrip pieces={base} onPress={() => setChoosing(true)} />
        </View>
      )}
      <ChipGroup
        label={t('form.occasion')}
        options={terms.occasions}
        value={wish.occasion}
        onChange={(occasion) => changeWish({ occasion })}
      />
      <ChipGroup
        label={t('form.conditions')}
        options={conditions.map((value) => ({ value, label: t(`stylist:conditions.${value}`) }))}
        value={wish.conditions ?? null}
        onChange={(chosen) => changeWish({ conditions: chosen })}
        onClear={() => changeWish({ conditions: null })}
      />
      {choosing && (
        <PiecesSheet
          title={t('form.base')}
          startWith={wish.basePieceIds}
          onChange={(basePieceIds) => changeWish({ basePieceIds })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};

export default ShoppingForm;

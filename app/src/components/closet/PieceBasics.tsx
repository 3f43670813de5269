import { limits } from '@pleat/core/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PieceForm } from '../../hooks/usePieceForm.ts';
import { useTerms } from '../../hooks/useTerms.ts';
import ChipGroup from '../common/ChipGroup.tsx';
import ChoicesRow from '../common/ChoicesRow.tsx';
import FieldError from '../common/FieldError.tsx';
import InputRow from '../common/InputRow.tsx';
import KindRow from './KindRow.tsx';

type Props = { form: PieceForm };

/** What a piece is: enough to add it. */
const PieceBasics = ({ form: { draft, change, errors } }: Props): ReactElement => {
  const { t } = useTranslation('closet');
  const terms = useTerms();
  return (
    <>
      <View>
        <InputRow
          label={t('field.name')}
          placeholder={t('form.nameExample')}
          maxLength={limits.nameLength}
          value={draft.name}
          onChangeText={(name) => change({ name })}
          error={errors.name && t('form.needsName')}
        />
        <KindRow category={draft.category} subcategory={draft.subcategory} onChange={change} />
        <FieldError message={errors.category && t('form.needsCategory')} />
        <ChoicesRow
          label={t('field.colors')}
          options={terms.colors}
          value={draft.colors}
          onChange={(colors) => change({ colors })}
        />
      </View>
      <ChipGroup
        multiple
        scroll
        label={t('field.seasons')}
        options={terms.seasons}
        value={draft.seasons}
        onChange={(seasons) => change({ seasons })}
      />
    </>
  );
};

export default PieceBasics;

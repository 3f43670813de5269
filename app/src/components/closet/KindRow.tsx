import { knownSubcategory, subcategoriesOf } from '@pleat/core/vocabulary/subcategories';
import type { Category } from '@pleat/core/vocabulary/terms';
import { compact, uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTerms } from '../../hooks/useTerms.ts';
import Button from '../common/Button.tsx';
import DetailRow from '../common/DetailRow.tsx';
import InputRow from '../common/InputRow.tsx';
import PickerList from '../common/PickerList.tsx';
import PickerSheet from '../common/PickerSheet.tsx';

type Kind = { category: Category | null; subcategory: string | null };

type Props = Kind & { onChange: (kind: Kind) => void };

/** Category and subcategory, from the lists or, for the subcategory, in the member's own words. */
const KindRow = ({ category, subcategory, onChange }: Props): ReactElement => {
  const { t } = useTranslation(['closet', 'terms', 'common']);
  const terms = useTerms();
  const [ownWords, setOwnWords] = useState<string | null>(null);
  const listed = category ?? 'top';
  const value = category
    ? uniq(compact([t(`terms:category.${category}`), subcategory && terms.subcategoryLabel(subcategory)])).join(' / ')
    : t('form.choose');

  const choose = (kind: Kind, typed = ''): void => {
    setOwnWords(typed);
    onChange(kind);
  };

  const finish = (chosen: string | null): void => {
    onChange({ category: listed, subcategory: chosen });
    setOwnWords(null);
  };

  const footer = (
    <>
      <InputRow
        label={t('form.ownKind')}
        placeholder={t('form.ownKindExample')}
        maxLength={40}
        value={ownWords ?? ''}
        onChangeText={(typed) =>
          choose({ category: listed, subcategory: knownSubcategory(typed) ?? (typed.trim() || null) }, typed)
        }
      />
      <Button label={t('common:done')} onPress={() => finish(subcategory)} />
    </>
  );

  return (
    <>
      <DetailRow
        label={t('field.category')}
        value={value}
        onPress={() => setOwnWords(knownSubcategory(subcategory) ? '' : (subcategory ?? ''))}
      />
      {ownWords !== null && (
        <PickerSheet title={t('field.category')} onClose={() => setOwnWords(null)} footer={footer}>
          <PickerList
            label={t('field.category')}
            options={terms.categories}
            value={listed}
            onChange={(chosen) =>
              choose({ category: chosen, subcategory: ownWords || chosen === category ? subcategory : null }, ownWords)
            }
          />
          <PickerList
            key={listed}
            shaded
            label={t('field.subcategory')}
            options={subcategoriesOf(listed).map((kind) => ({ value: kind, label: terms.subcategoryLabel(kind) }))}
            value={subcategory}
            onChange={finish}
          />
        </PickerSheet>
      )}
    </>
  );
};

export default KindRow;

import type { FeedQuery } from '@pleat/core/api/explore';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTerms } from '../../hooks/useTerms.ts';
import Chip from '../common/Chip.tsx';
import ChipGroup from '../common/ChipGroup.tsx';
import Sheet from '../common/Sheet.tsx';
import Strip from '../common/Strip.tsx';

export type FeedFilter = Pick<FeedQuery, 'style' | 'wear'>;

type Props = { value: FeedFilter; onChange: (value: FeedFilter) => void };

const FeedFilters = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation(['explore', 'terms']);
  const terms = useTerms();
  const [choosingWear, setChoosingWear] = useState(false);

  const chooseWear = (wear: FeedFilter['wear'] | 'any'): void => {
    setChoosingWear(false);
    onChange({ ...value, wear: wear === 'any' ? undefined : wear });
  };

  return (
    <>
      <Strip role="group" label={t('filters.label')}>
        <Chip
          label={value.wear ? t(`terms:wear.${value.wear}`) : t('filters.anyWear')}
          selected={!!value.wear}
          trailingIcon="chevron-down"
          onPress={() => setChoosingWear(true)}
        />
        {terms.styleTags.map(({ value: style, label }) => (
          <Chip
            key={style}
            role="checkbox"
            label={label}
            selected={style === value.style}
            onPress={() => onChange({ ...value, style: style === value.style ? undefined : style })}
          />
        ))}
      </Strip>
      {choosingWear && (
        <Sheet title={t('filters.wear')} onClose={() => setChoosingWear(false)}>
          <ChipGroup
            hideLabel
            label={t('filters.wear')}
            options={[{ value: 'any' as const, label: t('filters.anyWear') }, ...terms.wearPreferences]}
            value={value.wear ?? 'any'}
            onChange={chooseWear}
            onClear={() => setChoosingWear(false)}
          />
        </Sheet>
      )}
    </>
  );
};

export default FeedFilters;

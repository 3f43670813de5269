import type { DayLook } from '@pleat/core/plan/looks';
import { canMark } from '@pleat/core/wear/marks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlanActions } from '../../hooks/usePlanActions.ts';
import { useToday } from '../../hooks/useToday.ts';
import AppText from '../common/AppText.tsx';
import ChipGroup from '../common/ChipGroup.tsx';
import LookPicker from './LookPicker.tsx';

type Props = { look: DayLook };

const marks = ['worn', 'changed', 'skipped'] as const;

/** Tapping the chosen mark again undoes it. */
const MarkChips = ({ look: { entry, pieceIds } }: Props): ReactElement => {
  const { t } = useTranslation('calendar');
  const { mark, markChanged } = usePlanActions();
  const markable = canMark(entry.date, useToday());
  const [asking, setAsking] = useState(false);

  return (
    <View>
      <ChipGroup
        hideLabel
        label={t('entry.marks')}
        options={marks
          .filter((value) => value !== 'worn' || pieceIds.length > 0)
          .map((value) => ({ value, label: t(`status.${value}`) }))}
        value={entry.status === 'planned' ? null : entry.status}
        disabled={!markable}
        onChange={(status) => (status === 'changed' ? setAsking(true) : void mark(entry, status))}
        onClear={() => void mark(entry, 'planned')}
      />
      {!markable && (
        <AppText variant="caption" tone="secondary">
          {t('entry.notYet')}
        </AppText>
      )}
      {asking && (
        <LookPicker
          title={t('pick.instead')}
          startWith={pieceIds}
          onChange={(worn) => markChanged(entry, worn)}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
};

export default MarkChips;

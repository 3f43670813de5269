import type { DayLook } from '@pleat/core/plan/looks';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { statusOf } from '../components/plan/lookStatus.ts';

/** A day as a screen reader says it: "Friday 12 March 2027: Work, Worn; Date, Planned". */
export const useDaySummary = (): ((day: string, looks: DayLook[]) => string) => {
  const { t } = useTranslation(['calendar', 'common', 'terms']);
  const describe = (look: DayLook): string =>
    `${t(`terms:occasion.${look.entry.occasion}`)}, ${t(`status.${statusOf(look)}`)}`;
  return (day, looks) =>
    t('day.summary', {
      day: dayjs(day).format(t('common:day.spoken')),
      looks: looks.map(describe).join('; ') || t('day.free'),
    });
};

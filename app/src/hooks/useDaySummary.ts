import type { DayLook } from '@pleat/core/plan/looks';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { statusOf } from '../components/plan/lookStatus.ts';
import { useTripOn } from './useTripOn.ts';

/** A day as a screen reader says it: "Friday 12 March 2027: Work, Worn; Date, Planned". */
export const useDaySummary = (): ((day: string, looks: DayLook[]) => string) => {
  const { t } = useTranslation(['calendar', 'common', 'terms']);
  const tripOn = useTripOn();
  return (day, looks) => {
    const trip = tripOn(day);
    const parts = looks.map(
      (look) => `${t(`terms:occasion.${look.entry.occasion}`)}, ${t(`status.${statusOf(look)}`)}`,
    );
    if (trip) parts.unshift(t('day.trip', { name: trip.name }));
    return t('day.summary', {
      day: dayjs(day).format(t('common:day.spoken')),
      looks: parts.join('; ') || t('day.free'),
    });
  };
};

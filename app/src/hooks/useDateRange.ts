import type { TripDates } from '@pleat/core/trips/days';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

/** "12 Mar – 16 Mar 2027". */
export const useDateRange = (): ((days: TripDates) => string) => {
  const { t } = useTranslation(['calendar', 'common']);
  return ({ startDate, endDate }) => {
    const to = dayjs(endDate).format(t('common:day.formatWithYear'));
    return startDate === endDate ? to : t('week.range', { from: dayjs(startDate).format(t('week.from')), to });
  };
};

import { daysBetween } from '@pleat/core/dates';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useToday } from './useToday.ts';

/** Words a day as people do: "Today", "Fri 12 Mar", or with its year when that is another. */
export const useDayLabel = (): ((day: string) => string) => {
  const { t } = useTranslation();
  const today = useToday();
  return (day) => {
    const near = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today, day) + 1];
    if (near) return t(`day.${near}`);
    return dayjs(day).format(t(dayjs(day).isSame(today, 'year') ? 'day.format' : 'day.formatWithYear'));
  };
};

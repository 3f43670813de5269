import { isTimeZone } from '@pleat/core/dates';
import { isCurrency } from '@pleat/core/money/currency';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { LocaleHints } from './Device.ts';

export const localeHints = (): LocaleHints => {
  const [{ currencyCode, temperatureUnit }] = getLocales();
  const [{ timeZone, firstWeekday }] = getCalendars();
  return {
    currency: currencyCode && isCurrency(currencyCode) ? currencyCode : null,
    // A phone may name its zone "GMT+1", which the server would refuse.
    timeZone: timeZone && isTimeZone(timeZone) ? timeZone : null,
    temperatureUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    weekStart: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
};

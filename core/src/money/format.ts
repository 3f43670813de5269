import { currencyDigits } from './currency.ts';

/** For display only: amounts have at most 12 whole digits, which a double holds exactly to the cent. */
export const formatMoney = (amount: string, currency: string, locale?: string): string => {
  const digits = currencyDigits(currency);
  return Number(amount).toLocaleString(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
};

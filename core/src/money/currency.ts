import { data } from 'currency-codes';

// Intl disagrees with ISO 4217 on the digits of 16 currencies, and differs between phones.
const digitsByCode = new Map(data.map((entry) => [entry.code, entry.digits]));

export const currencies: { code: string; name: string }[] = data.map(({ code, currency }) => ({
  code,
  name: currency,
}));

export const isCurrency = (code: string): boolean => digitsByCode.has(code);

export const currencyDigits = (code: string): number => digitsByCode.get(code) ?? 2;

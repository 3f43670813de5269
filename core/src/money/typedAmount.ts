import Big from 'big.js';
import { currencyDigits, isCurrency } from './currency.ts';

export type TypedAmount =
  | { kind: 'amount'; amount: string }
  | { kind: 'ambiguous'; readings: [string, string] }
  | { kind: 'otherCurrency' | 'tooManyDecimals' | 'invalid' };

const currenciesBySign: Record<string, string[]> = {
  '€': ['EUR'],
  '£': ['GBP', 'EGP', 'GIP', 'FKP', 'SHP'],
  '¥': ['JPY', 'CNY'],
  '₹': ['INR'],
  '₩': ['KRW'],
};

const namesOtherCurrency = (sign: string, currency: string): boolean => {
  if (isCurrency(sign)) return sign !== currency;
  if (sign === '$') return Object.values(currenciesBySign).flat().includes(currency);
  return currenciesBySign[sign]?.includes(currency) === false;
};

/** A number between an optional currency sign or code on either side. */
const shape =
  /^(\p{Sc}|\p{L}{0,2}\$|\p{L}{2,3}\.?|R)?\s*([.,]?\d[\d.,'’ ]*?)(?:[.,]-)?\s*(\p{Sc}|\p{L}{2,3}\.?|円|元)?$/u;

/** The value if `point` is the decimal mark and any other mark groups the digits, in thousands or lakhs. */
const readWith = (number: string, point: '.' | ','): Big | null => {
  const [whole = '', fraction = '', ...rest] = number.split(point);
  const wellGrouped = /^(\d*|[1-9]\d{0,2}(\D)(\d{2,3}\2)*\d{3})$/.test(whole);
  if (rest.length > 0 || !wellGrouped || /\D/.test(fraction)) return null;
  return new Big(`0${whole.replace(/\D/g, '')}.${fraction}0`);
};

/** Reads a price as people type it: `19.9`, `19,90`, `1 299,00`, `$1,299.00`. */
export const readTypedAmount = (typed: string, currency: string): TypedAmount => {
  const [, before, number, after] = shape.exec(typed.normalize('NFKC').trim()) ?? [];
  if (!number) return { kind: 'invalid' };
  if ([before, after].some((sign) => sign && namesOtherCurrency(sign.toUpperCase(), currency)))
    return { kind: 'otherCurrency' };

  const digits = currencyDigits(currency);
  const [larger, smaller] = [readWith(number, '.'), readWith(number, ',')]
    .filter((value) => value !== null)
    .sort((a, b) => b.cmp(a));
  if (!larger || larger.gte(1e12)) return { kind: 'invalid' };
  // "1,299" may be a thousand or a slipped decimal. Only a currency without decimals settles it.
  if (smaller && !smaller.eq(larger) && digits > 0)
    return { kind: 'ambiguous', readings: [larger.toFixed(), smaller.toFixed(digits)] };
  return larger.round(digits).eq(larger)
    ? { kind: 'amount', amount: larger.toFixed(digits) }
    : { kind: 'tooManyDecimals' };
};

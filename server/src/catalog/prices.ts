import { LRUCache } from 'lru-cache';
import { currencyDigits, isCurrency } from '@pleat/core/money/currency';
import { readTypedAmount } from '@pleat/core/money/typedAmount';
import type { Variant } from './formats/format.ts';
import { FeedError } from './reading/feedError.ts';

export type DecimalMark = '.' | ',';
export type PriceOptions = { currency?: string; decimalMark?: DecimalMark };

/** `currency` is '' where neither the file nor the operator names one. */
export type Price = { amount: string; currency: string };
type Reading = Price | 'none' | 'unreadable';

export type PriceReader = {
  /** What a variant costs today. */
  read: (variant: Variant, line: number) => Reading;
  /** After the last row: the mark to read the file again with, if prices such as `1,299` were left open. */
  settle: () => DecimalMark | undefined;
};

const soleCurrencies = Object.entries({ '€': 'EUR', '£': 'GBP', '₹': 'INR', '₩': 'KRW' });

const signIn = (text: string): string | undefined => soleCurrencies.find(([sign]) => text.includes(sign))?.[1];

const codeIn = (text: string): string | undefined =>
  text
    .toUpperCase()
    .match(/[A-Z]{3}/g)
    ?.find(isCurrency);

/** A program that kept the price in a double may write `1.3E+02`, or `19.990000000000002`. Fifteen digits of that are real. */
const withoutNoise = (text: string): string =>
  /^\d+(\.\d{10,}|(\.\d+)?e[+-]\d+)$/i.test(text) ? String(Number(Number(text).toPrecision(15))) : text;

/** Nobody writes `$2,030` for two dollars, or dinars without their three decimals. */
const customaryMark = (text: string, currency: string): DecimalMark | undefined =>
  /^[$£]\d+,/.test(text) || (currencyDigits(currency) === 3 && text.includes('.')) ? '.' : undefined;

/** Drops a mark that groups digits, or adds a fourth decimal, which no group has. */
const spelledOut = (text: string, decimalMark: DecimalMark): string =>
  text.replace(/([.,])(\d{3})/, (whole, mark: string, digits: string) => (mark === decimalMark ? `${whole}0` : digits));

export const createPriceReader = (options: PriceOptions): PriceReader => {
  const decimalMarks = new Set<string>();
  const doubts = new Map<DecimalMark, FeedError>();

  const parse = (text: string, column: string, line: number): Reading => {
    if (!/\d/.test(text)) return 'none';
    const named = codeIn(text) ?? codeIn(column) ?? signIn(column);
    if (column && !named) throw new FeedError(`The currency "${column}" is not an ISO 4217 code, such as EUR.`, line);
    const currency = named ?? options.currency ?? signIn(text) ?? '';
    const typed = readTypedAmount(text, currency);
    if (typed.kind === 'otherCurrency') {
      if (!currency) throw new FeedError(`The price "${text}" fits several currencies. Give --currency.`, line);
      throw new FeedError(`The price "${text}" is not in ${currency}. Check the currency.`, line);
    }
    if (typed.kind === 'ambiguous') {
      const mark = options.decimalMark ?? customaryMark(text, currency);
      if (mark) return parse(spelledOut(text, mark), column, line);
      const markIfThousands = /\d,\d/.test(text) ? '.' : ',';
      const question = `The price "${text}" is ambiguous: ${typed.readings.join(' or ')}? Give --decimal-mark "." or ",".`;
      if (!doubts.has(markIfThousands)) doubts.set(markIfThousands, new FeedError(question, line));
    }
    if (typed.kind !== 'amount') return 'unreadable';
    const [, mark] = /\d([.,])\d\d?\D*$/.exec(text) ?? [];
    if (mark) decimalMarks.add(mark);
    return { amount: typed.amount, currency };
  };

  // A catalogue has few distinct prices.
  const known = new LRUCache<string, Reading>({ max: 20_000 });
  const readText = (text: string, column: string, line: number): Reading => {
    if (text.length + column.length > 40) return 'unreadable';
    // Joining copies the text. A slice would keep its whole piece of the file in memory.
    const key = [text, column].join('\n');
    let reading = known.get(key);
    if (!reading)
      known.set(key, (reading = parse(withoutNoise(text.normalize('NFKC')), column.normalize('NFKC'), line)));
    return reading;
  };

  return {
    read: ({ price, salePrice, currency = '' }, line) => {
      const regular = readText(price, currency, line);
      if (!salePrice) return regular;
      const sale = readText(salePrice, typeof regular === 'string' ? currency : regular.currency, line);
      if (typeof sale === 'string') return sale === 'none' ? regular : sale;
      // Many feeds write a sale price of zero for no sale, and no shop charges one that is above the regular price.
      const ceiling = (typeof regular !== 'string' && Number(regular.amount)) || Infinity;
      return Number(sale.amount) > 0 && Number(sale.amount) < ceiling ? sale : regular;
    },
    settle: () => {
      for (const [mark, doubt] of doubts) if (decimalMarks.size > 1 || !decimalMarks.has(mark)) throw doubt;
      return [...doubts.keys()][0];
    },
  };
};

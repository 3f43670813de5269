import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTypedAmount } from './typedAmount.ts';

test.each([
  ['19.9', 'USD', '19.90'],
  ['19,90', 'EUR', '19.90'],
  ['1 299,00', 'EUR', '1299.00'],
  ['$1,299.00', 'USD', '1299.00'],
  ['1.299,00 €', 'EUR', '1299.00'],
  ["CHF 1'299.-", 'CHF', '1299.00'],
  ['5,000', 'JPY', '5000'],
  ['1,29,999', 'INR', '129999.00'],
  ['.5', 'USD', '0.50'],
  ['19.', 'USD', '19.00'],
  ['１２', 'USD', '12.00'],
  ['0', 'USD', '0.00'],
])('%s in %s is exactly %s', (typed, currency, amount) => {
  expect(readTypedAmount(typed, currency)).toEqual({ kind: 'amount', amount });
});

test('an amount with two readings is asked about', () => {
  expect(readTypedAmount('1,299', 'EUR')).toEqual({ kind: 'ambiguous', readings: ['1299', '1.30'] });
});

test.each([
  ['-5', 'USD', 'invalid'],
  ['abc', 'USD', 'invalid'],
  ['1.2.3', 'USD', 'invalid'],
  ['2k', 'USD', 'invalid'],
  ['1e5', 'USD', 'invalid'],
  ['19.9', 'JPY', 'tooManyDecimals'],
  ['€20', 'USD', 'otherCurrency'],
  ['20 gbp', 'USD', 'otherCurrency'],
  ['$20', 'EUR', 'otherCurrency'],
])('%s in %s is refused as %s', (typed, currency, kind) => {
  expect(readTypedAmount(typed, currency)).toEqual({ kind });
});

test('a price written in any locale reads back exactly', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR');
  fc.assert(
    fc.property(fc.nat(), locales, (cents, locale) => {
      const typed = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
      expect(readTypedAmount(typed, 'EUR')).toEqual({ kind: 'amount', amount: (cents / 100).toFixed(2) });
    }),
    { seed: 1 },
  );
});

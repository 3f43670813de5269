import { currencyDigits } from '@pleat/core/money/currency';
import { type Outcome, refusalOf } from './importFeed.ts';
import { skipReasons } from './listing.ts';

export type Summary = { products: number; lowestPriceSum: string | null; imported: number; skipped: number };

const withDigits = ([currency, amount]: [string, string]): string => {
  const [whole, fraction = ''] = amount.split('.');
  return [whole, fraction.padEnd(currencyDigits(currency), '0')].filter(Boolean).join('.');
};

/** Different currencies are never added, so a file with several has no one sum. */
export const summaryOf = ({ products, imported, lowestPriceSums }: Outcome): Summary => {
  const [sum = '0.00', ...others] = [...lowestPriceSums].map(withDigits);
  return { products, lowestPriceSum: others.length > 0 ? null : sum, imported, skipped: products - imported };
};

const figure = (count: number): string => count.toLocaleString('en');

export const reportOf = (outcome: Outcome): string[] => {
  const { format, products, inStock, imported, lowestPriceSums, skipped, changes } = outcome;
  const sums = [...lowestPriceSums].map((sum) => `${withDigits(sum)} ${sum[0]}`.trim()).sort();
  const reasons = [...skipped].sort(([, a], [, b]) => b.count - a.count || a.line - b.line);
  const refusal = refusalOf(outcome);
  return [
    `Format: ${format}`,
    `Products: ${figure(products)}, of which ${figure(inStock)} in stock`,
    `Sum of their lowest prices: ${sums.join(', ') || 'none'}`,
    changes
      ? `Imported: ${figure(imported)}, of which ${figure(changes.written)} new or changed`
      : `Would be imported: ${figure(imported)} (a dry run changes nothing)`,
    ...(changes ? [`No longer offered: ${figure(changes.withdrawn)}`] : []),
    `Skipped: ${figure(products - imported)}`,
    ...reasons.map(
      ([reason, { count, line, title }]) =>
        `  ${figure(count)} ${skipReasons[reason]}, first on line ${line}${title && `: ${title}`}`,
    ),
    ...(refusal ? [`An import would refuse this file. ${refusal.message}`] : []),
    JSON.stringify(summaryOf(outcome)),
  ];
};

/** Prints each tenth of a step to standard error, which leaves standard output to the report. */
export const progressOf = (step: string): ((fraction: number) => void) => {
  let shown = 0;
  return (fraction) => {
    const tenths = Math.floor(fraction * 10);
    if (tenths !== shown) console.error(`${step}: ${tenths * 10}%`);
    shown = tenths;
  };
};

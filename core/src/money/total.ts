import Big from 'big.js';

/** The exact sum of amounts in one currency. */
export const totalOf = (amounts: string[]): string =>
  amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed();

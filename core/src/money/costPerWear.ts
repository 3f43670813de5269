import Big from 'big.js';
import type { Piece } from '../records/piece.ts';
import { currencyDigits } from './currency.ts';

/** Price over wears, counting at least one, in the piece's own currency. A piece without a price has none. */
export const costPerWear = ({
  price,
  currency,
  wearCount,
}: Pick<Piece, 'price' | 'currency' | 'wearCount'>): string | null =>
  price === null ? null : new Big(price).div(Math.max(wearCount, 1)).toFixed(currencyDigits(currency));

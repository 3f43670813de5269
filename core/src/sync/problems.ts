import Big from 'big.js';
import { latestDayOnEarth } from '../dates.ts';
import { limits } from '../limits.ts';
import { currencyDigits } from '../money/currency.ts';
import type { PieceFields } from '../records/piece.ts';
import type { PlanEntry } from '../records/planEntry.ts';
import { lengthOf, type TripDates } from '../trips/days.ts';
import { canMark } from '../wear/marks.ts';

export type Problem = { code: string; field: string; message: string };

export const priceProblem = ({ price, currency }: Pick<PieceFields, 'price' | 'currency'>): Problem | undefined => {
  const digits = currencyDigits(currency);
  if (price === null || Big(price).round(digits).eq(price)) return undefined;
  const allowed = digits === 0 ? 'no' : `at most ${digits}`;
  return { code: 'price_digits', field: 'price', message: `A price in ${currency} has ${allowed} decimal places.` };
};

export const planProblem = (entry: PlanEntry, now: Date): Problem | undefined => {
  if (entry.tripEventId !== null && entry.tripEventId !== entry.id) {
    return { code: 'trip_entry_id', field: 'tripEventId', message: "A trip event's entry must have the event's id." };
  }
  if (entry.outfitId === null && entry.pieceIds.length === 0) {
    return { code: 'nothing_planned', field: 'outfitId', message: 'Choose an outfit or some pieces for this day.' };
  }
  if (entry.status !== 'planned' && !canMark(entry.date, latestDayOnEarth(now))) {
    return { code: 'future_day', field: 'date', message: 'Only today or a past day can be marked.' };
  }
  if (entry.status === 'changed' && entry.changedToOutfitId === null && entry.wornPieceIds.length === 0) {
    return { code: 'nothing_worn', field: 'changedToOutfitId', message: 'Choose what you wore instead.' };
  }
  return undefined;
};

export const tripProblem = (trip: TripDates): Problem | undefined => {
  if (trip.endDate < trip.startDate) {
    return { code: 'ends_before_start', field: 'endDate', message: 'A trip cannot end before it starts.' };
  }
  if (lengthOf(trip) > limits.tripDays) {
    return { code: 'limit_reached', field: 'endDate', message: `A trip can last up to ${limits.tripDays} days.` };
  }
  return undefined;
};

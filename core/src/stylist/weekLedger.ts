import { sumBy, uniq } from 'es-toolkit';
import { daysBetween } from '../dates.ts';
import { isDirtiedByWear } from '../wear/pieceWear.ts';
import type { Garment } from './garment.ts';
import { weeklyCap } from './rules.ts';
import { shareOfLook } from './scorer.ts';

export type Wearing = { date: string; look: readonly Garment[] };

/** The days of a week on which each piece is worn. */
export type Ledger = ReadonlyMap<Garment, string[]>;

export const ledgerOf = (wearings: readonly Wearing[]): Ledger => {
  const ledger = new Map<Garment, string[]>();
  for (const { date, look } of wearings) {
    for (const garment of look) ledger.set(garment, uniq([...(ledger.get(garment) ?? []), date]));
  }
  return ledger;
};

export const daysLeft = (ledger: Ledger, garment: Garment): number =>
  Math.max(0, weeklyCap(garment.category) - (ledger.get(garment)?.length ?? 0));

export const isWithinCap = (ledger: Ledger, garment: Garment, date: string): boolean =>
  daysLeft(ledger, garment) > 0 || (ledger.get(garment)?.includes(date) ?? false);

export const isDirtyAfter = ({ category, piece }: Garment, wears: number): boolean =>
  isDirtiedByWear(category) && wears >= (piece.wearsPerWash ?? 1);

/** The points lost by wearing a piece on this day too. A wash costs most, and more with only a night to do it in. */
export const repeatCost = (ledger: Ledger, garment: Garment, date: string): number => {
  const days = ledger.get(garment);
  if (!days) return 0;
  if (!isDirtyAfter(garment, days.length)) return (isDirtiedByWear(garment.category) ? 0.5 : 0.12) * days.length;
  const isRushed = days.some((day) => Math.abs(daysBetween(day, date)) <= 1);
  return shareOfLook[garment.category] * (isRushed ? 2.8 : 2.2);
};

export const totalRepeatCost = (fixed: readonly Wearing[], wearings: readonly Wearing[]): number =>
  sumBy(wearings, ({ date, look }, index) => {
    const ledger = ledgerOf([...fixed, ...wearings.slice(0, index)]);
    return sumBy(look, (garment) => repeatCost(ledger, garment, date));
  });

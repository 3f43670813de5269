import { groupBy, memoize, sumBy } from 'es-toolkit';

import { isDirtiedByWear } from '../../wear/pieceWear.ts';
import type { Garment } from '../garment.ts';
import { PairMap } from '../pairMap.ts';
import { signaturePairs } from '../rules.ts';
import type { Stylist } from '../stylist.ts';

export type Rotation = {
  /** Positive for a piece that has rested longer than its rivals. */
  piece: (garment: Garment) => number;
  /** Negative for two pieces that would repeat a look worn or planned near the date. */
  pair: (a: Garment, b: Garment) => number;
};

const memoryDays = 35;

// Whole days, without the cost of a date library for each of thousands of pieces.
const dayNumber = (day: string): number => Date.parse(day) / 86_400_000;

/** A small nudge that differs from day to day, so that a member who never marks a wear still sees equals take turns. */
const luck = (id: string, day: number): number => {
  let hash = day;
  for (let i = 0; i < id.length; i++) hash = Math.imul(hash ^ id.charCodeAt(i), 0x9e3779b1);
  return (0.1 * hash) / 2 ** 31;
};

/** Pieces take turns with those that could do their job. The only scarf has no rival, so it is never rested. */
const rivalry = ({ category, spot, warmth, kind }: Garment): string => {
  if (isDirtiedByWear(category)) return 'clothes';
  return category === 'accessory' && (warmth >= 4 || kind === 'tie') ? spot : category;
};

export const rotationOn = (stylist: Stylist, date: string, eligibility: (garment: Garment) => number): Rotation => {
  const today = dayNumber(date);
  const nearness = (day: string): number => Math.max(0, 1 - Math.abs(today - dayNumber(day)) / memoryDays);

  const exposure = new Map<string, number>();
  const recentLooks = new PairMap();
  for (const { entry, usedIds } of stylist.calendar) {
    const near = nearness(entry.date);
    // What is planned for the day itself is what a new look would replace.
    if (near === 0 || (entry.date === date && entry.status === 'planned')) continue;
    for (const id of usedIds) exposure.set(id, (exposure.get(id) ?? 0) + near);
    for (const [a, b] of signaturePairs(stylist.garments(usedIds))) recentLooks.add(a.id, b.id);
  }

  const fatigue = memoize(({ id, piece }: Garment): number => {
    const seen = exposure.get(id) ?? (piece.lastWornOn ? nearness(piece.lastWornOn) : 0);
    return Math.min(1.5, 6 * seen) + 0.6 * Math.tanh(0.5 * seen) + Math.min(0.1, (piece.wearCount ?? 0) / 50);
  });

  const rivals = groupBy(stylist.wearable, rivalry);
  const fatigueAmong = memoize((group: string) => {
    const garments = rivals[group] ?? [];
    return {
      // Rested clothes gain nothing outright, or a cardigan would be added only for not having been worn.
      usual:
        group === 'clothes'
          ? 0
          : sumBy(garments, (garment) => eligibility(garment) * fatigue(garment)) / (sumBy(garments, eligibility) || 1),
      most: garments.reduce((most, garment) => Math.max(most, fatigue(garment)), 0),
    };
  });

  return {
    piece: (garment) => {
      const { usual, most } = fatigueAmong(rivalry(garment));
      const rest = usual - most + eligibility(garment) * (most - fatigue(garment));
      // Nobody minds the same coat two days running.
      return (garment.category === 'outerwear' ? 0.6 : 1) * rest + luck(garment.id, today);
    },
    pair: (a, b) => (recentLooks.has(a.id, b.id) ? -2 : 0),
  };
};

import { groupBy, mapValues, meanBy } from 'es-toolkit';
import type { Garment } from '../garment.ts';
import { PairMap } from '../pairMap.ts';
import { signaturePairs } from '../rules.ts';
import type { Stylist } from '../stylist.ts';

export type Rotation = {
  /** Positive for a piece that has rested longer than others of its category. */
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

export const rotationOn = (stylist: Stylist, date: string): Rotation => {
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

  const fatigue = ({ id, piece }: Garment): number =>
    1.3 * Math.tanh(0.7 * (exposure.get(id) ?? (piece.lastWornOn ? nearness(piece.lastWornOn) : 0))) +
    0.2 * Math.tanh((piece.wearCount ?? 0) / 10);
  // Measured against the category, or else a member who wears a bag daily would stop being offered one.
  const usual: Partial<Record<string, number>> = mapValues(
    groupBy(stylist.wearable, ({ category }) => category),
    (garments) => meanBy(garments, fatigue),
  );

  return {
    piece: (garment) => (usual[garment.category] ?? 0) - fatigue(garment) + luck(garment.id, today),
    pair: (a, b) => (recentLooks.has(a.id, b.id) ? -2 : 0),
  };
};

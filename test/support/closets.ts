import { range } from 'es-toolkit';
import type { Weather } from '@pleat/core/api/weather';
import { addDays } from '@pleat/core/dates';
import type { Feedback } from '@pleat/core/records/feedback';
import { planEntryDefaults, type PlanEntry } from '@pleat/core/records/planEntry';
import { profileDefaults } from '@pleat/core/records/profile';
import { createStylist } from '@pleat/core/stylist/stylist';
import type { StylePiece, StyleProfile, Wardrobe } from '@pleat/core/stylist/wardrobe';
import { subcategoriesOf } from '@pleat/core/vocabulary/subcategories';
import {
  colorNames,
  occasions,
  patterns,
  type Category,
  type ColorName,
  type Material,
} from '@pleat/core/vocabulary/terms';
import type { Random } from './random.ts';

export const monday = '2027-04-05';
export const hot: Weather = { high: 30, low: 21, rainChance: 0 };
export const mild: Weather = { high: 18, low: 14, rainChance: 0 };
export const cold: Weather = { high: 4, low: -2, rainChance: 10 };
export const wet: Weather = { high: 14, low: 9, rainChance: 80 };

type History = Partial<Omit<Wardrobe, 'profile'>> & { profile?: Partial<StyleProfile> };

export const stylistOf = (pieces: readonly StylePiece[], { profile, ...records }: History = {}) =>
  createStylist({
    pieces,
    outfits: [],
    plan: [],
    feedback: [],
    ...records,
    profile: { ...profileDefaults, ...profile },
  });

/** Pieces whose ids are their names, so that a look reads as a list of clothes. */
export const byName = (pieces: readonly Omit<StylePiece, 'id'>[]): StylePiece[] =>
  pieces.map((piece) => ({ ...piece, id: piece.name }));

/** Pieces as members add them by hand: a name and a category. */
export const closetOf = (names: Partial<Record<Category, string[]>>) =>
  byName(
    Object.entries(names).flatMap(([category, list]) => list.map((name) => ({ name, category: category as Category }))),
  );

export const changing = (pieces: StylePiece[], ids: string[], changes: Partial<StylePiece>) =>
  pieces.map((piece) => (ids.includes(piece.id) ? { ...piece, ...changes } : piece));

export const stampedOn = (date: string) => ({
  createdAt: `${date}T12:00:00.000Z`,
  updatedAt: `${date}T12:00:00.000Z`,
  deletedAt: null,
});

export const feedbackOn = (kind: Feedback['kind'], pieceIds: string[]) =>
  ({ id: pieceIds.join(), kind, pieceIds, ...stampedOn('2027-01-01') }) as Feedback;

export const entryOn = (date: string, status: PlanEntry['status'], pieceIds: string[]) =>
  ({
    ...planEntryDefaults,
    ...stampedOn(date),
    id: date,
    date,
    occasion: 'casual',
    status,
    pieceIds,
    wornPieceIds: status === 'worn' ? pieceIds : [],
  }) as PlanEntry;

const mix = Object.entries({ top: 6, bottom: 4, dress: 2, outerwear: 2, shoes: 3, bag: 1, accessory: 2 }).flatMap(
  ([category, share]) => range(share).map(() => category as Category),
);
const commonColors: ColorName[] = ['black', 'black', 'white', 'grey', 'navy', 'blue', 'beige', 'cream', 'brown'];
const cloths: (Material | null)[] = [null, null, null, 'cotton', 'cotton', 'wool', 'linen', 'silk', 'synthetic'];
const hides: (Material | null)[] = [null, null, 'leather', 'leather', 'suede', 'canvas'];

/** Any kind of piece in any colour, with categories and neutrals about as common as in a real closet. */
export const randomCloset = (random: Random, size: number): StylePiece[] =>
  range(size).map(() => {
    const category = random.pick(mix);
    const subcategory = random.pick(subcategoriesOf(category));
    const color = random.pick(random.chance(0.5) ? commonColors : colorNames);
    const material = random.pick(category === 'shoes' || category === 'bag' ? hides : cloths);
    const piece = { id: random.uuid(), name: [color, material, subcategory].filter(Boolean).join(' '), category };
    if (random.chance(0.15)) return piece;
    return {
      ...piece,
      subcategory,
      colors: [color],
      material,
      pattern: random.chance(0.2) ? random.pick(patterns) : null,
    };
  });

export const randomDay = (random: Random, date = monday) => {
  const high = random.between(-3, 33);
  const weather = {
    high,
    low: high - random.between(3, 14),
    rainChance: random.chance(0.25) ? random.between(60, 100) : random.between(0, 59),
  };
  return { date, occasion: random.pick(occasions), weather: random.chance(0.1) ? null : weather };
};

export const randomWeek = (random: Random) => range(7).map((day) => randomDay(random, addDays(monday, day)));

const tripOccasions = ['casual', 'casual', 'casual', 'casual', 'date', 'date', 'party', 'work', 'outdoors'] as const;

/** Two journeys and a mix of outings between them, three to every two days, in one climate. */
export const randomItinerary = (random: Random, count: number) => {
  const usualHigh = random.between(4, 30);
  const days = range(count).map(() => {
    const high = usualHigh + random.between(-3, 3);
    return { high, low: high - 8, rainChance: random.chance(0.2) ? 80 : 10 };
  });
  const events = range(count).map((index) => {
    const day = Math.floor(index / 1.5);
    const occasion = index === 0 || index === count - 1 ? ('travel' as const) : random.pick(tripOccasions);
    return { id: random.uuid(), date: addDays(monday, day), occasion, weather: days[day] ?? null };
  });
  return { lat: 40, events };
};

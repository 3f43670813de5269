import type { Weather } from '../api/weather.ts';
import type { Category } from '../vocabulary/terms.ts';
import { holds, type Garment } from './garment.ts';
import { pairsOf } from './pairMap.ts';
import type { StylePiece } from './wardrobe.ts';

export const isInCloset = (piece: StylePiece): boolean => !piece.deletedAt && !piece.archived;

export const isWearable = (piece: StylePiece): boolean => isInCloset(piece) && (piece.laundry ?? 'clean') === 'clean';

export const allowsOuterwear = (weather: Weather | null): boolean => !weather || weather.high <= 20;

export const prefersClosedShoes = (weather: Weather | null): boolean => !!weather && weather.rainChance >= 60;

/** On how many days of a week one piece may be worn. */
export const weeklyCap = (category: Category): number => (category === 'shoes' || category === 'bag' ? Infinity : 2);

/** How often a piece may be worn on a trip between washes. */
export const tripCap = (category: Category): number => {
  if (category === 'bottom') return 3;
  return category === 'top' || category === 'dress' ? 2 : Infinity;
};

export const isClothed = (look: readonly Garment[]): boolean =>
  holds(look, 'dress') || (holds(look, 'top') && holds(look, 'bottom'));

export const isComplete = (look: readonly Garment[]): boolean => isClothed(look) && holds(look, 'shoes');

const displaces = (a: Garment, b: Garment): boolean => {
  if (a.spot === 'dress') return b.spot === 'bottom' || (b.spot === 'top' && !a.marks.includes('bib'));
  return a.spot === 'outerwear' && b.spot === 'jacket' && a.kind !== 'coat' && a.kind !== 'trench coat';
};

/** Whether one person can have both on: one piece to a spot, and no bottom or shirt with a dress. */
export const canBeWornTogether = (a: Garment, b: Garment): boolean =>
  a.spot !== b.spot && !displaces(a, b) && !displaces(b, a);

const signs = (a: Garment, b: Garment): boolean =>
  (a.category === 'top' && b.category === 'bottom') || (a.category === 'dress' && b.category === 'shoes');

/** The pairs by which a look is recognised: with another bag or coat it is still the same look. */
export const signaturePairs = (look: readonly Garment[]): [Garment, Garment][] =>
  pairsOf(look).filter(([a, b]) => signs(a, b) || signs(b, a));

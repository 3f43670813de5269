import { clamp } from 'es-toolkit';
import { opinionOf, rate, type Opinions } from '../../vocabulary/marks.ts';
import type { Category } from '../../vocabulary/terms.ts';
import { coatBelow, coldBelow, hotFrom, type Climate } from '../climate.ts';
import { holds, type Garment } from '../garment.ts';

const any = Infinity;

/** The temperatures at which a piece is comfortable, for each warmth from 1 to 5. */
const comfort: Record<Category, [number, number][]> = {
  top: [
    [15, any],
    [3, 27],
    [-5, 21],
    [-any, 17],
    [-any, 12],
  ],
  bottom: [
    [20, any],
    [9, 30],
    [-any, 25],
    [-any, 17],
    [-any, 8],
  ],
  dress: [
    [20, any],
    [9, 31],
    [3, 22],
    [-any, 16],
    [-any, 10],
  ],
  outerwear: [
    [14, 25],
    [8, 21],
    [8, 20],
    [-5, 14],
    [-any, 10],
  ],
  shoes: [
    [19, any],
    [6, 31],
    [-3, 23],
    [-any, 17],
    [-any, 8],
  ],
  bag: [],
  accessory: [
    [19, any],
    [-any, any],
    [-any, 22],
    [-any, 11],
    [-any, 7],
  ],
};

const inRain: Partial<Record<Category, Opinions>> = {
  shoes: {
    ...rate(1.3, 'rubber', 'waterproof'),
    ...rate(0.4, 'boots', 'ankle boots', 'hiking boots'),
    ...rate(-2, 'suede', 'satin', 'velvet', 'espadrilles'),
    ...rate(-0.5, 'canvas', 'mesh', 'flats', 'fur'),
  },
  outerwear: { waterproof: 1.3, ...rate(0.9, 'trench coat', 'parka'), ...rate(-1, 'suede', 'fur'), denim: -0.4 },
  bottom: rate(-0.4, 'maxi skirt', 'suede', 'white', 'cream'),
  dress: rate(-0.3, 'maxi dress', 'suede'),
  bag: rate(-1, 'suede', 'straw'),
  accessory: { waterproof: 1.3, ...rate(-4, 'sunglasses', 'sun hat') },
};

export const rainFit = ({ openToe, category, spot, marks }: Garment): number => {
  if (openToe) return -6;
  const points = Math.min(1.3, opinionOf(inRain[category] ?? {}, marks));
  return spot === 'outerwear' && points <= 0 ? points - 0.55 : points;
};

export const dryFit = ({ kind, category, marks }: Garment): number => {
  if (kind === 'raincoat') return -0.7;
  return kind === 'rain boots' || (category === 'accessory' && marks.includes('waterproof')) ? -1.6 : 0;
};

const feltBy = ({ category }: Garment, climate: Climate): number =>
  category === 'outerwear' || category === 'accessory' ? climate.feels : climate.underCoat;

/** Degrees by which the day is too warm (positive) or too cold (negative) for a piece. */
export const discomfort = (garment: Garment, climate: Climate): number => {
  const feels = feltBy(garment, climate);
  const [from, to] = comfort[garment.category][garment.warmth - 1] ?? [-any, any];
  // It is never too cold for a jacket that a coat can go over.
  return feels - clamp(feels, garment.spot === 'jacket' ? -any : from, to);
};

const isMadeFor = ({ warmth }: Garment, feels: number): boolean =>
  (feels < 8 && warmth >= 4) || (feels >= hotFrom && warmth === 1);

export const weatherFit = (garment: Garment, climate: Climate): number => {
  const seasons = garment.piece.seasons ?? [];
  const isOutOfSeason = seasons.length > 0 && !seasons.some((season) => climate.seasons.includes(season));
  const welcome = garment.category === 'accessory' ? 1 : 0.25;
  return (
    (isMadeFor(garment, feltBy(garment, climate)) ? welcome : 0) -
    Math.min(4, 0.2 * Math.abs(discomfort(garment, climate))) -
    (isOutOfSeason ? 0.7 : 0) +
    (climate.isWet ? rainFit(garment) : dryFit(garment))
  );
};

/** Degrees of cold that a layer makes up for, for each warmth from 1 to 5. */
const indoorLayer = [2, 4, 7, 9, 11];
const outdoorLayer = [2, 4, 6, 10, 15];

/** Degrees by which a look's layers together are too warm (positive) or too thin (negative). */
export const warmthSurplus = (look: readonly Garment[], { feels, underCoat }: Climate): number => {
  let degrees = 0;
  for (const { category, warmth } of look) {
    if (category === 'outerwear') degrees += outdoorLayer[warmth - 1] ?? 0;
    else if (category === 'top' || category === 'dress') degrees += indoorLayer[warmth - 1] ?? 0;
  }
  return degrees - clamp(25 - (2 * feels + underCoat) / 3, 2, 27);
};

export const layeringFit = (look: readonly Garment[], climate: Climate): number => {
  const surplus = warmthSurplus(look, climate);
  const points = -0.32 * Math.max(0, -surplus - 2) - 0.18 * Math.max(0, surplus - 3);
  if (!climate.allowsOuterwear || look.some(({ spot }) => spot === 'outerwear')) return points;
  // A blazer is outerwear enough for a cool day, and not for a freezing or a wet one.
  const isCovered = holds(look, 'outerwear') && climate.feels >= coatBelow;
  return points - (climate.feels < coldBelow && !isCovered ? 4 : 0) - (climate.isWet ? 0.8 : 0);
};

import { compact, upperFirst } from 'es-toolkit';
import { type Subcategory, traitsOf } from '@pleat/core/vocabulary/subcategories';
import { type Category, type ColorName, type Pattern, type Season, seasons } from '@pleat/core/vocabulary/terms';
import type { Description } from '../sighting.ts';
import type { Vector } from '../vectors.ts';
import { chancesOf, likeliest } from './chances.ts';
import { colorsOf } from './colors.ts';
import { isCloth, type Kind } from './kind.ts';
import type { Swatch } from './palette.ts';
import { patternScores } from './phrases.ts';

const patternWords: Record<Pattern, string> = {
  solid: '',
  stripe: 'striped',
  check: 'checked',
  dot: 'polka-dot',
  floral: 'floral',
  animal: 'animal-print',
  graphic: 'graphic',
  print: 'printed',
};

const nouns: Partial<Record<Subcategory | Category, string>> = {
  't-shirt': 'T-shirt',
  'long-sleeve t-shirt': 'long-sleeve T-shirt',
  outerwear: 'jacket',
};

/** Light, but worn under other layers or whatever the weather. */
const yearRound: (Subcategory | null)[] = ['t-shirt', 'camisole', 'sports top', 'sunglasses'];

export const seasonsOf = ({ category, subcategory }: Kind): Season[] => {
  if (!category || !subcategory) return [];
  const { warmth } = traitsOf({ category, subcategory });
  if (warmth === 5) return ['autumn', 'winter'];
  if (warmth === 4) return ['spring', 'autumn', 'winter'];
  if (warmth === 1 && !yearRound.includes(subcategory)) return ['spring', 'summer'];
  return category === 'outerwear' ? ['spring', 'autumn'] : [...seasons];
};

export const nameOf = (
  { category, subcategory }: Kind,
  [main, second]: ColorName[],
  pattern: Pattern | null,
): string => {
  const kind = subcategory ?? category;
  // Stripes and checks on white go by their own colour.
  const color = main === 'white' && (pattern === 'stripe' || pattern === 'check') ? (second ?? main) : main;
  return kind ? upperFirst(compact([color, pattern && patternWords[pattern], nouns[kind] ?? kind]).join(' ')) : '';
};

const patternOf = (meaning: Vector): Pattern | null => {
  const scores = patternScores(meaning);
  // Most clothes are plain.
  const [pattern, chance] = likeliest(chancesOf({ ...scores, solid: scores.solid + 1 }));
  return chance > 0.55 ? pattern : null;
};

export const describe = (kind: Kind, meaning: Vector, palette: Swatch[]): Description => {
  const pattern = patternOf(meaning);
  const colors = colorsOf(palette, meaning, { isPlain: (pattern ?? 'solid') === 'solid', isCloth: isCloth(kind) });
  return { ...kind, name: nameOf(kind, colors, pattern), colors, pattern, seasons: seasonsOf(kind) };
};

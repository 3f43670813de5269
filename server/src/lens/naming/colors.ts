import { differenceCiede2000 } from 'culori';
import { mapValues, maxBy, sumBy } from 'es-toolkit';
import { type ColorName, colorNames, swatches } from '@pleat/core/vocabulary/terms';
import type { Vector } from '../vectors.ts';
import { chancesOf, likeliest } from './chances.ts';
import { colorGap, type Lab, type Swatch, toLab } from './palette.ts';
import { colorScores, type Scores } from './phrases.ts';

/** How each colour also comes out in photos, besides its swatch. */
const shades: Record<ColorName, string[]> = {
  black: ['#080808', '#2E2D30', '#26221F'],
  grey: ['#505053', '#6E6D6C', '#B4B4B4'],
  white: ['#DEDEE0', '#CBCDD3'],
  cream: ['#E3DBC6'],
  beige: ['#BFAE96', '#A39480', '#8E7F6E'],
  tan: ['#A8703C', '#A58660'],
  brown: ['#3F2A20', '#87532F', '#66564A'],
  navy: ['#1A2034', '#30394F'],
  blue: ['#A9C6E6', '#1F48A8', '#465F80', '#8298B2', '#2CA2DC', '#77838F'],
  teal: ['#174C54', '#3DB9B6'],
  green: ['#1F4030', '#A5D6B8', '#7FBA4A', '#18A874', '#8DA088'],
  olive: ['#484830', '#84805A'],
  yellow: ['#F0E59C', '#D3A21F', '#F2E22E'],
  orange: ['#BD5524', '#F0A67C'],
  red: ['#9E1A22', '#EE3A3C'],
  burgundy: ['#471A22'],
  pink: ['#DE3F86', '#E8C5C5', '#C0808A', '#F27880'],
  purple: ['#44285A', '#B7A2D2', '#80306E'],
  gold: ['#D6BF86'],
  silver: ['#9C9EA2'],
};

const references = mapValues(shades, (more, name) => [swatches[name], ...more].flatMap((hex) => toLab(hex) ?? []));
const difference = differenceCiede2000(1.4);
const metals: ColorName[] = ['gold', 'silver'];

/** Log odds. Shade drains colour, so black, grey and olive are seen more often than they are worn. */
const leanings: Partial<Scores<ColorName>> = {
  navy: 1.1,
  blue: 0.4,
  green: 0.4,
  white: 0.4,
  olive: -0.2,
  black: -0.3,
  grey: -0.6,
};

const shadowOf: Partial<Record<ColorName, ColorName>> = { white: 'grey', cream: 'beige', navy: 'black' };

const nameChances = (color: Lab): Scores<ColorName> =>
  chancesOf(mapValues(references, (known) => -Math.min(...known.map((shade) => difference(color, shade))) / 2));

/** How much of the palette goes by each name. */
export const colorShares = (palette: Swatch[]): Scores<ColorName> => {
  const named = palette.map(({ color, share }) => ({ share, chances: nameChances(color) }));
  return mapValues(shades, (_, name) => sumBy(named, ({ share, chances }) => share * chances[name]));
};

type Surface = { isPlain: boolean; isCloth: boolean };

/**
 * The main colour first. Pixels say which names are possible; SigLIP, which sees the room's light and the sheen of
 * metal, chooses among them: navy or black, cream or beige, silver or grey.
 */
export const colorsOf = (palette: Swatch[], meaning: Vector, { isPlain, isCloth }: Surface): ColorName[] => {
  const seen = colorScores(meaning);
  const scores = mapValues(
    colorShares(palette),
    (share, name) =>
      1.1 * Math.log(share + 0.004) + seen[name] + (leanings[name] ?? 0) - (isCloth && metals.includes(name) ? 3 : 0),
  );
  const [main, chance] = likeliest(chancesOf(scores));
  const anchor = maxBy(palette, ({ color, share }) => share * nameChances(color)[main]);
  if (!anchor || chance < 0.25) return [];

  const rest = colorShares(palette.filter(({ color }) => colorGap(color, anchor.color) > (isPlain ? 30 : 20)));
  // Narrow white stripes and dots take on some of the colour beside them.
  rest.white += rest.silver + (isPlain || anchor.color.l > 50 ? 0 : rest.grey / 2);
  // Narrow dark ones on white lose their hue, so SigLIP says whether they are navy.
  if (main === 'white' && !isPlain && Math.max(seen.navy, seen.blue) > seen.black) rest.navy += rest.black;
  const others = colorNames
    .filter((name) => name !== main && !metals.includes(name) && rest[name] > (isPlain ? 0.16 : 0.08))
    .sort((a, b) => rest[b] - rest[a]);
  // Grey beside white is its shadow, and black beside navy is too.
  const isShade = (name: ColorName): boolean => [main, ...others].some((other) => shadowOf[other] === name);
  return [main, ...others.filter((name) => !isShade(name)).slice(0, 2)];
};

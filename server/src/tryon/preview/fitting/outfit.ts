import type { Category } from '@pleat/core/vocabulary/terms';
import { sortBy } from 'es-toolkit';
import type { Panel } from '../painting/warp.ts';
import { isInView } from '../pose/build.ts';
import { type Cloth, layerOf } from './cloth.ts';
import { fitExtra } from './extras.ts';
import { fitLower } from './lower.ts';
import { fitShoes } from './shoes.ts';
import { fitUpper, type UpperFit } from './upper.ts';
import type { Wearer } from './wearer.ts';

export type Fitted = { cloth: Cloth; panels: Panel[] };
export type FittedUpper = { cloth: Cloth } & UpperFit;

/** `uppers` runs from the skin outward. */
export type Outfit = { uppers: FittedUpper[]; bottoms: Fitted[]; shoes: Fitted[]; extras: Fitted[] };

const depthOf = (cloth: Cloth): number =>
  ['base', 'mid', 'outer'].indexOf(layerOf(cloth)) + (cloth.category === 'dress' ? 0.5 : 0);

/** Fits whatever has a place on this wearer. */
export const fitOutfit = (clothes: Cloth[], wearer: Wearer): Outfit => {
  const among = (...categories: Category[]): Cloth[] => clothes.filter(({ category }) => categories.includes(category));
  const fitted = (chosen: Cloth[], fit: typeof fitLower): Fitted[] =>
    chosen.map((cloth) => ({ cloth, panels: fit(cloth, wearer) })).filter(({ panels }) => panels.length > 0);
  return {
    uppers: sortBy(among('top', 'dress', 'outerwear'), [depthOf]).map((cloth) => ({
      cloth,
      ...fitUpper(cloth, wearer),
    })),
    bottoms: fitted(sortBy(among('bottom'), [({ kind }) => Number(kind !== 'leggings')]), fitLower),
    shoes: fitted(among('shoes').slice(0, isInView(wearer, 'ankle') ? 1 : 0), fitShoes),
    extras: fitted(
      [...sortBy(among('accessory'), [({ kind }) => Number(kind === 'scarf')]), ...among('bag')],
      fitExtra,
    ),
  };
};

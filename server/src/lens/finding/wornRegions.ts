import { mapValues, maxBy, sumBy } from 'es-toolkit';
import { chancesOf, likeliest } from '../naming/chances.ts';
import type { Scores } from '../naming/phrases.ts';
import {
  areaOf,
  averaged,
  boxOf,
  grown,
  hardened,
  islandsOf,
  type Mask,
  maskOfCells,
  shareInside,
  union,
  within,
} from '../pixels/mask.ts';
import type { Part, Role } from './roles.ts';

/** The share of the body that each must cover to count as an item. */
const leastShares = {
  top: 0.035,
  bottom: 0.02,
  dress: 0.05,
  outerwear: 0.15,
  shoes: 0.012,
  bag: 0.02,
  hat: 0.015,
  scarf: 0.06,
};
export type WornRole = keyof typeof leastShares;

export type WornRegion = { role: WornRole; mask: Mask };
/** `face` is the likeliest part even where SigLIP, swayed by the collar below, would call it a shirt. */
export type WornRegions = { regions: WornRegion[]; head: Mask; face: Mask };
type Hints = { person: Mask; clothing: Mask; skin: Mask };

/** SigLIP names bare legs after the skirt above or the shoes below, so skin-coloured parts lean to the body. */
const leanings = (skin: number, cloth: number): Partial<Scores<Role>> => ({
  limb: 3 + 5 * skin,
  head: 4 + 4 * skin - 6 * cloth ** 4,
  accessory: -1,
  shoes: -1,
});

/** Rough masks, on the patch grid, for what a person wears. */
export const wornRegions = (all: Part[], { person, clothing, skin }: Hints): WornRegions => {
  const outline = averaged(person, clothing);
  const body = hardened(outline, 0.3);
  // SAM often leaves a bag or dark shoes out of the person.
  const figure = within(union(outline, clothing), grown(body, 5));
  const [, top, , height] = boxOf(body);
  const isHigh = (mask: Mask): boolean => boxOf(mask)[1] < top + 0.2 * height;
  const parts = all
    .map((part) => ({ ...part, mask: maskOfCells(body, part.cells) }))
    .filter(({ mask }) => shareInside(mask, figure) > 0.55)
    .map((part) => {
      const leaning = leanings(shareInside(part.mask, skin), shareInside(part.mask, clothing));
      return { ...part, scores: mapValues(part.scores, (score, role) => score + (leaning[role] ?? 0)) };
    });

  const amount = (role: Role): number => sumBy(parts, ({ cells, scores }) => cells.length * chancesOf(scores)[role]);
  const isDress = amount('dress') > amount('top') + amount('bottom');
  const named = (roles: Role[]): Mask => {
    const chosen = parts.filter(({ scores }) =>
      roles.includes(likeliest(isDress ? scores : { ...scores, dress: -Infinity })[0]),
    );
    return maskOfCells(
      body,
      chosen.flatMap(({ cells }) => cells),
    );
  };
  /** Islands smaller than `share` of the largest are left out. */
  const regionOf = (roles: Role[], area: Mask, share: number): Mask => {
    const islands = islandsOf(within(named(roles), area));
    return maskOfCells(body, islands.filter(({ length }) => length >= (islands[0]?.length ?? 0) * share).flat());
  };

  const masks: Record<WornRole, Mask> = {
    top: regionOf(isDress ? [] : ['top'], body, 0.3),
    bottom: regionOf(isDress ? [] : ['bottom', 'leggings'], body, 0.3),
    dress: regionOf(isDress ? ['dress', 'top', 'bottom'] : [], body, 0.2),
    outerwear: regionOf(['outerwear'], body, 0.2),
    shoes: regionOf(['shoes'], figure, 0.3),
    bag: regionOf(['bag'], figure, 1),
    hat: regionOf(['hat'], body, 1),
    scarf: regionOf(['scarf'], body, 1),
  };
  const regions = Object.values(mapValues(masks, (mask, role) => ({ role, mask })));

  const faceLikeness = ({ face, mask, scores }: (typeof parts)[number]): number =>
    face + 6 * shareInside(mask, skin) - likeliest({ ...scores, head: -Infinity })[1];
  const high = parts.filter((part) => isHigh(part.mask) && faceLikeness(part) > -4);
  return {
    regions: regions.filter(({ role, mask }) => areaOf(mask) > areaOf(body) * leastShares[role]),
    head: maskOfCells(
      body,
      islandsOf(named(['head']))
        .filter((cells) => isHigh(maskOfCells(body, cells)))
        .flat(),
    ),
    face: maxBy(high, faceLikeness)?.mask ?? named([]),
  };
};

import { maxBy } from 'es-toolkit';
import type { Person } from '../../../lens/finding/person.ts';
import type { View } from '../../../lens/finding/view.ts';
import type { WornRegions, WornRole } from '../../../lens/finding/wornRegions.ts';
import { samGrid } from '../../../lens/networks/sam.ts';
import {
  areaOf,
  blurred,
  boxOf,
  centreOf,
  grown,
  innerPoints,
  islandsOf,
  type Mask,
  maskOf,
  maskOfCells,
  overlap,
  resampled,
  union,
  within,
} from '../../../lens/pixels/mask.ts';
import { matted } from '../../../lens/pixels/matte.ts';
import { resized, type Size } from '../../../lens/pixels/raster.ts';
import { type Part, type PartMap, parts, type Rgb } from '../body.ts';
import { distance } from '../geometry/point.ts';
import { rowsOf } from '../geometry/rows.ts';
import { type Build, buildOf, heightOf } from '../pose/build.ts';
import { findSkin, skinToneOf } from './skin.ts';

const nothing = maskOfCells(samGrid, []);

/** Unlike a union, it does not add up two doubts to a certainty. */
const widest = (a: Mask, b: Mask): Mask => maskOf(a, (cell) => Math.max(a.data[cell] ?? 0, b.data[cell] ?? 0));
const has = (mask: Mask, pixel: number): boolean => (mask.data[pixel] ?? 0) > 0.5;

/** One prompt for each part of a rough region, where the lens would try five. */
const outlined = async ({ outliner }: View, rough: Mask): Promise<Mask> => {
  const outlines = islandsOf(rough)
    .slice(0, 2)
    .map(async (cells) => {
      const island = maskOfCells(rough, cells);
      const readings = await outliner({ box: boxOf(grown(island, 1)), inside: innerPoints(island, 3) });
      const best = maxBy(readings, (reading) => overlap(reading, island) + 0.3 * reading.quality);
      return best && overlap(best, island) > 0.3 ? best : island;
    });
  return (await Promise.all(outlines)).reduce(union, nothing);
};

/** Where proportions put the head, for when the networks name only the hair or only the face. */
const skullOf = ({ face, stature }: Build, { width, height }: Size, figure: Mask): Mask =>
  maskOf(figure, (cell) => {
    const [x, y] = centreOf(figure, cell);
    return (
      has(figure, cell) && distance([x * width, y * height], [face[0], face[1] - 0.015 * stature]) < 0.066 * stature
    );
  });

export type Reading = { map: PartMap; build: Build; skinTone: Rgb };

/** What each pixel of the person's view shows. Someone with no head in view gives nothing. */
export const readParts = async (
  { view, shape }: Person,
  worn: WornRegions,
  limbs: Mask,
): Promise<Reading | undefined> => {
  const rough = (...roles: WornRole[]): Mask =>
    worn.regions
      .filter(({ role }) => roles.includes(role))
      .reduce((all, { mask }) => union(all, resampled(mask, samGrid)), nothing);
  const roughHead = within(union(resampled(union(worn.head, worn.face), samGrid), rough('hat')), shape.mask);
  if (areaOf(roughHead) === 0) return undefined;

  const coarse = {
    head: await outlined(view, roughHead),
    shoes: await outlined(view, rough('shoes')),
    bag: await outlined(view, rough('bag')),
    bottom: await outlined(view, rough('bottom')),
  };
  const figure = await matted(view.picture, Object.values(coarse).reduce(widest, shape.mask));
  const fine = (mask: Mask): Mask => resampled(blurred(mask, 1), figure);
  const [shoes, bag, bottom] = [fine(coarse.shoes), fine(coarse.bag), fine(coarse.bottom)];
  const [dress, tops] = [fine(rough('dress')), fine(grown(rough('top', 'outerwear', 'scarf'), 3))];

  const build = buildOf(rowsOf(figure), rowsOf(fine(coarse.head)), rowsOf(shoes), areaOf(rough('outerwear')) > 0);
  const head = await matted(
    view.picture,
    widest(coarse.head, await outlined(view, skullOf(build, figure, shape.mask))),
  );
  const picture = await resized(view.picture, figure);
  const rowOf = (pixel: number): number => Math.floor(pixel / figure.width);
  const fromFace = (pixel: number): number =>
    distance([pixel % figure.width, rowOf(pixel)], build.face) / build.stature;
  const skinTone = skinToneOf(
    picture,
    maskOf(figure, (pixel) => has(figure, pixel) && fromFace(pixel) < 0.032),
  );
  const clothes = fine(rough('top', 'bottom', 'dress', 'outerwear', 'scarf', 'bag'));
  const skin = findSkin(picture, skinTone, { figure, clothes, limbs: resampled(limbs, figure) });

  const [chin, waist, knee] = [heightOf(build, 'chin'), heightOf(build, 'waist'), heightOf(build, 'knee')];
  const cuff = heightOf(build, 'thigh');
  const [hasBottom, nearBottom] = [areaOf(coarse.bottom) > 0, fine(grown(union(coarse.bottom, rough('bottom')), 3))];
  const partAt = (pixel: number): Part => {
    const y = rowOf(pixel);
    if (!has(figure, pixel)) return 'background';
    if (fromFace(pixel) < (y < build.face[1] ? 0.15 : 0.04)) return 'head';
    if (has(head, pixel) || ((y < chin || fromFace(pixel) < 0.07) && has(skin, pixel))) return 'head';
    if (y > knee && has(shoes, pixel)) return 'shoes';
    if (has(skin, pixel)) return 'skin';
    if (y > waist && has(bag, pixel)) return 'bag';
    if (y > heightOf(build, 'ankle')) return 'shoes';
    if (has(bottom, pixel)) return 'lower';
    if (y < waist || (has(tops, pixel) && !has(dress, pixel))) return 'upper';
    // What hangs beside the hips, and is no part of the skirt or the trousers, is a cuff.
    return y < cuff && hasBottom && !has(nearBottom, pixel) ? 'upper' : 'lower';
  };
  const data = new Uint8Array(figure.data.length).map((_, pixel) => parts.indexOf(partAt(pixel)));
  return { map: { ...figure, data }, build, skinTone };
};

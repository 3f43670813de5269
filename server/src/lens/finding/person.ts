import { maxBy } from 'es-toolkit';
import { likeliest } from '../naming/chances.ts';
import { clothingChance } from '../naming/kind.ts';
import { personLikeness } from '../naming/phrases.ts';
import type { Networks } from '../networks/networks.ts';
import { samGrid } from '../networks/sam.ts';
import type { Glance } from '../networks/siglip.ts';
import {
  areaOf,
  boxOf,
  innerPoints,
  largestIsland,
  type Mask,
  maskOfCells,
  overlap,
  resampled,
  shareInside,
  union,
} from '../pixels/mask.ts';
import { cropped } from '../pixels/raster.ts';
import { maskIn, padded, type Shape } from '../pixels/shape.ts';
import { outlineOf, tidied } from './outline.ts';
import { partsOf } from './roles.ts';
import { type View, viewOf } from './view.ts';

/** Whoever the photo is of, and a closer view of them. */
export type Person = { shape: Shape; view: View };

/** A cap in a hand or a printed face can look a little like a person, so in doubt it takes a head that is not cloth. */
export const showsPerson = async (networks: Networks, view: View, glance: Glance): Promise<boolean> => {
  const likeness = personLikeness(glance.meaning);
  if (likeness > 5) return true;
  const clothes = largestIsland(view.marks.clothing);
  if (clothingChance(glance.meaning) < 0.3 && areaOf(clothes) > 0) {
    // Someone small in a landscape shows only from closer.
    const closer = await networks.siglip(cropped(view.picture, padded(boxOf(clothes), 0.15, view.picture)));
    if (personLikeness(closer.meaning) > 1) return true;
  }
  if (likeness < 0) return false;

  const parts = await partsOf(networks, view, glance);
  const cells = parts.flatMap((part) => (likeliest(part.scores)[0] === 'head' ? part.cells : []));
  const head = maskOfCells(view.patches, cells);
  const seesFace = parts.some(({ scores, face }) => likeliest(scores)[0] === 'head' && face > scores.head - 3);
  return seesFace && shareInside(head, view.marks.clothing) < 0.75;
};

/** Outlines a rough figure again from closer. */
export const personAt = async (networks: Networks, whole: View, figure: Mask): Promise<Person> => {
  const view = await viewOf(networks, whole.picture, padded(boxOf(figure), 0.08, whole.picture), 720);
  const mask = await outlineOf(view.outliner, maskIn({ frame: whole.frame, mask: figure }, view.frame, samGrid));
  return { view, shape: { frame: view.frame, mask } };
};

export const findPerson = async (networks: Networks, whole: View): Promise<Person | undefined> => {
  const marked = resampled(whole.marks.clothing, samGrid);
  const clothes = largestIsland(marked);
  const inside = innerPoints(clothes, 4);
  if (inside.length === 0) return undefined;

  const prompts = [{ inside }, ...inside.slice(0, 2).map((point) => ({ inside: [point] }))];
  const outlines = (await Promise.all(prompts.map(whole.outliner)))
    .flat()
    .filter((each) => overlap(each, clothes) > 0.25);
  const tallest = maxBy(outlines, (each) => shareInside(clothes, each) + each.quality + 0.5 * boxOf(each)[3]);
  return personAt(networks, whole, union(tidied(tallest ?? clothes, marked), clothes));
};

import { maxBy } from 'es-toolkit';
import { sceneScores } from '../naming/phrases.ts';
import type { Networks } from '../networks/networks.ts';
import { samGrid } from '../networks/sam.ts';
import type { Glance } from '../networks/siglip.ts';
import { boxOf, innerPoints, largestIsland, overlap, resampled, shareInside, union } from '../pixels/mask.ts';
import { maskIn, padded, type Shape } from '../pixels/shape.ts';
import { outlineOf, tidied } from './outline.ts';
import { type View, viewOf } from './view.ts';

/** Whoever the photo is of, and a closer view of them. */
export type Person = { shape: Shape; view: View };

export const showsPerson = ({ meaning }: Glance): boolean => {
  const { worn, laidOut } = sceneScores(meaning);
  return worn > laidOut + 1;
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
  const figure = union(tidied(tallest ?? clothes, marked), clothes);

  const view = await viewOf(networks, whole.picture, padded(boxOf(figure), 0.06, whole.picture), 720);
  const mask = await outlineOf(view.outliner, maskIn({ frame: whole.frame, mask: figure }, view.frame, samGrid));
  return { view, shape: { frame: view.frame, mask } };
};

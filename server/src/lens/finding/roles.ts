import { categoryOf, subcategories, type Subcategory } from '@pleat/core/vocabulary/subcategories';
import { isKindOf } from '@pleat/core/vocabulary/wording';
import { kindScores, otherScores, type Scores } from '../naming/phrases.ts';
import type { Networks } from '../networks/networks.ts';
import { type Glance, siglipGrid } from '../networks/siglip.ts';
import { averaged, maskOfCells } from '../pixels/mask.ts';
import { unit, type Vector } from '../vectors.ts';
import { groupAlike } from './grouping.ts';
import type { View } from './view.ts';

const roleOf = (kind: Subcategory) => {
  if (isKindOf(kind, 'hat')) return 'hat';
  if (['sunglasses', 'earrings', 'hair accessory'].includes(kind)) return 'head';
  return kind === 'scarf' || kind === 'leggings' ? kind : categoryOf(kind);
};

/** What a part of a photo of a person can be. */
export type Role = ReturnType<typeof roleOf> | keyof ReturnType<typeof otherScores>;

export const roleScores = (meaning: Vector): Scores<Role> => {
  const kinds = kindScores(meaning);
  const scores: Partial<Scores<Role>> = otherScores(meaning);
  for (const kind of subcategories) scores[roleOf(kind)] = Math.max(scores[roleOf(kind)] ?? -Infinity, kinds[kind]);
  return scores as Scores<Role>;
};

/** `face` is the score for a face or hair alone, where the role of head also counts glasses and earrings. */
export type Part = { cells: number[]; scores: Scores<Role>; face: number };

/** Patches that DINOv2 finds alike make a part, such as both sleeves, and SigLIP names each by attending to it alone. */
export const partsOf = async ({ products }: Networks, { patches }: View, glance: Glance): Promise<Part[]> => {
  const directions = patches.vectors.map(unit);
  const likeness = await products(directions, directions);
  const groups = groupAlike([...directions.keys()], (a, b) => likeness[a]?.[b] ?? 0, 0.68);
  const meanings = await glance.meaningsOf(
    groups.map((cells) => averaged(maskOfCells(patches, cells), siglipGrid).data.map((cover) => cover ** 3)),
  );
  return meanings.map((meaning, index) => ({
    cells: groups[index] ?? [],
    scores: roleScores(meaning),
    face: otherScores(meaning).head,
  }));
};

import { maxBy } from 'es-toolkit';
import { chancesOf } from '../naming/chances.ts';
import { kindOf } from '../naming/kind.ts';
import { skinToned } from '../naming/palette.ts';
import type { Networks } from '../networks/networks.ts';
import { samGrid } from '../networks/sam.ts';
import {
  areaOf,
  boxOf,
  grown,
  innerPoints,
  type Mask,
  resampled,
  shareInside,
  union,
  within,
  without,
} from '../pixels/mask.ts';
import type { Raster } from '../pixels/raster.ts';
import { boundsOf } from '../pixels/shape.ts';
import { outlineOf, withoutSpecks } from './outline.ts';
import type { Person } from './person.ts';
import { partsOf, roleScores } from './roles.ts';
import { type Found, isolated, textureOf, type View } from './view.ts';
import { type WornRegion, type WornRegions, wornRegions, type WornRole } from './wornRegions.ts';

/** Its place on the body vouches for a garment, but hair is taken for a hat and a hand for a clutch. */
const leastAgreement: Partial<Record<WornRole, number>> = { hat: 0.6, scarf: 0.6, bag: 0.05 };

/** Someone whose box takes less of the photo than this is part of the scenery. */
const leastFigure = 0.04;

/** Everything named as head, and whatever head-shaped thing SAM finds at the face. */
const headOf = async ({ view, shape }: Person, { head, face }: WornRegions): Promise<Mask> => {
  const rough = resampled(union(head, face), samGrid);
  const outline = within(await outlineOf(view.outliner, rough, { spillCost: 0.6 }), grown(rough, 8));
  const inside = innerPoints(resampled(face, samGrid), 1);
  if (inside.length === 0) return outline;

  const isHeadShaped = (mask: Mask): boolean => {
    const [, , width, height] = boxOf(mask);
    return areaOf(mask) < 0.15 * areaOf(shape.mask) && height * view.picture.height < 2.2 * width * view.picture.width;
  };
  return union(outline, maxBy((await view.outliner({ inside })).filter(isHeadShaped), areaOf) ?? rough);
};

/** Largest first. Where two outlines overlap, the part goes to the one whose rough region it lies in. */
const outlined = async (view: View, regions: WornRegion[]): Promise<WornRegion[]> => {
  const roughs = regions.map(({ role, mask }) => ({ role, rough: resampled(mask, samGrid) }));
  const centres = roughs.map(({ rough }) => innerPoints(rough, 1));
  const items: (WornRegion & { rough: Mask })[] = [];
  for (const [index, { role, rough }] of roughs.entries()) {
    let mask = await outlineOf(view.outliner, rough, { outside: centres.toSpliced(index, 1).flat(), spillCost: 1 });
    for (const other of items) {
      const shared = within(mask, other.mask);
      if (shareInside(shared, rough) > shareInside(shared, other.rough)) other.mask = without(other.mask, mask);
      else mask = without(mask, other.mask);
    }
    items.push({ role, rough, mask });
  }
  return items.sort((a, b) => areaOf(b.mask) - areaOf(a.mask));
};

/** What a person wears and carries, largest first, with their head left out of every item. */
export const findWorn = async (networks: Networks, photo: Raster, person: Person): Promise<Found[]> => {
  const [, , width, height] = boundsOf(person.shape);
  if (width * height < leastFigure) return [];

  const { view } = person;
  const rough = wornRegions(await partsOf(networks, view, await networks.siglip(view.picture)), {
    person: person.shape.mask,
    clothing: view.marks.clothing,
    skin: await skinToned(view.picture, view.patches),
  });
  const head = grown(await headOf(person, rough), 1);
  // SAM counts a hat as part of the head.
  const belowHat = grown(resampled(union(rough.head, rough.face), samGrid), 1);

  const found: Found[] = [];
  for (const { role, mask: whole } of await outlined(view, rough.regions)) {
    const mask = withoutSpecks(without(whole, role === 'hat' ? belowHat : head));
    if (areaOf(mask) < Math.max(0.007 * areaOf(person.shape.mask), 0.6 * areaOf(whole))) continue;
    const shape = { frame: view.frame, mask };
    const { meaning } = await networks.siglip(await isolated(photo, shape));
    const agreement = chancesOf(roleScores(meaning))[role];
    const category = role === 'hat' || role === 'scarf' ? 'accessory' : role;
    if (agreement < (leastAgreement[role] ?? 0)) continue;
    const kind = kindOf(meaning, { category, confidence: 0.5 + 0.4 * agreement });
    found.push({ shape, meaning, kind, texture: textureOf(view, mask) });
  }
  return found;
};

import { limits } from '@pleat/core/limits';
import { chanceOfAny } from '../naming/chances.ts';
import { categoryChances, clothingChance, isCloth, type Kind, kindChances, kindOf } from '../naming/kind.ts';
import { personLikeness, sceneScores } from '../naming/phrases.ts';
import type { Networks } from '../networks/networks.ts';
import { samGrid } from '../networks/sam.ts';
import type { Glance } from '../networks/siglip.ts';
import { areaOf, hardened, innerPoints, type Mask, resampled, shareInside, without } from '../pixels/mask.ts';
import { opacityMask, type Photo } from '../pixels/pictures.ts';
import { cropped, wholeBox } from '../pixels/raster.ts';
import { boundsOf, maskIn, padded, type Shape } from '../pixels/shape.ts';
import { meanDirection } from '../vectors.ts';
import { hangerZone, legGapZone, withoutClutter, withoutHook } from './clutter.ts';
import { outlineOf } from './outline.ts';
import { garmentRegions, objectRegions } from './regions.ts';
import { type Found, inPlace, isolated, textureOf, type View } from './view.ts';

/** SAM's grid is coarse, so an item that takes less of the photo than this is outlined again from close up. */
const closeUpBelow = 0.15;

const regionsIn = async (view: View, { meaning }: Glance): Promise<Mask[]> => {
  const garments = garmentRegions(view);
  if (clothingChance(meaning) < 0.5) return garments;
  const kinds = kindChances(meaning);
  const { bag, accessory } = categoryChances(kinds);
  const unfamiliar = bag + accessory - chanceOfAny(kinds, ['hat', 'cap', 'beanie', 'sun hat']);
  return unfamiliar > 0.8 || garments.length === 0 ? objectRegions(view) : garments;
};

const masksIn = async (photo: Photo, view: View, regions: Mask[]): Promise<Mask[]> => {
  if (photo.alpha && regions.length <= 1) return [hardened(await opacityMask(photo, photo.alpha, samGrid), 0.1)];
  const centres = regions.map((region) => innerPoints(resampled(region, samGrid), 1));
  let masks: Mask[] = [];
  for (const [index, region] of regions.entries()) {
    const outside = centres.toSpliced(index, 1).flat();
    const mask = await outlineOf(view.outliner, region, outside.length ? { outside, spillCost: 0.8 } : {});
    // SAM kept it in a larger item even when told not to, so it is that item's sleeve, strap or print.
    if (masks.some((larger) => shareInside(mask, larger) > 0.8)) continue;
    masks = [...masks.map((larger) => without(larger, mask)), mask];
  }
  return masks;
};

const sharpened = async (networks: Networks, photo: Photo, mask: Mask): Promise<Shape> => {
  const shape = { frame: wholeBox, mask };
  const frame = padded(boundsOf(shape), 0.08, photo);
  if (frame[2] * frame[3] > closeUpBelow || photo.alpha) return shape;
  return { frame, mask: await outlineOf(await networks.sam(cropped(photo, frame)), maskIn(shape, frame, samGrid)) };
};

const hasLegs = ({ category, subcategory }: Kind): boolean => category === 'bottom' && !subcategory?.endsWith('skirt');

/** Items on a floor, a bed or a hanger, largest first. */
export const findLaidOut = async (networks: Networks, photo: Photo, view: View, glance: Glance): Promise<Found[]> => {
  const masks = await masksIn(photo, view, (await regionsIn(view, glance)).slice(0, limits.lensItems));
  const { hung, laidOut } = sceneScores(glance.meaning);
  const found: Found[] = [];
  for (const mask of masks) {
    let shape = await sharpened(networks, photo, mask);
    const fillsPhoto = masks.length === 1 && areaOf(mask) > 0.04;
    const { meaning } = fillsPhoto ? glance : await networks.siglip(await isolated(photo, shape));
    // Any scrap on white looks somewhat like a product, so it must be plain to see if the photo is of something else.
    if (clothingChance(meaning) < (clothingChance(glance.meaning) > 0.3 ? 0.3 : 0.98)) continue;
    if (personLikeness(meaning) > 5) continue;

    let kind = kindOf(meaning);
    if (!fillsPhoto && kind.confidence < 0.97) {
      const second = await networks.siglip(
        await inPlace(
          photo,
          shape,
          masks.filter((other) => other !== mask),
        ),
      );
      kind = kindOf(meanDirection([meaning, second.meaning], [1, 2]));
    }
    if (!photo.alpha && hung > laidOut && isCloth(kind))
      shape = withoutHook(await withoutClutter(photo, shape, hangerZone));
    if (!photo.alpha && hasLegs(kind)) shape = await withoutClutter(photo, shape, legGapZone);
    found.push({ shape, meaning, kind, texture: textureOf(view, mask) });
  }
  return found;
};

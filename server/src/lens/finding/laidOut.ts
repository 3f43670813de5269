import { limits } from '@pleat/core/limits';
import { clothingChance, kindOf } from '../naming/kind.ts';
import type { Networks } from '../networks/networks.ts';
import { samGrid } from '../networks/sam.ts';
import type { Glance } from '../networks/siglip.ts';
import { innerPoints, type Mask, resampled } from '../pixels/mask.ts';
import type { Photo } from '../pixels/pictures.ts';
import { cropped, wholeBox } from '../pixels/raster.ts';
import { boundsOf, maskIn, padded, type Shape } from '../pixels/shape.ts';
import { outlineOf } from './outline.ts';
import { regionsOf } from './regions.ts';
import { type Found, isolated, textureOf, type View } from './view.ts';

/** SAM's grid is coarse, so an item that takes less of the photo than this is outlined again from close up. */
const closeUpBelow = 0.3;

const sharpened = async (networks: Networks, photo: Photo, mask: Mask): Promise<Shape> => {
  const shape = { frame: wholeBox, mask };
  const frame = padded(boundsOf(shape), 0.08, photo);
  if (frame[2] * frame[3] > closeUpBelow || photo.alpha) return shape;
  return { frame, mask: await outlineOf(await networks.sam(cropped(photo, frame)), maskIn(shape, frame, samGrid)) };
};

/** Items on a floor, a bed or a hanger, largest first. */
export const findLaidOut = async (networks: Networks, photo: Photo, view: View, glance: Glance): Promise<Found[]> => {
  const regions = regionsOf(view.marks).slice(0, limits.lensItems);
  const found: Found[] = [];
  for (const region of regions) {
    const outside = regions
      .filter((other) => other !== region)
      .flatMap((other) => innerPoints(resampled(other, samGrid), 1));
    const mask = await outlineOf(view.outliner, region, outside);
    const shape = await sharpened(networks, photo, mask);
    const { meaning } = regions.length === 1 ? glance : await networks.siglip(await isolated(photo, shape));
    if (clothingChance(meaning) > 0.3)
      found.push({ shape, meaning, kind: kindOf(meaning), texture: textureOf(view, mask) });
  }
  return found;
};

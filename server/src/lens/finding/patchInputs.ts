import type { Patches } from '../networks/dino.ts';
import { centreOf } from '../pixels/mask.ts';
import { type Raster, resized } from '../pixels/raster.ts';
import { joined, sigmoid, squaredDistance, type Vector } from '../vectors.ts';

/** The patch head's outputs: whether it is clothing, each of these categories, then a tag for its garment. */
export const patchCategories = ['top', 'bottom', 'dress', 'outerwear', 'shoes', 'accessory'] as const;
export const tagStart = 1 + patchCategories.length;
export const patchOutputs = tagStart + 16;

/** The chance that two patches lie on the same garment. */
export const sameGarment = (tag: ArrayLike<number>, other: ArrayLike<number>): number =>
  sigmoid(4 - squaredDistance(tag, other));

/** Each patch's features with its place and colour, of which DINOv2 keeps little. */
export const patchInputs = async (picture: Raster, patches: Patches): Promise<Vector[]> => {
  const { data } = await resized(picture, patches);
  return patches.vectors.map((vector, cell) =>
    joined([
      vector,
      centreOf(patches, cell).map((place) => (place - 0.5) * 40),
      [...data.subarray(cell * 3, cell * 3 + 3)].map((byte) => (byte - 128) / 16),
    ]),
  );
};

import type { Patches } from '../networks/dino.ts';
import type { Networks } from '../networks/networks.ts';
import type { Outliner } from '../networks/sam.ts';
import { averaged, type Mask, resampled } from '../pixels/mask.ts';
import { type Box, cropped, fromRaster, type Raster, resized, toRaster } from '../pixels/raster.ts';
import { boundsOf, maskIn, padded, type Shape } from '../pixels/shape.ts';
import type { Kind } from '../naming/kind.ts';
import { meanDirection, type Vector } from '../vectors.ts';
import { markPatches, type Marks } from './patchHead.ts';

/** One part of a photo, read by DINOv2 and ready for SAM's prompts. */
export type View = { frame: Box; picture: Raster; patches: Patches; marks: Marks; outliner: Outliner };

/** An item, with SigLIP's vector for what it is and DINOv2's for how its surface looks. */
export type Found = { shape: Shape; kind: Kind; meaning: Vector; texture: Vector };

export const viewOf = async (networks: Networks, photo: Raster, frame: Box, patchCount?: number): Promise<View> => {
  const picture = cropped(photo, frame);
  const patches = await networks.dino(picture, patchCount);
  return {
    frame,
    picture,
    patches,
    marks: await markPatches(networks, picture, patches),
    outliner: await networks.sam(picture),
  };
};

export const textureOf = ({ patches }: View, mask: Mask): Vector =>
  meanDirection(
    patches.vectors,
    averaged(mask, patches).data.map((cover) => cover ** 4),
  );

/** The shape alone on a white square, as a shop would show it. */
export const isolated = async (photo: Raster, shape: Shape): Promise<Raster> => {
  const box = padded(boundsOf(shape), 0.06, photo);
  const crop = cropped(photo, box);
  const scale = 224 / Math.max(crop.width, crop.height);
  const small = await resized(crop, { width: Math.ceil(crop.width * scale), height: Math.ceil(crop.height * scale) });
  const cover = maskIn(shape, box, small).data;
  const data = small.data.map((byte, i) => 255 - (255 - byte) * (cover[Math.floor(i / 3)] ?? 0));
  return toRaster(fromRaster({ ...small, data }).resize(224, 224, { fit: 'contain', background: 'white' }));
};

/** The shape on its own floor, like the photos that the garment head learned from, with its neighbours greyed out. */
export const inPlace = async (photo: Raster, shape: Shape, neighbours: Mask[]): Promise<Raster> => {
  const box = padded(boundsOf(shape), 0.12, photo);
  const crop = await resized(cropped(photo, box), { width: 224, height: 224 });
  const covers = neighbours.map((mask) => resampled(mask, crop, box).data);
  const isHidden = (pixel: number): boolean => covers.some((cover) => (cover[pixel] ?? 0) > 0.2);
  return { ...crop, data: crop.data.map((byte, i) => (isHidden(Math.floor(i / 3)) ? 160 : byte)) };
};

import { boxOf, type Mask, resampled } from './mask.ts';
import type { Box, Size } from './raster.ts';

/** A mask over the `frame` part of a photo. */
export type Shape = { frame: Box; mask: Mask };

/** From fractions of the frame to fractions of the photo. */
export const inPhoto = ([x, y, width, height]: Box, [left, top, across, down]: Box): Box => [
  left + x * across,
  top + y * down,
  width * across,
  height * down,
];

export const inFrame = ([x, y, width, height]: Box, [left, top, across, down]: Box): Box => [
  (x - left) / across,
  (y - top) / down,
  width / across,
  height / down,
];

export const boundsOf = ({ frame, mask }: Shape): Box => inPhoto(boxOf(mask), frame);

/** The shape as a mask over another part of the photo. */
export const maskIn = ({ frame, mask }: Shape, box: Box, size: Size): Mask =>
  resampled(mask, size, inFrame(box, frame));

/** With a margin all round, given as a share of the box's longer side, and kept inside the photo. */
export const padded = ([x, y, width, height]: Box, share: number, photo: Size): Box => {
  const margin = share * Math.max(width * photo.width, height * photo.height);
  const [across, down] = [margin / photo.width, margin / photo.height];
  const [left, top] = [Math.max(0, x - across), Math.max(0, y - down)];
  return [left, top, Math.min(1, x + width + across) - left, Math.min(1, y + height + down) - top];
};

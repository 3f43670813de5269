import sharp, { type Sharp } from 'sharp';
import { mediaPixels } from '@pleat/core/api/media';
import { boxOf, grown, type Mask } from './mask.ts';
import { matted } from './matte.ts';
import { cropped, fromRaster, type Raster, regionOf, type Size, toRaster } from './raster.ts';
import { boundsOf, padded, type Shape } from './shape.ts';

/** On white. If it is a cutout already, it also has its `alpha` and its colours before that `unblended`. */
export type Photo = Raster & { alpha?: Uint8Array; unblended?: Raster };

const margin = 0.03;

export const decodePhoto = async (file: Buffer): Promise<Photo> => {
  const fit = { fit: 'inside', withoutEnlargement: true } as const;
  const image = sharp(file, { autoOrient: true }).resize(mediaPixels.full, mediaPixels.full, fit);
  const raster = await toRaster(image.clone());
  if (!(await image.metadata()).hasAlpha) return raster;
  const alpha = await image.clone().extractChannel('alpha').raw().toBuffer();
  // A screenshot's rounded corners don't make it a cutout.
  const clear = alpha.reduce((count, byte) => count + Number(byte < 16), 0);
  if (clear < alpha.length * 0.05) return raster;
  const data = await image.removeAlpha().toColourspace('srgb').raw().toBuffer();
  return { ...raster, alpha, unblended: { ...raster, data } };
};

const plane = (data: Uint8Array | Uint8ClampedArray, { width, height }: Size): Sharp =>
  sharp(data, { raw: { width, height, channels: 1 } }).toColourspace('b-w');

export const opacityMask = async (photo: Size, alpha: Uint8Array, size: Size): Promise<Mask> => {
  const bytes = await plane(alpha, photo).resize(size.width, size.height, { fit: 'fill' }).raw().toBuffer();
  return { width: size.width, height: size.height, data: Float32Array.from(bytes, (byte) => byte / 255) };
};

/** The mask's halfway line at full size, as an edge about two pixels soft. */
const toAlpha = async (mask: Mask, size: Size): Promise<Uint8Array> => {
  const bytes = new Uint8ClampedArray(mask.data.map((value) => value * 255));
  const smooth = await plane(bytes, mask).blur(1.2).raw().toBuffer();
  const steepness = 2 * Math.max(1.6, size.width / mask.width);
  return plane(smooth, mask)
    .resize(size.width, size.height, { fit: 'fill', kernel: 'cubic' })
    .linear(steepness, 128 - 136 * steepness)
    .raw()
    .toBuffer();
};

const alphaFor = async (
  photo: Photo,
  picture: Raster,
  { frame, mask }: Shape,
  isWorn: boolean,
): Promise<Uint8Array> => {
  if (!photo.alpha || isWorn) return toAlpha(await matted(picture, mask), picture);
  const own = await plane(photo.alpha, photo).extract(regionOf(frame, photo)).raw().toBuffer();
  const near = await toAlpha(grown(mask, 3), picture);
  return own.map((byte, pixel) => (near[pixel] ? byte : 0));
};

/** The opacity of each pixel of the shape's frame. */
export const cutoutAlpha = async (
  photo: Photo,
  shape: Shape,
  isWorn: boolean,
): Promise<Size & { data: Uint8Array }> => {
  const picture = cropped(photo, shape.frame);
  return { ...picture, data: await alphaFor(photo, picture, shape, isWorn) };
};

// The media store encodes these again, so they are not worth compressing.
const toFile = (image: Sharp): Promise<Buffer> => image.png({ compressionLevel: 0 }).toBuffer();

export const cropOf = (photo: Photo, shape: Shape): Promise<Buffer> => {
  const box = padded(boundsOf(shape), 0.08, photo);
  if (!photo.alpha) return toFile(fromRaster(cropped(photo, box)));
  return toFile(withAlpha(photo.unblended ?? photo, photo.alpha).extract(regionOf(box, photo)));
};

/** Hidden pixels are blanked, or the file would still hold the face and the room that were cut away. */
const withAlpha = ({ data, width, height }: Raster, alpha: Uint8Array): Sharp => {
  const pixels = new Uint8Array(width * height * 4);
  for (let pixel = 0; pixel < alpha.length; pixel++) {
    if (!alpha[pixel]) continue;
    for (let channel = 0; channel < 3; channel++) pixels[pixel * 4 + channel] = data[pixel * 3 + channel] ?? 0;
    pixels[pixel * 4 + 3] = alpha[pixel] ?? 0;
  }
  return sharp(pixels, { raw: { width, height, channels: 4 } });
};

/** Trimmed to the garment, with the same clear margin on every side. */
export const cutoutOf = async (photo: Photo, shape: Shape, isWorn: boolean): Promise<Buffer> => {
  const alpha = await cutoutAlpha(photo, shape, isWorn);
  const region = regionOf(boxOf(alpha, 0), alpha);
  const gap = Math.ceil(margin * Math.max(region.width, region.height));
  return toFile(
    withAlpha(cropped(photo.unblended ?? photo, shape.frame), alpha.data)
      .extract(region)
      .extend({ top: gap, bottom: gap, left: gap, right: gap, background: '#0000' }),
  );
};

import pLimit from 'p-limit';
import sharp, { type ResizeOptions } from 'sharp';
import { mediaPixels, type MediaSize } from '@pleat/core/api/media';
import { limits } from '@pleat/core/limits';
import { ApiError } from '../http/errors.ts';
import { heicToPng } from './heic.ts';

export type EncodedImage = { width: number; height: number; files: Record<MediaSize, Buffer> };

/** How each format's files begin, in hex. Nothing else, SVG included, ever reaches a decoder. */
const signatures = {
  jpeg: /^ffd8ff/,
  png: /^89504e47/,
  gif: /^47494638/,
  webp: /^52494646.{8}57454250/,
  heif: /^.{8}66747970/,
  tiff: /^(49492a00|4d4d002a)/,
};

// No image is decoded twice, so a cache would only hold memory.
sharp.cache(false);

// Each image holds one of Node's four I/O threads, and reading stored files needs the others.
const twoAtATime = pLimit(2);

const within = (size: MediaSize): ResizeOptions => ({
  width: mediaPixels[size],
  height: mediaPixels[size],
  fit: 'inside',
  withoutEnlargement: true,
});

const toWebp = async (file: Buffer): Promise<EncodedImage> => {
  // Many phones write JPEGs that draw harmless warnings, so only errors and missing data refuse a file.
  const { data, info } = await sharp(file, { autoOrient: true, failOn: 'error' })
    .resize(within('full'))
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const encode = (size: MediaSize): Promise<Buffer> =>
    sharp(data, { raw: { width, height, channels } }).resize(within(size)).webp({ quality: 85, effort: 2 }).toBuffer();
  return { width, height, files: { full: await encode('full'), thumb: await encode('thumb') } };
};

const refuseAsDamaged = (): never => {
  throw new ApiError(422, 'damaged_image', 'That photo is cut short or damaged. Try another copy of it.', {
    field: 'file',
  });
};

/** Any everyday photo, made upright sRGB WebP in both sizes, with its transparency and none of its metadata. */
export const encodeImage = async (file: Buffer): Promise<EncodedImage> => {
  const start = file.toString('hex', 0, 12);
  if (!Object.values(signatures).some((signature) => signature.test(start))) {
    throw new ApiError(422, 'not_an_image', 'That file is not a JPEG, PNG, HEIC, WebP, AVIF, GIF or TIFF photo.', {
      field: 'file',
    });
  }

  const { width, height, compression } = await sharp(file, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(refuseAsDamaged);
  if (width * height > limits.photoPixels) {
    throw new ApiError(413, 'too_large', `A photo can be ${limits.photoPixels / 1e6} megapixels at most.`);
  }

  const decodable = compression === 'hevc' ? ((await heicToPng(file)) ?? refuseAsDamaged()) : file;
  return twoAtATime(toWebp, decodable).catch(refuseAsDamaged);
};

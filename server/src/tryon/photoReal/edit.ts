import { sortBy } from 'es-toolkit';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { Category } from '@pleat/core/vocabulary/terms';
import type { Garment } from '../preview/preview.ts';
import type { Edit } from './imageEditor.ts';

/** The servers take four images, and one of them is the person. */
const references = 3;
/** What covers most of the body gets an image to itself. */
const prominence: Category[] = ['dress', 'outerwear', 'top', 'bottom', 'shoes', 'bag', 'accessory'];

/** The models draw about a megapixel, in blocks of 16 pixels. */
const photoPixels = 2 ** 20;
const block = 16;
const sheetSide = 1024;

// Each image holds one of Node's four I/O threads, and a sheet can have dozens.
const oneAtATime = pLimit(1);

const personImage = async (photo: Buffer): Promise<Buffer> => {
  const { width, height } = await sharp(photo).metadata();
  const scale = Math.sqrt(photoPixels / (width * height));
  const fitted = (side: number): number => Math.max(1, Math.floor((side * scale) / block)) * block;
  return sharp(photo).resize(fitted(width), fitted(height), { fit: 'fill' }).jpeg({ quality: 95 }).toBuffer();
};

/** The garments side by side on white, since the models ignore transparency. */
const sheetOf = async (garments: Garment[]): Promise<Buffer> => {
  const columns = Math.ceil(Math.sqrt(garments.length));
  const side = Math.floor(sheetSide / columns);
  const tiles = await oneAtATime.map(garments, async ({ image }, index) => ({
    input: await sharp(image)
      .resize(side, side, { fit: 'contain', background: 'white' })
      .png({ compressionLevel: 0 })
      .toBuffer(),
    left: (index % columns) * side,
    top: Math.floor(index / columns) * side,
  }));
  return sharp({ create: { width: sheetSide, height: sheetSide, channels: 3, background: 'white' } })
    .composite(tiles)
    .jpeg({ quality: 92 })
    .toBuffer();
};

const promptFor = (sheets: Garment[][]): string => {
  const list = new Intl.ListFormat('en');
  const clothes = sheets.map((garments, index) => {
    const names = garments.map(({ category, subcategory }) => subcategory ?? category);
    return `the ${list.format(names)} from image ${index + 2}`;
  });
  return [
    `Dress the person in image 1 in ${list.format(clothes)}.`,
    'Replace only what these take the place of, and keep the rest of their clothing.',
    'Match the colour, pattern, cut and length of each item exactly.',
    'Keep their face, hair, skin, body shape and pose, the background and the light as they are.',
  ].join(' ');
};

/** What an image model is asked, to dress the person in a photo. */
export const dressingEdit = async (photo: Buffer, garments: Garment[]): Promise<Edit> => {
  const sorted = sortBy(garments, [({ category }) => prominence.indexOf(category)]);
  const alone = sorted.slice(0, references - 1).map((garment) => [garment]);
  const sheets = [...alone, sorted.slice(references - 1)].filter((sheet) => sheet.length > 0);
  const images = [await personImage(photo)];
  for (const sheet of sheets) images.push(await sheetOf(sheet));
  return { prompt: promptFor(sheets), images };
};

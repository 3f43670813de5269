import { memoize } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import { accessories } from './accessories.ts';
import { bags } from './bags.ts';
import { boots } from './boots.ts';
import { dresses } from './dresses.ts';
import { fabricDefinitions, type Fabric } from './fabric.ts';
import { jackets } from './jackets.ts';
import { knitwear } from './knitwear.ts';
import { shoes } from './shoes.ts';
import { skirts } from './skirts.ts';
import { tailoring } from './tailoring.ts';
import { tops } from './tops.ts';
import { trousers } from './trousers.ts';

const drawings = {
  ...tops,
  ...knitwear,
  ...trousers,
  ...skirts,
  ...dresses,
  ...tailoring,
  ...jackets,
  ...shoes,
  ...boots,
  ...bags,
  ...accessories,
};

export type DrawnSubcategory = keyof typeof drawings;
export const drawnSubcategories = Object.keys(drawings) as DrawnSubcategory[];

export type Garment = Fabric & { subcategory: DrawnSubcategory };

const render = (garment: Garment, viewBox: string, size: number): Sharp =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">
      ${fabricDefinitions(garment)}${drawings[garment.subcategory].join('')}
    </svg>`),
  );

/** The square around a drawing, measured on a small proof: trimming at full size costs more than drawing. */
const frameOf = memoize(async (subcategory: DrawnSubcategory): Promise<string> => {
  const unit = 4;
  const { info } = await render({ subcategory, colors: ['white'] }, '-260 -10 520 520', 520 / unit)
    .trim()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, trimOffsetLeft = 0, trimOffsetTop = 0 } = info;
  const side = Math.max(width, height) + 4;
  const left = (width - side) / 2 - trimOffsetLeft;
  const top = (height - side) / 2 - trimOffsetTop;
  return `${left * unit - 260} ${top * unit - 10} ${side * unit} ${side * unit}`;
});

/** A square, transparent PNG, trimmed to the garment at its centre. */
export const drawGarment = async (garment: Garment, size = 640): Promise<Buffer> =>
  render(garment, await frameOf(garment.subcategory), size)
    .png({ compressionLevel: 1 })
    .toBuffer();

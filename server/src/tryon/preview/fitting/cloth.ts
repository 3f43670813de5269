import { knownSubcategory, type Layer, type Subcategory, traitsOf } from '@pleat/core/vocabulary/subcategories';
import type { Category } from '@pleat/core/vocabulary/terms';
import sharp from 'sharp';
import { maskOf } from '../../../lens/pixels/mask.ts';
import { bottomOf, type Rows, rowsOf, type Run, topOf } from '../geometry/rows.ts';
import type { Texture } from '../painting/layer.ts';
import type { Garment } from '../preview.ts';

/** A cutout's pixels and outline. `top`, `bottom` and `sides` bound the outline. */
export type Cloth = {
  category: Category;
  kind: Subcategory | null;
  texture: Texture;
  rows: Rows;
  top: number;
  bottom: number;
  sides: Run;
};

/** A tube of cloth around a limb looks this much narrower than it does laid flat. */
export const roundness = 2 / Math.PI;

/** About the size at which a garment is drawn. From a much larger one, fine stripes would shimmer. */
const sideFor = (category: Category, stature: number): number =>
  Math.round(Math.max(160, stature * (['shoes', 'bag', 'accessory'].includes(category) ? 0.22 : 0.62)));

/** A cutout with nothing in it gives nothing. */
export const readCloth = async (garment: Garment, stature: number): Promise<Cloth | undefined> => {
  const { image, category, subcategory } = garment;
  const side = sideFor(category, stature);
  const { data: bytes, info } = await sharp(image)
    .resize(side, side, { fit: 'inside' })
    .toColourspace('srgb')
    .ensureAlpha()
    .extend({ top: 2, bottom: 2, left: 2, right: 2, background: '#0000' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const data = new Uint8ClampedArray(bytes);
  for (let at = 0; at < data.length; at++) if (at % 4 < 3) data[at] = ((data[at] ?? 0) * (data[at | 3] ?? 0)) / 255;

  const rows = rowsOf(maskOf(info, (pixel) => (data[pixel * 4 + 3] ?? 0) > 127));
  const [top, bottom] = [topOf(rows), bottomOf(rows)];
  if (bottom <= top) return undefined;
  const sides = rows.flat().reduce((a, b): Run => [Math.min(a[0], b[0]), Math.max(a[1], b[1])]);
  const texture = { data, width: info.width, height: info.height };
  return { category, kind: knownSubcategory(subcategory), texture, rows, top, bottom, sides };
};

export const layerOf = ({ category, kind }: Cloth): Layer => traitsOf({ category, subcategory: kind }).layer;

export const isOneOf = ({ kind }: Cloth, ...kinds: Subcategory[]): boolean => kind !== null && kinds.includes(kind);

import { median } from 'es-toolkit';
import { areaOf, grown, inverse, type Mask, maskOf, union, within, without } from '../../../lens/pixels/mask.ts';
import type { Raster } from '../../../lens/pixels/raster.ts';
import { type Body, type PartMap, partMask, type Rgb } from '../body.ts';
import type { Outfit } from '../fitting/outfit.ts';
import type { Wearer } from '../fitting/wearer.ts';
import { section, widened } from '../geometry/band.ts';
import { heightOf } from '../pose/build.ts';
import { handOf, neckOf } from '../pose/extremities.ts';
import { sceneryBehind } from './fill.ts';
import { blend } from './layer.ts';
import { maskOfBands, type Studio } from './studio.ts';

export type Sitter = { body: Body; map: PartMap; wearer: Wearer };

const typicalColor = (picture: Raster, mask: Mask): Rgb => {
  const pixels: number[] = [];
  for (let pixel = 0; pixel < mask.data.length && pixels.length < 1500; pixel += 7)
    if (mask.data[pixel] === 1) pixels.push(pixel);
  return [0, 1, 2].map((channel) => median(pixels.map((pixel) => picture.data[pixel * 3 + channel] ?? 0)) || 0) as Rgb;
};

/** The part of the photo that the outfit takes the place of. */
const replacedBy = ({ uppers, bottoms, shoes, extras }: Outfit, { map, wearer }: Sitter): Mask => {
  const [upper, lower] = [partMask(map, 'upper'), partMask(map, 'lower')];
  const belowHips = maskOf(map, (pixel) => pixel / map.width > heightOf(wearer, 'crotch'));
  const masks = [maskOf(map, () => 0)];
  if (coversLegs({ uppers, bottoms })) masks.push(lower, uppers.length ? upper : within(upper, belowHips));
  // A long coat with nothing showing under it is all that covers the legs, so its skirts stay.
  else if (uppers.length) masks.push(wearer.topHem > heightOf(wearer, 'thigh') ? without(upper, belowHips) : upper);
  if (shoes.length) masks.push(partMask(map, 'shoes'));
  if (extras.some(({ cloth }) => cloth.category === 'bag')) masks.push(partMask(map, 'bag'));
  return masks.reduce(union);
};

export const coversLegs = ({ uppers, bottoms }: Pick<Outfit, 'uppers' | 'bottoms'>): boolean =>
  bottoms.length > 0 || uppers.some(({ cloth }) => cloth.category === 'dress');

/**
 * Paints out the clothes that the outfit replaces, so that they don't show around it, and paints in the neck and legs
 * that they hid. The trunk is always painted as cloth, never as skin. Gives what is left of the person.
 */
export const undress = (studio: Studio, sitter: Sitter, outfit: Outfit): Mask => {
  const { body, map, wearer } = sitter;
  const { canvas, original } = studio;
  const { arms, legs, torso, stature } = wearer;
  const figure = inverse(partMask(map, 'background'));
  const replaced = replacedBy(outfit, sitter);
  canvas.figure.set(studio.enlarged(without(figure, replaced)).data);
  if (areaOf(replaced) === 0) return figure;

  // Beige cloth can pass for skin, but not where there is no limb.
  const limbs = [
    ...arms.flatMap((arm) => [arm.bare, handOf(arm, stature)]),
    ...legs.flatMap(({ bare, foot }) => [bare, foot]),
  ];
  const reach = maskOfBands(
    body.map,
    [torso, neckOf(wearer), ...limbs].map((band) => widened(band, 0.014 * stature)),
  );
  const strays = within(without(partMask(map, 'skin'), reach), grown(replaced, Math.round(0.02 * stature)));
  const kept = without(figure, union(replaced, strays));
  const gone = without(grown(union(replaced, strays), 3), kept);
  blend(canvas, sceneryBehind(original, inverse(studio.enlarged(grown(figure, 3)))), studio.enlarged(gone));

  const colorOf = (mask: Mask): Rgb => typicalColor(original, studio.enlarged(mask));
  if (coversLegs(outfit))
    studio.paint(
      body.skinTone,
      legs.map(({ bare }) => bare),
    );
  else if (outfit.uppers.length) {
    const thighs = legs.map(({ clothed }) => section(clothed, 0, 0.3));
    studio.paint(colorOf(within(kept, partMask(map, 'upper', 'lower'))), [...thighs, section(torso, 0.6, 1)]);
  }
  if (outfit.shoes.length)
    studio.paint(
      body.skinTone,
      legs.map(({ bare, foot }) => [...section(bare, 0.45, 1), ...widened(section(foot, 0.1, 0.8), -0.003 * stature)]),
    );
  if (outfit.uppers.length) studio.paint(body.skinTone, [neckOf(wearer)]);
  studio.restore(kept);
  return kept;
};

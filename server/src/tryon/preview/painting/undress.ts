import {
  areaOf,
  blurred,
  grown,
  inverse,
  type Mask,
  maskOf,
  union,
  within,
  without,
} from '../../../lens/pixels/mask.ts';
import { type PartMap, partMask, type Rgb } from '../body.ts';
import type { Outfit } from '../fitting/outfit.ts';
import type { Wearer } from '../fitting/wearer.ts';
import { type Band, section, strip, widened } from '../geometry/band.ts';
import { mix } from '../geometry/point.ts';
import { heightOf, type Landmark } from '../pose/build.ts';
import { faceOf, handOf, neckOf } from '../pose/extremities.ts';
import { maskOfBands, type Studio } from './studio.ts';

export type Sitter = { map: PartMap; wearer: Wearer; skinTone: Rgb };

const coversLegs = ({ uppers, bottoms }: Outfit): boolean =>
  bottoms.length > 0 || uppers.some(({ cloth }) => cloth.category === 'dress');

const below = ({ map, wearer }: Sitter, landmark: Landmark): Mask => {
  const first = Math.round(heightOf(wearer, landmark)) * map.width;
  return maskOf(map, (pixel) => pixel >= first);
};

const near = ({ map, wearer }: Sitter, bands: Band[]): Mask =>
  maskOfBands(
    map,
    bands.map((band) => widened(band, 0.014 * wearer.stature)),
  );

/** A coat tried on alone goes over the person's own top. */
const underCoat = ({ uppers }: Outfit, { map, wearer }: Sitter): Mask =>
  maskOfBands(map, uppers.every(({ cloth }) => cloth.category === 'outerwear') ? [strip(wearer.torso, 0.1, 0.9)] : []);

/** The part of the photo that the outfit takes the place of. */
const replacedBy = (outfit: Outfit, sitter: Sitter): Mask => {
  const { map, wearer } = sitter;
  const [upper, lower] = [partMask(map, 'upper'), partMask(map, 'lower')];
  // The skirts of a long coat go with the trousers, since nothing is known of what is under them.
  const skirts = within(upper, below(sitter, wearer.topHem > heightOf(wearer, 'thigh') ? 'hip' : 'thigh'));
  const masks = [maskOf(map, () => 0)];
  if (coversLegs(outfit)) masks.push(lower, skirts);
  if (outfit.uppers.length > 0) masks.push(without(upper, union(skirts, underCoat(outfit, sitter))));
  if (outfit.shoes.length > 0) masks.push(partMask(map, 'shoes'));
  if (outfit.extras.some(({ cloth }) => cloth.category === 'bag')) masks.push(partMask(map, 'bag'));
  return masks.reduce(union);
};

/**
 * Paints out the clothes that the outfit replaces, so that they don't show around it, and paints in the neck and legs
 * that they hid. Chest and hips are never painted as skin. `kept` is what is left of the person.
 */
export const undress = (studio: Studio, sitter: Sitter, outfit: Outfit): { kept: Mask; armTone: Rgb } => {
  const { map, wearer, skinTone } = sitter;
  const { arms, legs, torso, stature } = wearer;
  const [figure, skin] = [inverse(partMask(map, 'background')), partMask(map, 'skin')];
  const replaced = replacedBy(outfit, sitter);
  if (areaOf(replaced) === 0) return { kept: figure, armTone: skinTone };

  const nearArms = near(
    sitter,
    arms.flatMap((arm) => [arm.bare, handOf(arm, stature)]),
  );
  const nearLegs = near(
    sitter,
    legs.flatMap(({ bare, foot }) => [bare, foot]),
  );
  // Beige cloth can pass for skin, but not where there is no limb.
  const strays = within(without(skin, union(nearArms, nearLegs)), grown(replaced, Math.round(0.015 * stature)));
  const gone = union(replaced, strays);
  // Skin fades out towards an old hem, so that neither its rim nor its shadow is left behind.
  const neck = without(within(partMask(map, 'head'), below(sitter, 'chin')), maskOfBands(map, [faceOf(wearer)]));
  const rim = within(blurred(grown(gone, 3), 2), union(skin, neck));
  const kept = without(figure, union(gone, rim));
  studio.erase(without(grown(gone, 4), without(figure, gone)), grown(figure, 4));

  const toneIn = (area: Mask): Rgb => {
    const own = within(within(skin, kept), area);
    const trust = Math.min(0.85, (areaOf(own) * own.data.length) / (0.05 * stature) ** 2);
    return studio.colorOf(own).map((value, channel) => 1.05 * mix(skinTone[channel] ?? 0, value, trust)) as Rgb;
  };
  const shins = legs.map(({ bare, foot }) => [
    ...section(bare, 0.5, 1),
    ...widened(section(foot, 0.1, 0.6), -0.003 * stature),
  ]);
  const bared = [
    ...(coversLegs(outfit) ? legs.map(({ bare }) => bare) : []),
    ...(outfit.shoes.length > 0 ? shins : []),
  ];
  studio.paint(toneIn(nearLegs), bared);

  if (outfit.uppers.length > 0) {
    studio.paint(skinTone, [neckOf(wearer)]);
    // A shorter top uncovers more of the person's own trousers than the photo shows.
    const seat = [...legs.map(({ clothed }) => section(clothed, 0, 0.25)), section(torso, 0.55, 1)];
    if (!coversLegs(outfit)) studio.paint(studio.colorOf(within(kept, partMask(map, 'upper', 'lower'))), seat);
  }
  studio.restore(kept);
  return { kept, armTone: toneIn(nearArms) };
};

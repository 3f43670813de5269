import { showsPerson } from '../../lens/finding/person.ts';
import { partsOf } from '../../lens/finding/roles.ts';
import { wornRegions } from '../../lens/finding/wornRegions.ts';
import { skinToned } from '../../lens/naming/palette.ts';
import type { Networks } from '../../lens/networks/networks.ts';
import { decodePhoto } from '../../lens/pixels/pictures.ts';
import { type Body, bodyVersion, packMap } from './body.ts';
import { findFigure } from './finding/figure.ts';
import { limbsAmong } from './finding/limbs.ts';
import { readParts } from './finding/partMap.ts';
import { isInView } from './pose/build.ts';
import { poseOf } from './pose/pose.ts';
import type { Refusal } from './preview.ts';

/** In pixels. Below this a sleeve would be under ten pixels wide. */
const leastStature = 180;

export const findBody = async (networks: Networks, file: Buffer): Promise<Body | Refusal> => {
  const person = await findFigure(networks, await decodePhoto(file));
  if (!person) return { refusal: 'no_person' };
  const { view, shape } = person;
  const glance = await networks.siglip(view.picture);
  if (!(await showsPerson(networks, view, glance))) return { refusal: 'no_person' };

  const parts = await partsOf(networks, view, glance);
  const worn = wornRegions(parts, {
    person: shape.mask,
    clothing: view.marks.clothing,
    skin: await skinToned(view.picture, view.patches),
  });
  const reading = await readParts(person, worn, limbsAmong(parts, view.patches));
  if (!reading || !isInView(reading.build, 'waist')) return { refusal: 'too_close' };
  const { map, build, skinTone } = reading;
  if (build.stature < leastStature) return { refusal: 'too_far' };
  return { version: bodyVersion, frame: view.frame, map: packMap(map), pose: poseOf(map, build), skinTone };
};

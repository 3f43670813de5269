import type { Subcategory } from '@pleat/core/vocabulary/subcategories';
import type { Category } from '@pleat/core/vocabulary/terms';
import { clamp } from 'es-toolkit';
import { mix } from '../geometry/point.ts';
import { heightOf, type Landmark } from '../pose/build.ts';
import type { Cloth } from './cloth.ts';
import type { Wearer } from './wearer.ts';

/** The highest and lowest that each kind's hem falls. A cutout has no scale, so its proportions alone can mislead. */
const hems: Partial<Record<Category | Subcategory, [Landmark, Landmark]>> = {
  top: ['belt', 'crotch'],
  tunic: ['crotch', 'thigh'],
  cardigan: ['belt', 'knee'],
  dress: ['thigh', 'ankle'],
  'midi dress': ['knee', 'calf'],
  'maxi dress': ['ankle', 'ankle'],
  gown: ['ankle', 'sole'],
  'sheath dress': ['thigh', 'knee'],
  jumpsuit: ['thigh', 'ankle'],
  outerwear: ['belt', 'calf'],
  jacket: ['belt', 'crotch'],
  blazer: ['hip', 'crotch'],
  'suit jacket': ['hip', 'crotch'],
  'denim jacket': ['belt', 'hip'],
  'leather jacket': ['belt', 'hip'],
  'bomber jacket': ['belt', 'hip'],
  coat: ['thigh', 'calf'],
  'trench coat': ['thigh', 'calf'],
  shorts: ['crotch', 'knee'],
  'mini skirt': ['crotch', 'thigh'],
  'maxi skirt': ['ankle', 'ankle'],
};

/** Where the hem falls. If that is near the hem in the photo it goes there, which leaves least to retouch. */
export const hemOf = ({ kind, category }: Cloth, wearer: Wearer, inProportion: number): number => {
  const [highest, lowest] = hems[kind ?? category] ?? hems[category] ?? ['crotch', 'ankle'];
  const natural = clamp(inProportion, heightOf(wearer, highest), heightOf(wearer, lowest));
  const own =
    (category === 'top' || category === 'outerwear' ? wearer.topHem : wearer.lowestHem) + 0.006 * wearer.stature;
  // Any shorter, and it would look like another garment.
  const shortest = mix(natural, heightOf(wearer, category === 'bottom' ? 'waist' : 'neck'), 1 / 8);
  return own > shortest && own < natural + 0.06 * wearer.stature ? own : natural;
};

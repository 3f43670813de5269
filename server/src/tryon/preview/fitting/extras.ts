import type { Subcategory } from '@pleat/core/vocabulary/subcategories';
import { maxBy } from 'es-toolkit';
import { level, pointAt } from '../geometry/band.ts';
import type { Point } from '../geometry/point.ts';
import { around, midOf, spanOf } from '../geometry/rows.ts';
import type { Panel } from '../painting/warp.ts';
import { heightOf, type Landmark } from '../pose/build.ts';
import { type Cloth, isOneOf } from './cloth.ts';
import { throatOf } from './neckline.ts';
import { hullAt, type Wearer } from './wearer.ts';

/** Sizes are in statures. The thing keeps its shape unless that would make it taller than `height`. */
type Place = { at: Landmark | 'crown' | 'hand' | 'wrist'; width: number; height: number; hangs: number; drop?: number };

const onHead = { at: 'crown', hangs: 0, drop: 0.062 } as const;

/** `hangs` is the share of the thing that lies below its place. What is not listed is too small to show, or a pair. */
const places: Partial<Record<Subcategory, Place>> = {
  hat: { ...onHead, width: 0.17, height: 0.09 },
  'sun hat': { ...onHead, width: 0.22, height: 0.1 },
  cap: { ...onHead, width: 0.12, height: 0.08 },
  beanie: { ...onHead, width: 0.135, height: 0.09 },
  sunglasses: { at: 'eyes', width: 0.085, height: 0.032, hangs: 0.5 },
  scarf: { at: 'neck', width: 0.11, height: 0.26, hangs: 1, drop: -0.015 },
  necklace: { at: 'neck', width: 0.075, height: 0.1, hangs: 1 },
  tie: { at: 'shoulder', width: 0.05, height: 0.23, hangs: 1, drop: -0.01 },
  belt: { at: 'waist', width: 0.17, height: 0.024, hangs: 0.5, drop: 0.028 },
  watch: { at: 'wrist', width: 0.028, height: 0.03, hangs: 0.5 },
  bracelet: { at: 'wrist', width: 0.036, height: 0.016, hangs: 0.5 },
  handbag: { at: 'hand', width: 0.17, height: 0.2, hangs: 1 },
  tote: { at: 'hand', width: 0.2, height: 0.28, hangs: 1 },
  clutch: { at: 'hand', width: 0.14, height: 0.1, hangs: 0.75 },
  backpack: { at: 'hand', width: 0.18, height: 0.26, hangs: 1 },
  briefcase: { at: 'hand', width: 0.23, height: 0.22, hangs: 1 },
  'duffel bag': { at: 'hand', width: 0.28, height: 0.22, hangs: 1 },
};

/** What is worn on the head is drawn over it. Everything else goes under the hair and the hands. */
export const isOnHead = ({ kind }: Cloth): boolean =>
  kind !== null && ['crown', 'eyes'].includes(places[kind]?.at ?? '');

const anchorOf = (wearer: Wearer, at: Place['at']): Point => {
  const { arms, face, shoulders } = wearer;
  if (at === 'crown') return wearer.crown;
  if (at === 'wrist') return pointAt((arms.findLast(({ hand }) => hand) ?? arms[1]).bare, 1);
  if (at === 'hand')
    return (
      maxBy(
        arms.map(({ hand, bare }) => hand ?? pointAt(bare, 0.9)),
        ([, y]) => y,
      ) ?? shoulders
    );
  const y = heightOf(wearer, at);
  if (at === 'waist') return [midOf(hullAt(wearer, y)), y];
  return [at === 'eyes' ? face[0] : throatOf(wearer), y];
};

/** Bags and accessories are placed, not bent. */
export const fitExtra = (cloth: Cloth, wearer: Wearer): Panel[] => {
  const place = (cloth.kind && places[cloth.kind]) ?? (cloth.category === 'bag' ? places.handbag : undefined);
  if (!place) return [];
  const [x, y] = anchorOf(wearer, place.at);
  const width = isOneOf(cloth, 'belt') ? spanOf(hullAt(wearer, y)) * 1.06 : place.width * wearer.stature;
  const height = Math.min(place.height * wearer.stature, (width * (cloth.bottom - cloth.top)) / spanOf(cloth.sides));
  const bottom = y + (place.drop ?? 0) * wearer.stature + place.hangs * height;
  if (bottom - height > wearer.end) return [];
  return [
    {
      from: [level(cloth.top - 1, cloth.sides), level(cloth.bottom + 2, cloth.sides)],
      to: [level(bottom - height, around(x, width / 2)), level(bottom, around(x, width / 2))],
      isFlat: true,
    },
  ];
};

import { isFinishing, type Garment } from '../stylist/garment.ts';
import { dryFit } from '../stylist/score/weather.ts';
import type { Scorer } from '../stylist/scorer.ts';
import { dressCodes } from '../vocabulary/dressCodes.ts';

// A closet holds only what its owner chose. A shop holds everything in every colour, so the score needs these terms too.

/** With no weather named, the day is dry and not freezing. Otherwise rain boots pass for shoes, and mittens finish a dress. */
const anyDayFit = (garment: Garment): number =>
  dryFit(garment) - (garment.category === 'accessory' ? 0.8 * Math.max(0, garment.warmth - 3) : 0);

/** Few people want a hat, unless the occasion or the weather calls for one. */
const hatToll = 0.4;

/** A product whose colour is unknown clashes with nothing, and must not win by that. */
const unknownColorToll = 0.3;

export const pieceFitInShop = ({ climate }: Scorer, garment: Garment): number =>
  (climate ? 0 : anyDayFit(garment)) -
  (garment.spot === 'head' ? hatToll : 0) -
  (garment.colors.length === 0 ? unknownColorToll : 0);

const isTailoring = (a: Garment, b: Garment): boolean =>
  (a.kind === 'suit jacket' || a.kind === 'blazer') && b.category === 'bottom';

/** The score likes an echo of colour, so a shop's best look would be grey from head to toe. */
const sameness = (a: Garment, b: Garment): number => {
  if (!a.colors[0] || a.colors[0] !== b.colors[0]) return 0;
  if (isFinishing(a) || isFinishing(b)) return a.accent ? 0.2 : 0;
  return a.category === 'shoes' || b.category === 'shoes' ? 0.2 : 0.6;
};

/** A strict dress code wants a jacket with separates, if the budget runs to one. */
export const pairFitInShop = ({ setting }: Scorer, a: Garment, b: Garment): number => {
  if (isTailoring(a, b) || isTailoring(b, a)) return dressCodes[setting.occasion].strict ? 1 : 0;
  return -sameness(a, b);
};

import { sumBy } from 'es-toolkit';
import type { Garment } from '../stylist/garment.ts';
import { dryFit } from '../stylist/score/weather.ts';
import { createScorer, type Scorer } from '../stylist/scorer.ts';
import type { Stylist } from '../stylist/stylist.ts';
import type { Setting } from '../stylist/wardrobe.ts';

/** What a member shops for: the pieces to finish, if any, and how looks are scored. */
export type Errand = { scorer: Scorer; base: readonly Garment[] };

/** With no weather named, the day may be warm or cold but is dry. Otherwise cheap rain boots would pass for shoes. */
export const errandFor = (stylist: Stylist, setting: Setting, base: readonly Garment[]): Errand => {
  const scorer = createScorer(stylist, setting);
  if (scorer.climate) return { scorer, base };
  const piece = (garment: Garment): number => scorer.piece(garment) + dryFit(garment);
  const score = (look: readonly Garment[]): number => scorer.score(look) + sumBy(look, dryFit);
  return { scorer: { ...scorer, piece, score }, base };
};

import { memoize, sumBy } from 'es-toolkit';
import { dressCodes } from '../vocabulary/dressCodes.ts';
import type { Category } from '../vocabulary/terms.ts';
import { climateOf, type Climate } from './climate.ts';
import type { Garment } from './garment.ts';
import { pairsOf } from './pairMap.ts';
import { eligibilityAmong, type Fit } from './score/eligibility.ts';
import { pairHabit, pieceHabit } from './score/habits.ts';
import { editorsEye, harmony } from './score/harmony.ts';
import { occasionFit } from './score/occasion.ts';
import { preferencesOf, profileFit, type Preferences } from './score/profile.ts';
import { rotationOn } from './score/rotation.ts';
import { layeringFit, weatherFit } from './score/weather.ts';
import type { Stylist } from './stylist.ts';
import type { Setting } from './wardrobe.ts';

/** The one score, for one member and setting: a term for each piece, for each pair, and for the look as a whole. */
export type Scorer = {
  stylist: Stylist;
  setting: Setting;
  climate: Climate | null;
  preferences: Preferences;
  piece: (garment: Garment) => number;
  /** The pair terms between one piece and any other. */
  pairsWith: (garment: Garment) => (other: Garment) => number;
  whole: (look: readonly Garment[]) => number;
  score: (look: readonly Garment[]) => number;
  /** The points that a look loses to plain faults, which no amount of variety or charm makes up for. */
  strain: (look: readonly Garment[]) => number;
};

/** A dress does the work of a top and a bottom. */
export const shareOfLook: Record<Category, number> = {
  top: 1,
  bottom: 1,
  dress: 2,
  outerwear: 0.9,
  shoes: 1,
  bag: 0.6,
  accessory: 0.6,
};

/** Points for being in the look at all. A dress's stand in for the pair that a top and a bottom make. */
const welcome: Record<Category, number> = {
  top: 0,
  bottom: 0,
  dress: 0.2,
  outerwear: -0.5,
  shoes: 0,
  bag: 0.25,
  accessory: 0.15,
};

/** Each further layer and accessory must earn its place, and some pieces need another under them. */
const composition = (look: readonly Garment[]): number => {
  let [tops, coats, accessories, lacking] = [0, 0, 0, 0];
  let hasBase = false;
  for (const { category, kind, spot, marks } of look) {
    if (category === 'top') tops++;
    else if (category === 'outerwear') coats++;
    else if (category === 'accessory') accessories++;
    if (kind === 'tie') lacking += 3;
    else if (kind === 'cardigan') lacking += 1.2;
    else if (spot === 'top') hasBase = true;
    else if (spot === 'dress' && marks.includes('bib')) lacking += 1;
    else if (spot === 'dress') [hasBase, tops] = [true, tops + 1];
  }
  return (
    -(tops > 1 ? 0.8 : 0) - (coats > 1 ? 0.5 : 0) - 0.12 * accessories * (accessories - 1) - (hasBase ? 0 : lacking)
  );
};

const fault = (points: number): number => Math.max(0, -points - 0.3);

/** The pair terms that are the same in every setting, so that the days of a week or a trip work them out once. */
export const affinitiesFor = ({ habits }: Stylist): Scorer['pairsWith'] =>
  memoize((a: Garment) => memoize((b: Garment) => harmony(a, b) + pairHabit(habits, a, b)));

export const createScorer = (stylist: Stylist, setting: Setting, affinities = affinitiesFor(stylist)): Scorer => {
  const { occasion, date, style } = setting;
  const { habits, profile } = stylist;
  const climate = climateOf(setting, profile.lat);
  const preferences = preferencesOf(profile, style ?? '');
  const fitOf = memoize((garment: Garment): Fit => ({
    occasion: occasionFit(garment, occasion),
    weather: climate ? weatherFit(garment, climate) : 0,
    profile: profileFit(garment, preferences),
  }));
  const faultOf = (garment: Garment): number => {
    const fit = fitOf(garment);
    return fault(fit.occasion) + fault(fit.weather);
  };
  const eligibility = eligibilityAmong(stylist.wearable, fitOf);
  const rotation = date && !setting.ignoresRotation ? rotationOn(stylist, date, eligibility) : null;
  const { strict } = dressCodes[occasion];
  const rotationWeight = (strict ? 0.2 : 1) * (preferences.aims.includes('variety') ? 1.25 : 1);

  // Suiting the day comes first: faults count extra, and all that is personal can add only so much.
  const piece = memoize((garment: Garment) => {
    const fit = fitOf(garment);
    const liking = fit.profile + pieceHabit(habits, garment);
    const most = 0.4 + preferences.styleWeight;
    const personal = liking > 0 ? eligibility(garment) * most * Math.tanh(liking / most) : liking;
    const rested = rotationWeight * (rotation?.piece(garment) ?? 0);
    return (
      welcome[garment.category] +
      shareOfLook[garment.category] * (fit.occasion + fit.weather - 0.5 * faultOf(garment) + personal + rested)
    );
  });
  const pairsWith: Scorer['pairsWith'] =
    rotation && !strict ? (a) => (b) => affinities(a)(b) + rotation.pair(a, b) : affinities;
  const layering = (look: readonly Garment[]): number => (climate ? layeringFit(look, climate) : 0);
  const whole = (look: readonly Garment[]): number => composition(look) + layering(look);

  return {
    stylist,
    setting,
    climate,
    preferences,
    piece,
    pairsWith,
    whole,
    score: (look) =>
      sumBy(look, (garment) => piece(garment)) + sumBy(pairsOf(look), ([a, b]) => pairsWith(a)(b)) + whole(look),
    strain: (look) =>
      sumBy(
        look,
        (garment) => shareOfLook[garment.category] * (faultOf(garment) + fault(fitOf(garment).profile + 0.5)),
      ) +
      sumBy(pairsOf(look), ([a, b]) => fault(editorsEye(a, b)) + fault(pairHabit(habits, a, b))) +
      fault(layering(look)),
  };
};

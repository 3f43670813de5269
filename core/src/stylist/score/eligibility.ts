import { clamp, memoize } from 'es-toolkit';
import type { Category } from '../../vocabulary/terms.ts';
import { ofCategory, type Garment } from '../garment.ts';

export type Fit = { occasion: number; weather: number; profile: number };

/**
 * From 0 to 1, how far a piece may gain from being liked or rested. One with a fault for the day gains nothing, and
 * neither does a merely passable one where the closet has just the thing, such as running shoes for a run.
 */
export const eligibilityAmong = (
  garments: Garment[],
  fitOf: (garment: Garment) => Fit,
): ((garment: Garment) => number) => {
  const suitability = (garment: Garment): number => fitOf(garment).occasion + fitOf(garment).weather;
  const best = memoize((category: Category) =>
    ofCategory(garments, category).reduce((highest, garment) => Math.max(highest, suitability(garment)), 0),
  );
  return (garment) => {
    const { occasion, weather, profile } = fitOf(garment);
    const margin = Math.min(
      occasion + 0.8,
      weather + 0.7,
      profile + 2,
      suitability(garment) + 2.1 - best(garment.category),
    );
    return clamp(3.5 * margin, 0.01, 1);
  };
};

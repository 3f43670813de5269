import { isDirtiedByWear } from '../wear/pieceWear.ts';
import type { Garment } from './garment.ts';
import { PairMap } from './pairMap.ts';
import { signaturePairs } from './rules.ts';
import { shareOfLook } from './scorer.ts';
import type { Search } from './search.ts';

/** How much more strain than the best look's a look may have and still be worth offering. */
export const strainAllowance = 1.2;

/** The search, barred from repeating any of these looks. */
export const otherThan = (search: Search, looks: readonly (readonly Garment[])[]): Search => {
  const seen = new PairMap();
  for (const [a, b] of looks.flatMap(signaturePairs)) seen.add(a.id, b.id);
  return { ...search, forbids: (a, b) => seen.has(a.id, b.id) || !!search.forbids?.(a, b) };
};

/** The search, leaning away from the pieces of these looks by up to twice `points` each. */
export const awayFrom = (search: Search, looks: readonly (readonly Garment[])[], points: number): Search => {
  const uses = new Map<Garment, number>();
  for (const garment of looks.flat()) uses.set(garment, (uses.get(garment) ?? 0) + 1);
  // Lightly for what finishes a look: the only tie should not vanish from the second suit.
  const weight = ({ category }: Garment): number => {
    if (isDirtiedByWear(category)) return shareOfLook[category];
    return category === 'shoes' ? 0.55 : 0.25;
  };
  return {
    ...search,
    bias: (garment) =>
      (search.bias?.(garment) ?? 0) - points * weight(garment) * Math.min(2, Math.sqrt(uses.get(garment) ?? 0)),
  };
};

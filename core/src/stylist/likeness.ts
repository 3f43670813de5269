import { neutralColors } from '../vocabulary/marks.ts';
import type { ColorName } from '../vocabulary/terms.ts';
import { isKindOf } from '../vocabulary/wording.ts';
import type { Garment } from './garment.ts';

/** In each run, a colour can pass for the one beside it. */
const colorRuns: ColorName[][] = [
  ['white', 'cream', 'beige', 'tan', 'brown', 'burgundy', 'red', 'orange'],
  ['silver', 'grey', 'black', 'navy', 'blue', 'teal', 'green', 'olive'],
  ['yellow', 'gold', 'tan'],
  ['pink', 'purple', 'burgundy'],
];

const colorLikeness = (a?: ColorName, b?: ColorName): number => {
  // Any colour will do for a piece whose own is unknown.
  if (!a) return 1;
  if (!b) return 0.3;
  const runs = colorRuns.filter((run) => run.includes(a) && run.includes(b));
  const steps = Math.min(...runs.map((run) => Math.abs(run.indexOf(a) - run.indexOf(b))));
  return [1, 0.7, 0.4][steps] ?? (neutralColors.has(a) && neutralColors.has(b) ? 0.2 : 0);
};

/** "Coat" for a trench coat, "skirt" for a midi skirt. */
const nounOf = ({ kind }: Garment): string | undefined => kind?.slice(kind.lastIndexOf(' ') + 1);

const kindLikeness = (a: Garment, b: Garment): number => {
  if (a.kind && b.kind && a.kind === b.kind) return 1;
  const isKindred = a.kind && b.kind && (nounOf(a) === nounOf(b) || isKindOf(b.kind, a.kind));
  const apart = Math.abs(a.formality - b.formality) + Math.abs(a.warmth - b.warmth);
  if (isKindred) return 0.9 - 0.07 * apart;
  return Math.max(0, (a.spot === b.spot ? 0.5 : 0.3) - 0.1 * apart);
};

export const isSameSort = (a: Garment, b: Garment): boolean =>
  a.category === 'accessory' ? a.spot === b.spot : a.category === b.category;

/** From 0 to 1. */
export const likeness = (wanted: Garment, own: Garment): number => {
  const color = (): number => 0.35 * colorLikeness(wanted.colors[0], own.colors[0]);
  if (isSameSort(wanted, own))
    return color() + 0.5 * kindLikeness(wanted, own) + (wanted.pattern === own.pattern ? 0.15 : 0);
  // Separates in its colour are the next best thing to a dress.
  return wanted.category === 'dress' && (own.category === 'top' || own.category === 'bottom') ? color() : 0;
};

/** The same colour and pattern, and the same kind or one that does the same job. */
export const isVeryLike = (a: Garment, b: Garment): boolean =>
  a.colors.length > 0 && a.colors[0] === b.colors[0] && likeness(a, b) > 0.93;

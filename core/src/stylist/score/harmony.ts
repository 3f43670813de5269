import { clamp } from 'es-toolkit';
import { pairingsOf } from '../../vocabulary/pairings.ts';
import type { Category } from '../../vocabulary/terms.ts';
import { isFinishing, type Garment } from '../garment.ts';
import { formalityLeeway } from './occasion.ts';
import { learnedTaste, type PairScore } from './taste.ts';

/** How much of the eye a piece takes. */
const presence: Record<Category, number> = {
  top: 1,
  bottom: 1,
  dress: 1.5,
  outerwear: 0.7,
  shoes: 0.7,
  bag: 0.35,
  accessory: 0.3,
};

const prominence = (a: Garment, b: Garment): number => presence[a.category] * presence[b.category];

const isPairOf = (a: Garment, b: Garment, one: string, other: string): boolean =>
  (a.kind === one && (b.kind === other || b.category === other)) ||
  (b.kind === one && (a.kind === other || a.category === other));

const isBrown = ({ colors }: Garment): boolean => colors[0] === 'brown' || colors[0] === 'tan';

/** The ways in which two pieces can be at odds, each as points lost. */
export const clashes = {
  formality: (a, b) => {
    const gap = Math.abs(a.formality - b.formality) - Math.max(formalityLeeway(a), formalityLeeway(b));
    return gap > 1.5 ? 0.9 * (gap - 1.5) ** 2 * prominence(a, b) : 0;
  },
  season: (a, b) => {
    const light = a.warmth < b.warmth ? a : b;
    // A T-shirt goes under anything.
    if (light.category === 'top') return 0;
    return 0.8 * Math.max(0, Math.abs(a.warmth - b.warmth) - (light.warmth === 1 ? 2 : 3));
  },
  pattern: (a, b) => (a.pattern && b.pattern ? 0.5 + prominence(a, b) : 0),
  color: (a, b) => {
    if (a.colors[0] !== b.colors[0]) return a.accent && b.accent ? 0.2 + 0.8 * prominence(a, b) : 0;
    if (!a.accent && a.colors[0] !== 'olive') return 0;
    // A bag or shoes may echo a strong colour; head to toe it is a costume.
    return isFinishing(a) || isFinishing(b) || a.category === 'shoes' || b.category === 'shoes' ? 0 : 0.7;
  },
  denim: (a, b) => (a.marks.includes('denim') && b.marks.includes('denim') ? 1 : 0),
  match: (a, b) => {
    if (a.colors[0] === b.colors[0]) return 0;
    if (isPairOf(a, b, 'suit jacket', 'suit trousers')) return 1.5;
    const isBlackWithBrown = (isBrown(a) && b.colors[0] === 'black') || (isBrown(b) && a.colors[0] === 'black');
    return isBlackWithBrown && isPairOf(a, b, 'belt', 'shoes') ? 1 : 0;
  },
} satisfies Record<string, PairScore>;

export const convention = (a: Garment, b: Garment): number =>
  (a.kind && b.kind && pairingsOf(a.kind)?.get(b.kind)) || 0;

/** What an editor would say of two pieces together. */
export const editorsEye = (a: Garment, b: Garment): number =>
  convention(a, b) -
  clashes.formality(a, b) -
  clashes.season(a, b) -
  clashes.pattern(a, b) -
  clashes.color(a, b) -
  clashes.denim(a, b) -
  clashes.match(a, b);

/** How well two pieces go together, whoever wears them and wherever. */
export const harmony = (a: Garment, b: Garment): number =>
  0.2 * prominence(a, b) * clamp(learnedTaste(a, b), -3, 1.8) + editorsEye(a, b);

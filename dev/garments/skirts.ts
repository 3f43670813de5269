import { bothSides, folds, panel, patch, raised, seam, shade, sheen, stitch, type Drawings } from './marks.ts';
import { symmetric } from './paths.ts';

const waistband =
  patch('M-66 44 Q0 34 66 44 V60 H-66Z', 'lining') +
  raised(symmetric('M0 51 Q36 51 66 44 L69 68 Q36 75 0 75'), stitch('M-68 64 Q0 78 68 64'));

const pleatCount = 14;

/** `across` runs from -1 at the left edge to 1 at the right. */
const hemAt = (across: number, drop = 0): string => `${across * 168} ${456 - 30 * across ** 2 + drop}`;

const pleat = (from: number, to: number): string =>
  `M${from * 68} 66 Q${from * 112} 170 ${hemAt(from, 5)} L${hemAt(to)} Q${to * 112} 170 ${to * 68} 66Z`;

const pleats = Array.from({ length: pleatCount }, (_, index) => {
  const edge = (share: number): number => (2 * (index + share)) / pleatCount - 1;
  return panel(
    pleat(edge(0), edge(1)),
    sheen(`M${edge(0.3) * 68} 66 Q${edge(0.3) * 112} 170 ${hemAt(edge(0.3), 20)}`, 14),
    shade(pleat(edge(0.65), edge(1))),
  );
});

export const skirts = {
  skirt: [...pleats, waistband],
  'pencil skirt': [
    panel(
      symmetric('M0 66 L68 66 C92 110 104 150 103 200 C102 280 94 360 88 430 Q44 438 0 438'),
      sheen('M-44 90 Q-62 230 -44 420', 40),
      folds('M98 190 Q60 220 10 226 M94 250 Q66 272 30 278'),
      bothSides(seam('M36 72 Q44 104 46 140')),
      seam('M52 340 L50 436'),
      stitch('M-90 420 Q0 436 90 420 M52 334 L59 342 L57 424'),
    ),
    waistband,
  ],
} satisfies Drawings;

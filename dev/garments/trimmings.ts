import type { Paint } from './fabric.ts';
import { bothSides, cord, folds, moved, panel, patch, raised, ribs, seam, sheen, stitch } from './marks.ts';
import { box, oval, spread, symmetric, type Point } from './paths.ts';

export const button = ([x, y]: Point, radius = 5, paint: Paint = 'button'): string =>
  patch(oval(x, y, radius), paint, seam(`M${x - 1} ${y}h2`));

export const buttons = (from: Point, to: Point, count: number, radius?: number, paint?: Paint): string =>
  spread(from, to, count)
    .map((point) => button(point, radius, paint))
    .join('');

export const zip = (top: number, bottom: number): string =>
  cord(`M0 ${top}V${bottom}`, 4, 'steel') +
  ribs(`M0 ${top}V${bottom}`, 5, 2) +
  bothSides(stitch(`M8 ${top}V${bottom}`)) +
  patch(box(-4, top + 8, 8, 20), 'steel');

export const buckle = (x: number, y: number, width: number, height: number, paint: Paint = 'brass'): string =>
  cord(`${box(x - width / 2, y - height / 2, width, height, 4)}M${x - width / 2} ${y}H${x + 2}`, width / 9, paint);

export const flapPocket = (x: number, y: number, width: number, height: number, snap: Paint = 'brass'): string =>
  raised(box(x, y, width, height, 6), stitch(box(x + 4, y, width - 8, height - 4, 4))) +
  raised(
    `M${x - 2} ${y - 2}h${width + 4}v16l${-width / 2 - 2} 8l${-width / 2 - 2} -8Z`,
    stitch(`M${x} ${y + 2}h${width}`),
  ) +
  button([x + width / 2, y + 12], 4, snap);

export const bow = (x: number, y: number, scale: number): string =>
  moved(
    `translate(${x} ${y}) scale(${scale})`,
    raised('M-2 4 C-8 40 -8 80 -14 118 L-38 98 C-30 60 -18 30 -8 2Z', folds('M-6 10 Q-18 50 -22 92', 5)),
    raised('M2 4 C8 36 10 66 16 98 L38 78 C28 50 18 26 8 2Z', folds('M6 10 Q18 40 22 74', 5)),
    bothSides(raised('M4 -4 C22 -18 48 -18 54 -4 C58 10 50 26 40 26 C26 24 14 14 4 6Z', folds('M8 0 Q26 0 44 10', 7))),
    raised(box(-9, -9, 18, 19, 6)),
  );

export const drawstring = (y: number): string =>
  bothSides(cord(`M0 ${y}c10 -12 30 -8 26 2s-18 4 -26 -2c10 14 8 30 14 46`, 2.6, 'white'));

/** The inside of the back, seen through a neck opening. */
export const backNeck = (halfWidth: number, top: number, depth: number): string =>
  patch(
    symmetric(`M0 ${top + 6} Q${halfWidth / 2} ${top + 6} ${halfWidth} ${top} L${halfWidth} ${top + depth}`),
    'lining',
  ) + patch(box(-10, top + 22, 20, 9, 1), 'white');

export const crewNeck =
  patch('M-43 54 Q0 66 43 54 L40 66 Q0 77 -40 66Z', 'plain', ribs('M-43 60 Q0 72 43 60', 14)) +
  patch(
    symmetric('M0 95 C22 95 38 80 42 54 L55 59 C51 91 28 108 0 108'),
    'plain',
    ribs('M-48 56 C-42 116 42 116 48 56', 16),
  );

/** Hangs from a shoulder at (120, 86) to a wrist at y = 410; drawn before the body, which covers its inner edge. */
export const longSleeve = (...details: string[]): string =>
  panel(
    'M118 84 C148 94 160 140 170 200 C182 262 196 340 195 402 L150 409 C138 350 124 270 96 190Z',
    sheen('M138 110 Q160 220 176 370', 16),
    folds(
      'M116 200 Q136 226 146 280 M136 284 Q156 282 172 266 M142 304 Q160 302 174 292 M166 404 Q160 380 160 352 M182 402 Q184 380 180 360',
      6,
    ),
    ...details,
  );

export const ribbedCuff = patch('M153 405 Q174 405 192 399 L193 436 L160 441Z', 'plain', ribs('M154 423 L196 417', 46));

export const buttonedCuff = (paint: Paint): string =>
  panel('M151 404 L194 397 L198 432 L156 439Z', stitch('M152 409 L195 402 M155 434 L198 427')) +
  button([185, 417], 3.4, paint);

export const ribbedHem = patch(
  symmetric('M0 398 Q60 398 108 392 L105 426 Q60 432 0 432'),
  'plain',
  ribs('M-110 409 Q0 421 110 409', 44),
);

export const hood =
  raised(
    symmetric('M0 8 C36 8 62 18 72 48 C78 62 88 72 84 84 C70 110 30 126 0 130'),
    bothSides(folds('M66 52 Q74 84 40 110')),
  ) +
  patch(
    symmetric('M0 26 C26 26 46 34 48 56 C48 84 20 104 0 120'),
    'lining',
    seam('M0 26V120'),
    folds('M-44 70 Q0 96 44 70', 14),
  ) +
  bothSides(
    stitch('M0 19 C32 19 54 30 55 56 C55 88 26 110 4 126'),
    cord('M20 114 C24 140 18 170 23 200', 3.4, 'white'),
    button([20, 113], 3.6, 'steel'),
  );

export const shirtCollar =
  patch('M-38 42 Q0 36 38 42 L36 62 Q0 56 -36 62Z', 'cloth') +
  bothSides(
    raised(
      'M37 42 C36 66 18 86 0 97 C14 104 26 116 36 130 C50 108 56 84 53 62Z',
      stitch('M7 97 Q24 108 35 123 C46 104 51 84 49 62'),
    ),
  );

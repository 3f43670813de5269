// Shoes are drawn from the side with the toe to the right, standing on y = 400.
import type { Paint } from './fabric.ts';
import { cord, moved, patch, seam, stitch } from './marks.ts';
import { oval, spread, type Point } from './paths.ts';

/** The far shoe stands a little behind and ahead of the near one. */
export const pairOf = (...shoe: string[]): string[] => [
  moved('translate(26 -22) scale(.94)', ...shoe),
  moved('translate(-14 20)', ...shoe),
];

export const lacing = (from: Point, to: Point, count: number, width: number, paint: Paint): string =>
  spread(from, to, count)
    .map(([x, y]) => patch(oval(x, y, width * 0.8), 'steel') + cord(`M${x} ${y}q3 -14 15 -21`, width, paint))
    .join('');

export const weltedSole =
  patch('M-200 366 L-96 372 L-98 400 H-194Z', 'wood', seam('M-200 382H-96M-200 392H-96')) +
  patch(
    'M-204 356 C-150 360 -100 360 -60 366 C0 378 100 386 212 364 Q218 370 213 377 C160 396 100 402 50 399 C0 396 -50 378 -96 374 L-203 369Z',
    'wood',
    stitch('M-60 371 C0 384 100 392 212 369'),
  );

/** A rubber sole with a row of lugs under the forefoot and the heel. */
export const luggedSole = patch(
  `M-196 352 C-100 358 60 372 206 356 Q214 372 204 390 ${'l-5 10h-18l-4 -9h-6 '.repeat(7)} L-70 382 L-76 392 ${'l-3 8h-18l-3 -8h-5 '.repeat(4)} Q-200 372 -196 352Z`,
  'rubber',
);

import {
  bothSides,
  cord,
  folds,
  moved,
  panel,
  patch,
  raised,
  ribs,
  seam,
  shade,
  sheen,
  stitch,
  type Drawings,
} from './marks.ts';
import { box, oval, spread, symmetric, type Point } from './paths.ts';
import { buckle } from './trimmings.ts';

const fringe = (from: Point, to: Point): string =>
  spread(from, to, 11)
    .map(([x, y], index) => cord(`M${x} ${y}q${(index % 3) - 1} 14 ${(index % 4) - 2} 28`, 3.4))
    .join('');

const holes = (from: Point, to: Point): string =>
  spread(from, to, 4)
    .map(([x, y]) => patch(oval(x, y, 3), 'rubber'))
    .join('');

const chain = 'M0 340 C-60 290 -140 190 -124 110 C-108 30 108 30 124 110 C140 190 60 290 0 340';

export const accessories = {
  scarf: [
    patch('M-70 40 Q0 6 70 40 L60 84 Q0 56 -60 84Z', 'lining', folds('M-60 54 Q0 28 60 54')),
    fringe([-124, 400], [-38, 428]),
    panel(
      'M56 34 C116 50 112 130 50 206 C10 260 -14 350 -32 432 L-130 400 C-100 300 -60 220 -10 160 C30 116 50 80 56 34Z',
      folds('M80 56 Q76 130 14 190 M-20 240 Q-64 320 -82 414', 14),
    ),
    fringe([16, 458], [112, 440]),
    panel(
      'M-56 34 C-116 50 -112 130 -44 210 C-10 260 4 370 10 462 L118 442 C100 330 70 220 16 160 C-28 116 -50 80 -56 34Z',
      folds('M-80 56 Q-74 130 -12 190 M10 240 Q40 340 46 452 M32 240 Q68 330 84 444', 14),
    ),
    raised(
      'M-52 168 Q0 172 44 146 C66 164 70 200 62 222 Q14 252 -40 244 C-60 224 -62 190 -52 168Z',
      shade(box(-70, 140, 140, 120)),
      folds('M-54 194 Q6 202 58 170 M-50 222 Q10 230 64 200', 12),
    ),
  ],
  beanie: [
    panel(
      symmetric('M0 90 C90 90 146 170 148 310'),
      sheen('M-50 116 Q-100 190 -98 290', 34),
      seam('M0 90V310'),
      bothSides(...[22, 44, 66, 88, 110, 130].map((x) => folds(`M${x / 5} 90 Q${x * 1.05} 130 ${x} 330`, 6))),
    ),
    panel(
      symmetric('M0 280 Q90 280 150 292 Q160 296 160 310 L158 386 Q156 400 144 398 Q80 388 0 388'),
      ribs('M-160 344 Q0 330 160 344', 130, 8),
    ),
    patch(box(60, 314, 44, 42), 'wood', stitch(box(65, 319, 34, 32))),
  ],
  'sun hat': [
    panel(
      'M-230 290 C-220 230 -110 208 0 208 C110 208 220 230 230 290 C226 344 120 378 0 374 C-120 378 -226 344 -230 290Z',
      ...[128, 148, 168, 188, 208].map((radius) => stitch(oval(0, 262 + radius / 7, radius, radius * 0.35))),
      folds('M-120 290 Q0 346 150 280', 22),
    ),
    panel(
      symmetric('M0 126 C60 126 92 144 98 190 L108 272 Q70 304 0 304'),
      sheen('M-44 140 Q-70 190 -68 250'),
      ...[146, 164, 182, 200, 218].map((y) => stitch(`M-104 ${y - 8} Q0 ${y + 36} 104 ${y - 8}`)),
    ),
    patch('M84 274 C120 290 150 320 164 356 L142 350 L134 370 C124 334 106 304 78 284Z', 'trim'),
    patch(symmetric('M0 266 Q66 266 104 236 L109 272 Q70 304 0 304'), 'trim'),
  ],
  sunglasses: [
    bothSides(cord('M204 206 C170 160 130 128 104 126 Q84 128 76 156', 11, 'lining')),
    panel(
      symmetric(
        'M0 212 Q16 212 30 204 C80 184 160 186 218 196 L218 226 Q204 232 202 252 C198 310 166 334 116 334 C60 334 32 296 22 252 Q16 236 0 236',
      ),
      sheen('M-200 204 Q-120 190 -40 208 M40 208 Q120 190 200 204', 10),
    ),
    ...[-1, 1].map((side) =>
      moved(
        `scale(${side} 1)`,
        patch(
          'M40 236 C44 204 170 200 184 226 C194 280 170 320 116 320 C66 320 42 280 40 236Z',
          'lens',
          sheen('M140 200 Q104 260 70 320 M140 200 Q104 260 70 320 M170 216 Q140 270 110 326', 22),
        ),
        patch(oval(204, 211, 7, 3.5), 'brass'),
      ),
    ),
  ],
  necklace: [
    cord(chain, 5),
    ribs(chain, 6, 5),
    cord(oval(0, 50, 9, 6), 3),
    cord(oval(0, 348, 7, 12), 4),
    panel(
      oval(0, 402, 46),
      ribs(oval(0, 402, 26), 20, 5),
      seam(oval(0, 402, 39)),
      sheen('M-6 362 Q-36 380 -34 420', 14),
    ),
    patch(oval(0, 402, 12), 'white'),
  ],
  tie: [
    cord('M-16 104 C-90 50 -60 22 0 22 C60 22 90 50 16 104', 14, 'cloth'),
    panel('M-6 130 L14 126 L68 380 L56 410 L30 392Z', shade(box(-10, 120, 90, 300))),
    panel(
      symmetric('M0 130 L14 130 C30 180 40 320 46 432 L0 482'),
      folds('M0 134 Q2 160 0 200', 9),
      sheen('M-12 170 Q-22 300 -22 440', 18),
    ),
    raised(symmetric('M0 94 Q16 94 29 86 Q28 114 14 138 L0 140')),
  ],
  belt: [
    patch(
      'M-200 230 C-200 140 200 140 200 230 V280 C200 196 -200 196 -200 280Z',
      'insole',
      shade(box(-200, 140, 400, 150)),
      stitch('M-200 238 C-200 148 200 148 200 238'),
    ),
    panel(
      'M-200 228 C-200 320 200 320 200 228 V280 C200 376 -200 376 -200 280Z',
      sheen('M-190 282 Q-130 322 -40 322', 20),
      stitch('M-200 236 C-200 328 200 328 200 236 M-200 272 C-200 368 200 368 200 272'),
    ),
    raised('M-20 297 Q70 298 128 282 Q156 292 134 330 Q70 352 -20 351Z', holes([44, 323], [116, 310])),
    raised(box(14, 292, 18, 62, 4)),
    buckle(-32, 324, 64, 68),
  ],
  watch: [
    buckle(0, 30, 62, 34, 'steel'),
    panel(
      symmetric('M0 36 L30 36 L38 180 L38 320 L31 450 Q24 482 0 488'),
      bothSides(stitch('M24 40 L32 180 V320 L25 448 Q20 474 0 481')),
      holes([0, 384], [0, 450]),
    ),
    raised(box(-35, 66, 70, 16)),
    bothSides(patch(box(36, 160, 11, 180, 5), 'steel')),
    patch(box(76, 239, 17, 22), 'steel', ribs('M86 239V261', 14, 2.5)),
    patch(oval(0, 250, 80), 'steel'),
    patch(oval(0, 250, 68), 'white', ribs(oval(0, 250, 63), 5, 5.4)),
    ...Array.from({ length: 12 }, (_, hour) => moved(`rotate(${hour * 30} 0 250)`, cord('M0 194v9', 1.4, 'rubber'))),
    cord('M-28 232 L0 250 L42 222', 3, 'rubber'),
    seam('M4 240 L-20 300'),
    patch(oval(0, 250, 5), 'steel'),
  ],
} satisfies Drawings;

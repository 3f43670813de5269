import {
  bothSides,
  cord,
  folds,
  mirrored,
  panel,
  patch,
  raised,
  ribs,
  seam,
  sheen,
  stitch,
  type Drawings,
} from './marks.ts';
import { box, oval, symmetric } from './paths.ts';
import { backNeck, bow, buckle, buttons } from './trimmings.ts';

const flaredSkirt = (...details: string[]): string =>
  panel(
    symmetric('M0 172 L46 172 C78 230 108 350 134 452 Q118 470 94 466 Q74 482 48 474 Q24 486 0 480'),
    sheen('M-24 190 Q-54 330 -70 470 M16 200 Q22 340 24 476', 20),
    bothSides(folds('M34 182 Q72 320 96 490 M16 184 Q36 330 48 500', 13)),
    ...details,
  );

const sash = raised('M-47 164 Q0 170 47 164 L49 180 Q0 187 -49 180Z');

const wrapFront = panel(
  'M28 20 L68 34 C62 60 60 80 63 100 C60 126 50 148 46 172 H-40 C-4 126 22 76 28 20Z',
  folds('M-20 166 Q20 144 48 104', 6),
  stitch('M33 22 C27 78 2 128 -33 172'),
);

export const dresses = {
  sundress: [
    bothSides(cord('M42 18 L38 80', 6)),
    flaredSkirt(seam('M-120 384 Q0 422 120 384'), ribs('M-120 393 Q0 431 120 393', 16, 7)),
    panel(
      symmetric('M0 92 C12 76 28 70 40 72 Q54 80 60 96 C58 124 50 148 46 172 L0 174'),
      bothSides(seam('M38 72 Q34 120 26 170')),
    ),
    sash,
    buttons([0, 104], [0, 152], 3, 3.4, 'white'),
  ],
  'midi dress': [
    bothSides(
      panel('M66 33 C88 42 100 74 112 102 Q98 106 92 116 Q78 114 68 122 L54 90Z', folds('M72 50 Q86 84 92 118', 6)),
    ),
    backNeck(29, 20, 100),
    flaredSkirt(seam('M40 182 C30 290 -10 400 -48 474'), folds('M42 184 Q26 340 -46 478', 10)),
    wrapFront,
    mirrored(wrapFront),
    sash,
    bow(36, 176, 0.62),
  ],
  'sheath dress': [
    backNeck(36, 20, 50),
    panel(
      symmetric(
        'M0 60 C20 60 32 44 35 20 L64 29 C58 64 60 90 70 108 C70 136 54 164 53 192 C58 226 80 254 80 300 C80 360 72 420 68 472 Q34 479 0 479',
      ),
      sheen('M-34 80 Q-40 130 -28 184 M-34 214 Q-50 320 -34 460', 24),
      folds('M76 290 Q46 314 6 318 M72 344 Q52 360 24 364', 6),
      bothSides(
        seam('M61 80 C34 104 30 150 29 192 C36 260 42 330 36 477'),
        stitch('M0 65 C24 65 37 46 40 22 M68 464 Q34 471 0 471'),
      ),
    ),
    raised(box(-55, 186, 110, 11)),
    buckle(0, 191, 18, 16),
  ],
  'sweater dress': [
    bothSides(
      panel(
        'M72 58 C96 68 102 110 110 160 C116 200 124 240 122 272 L96 276 C86 230 76 180 58 130Z',
        ribs('M60 174 L126 163', 240, 6),
      ),
      patch('M97 273 L121 270 L123 298 L102 301Z', 'plain', ribs('M97 287 L124 284', 32, 2.5)),
    ),
    panel(
      symmetric(
        'M0 44 L28 42 L74 58 C68 84 66 110 69 130 C66 160 58 180 58 204 C62 240 78 264 78 310 C78 370 74 430 72 478 Q36 484 0 484',
      ),
      ribs('M-80 264H80', 450, 6),
      sheen('M-34 220 Q-48 330 -36 460'),
      seam('M-74 454 Q0 464 74 454'),
      ribs('M-74 468 Q0 478 74 468', 26, 2.4),
    ),
    patch(oval(0, 17, 27, 5), 'lining'),
    raised(symmetric('M0 22 Q18 22 27 17 L32 52 Q18 63 0 63'), ribs('M-34 40H34', 50, 3)),
    raised(box(-60, 196, 120, 14)),
    bow(-22, 203, 0.55),
  ],
  gown: [
    bothSides(cord('M34 10 L30 56', 2.5)),
    panel(
      symmetric(
        'M0 134 L34 134 C58 180 62 250 76 320 C88 380 108 436 130 472 Q108 486 84 480 Q62 494 38 486 Q18 494 0 490',
      ),
      sheen('M-20 150 Q-38 320 -62 484 M-20 150 Q-38 320 -62 484 M8 160 Q12 340 18 488 M28 160 Q48 330 102 478', 17),
      bothSides(folds('M24 146 Q46 330 86 500 M10 150 Q24 340 38 510', 13)),
    ),
    panel(
      symmetric('M0 92 Q16 74 30 48 Q38 68 48 78 C47 100 38 116 34 136 L0 138'),
      bothSides(sheen('M30 58 Q32 90 18 126', 16), folds('M4 128 Q14 100 28 76 M14 130 Q32 112 42 88', 4)),
      seam('M0 92V130'),
    ),
    raised('M-36 128 Q0 133 36 128 L37 142 Q0 148 -37 142Z', sheen('M-34 136 Q0 140 34 136', 8)),
  ],
} satisfies Drawings;

import { bothSides, cord, folds, panel, patch, raised, ribs, seam, sheen, stitch, type Drawings } from './marks.ts';
import { box, symmetric } from './paths.ts';
import { backNeck, bow, button, buttonedCuff, buttons, crewNeck, longSleeve, shirtCollar } from './trimmings.ts';

const drape =
  sheen('M-56 110 Q-66 240 -52 400', 40) +
  folds(
    'M112 196 Q88 220 80 280 M-112 196 Q-92 216 -86 256 M104 300 Q78 350 72 416 M-100 330 Q-84 370 -86 418 M44 300 Q34 360 40 420',
  );

const teeBody = panel(
  symmetric('M0 100 C26 100 44 86 48 58 L122 85 C113 120 110 160 116 192 C111 260 113 340 119 418 Q60 427 0 427'),
  drape,
  stitch('M-120 406 Q0 423 120 406 M-120 410 Q0 427 120 410'),
);

const shortSleeve = (hem: string): string =>
  panel(
    'M121 85 C150 96 178 140 202 184 Q176 208 146 220 L104 180Z',
    folds('M118 186 Q136 170 140 136 M132 200 Q152 186 158 160', 6),
    hem,
  );

export const tops = {
  't-shirt': [bothSides(shortSleeve(stitch('M198 175 Q170 200 138 212'))), backNeck(44, 56, 60), teeBody, crewNeck],
  'long-sleeve t-shirt': [bothSides(longSleeve(stitch('M146 399 L196 392'))), backNeck(44, 56, 60), teeBody, crewNeck],
  polo: [
    bothSides(shortSleeve(seam('M196 171 Q168 196 136 208') + ribs('M200 177 Q172 202 140 214', 14, 3))),
    backNeck(38, 46, 60),
    teeBody,
    raised(box(-12, 96, 24, 96), stitch('M-12 176H12M-8 100V188H8V100')),
    buttons([0, 118], [0, 162], 3, 4, 'white'),
    shirtCollar,
  ],
  shirt: [
    bothSides(longSleeve(seam('M180 400 L175 358 L180 351 L186 357')), buttonedCuff('white')),
    backNeck(38, 46, 60),
    panel(
      symmetric('M0 96 L44 58 L121 85 C111 120 108 160 113 192 C106 260 108 330 114 404 C90 408 80 446 0 448'),
      drape,
      bothSides(seam('M50 80 L116 102'), stitch('M50 84 L115 106 M114 398 C86 402 78 440 0 442')),
    ),
    raised('M36 162 H88 V214 L62 224 L36 214Z', stitch('M36 173H88')),
    patch(box(-10, 96, 20, 352, 1), 'plain', stitch('M-6 100V446M6 100V446')),
    buttons([0, 112], [0, 400], 7, 4, 'white'),
    shirtCollar,
  ],
  blouse: [
    bothSides(
      panel(
        'M104 84 C140 76 154 120 164 190 C176 260 206 330 200 372 Q196 390 184 396 L152 400 C128 380 128 290 92 190Z',
        sheen('M134 110 Q156 230 180 360', 20),
        folds(
          'M160 398 Q142 340 138 270 M170 396 Q170 340 156 290 M180 394 Q192 360 180 316 M114 86 Q130 100 134 140',
          7,
        ),
      ),
      panel('M151 396 L185 391 L189 424 L156 429Z'),
      button([178, 408], 3, 'white'),
    ),
    panel(
      symmetric('M0 70 L38 60 L108 84 C102 120 100 160 106 190 C96 260 98 330 116 410 C80 428 40 432 0 432'),
      drape,
      bothSides(folds('M60 72 Q66 110 60 170 M82 80 Q86 110 82 146', 5), stitch('M114 404 C80 422 40 426 0 426')),
      seam('M0 90V432'),
    ),
    buttons([0, 220], [0, 388], 5, 3.5, 'white'),
    patch('M-35 44 Q0 36 35 44 L30 74 H-30Z', 'lining'),
    raised(symmetric('M0 68 Q26 66 35 44 L42 62 Q30 88 0 90')),
    bow(0, 86, 1),
  ],
  camisole: [
    bothSides(cord('M70 50 Q54 110 52 190', 3, 'lining'), cord('M70 50 Q74 100 70 150', 4)),
    patch('M-84 182 Q0 196 84 182 V240 H-84Z', 'lining'),
    panel(
      symmetric('M0 216 C30 200 54 172 70 144 C80 172 94 190 108 200 C102 270 108 350 126 432 C90 446 50 438 0 446'),
      sheen('M-58 180 Q-70 300 -70 430 M44 220 Q40 330 56 436', 26),
      folds('M-30 270 Q-38 360 -30 444 M72 260 Q78 350 94 438 M10 320 Q16 390 10 444 M-92 300 Q-94 370 -104 436', 11),
      bothSides(
        seam('M108 246 L70 234'),
        stitch('M0 224 C30 208 54 184 69 158 C78 180 92 197 108 207 M125 426 C90 440 50 432 0 440'),
      ),
    ),
  ],
  'sports top': [
    patch(symmetric('M0 76 Q30 74 46 50 L76 56 C40 110 40 170 104 204'), 'lining'),
    panel(
      symmetric('M0 146 C36 146 50 110 46 50 L78 56 C76 130 84 180 112 200 C102 280 102 350 112 432 Q60 450 0 450'),
      drape,
      bothSides(
        patch('M104 194 C76 270 76 360 90 446 L130 440 V194Z', 'trim'),
        stitch('M0 153 C42 153 56 112 53 52 M71 55 C69 132 78 186 110 207 M112 423 Q60 441 0 441'),
      ),
    ),
  ],
} satisfies Drawings;

import {
  bothSides,
  folds,
  mirrored,
  moved,
  panel,
  patch,
  raised,
  seam,
  sheen,
  stitch,
  type Drawings,
} from './marks.ts';
import { box } from './paths.ts';
import { backNeck, buckle, button, buttons, longSleeve } from './trimmings.ts';

const lapel =
  raised('M35 42 L52 60 L70 104 L52 114 L33 98 Q38 70 35 42Z') +
  raised(
    'M33 96 L54 113 L78 120 C62 176 28 232 -4 272 C14 210 28 150 33 96Z',
    stitch('M54 118 L72 124 C58 174 30 222 6 254'),
  );

const backCollar = backNeck(38, 46, 230) + patch('M-35 42 Q0 36 35 42 L36 60 Q0 54 -36 60Z', 'cloth');

const jacketFront =
  panel(
    'M36 54 L122 82 C116 120 110 160 112 192 C104 230 100 260 102 290 C106 330 114 380 116 420 Q76 432 40 430 C10 426 -6 370 -8 330 V272 C14 210 34 140 36 54Z',
    sheen('M88 110 Q76 240 84 410', 22),
    folds('M6 282 Q44 278 92 250', 6),
    seam('M62 210 Q58 280 62 330 M110 180 Q88 270 100 424'),
  ) + raised('M44 330 L102 326 L104 348 L48 353 Q44 352 44 348Z');

const jacket = (...details: string[]): string[] => [
  bothSides(longSleeve(), buttons([184, 366], [187, 390], 3, 3)),
  backCollar,
  jacketFront + lapel,
  mirrored(jacketFront, lapel),
  ...details,
  raised('M64 180 L102 175 L102 185 L64 190Z'),
];

const coatSleeve = panel(
  'M84 48 C108 56 116 100 124 150 C132 200 142 260 143 308 L108 314 C100 260 88 200 68 130Z',
  sheen('M100 70 Q116 170 128 290', 12),
  folds('M84 140 Q100 164 104 200 M100 212 Q114 210 126 198', 5),
);

const coatFront = panel(
  'M26 28 L87 48 C82 80 78 110 81 134 C76 170 72 196 74 220 C84 300 98 400 104 476 Q50 488 -12 484 V180 C8 140 24 90 26 28Z',
  sheen('M56 220 Q62 340 72 470', 20),
  folds('M40 250 Q48 360 48 486 M68 250 Q80 370 88 480'),
  stitch('M104 468 Q50 480 -7 476 V190'),
);

/** A coat is drawn smaller than a jacket to fit the board, and its collar shrinks with it. */
const atCoatScale = (mark: string): string => moved('translate(0 -14) scale(.76)', mark);

const coat = (...details: string[]): string[] => [
  bothSides(coatSleeve),
  atCoatScale(backCollar),
  bothSides(coatFront),
  ...details,
  atCoatScale(bothSides(lapel)),
];

export const tailoring = {
  blazer: jacket(buttons([-3, 282], [-3, 328], 2, 6, 'brass')),
  'suit jacket': jacket(
    buttons([-3, 282], [-3, 328], 2, 6),
    patch('M68 181 L78 164 L86 172 L92 165 L99 177Z', 'white'),
  ),
  coat: coat(
    bothSides(raised('M36 290 L80 286 L83 304 L38 309Z'), buttons([134, 282], [135, 298], 2, 2.6)),
    buttons([0, 206], [0, 306], 3, 5.5),
  ),
  'trench coat': coat(
    bothSides(
      raised('M40 60 L82 62 L79 128 Q56 134 30 130Z', stitch('M79 123 Q56 129 30 125')),
      raised('M44 31 L86 44 L83 54 L42 41Z'),
      button([76, 46], 2.6),
      raised('M104 284 L142 277 L143 288 L106 295Z'),
      raised('M56 268 L65 265 L78 318 L69 321Z'),
      buttons([27, 186], [27, 306], 3, 5),
    ),
    raised(box(-77, 208, 154, 19), stitch('M-77 212H77M-77 223H77')),
    raised('M14 212 C34 226 42 262 42 296 L33 304 L25 294 C26 264 20 240 6 226Z'),
    buckle(0, 217, 24, 25, 'button'),
  ),
} satisfies Drawings;

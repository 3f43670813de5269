import {
  bothSides,
  cord,
  folds,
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
import { box, oval, spread, symmetric } from './paths.ts';
import { backNeck, buttons, crewNeck, hood, longSleeve, ribbedCuff, ribbedHem } from './trimmings.ts';

const crewLine = 'M0 100 C26 100 44 86 48 58';

/** Sleeves, body and ribbing of anything that is gathered at the hem. */
export const pullover = (neckline: string, ...details: string[]): string =>
  bothSides(longSleeve(), ribbedCuff) +
  ribbedHem +
  panel(
    symmetric(`${neckline} L122 86 C114 120 111 160 116 192 C114 260 120 330 118 372 Q117 388 108 395 Q60 402 0 402`),
    sheen('M-56 110 Q-68 240 -56 380', 40),
    bothSides(folds('M114 196 Q94 216 90 262 M98 396 Q104 372 98 342 M66 400 Q72 384 68 362', 7)),
    ...details,
  );

const cable = (x: number): string =>
  shade(box(x - 19, 60, 38, 350)) +
  spread([x, 60], [x, 396], 13)
    .map(([, y]) => patch(`M${x + 5} ${y}c16 12 4 24 -3 30s-9 8 -7 14c-16 -12 -4 -24 3 -30s9 -8 7 -14Z`, 'plain'))
    .join('') +
  ribs(`M${x - 23} 60V402M${x + 23} 60V402`, 6, 3);

export const knitwear = {
  sweater: [backNeck(44, 56, 60), pullover(crewLine, cable(0), bothSides(cable(62))), crewNeck],
  turtleneck: [
    pullover('M0 70 L42 62'),
    patch(oval(0, 26, 40, 8), 'lining'),
    raised(symmetric('M0 34 Q26 34 40 26 Q42 52 47 76 Q28 92 0 92'), ribs('M-48 58 Q0 66 48 58', 76)),
  ],
  cardigan: [
    backNeck(46, 56, 170),
    cord('M-44 60 Q0 70 44 60', 11),
    pullover('M0 220 C20 170 42 110 46 58', ribs('M-120 230H120', 350, 11)),
    bothSides(raised(box(38, 306, 58, 64, 6), ribs('M38 314H96', 15, 3), seam('M38 322H96'))),
    cord('M-45 63 C-40 110 -20 170 0 220', 16),
    cord('M45 63 C40 110 20 170 0 220 V424', 16),
    buttons([0, 228], [0, 412], 5, 6),
  ],
  sweatshirt: [
    backNeck(44, 56, 60),
    pullover(
      crewLine,
      seam('M-20 104 L0 134 L20 104'),
      stitch('M-26 103 L0 142 L26 103'),
      bothSides(stitch('M116 84 C108 120 105 160 110 194')),
    ),
    crewNeck,
  ],
  hoodie: [
    pullover(crewLine),
    raised(
      symmetric('M0 284 L56 284 Q62 326 88 342 L82 386 L0 388'),
      bothSides(stitch('M0 289H50Q57 330 83 346L78 381L0 383')),
    ),
    hood,
  ],
} satisfies Drawings;

import type { Paint } from './fabric.ts';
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
  sheen,
  stitch,
  type Drawings,
} from './marks.ts';
import { box, symmetric } from './paths.ts';
import { button, drawstring, flapPocket } from './trimmings.ts';

/** `leg` runs from the hip at (88, 130) down the outside and back up to the crotch. */
const legs = (leg: string, ...details: string[]): string =>
  patch('M-68 20 Q0 12 68 20 V40 H-68Z', 'lining') +
  panel(
    symmetric(`M0 40 L70 36 C80 64 87 96 88 130 ${leg}`),
    seam('M0 40V160'),
    bothSides(folds('M4 152 Q26 146 50 128 M8 168 Q28 168 48 156', 5), ...details),
  );

const band = symmetric('M0 27 Q40 27 68 20 L72 39 Q40 46 0 46');

const tailoredWaist = (fastener: Paint): string =>
  stitch('M17 46 V108 Q16 122 0 128') +
  raised(band, stitch('M-70 24 Q0 37 70 24 M-72 36 Q0 49 72 36')) +
  bothSides(patch(box(34, 24, 6, 25, 1), 'plain'), patch(box(61, 21, 5, 24, 1), 'plain')) +
  button([2, 36], 4.5, fastener);

const elasticWaist =
  bothSides(folds('M20 46 Q24 60 22 80 M42 44 Q48 58 47 76', 4)) +
  raised(band, ribs('M-72 29 Q0 44 72 29', 24), stitch('M-70 30 Q0 43 70 30')) +
  drawstring(38);

const slantPocket = seam('M56 42 Q64 84 85 104') + stitch('M51 43 Q59 88 86 111');
const legFolds =
  sheen('M48 90 Q50 240 54 440', 22) + folds('M18 290 Q38 304 62 298 M24 440 Q44 452 72 440 M84 220 Q74 290 76 380', 6);
const crease = folds('M40 46 Q50 250 54 486', 5) + seam('M37 46 L40 88');
const taperedLeg = 'C90 230 84 350 80 478 Q52 484 26 480 C20 370 12 250 0 160';
const shortLeg = 'L100 226 Q58 242 14 238 L0 160';

const roomy = (...marks: string[]): string[] => [moved('scale(1.2 1)', ...marks)];

export const trousers = {
  jeans: [
    legs(
      'C90 230 86 350 86 478 Q54 485 22 480 C18 370 12 250 0 160',
      legFolds,
      sheen('M48 130 Q48 220 52 330', 34),
      seam('M38 44 Q42 80 80 80'),
      stitch(
        'M33 45 Q38 86 82 85 M52 54 L72 52 M52 54 L54 72 M82 110 C86 230 81 350 81 478 M20 470 Q54 475 88 468 M3 150 C16 250 23 370 27 470',
      ),
      button([76, 77], 2.4, 'brass'),
    ),
    tailoredWaist('brass'),
  ],
  trousers: [
    legs(
      'C94 230 102 360 108 478 Q60 488 12 481 C10 370 6 250 0 160',
      slantPocket,
      crease,
      sheen('M56 90 Q66 260 74 460', 22),
      folds('M22 220 Q28 350 26 482 M82 240 Q86 370 94 480'),
    ),
    tailoredWaist('button'),
  ],
  'suit trousers': [legs(taperedLeg, slantPocket, crease, sheen('M54 90 Q62 260 62 460', 18)), tailoredWaist('button')],
  chinos: [
    legs(taperedLeg, slantPocket, legFolds),
    bothSides(patch('M23 462 Q52 467 83 460 L82 480 Q52 487 24 482Z', 'plain')),
    tailoredWaist('button'),
  ],
  'cargo trousers': [
    legs(taperedLeg, slantPocket, legFolds, stitch('M14 280H90M18 340H88M24 470H82')),
    bothSides(flapPocket(46, 186, 46, 66, 'button')),
    tailoredWaist('button'),
  ],
  joggers: [
    bothSides(patch('M32 448 H72 L69 484 H35Z', 'plain', ribs('M30 466H74', 40, 3))),
    legs(
      'C94 230 86 340 80 430 Q80 448 72 455 Q52 460 32 456 Q24 448 24 430 C16 350 10 250 0 166',
      slantPocket,
      legFolds,
    ),
    elasticWaist,
  ],
  leggings: [
    legs(
      'C88 190 74 260 70 310 C74 360 62 420 58 480 L30 481 C28 420 20 370 23 310 C18 250 8 200 0 156',
      sheen('M52 70 Q50 190 46 300 M46 310 Q48 370 44 460', 24),
      stitch('M66 60 C84 150 62 250 60 310 Q60 390 51 480 M28 472H60'),
    ),
    panel(symmetric('M0 27 Q40 27 68 20 L77 60 Q40 72 0 72'), stitch('M-76 56 Q0 78 76 56')),
  ],
  shorts: roomy(
    legs(shortLeg, slantPocket, sheen('M46 70 Q52 150 58 220')),
    bothSides(patch('M11 222 Q58 226 100 210 L103 228 Q58 244 13 240Z', 'plain', stitch('M12 235 Q58 239 102 223'))),
    tailoredWaist('brass'),
  ),
  'sports shorts': roomy(
    legs(
      'L98 190 Q90 216 12 216 L0 160',
      sheen('M46 70 Q52 150 56 206'),
      cord('M68 42 C80 90 84 140 91 188 Q82 208 8 209', 2.5, 'white'),
    ),
    elasticWaist,
  ),
  'swim shorts': roomy(legs(shortLeg, slantPocket, stitch('M12 230 Q58 234 100 218')), elasticWaist),
} satisfies Drawings;

import { pullover } from './knitwear.ts';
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
import { box, oval, spread, symmetric } from './paths.ts';
import {
  backNeck,
  button,
  buttonedCuff,
  buttons,
  flapPocket,
  hood,
  longSleeve,
  ribbedCuff,
  shirtCollar,
  zip,
} from './trimmings.ts';

/** One down-filled channel, centred on x. */
const baffle = (x: number, y: number, width: number): string =>
  panel(
    box(x - width / 2, y, width, 66, 20),
    sheen(`M${x - width / 2 + 8} ${y + 32} Q${x} ${y + 26} ${x + width / 2 - 8} ${y + 32}`, 22),
  );

export const jackets = {
  'denim jacket': [
    bothSides(longSleeve(stitch('M126 92 C120 120 118 160 122 200')), buttonedCuff('brass')),
    backNeck(38, 46, 60),
    panel(
      symmetric('M0 96 L44 58 L122 85 C114 120 111 160 116 192 L108 364 L0 368'),
      bothSides(
        sheen('M62 200 Q62 280 58 356', 30),
        folds('M114 200 Q96 230 96 290'),
        seam('M0 146H114 M48 214 L54 364 M80 214 L70 364'),
        stitch('M0 141H114 M44 214 L50 364 M84 214 L74 364 M52 68 L120 92'),
      ),
    ),
    bothSides(flapPocket(36, 154, 56, 62)),
    panel(symmetric('M0 362 L109 358 L108 386 L0 390'), stitch('M-108 363 L0 367 L108 363 M-108 381 L0 385 L108 381')),
    patch(box(-12, 96, 24, 294, 1), 'plain', stitch('M-8 100V388M8 100V388')),
    buttons([0, 122], [0, 376], 6, 5.5, 'brass'),
    moved('scale(1.15 1)', shirtCollar),
  ],
  'bomber jacket': [
    backNeck(44, 50, 70),
    pullover('M0 112 L48 58', bothSides(sheen('M70 110 Q84 190 70 280', 18), folds('M36 400 Q42 380 38 356', 6))),
    patch('M-42 44 Q0 38 42 44 V64 Q0 58 -42 64Z', 'trim', ribs('M-42 52H42', 26)),
    bothSides(
      patch('M41 44 C40 74 22 96 2 112 C34 110 58 88 58 62Z', 'trim', ribs('M50 50 Q46 96 4 112', 22)),
      raised('M66 280 L78 276 L98 346 L86 350Z'),
      button([82, 313], 3, 'brass'),
    ),
    raised('M134 160 L161 155 L171 212 L143 217Z', cord('M142 166 L149 208', 2, 'brass')),
    zip(112, 430),
  ],
  raincoat: [
    bothSides(longSleeve(stitch('M146 397 L196 390'))),
    panel(
      symmetric('M0 96 L48 58 L122 85 C114 120 110 160 114 192 C116 280 124 390 132 474 Q66 488 0 488'),
      sheen('M-62 120 Q-72 280 -78 470 M70 130 Q64 220 72 320', 26),
      bothSides(
        folds('M112 200 Q94 240 96 310 M32 380 Q34 440 30 486'),
        seam('M0 192 Q60 192 112 180'),
        stitch('M0 197 Q60 197 112 185 M132 464 Q66 478 0 478'),
      ),
    ),
    bothSides(flapPocket(44, 336, 64, 80)),
    patch(box(-13, 120, 26, 368, 1), 'plain', stitch('M-9 124V486M9 124V486')),
    buttons([0, 152], [0, 440], 6, 5, 'brass'),
    hood,
  ],
  'puffer coat': [
    bothSides(
      moved('translate(4 -2)', ribbedCuff),
      moved(
        'rotate(-11 120 90)',
        ...spread([118, 350], [122, 140], 5).map(([x, y], index) => baffle(x, y, 60 + index * 4)),
      ),
      panel('M112 80 C146 84 164 116 170 146 Q168 158 150 162 L106 166Z', sheen('M124 96 Q148 110 156 146', 16)),
    ),
    ...spread([0, 380], [0, 152], 5).map(([x, y]) => baffle(x, y, 246)),
    panel(
      symmetric('M0 66 L50 58 C80 62 104 70 118 82 C124 110 126 150 114 162 Q60 168 0 166'),
      sheen('M-108 120 Q0 104 108 120', 30),
    ),
    patch(oval(0, 32, 50, 12), 'lining'),
    raised(symmetric('M0 48 Q30 44 50 31 C60 44 60 66 56 80 Q30 100 0 100'), sheen('M-50 58 Q0 80 50 58', 18)),
    bothSides(cord('M82 292 L90 366', 4, 'lining')),
    zip(50, 444),
  ],
} satisfies Drawings;

import { bothSides, cord, folds, moved, panel, patch, raised, seam, sheen, stitch, type Drawings } from './marks.ts';
import { box, oval, symmetric } from './paths.ts';
import { buckle, button } from './trimmings.ts';

const buckledStrap = (x: number, top: number, length: number): string =>
  patch(
    `M${x - 11} ${top}h22v${length}l-11 12l-11 -12Z`,
    'trim',
    stitch(`M${x - 7} ${top}v${length}M${x + 7} ${top}v${length}`),
  ) + moved(`translate(${x} ${top + length - 36}) rotate(90)`, buckle(0, 0, 28, 30));

const handleRing = (x: number, y: number): string =>
  cord(oval(x, y, 11), 4, 'brass') + raised(box(x - 9, y + 4, 18, 28, 6)) + button([x, y + 21], 3, 'brass');

export const bags = {
  tote: [
    cord('M-52 200 C-60 10 76 10 68 200', 13, 'trim'),
    patch('M-162 190 Q0 170 162 190 L150 220 H-150Z', 'lining'),
    panel(
      symmetric('M0 202 Q90 202 164 190 L144 440 Q142 460 120 462 L0 464'),
      folds('M-140 220 Q-118 310 -128 400 M138 230 Q116 320 126 400 M10 240 Q-4 320 8 390', 12),
      stitch('M-164 210 Q0 234 164 210'),
      patch('M-170 400 Q0 410 170 400 V470 H-170Z', 'trim', stitch('M-170 407 Q0 417 170 407')),
    ),
    cord('M-66 256 V200 C-70 20 70 20 66 200 V256', 15, 'trim'),
    bothSides(button([66, 232], 4, 'brass'), button([66, 250], 4, 'brass')),
  ],
  handbag: [
    cord('M-76 180 C-84 40 84 40 76 180', 14),
    stitch('M-76 176 C-82 42 82 42 76 176'),
    bothSides(patch(box(110, 424, 24, 16, 5), 'brass')),
    panel(
      symmetric('M0 196 L136 196 Q148 196 151 210 L180 404 Q182 432 154 432'),
      sheen('M-150 384 Q0 400 150 384', 30),
      bothSides(seam('M140 240 L160 430'), stitch('M0 424H154L136 250')),
    ),
    raised(
      symmetric('M0 194 L138 194 Q149 194 151 208 L158 280 Q158 304 132 310 L0 332'),
      sheen('M-136 240 Q0 226 136 240', 34),
      bothSides(stitch('M143 200 L151 280 Q151 298 130 303 L0 325')),
    ),
    bothSides(handleRing(76, 186)),
    patch(box(-22, 304, 44, 38, 7), 'brass'),
    patch(box(-13, 318, 26, 10, 5), 'brass'),
  ],
  clutch: [
    panel(
      box(-200, 140, 400, 226, 16),
      sheen('M-180 330 Q0 344 180 330', 30),
      bothSides(seam('M196 360 L60 262')),
      stitch(box(-192, 148, 384, 210, 10)),
    ),
    raised(
      symmetric('M0 138 L186 138 Q202 138 201 160 L200 186 L16 294 Q8 298 0 298'),
      sheen('M-180 172 Q0 190 180 172', 44),
      bothSides(stitch('M193 146 V182 L12 288 L0 290')),
    ),
    patch(oval(0, 288, 21), 'brass'),
    patch(oval(0, 288, 12), 'white'),
  ],
  briefcase: [
    cord('M-56 140 C-60 66 60 66 56 140', 17),
    panel(box(-204, 152, 408, 276, 20), stitch(box(-196, 160, 392, 260, 14)), sheen('M-180 376 Q0 392 180 376', 34)),
    raised(box(-206, 150, 412, 166, 22), stitch(box(-198, 158, 396, 150, 16)), sheen('M-186 214 Q0 200 186 214', 44)),
    bothSides(buckledStrap(126, 150, 210), handleRing(56, 144)),
    patch(box(-22, 292, 44, 46, 6), 'brass'),
    button([0, 322], 6, 'brass'),
  ],
  backpack: [
    cord('M-30 80 C-34 20 34 20 30 80', 10, 'trim'),
    bothSides(
      cord('M80 100 C170 130 176 280 130 420', 20, 'lining'),
      panel(box(112, 300, 50, 132, 16), stitch('M112 318H162')),
    ),
    panel(
      symmetric('M0 76 C90 70 118 90 126 160 C134 250 142 350 138 424 Q136 460 100 462'),
      bothSides(folds('M120 200 Q104 290 120 400', 12)),
      patch('M-150 428 Q0 440 150 428 V470 H-150Z', 'trim'),
    ),
    raised(
      box(-92, 304, 184, 112, 16),
      stitch(box(-86, 310, 172, 100, 12)),
      cord('M-74 332H74', 3.5, 'brass'),
      cord('M56 334 l4 24', 5, 'trim'),
    ),
    raised(
      symmetric('M0 70 C90 66 120 84 124 150 C126 206 104 228 70 230'),
      sheen('M-100 120 Q0 96 100 120', 34),
      bothSides(stitch('M112 110 C124 170 116 220 68 223 H0')),
    ),
    bothSides(buckledStrap(58, 150, 124), button([58, 162], 3.5, 'brass')),
  ],
} satisfies Drawings;

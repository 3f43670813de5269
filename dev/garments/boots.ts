import { cord, folds, moved, panel, patch, raised, ribs, seam, sheen, stitch, type Drawings } from './marks.ts';
import { box, oval } from './paths.ts';
import { lacing, luggedSole, pairOf, weltedSole } from './shoeParts.ts';
import { buckle } from './trimmings.ts';

export const boots = {
  'ankle boots': pairOf(
    cord('M-178 140 Q-196 96 -182 92 Q-168 94 -164 136', 8, 'lining'),
    patch(oval(-108, 130, 74, 12), 'lining'),
    panel(
      'M-198 360 C-212 310 -184 260 -182 210 L-183 130 Q-110 152 -34 130 C-36 180 -30 226 -4 254 C26 286 70 302 112 310 C160 318 204 326 208 366 C100 394 0 384 -60 370Z',
      patch('M-146 136 L-140 240 C-136 284 -84 284 -78 240 L-72 136Z', 'rubber', ribs('M-150 206H-68', 150)),
      stitch('M-152 140 L-146 242 C-142 292 -78 292 -72 242 L-66 140 M-196 288 Q-146 306 -134 364'),
      sheen('M70 320 Q150 322 196 350 M-52 160 Q-48 270 50 314 M-168 170 Q-166 260 -184 340', 16),
      folds('M-10 252 Q-26 262 -36 284 M22 280 Q6 290 0 310', 5),
    ),
    weltedSole,
  ),
  'hiking boots': pairOf(
    cord('M-180 190 Q-208 150 -194 142 Q-180 142 -172 170', 7, 'trim'),
    panel('M-80 170 C-70 130 -52 116 -34 122 C-26 170 -10 210 20 250 H-60Z'),
    panel(
      'M-192 358 C-206 310 -182 250 -180 176 L-46 146 C-30 200 10 256 100 284 C160 292 204 306 203 360 C60 380 -100 366 -192 358Z',
      sheen('M40 304 Q120 300 180 324'),
      patch('M-210 262 C-150 266 -112 310 -104 370 H-210Z', 'lining', stitch('M-210 269 C-154 273 -119 314 -111 370')),
      patch('M128 376 Q132 320 170 290 H220 V376Z', 'lining'),
      seam('M-84 170 C-66 240 -10 300 78 316 L100 284 M-30 276 Q-54 316 -52 366'),
      stitch('M-78 170 C-60 236 -8 294 76 310 M-24 281 Q-47 318 -45 366'),
    ),
    patch(
      'M-184 162 C-150 170 -110 160 -82 146 Q-70 166 -76 192 C-110 212 -150 214 -184 204 Q-194 182 -184 162Z',
      'button',
      stitch('M-188 184 Q-130 194 -74 168'),
    ),
    lacing([-50, 180], [-16, 238], 3, 5, 'trim'),
    lacing([8, 262], [66, 294], 3, 5, 'trim'),
    luggedSole,
    cord('M-194 354 C-100 360 60 374 204 357', 10, 'gum'),
  ),
  'rain boots': [
    moved(
      'translate(0 150) scale(.78)',
      ...pairOf(
        patch(oval(-106, -110, 96, 15), 'lining'),
        panel(
          'M-192 358 C-204 310 -178 260 -180 200 C-184 110 -208 20 -202 -110 Q-106 -84 -10 -110 C-12 0 -28 110 -24 200 C-20 260 40 286 110 296 C170 302 204 318 203 360 C60 380 -100 366 -192 358Z',
          sheen('M-60 -70 Q-66 80 -62 240 M-60 -70 Q-66 80 -62 240 M30 304 Q120 306 184 330', 26),
          seam(
            'M-204 -88 Q-106 -62 -8 -88 M-196 334 C-100 342 60 356 202 338 M-186 250 Q-130 270 -116 340 M-22 216 Q-70 270 -66 344',
          ),
        ),
        raised(box(-198, -44, 84, 22, 6)),
        buckle(-146, -33, 28, 32, 'steel'),
        luggedSole,
      ),
    ),
  ],
} satisfies Drawings;

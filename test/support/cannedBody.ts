import {
  type Body,
  bodyVersion,
  figureRows,
  packMap,
  type Part,
  partRows,
  parts,
} from '@pleat/server/tryon/preview/body';
import { distanceToSegment, type Point } from '@pleat/server/tryon/preview/geometry/point';
import { buildOf } from '@pleat/server/tryon/preview/pose/build';
import { poseOf } from '@pleat/server/tryon/preview/pose/pose';

/** On a photo 300 wide and 450 high, with the same on the other side of x = 150. A smaller `height` cuts it off. */
export type Stance = { elbow?: Point; wrist?: Point; ankle?: Point; height?: number };

/** A figure in long sleeves, trousers and shoes, drawn from the back to the front. */
export const drawnFigure = ({ elbow = [200, 176], wrist = [208, 233], ankle = [172, 402], height = 450 }: Stance) => {
  const fingers: Point = [1.45 * wrist[0] - 0.45 * elbow[0], 1.45 * wrist[1] - 0.45 * elbow[1]];
  const strokes: [Part, Point, Point, number][] = [
    ['shoes', ankle, [ankle[0] + 2, 414], 11],
    ['lower', [170, 205], [(170 + ankle[0]) / 2, 290], 18],
    ['lower', [(170 + ankle[0]) / 2, 290], [ankle[0], ankle[1] - 12], 12],
    ['upper', [150, 124], [150, 180], 35],
    ['upper', [150, 103], [188, 110], 12],
    ['skin', wrist, fingers, 8],
    ['upper', [188, 110], elbow, 11],
    ['upper', elbow, wrist, 8],
    ['head', [150, 60], [150, 84], 11],
    ['head', [150, 46], [150, 58], 21],
  ];
  const data = new Uint8Array(300 * height).map((_, pixel) => {
    const point: Point = [150 + Math.abs((pixel % 300) + 0.5 - 150), Math.floor(pixel / 300)];
    const stroke = strokes.findLast(([, from, to, radius]) => distanceToSegment(point, from, to) < radius);
    return parts.indexOf(stroke?.[0] ?? 'background');
  });
  return { width: 300, height, data };
};

/** Someone standing in the middle of a photo, whatever it shows. */
export const cannedBody = (stance: Stance = {}): Body => {
  const map = drawnFigure(stance);
  const pose = poseOf(map, buildOf(figureRows(map), partRows(map, 'head'), partRows(map, 'shoes')));
  return { version: bodyVersion, frame: [0, 0, 1, 1], map: packMap(map), pose, skinTone: [200, 150, 120] };
};

import { clamp } from 'es-toolkit';
import { type Band, level, middleOf, smoothed, widthOf } from '../geometry/band.ts';
import { bothSides, curve, distance, type Pair, steps } from '../geometry/point.ts';
import { around, extentOf, midOf, type Rows, runsAt } from '../geometry/rows.ts';
import type { Arm } from './arms.ts';
import { type Build, heightOf, type Landmark, typicalExtent } from './build.ts';

/** Half widths, as shares of the breadth. */
const girths: [Landmark, number][] = [
  ['shoulder', 0.8],
  ['armpit', 0.68],
  ['waist', 0.62],
  ['hip', 0.78],
  ['crotch', 0.8],
];

/** A torso of usual shape, leaning as the figure does. */
export const expectedTorso = (figure: Rows, build: Build): Band => {
  const { shoulders, breadth } = build;
  const [hip, crotch] = [heightOf(build, 'hip'), heightOf(build, 'crotch')];
  const hips = typicalExtent(figure, hip, heightOf(build, 'thigh'), around(shoulders[0], 0.5 * breadth));
  const spine = curve([shoulders[1], shoulders[0]], [hip, hips ? midOf(hips) : shoulders[0]]);
  const girth = curve(...girths.map(([landmark, share]): Pair<number> => [heightOf(build, landmark), share]));
  return steps(shoulders[1], crotch, 18).map((y) => level(y, around(spine(y), girth(y) * breadth)));
};

/** Each edge moves out to the figure's, or to the arm that lies along it, as far as a body could reach. */
export const measuredTorso = (figure: Rows, expected: Band, arms: Pair<Arm>, { padding }: Build): Band => {
  const measured = expected.map((rung, index) => {
    const [[x, y], usual] = [middleOf(rung), widthOf(rung) / 2];
    const extent = extentOf(runsAt(figure, y), around(x, 0.6 * usual));
    if (!extent || index < expected.length / 4) return rung;
    const edges = bothSides((side, at) => {
      const reach = side * (extent[at] - x);
      const arm = arms[at].clothed.find((each) => distance(middleOf(each), [extent[at], y]) < 0.8 * widthOf(each));
      const half = arm ? Math.max(reach - 0.8 * widthOf(arm), Math.min(reach, usual)) : reach;
      return x + side * clamp(half, 0.8 * usual, (padding ? 1.1 : 1.35) * usual);
    });
    return level(y, edges);
  });
  return smoothed(measured, 4);
};

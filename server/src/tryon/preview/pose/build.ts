import { clamp, median, range, sumBy } from 'es-toolkit';
import { type Point, steps } from '../geometry/point.ts';
import { bottomOf, extentOf, midOf, type Rows, type Run, runsAt, spanOf, topOf } from '../geometry/rows.ts';

/** A standing person's size and place, in pixels. */
export type Build = {
  /** From crown to sole, whether or not the photo shows it all. */
  stature: number;
  /** Midway between the tips of the shoulders. */
  shoulders: Point;
  /** Half the width across the upper arms. */
  breadth: number;
  /** How far a coat in the photo stands off the body. */
  padding: number;
  face: Point;
  /** The top of the hair, or of a hat. */
  crown: Point;
  /** The lowest row that shows them. */
  end: number;
};

/** How far below the shoulders each lies, in statures, after Drillis and Contini (1966). The ankle allows for shoes. */
const drops = {
  eyes: -0.118,
  chin: -0.052,
  neck: -0.028,
  shoulder: 0,
  armpit: 0.085,
  waist: 0.2,
  belt: 0.245,
  hip: 0.288,
  crotch: 0.34,
  thigh: 0.43,
  knee: 0.533,
  calf: 0.64,
  ankle: 0.76,
  sole: 0.818,
};
export type Landmark = keyof typeof drops;

export const heightOf = ({ shoulders, stature }: Build, landmark: Landmark): number =>
  shoulders[1] + drops[landmark] * stature;

export const isInView = (build: Build, landmark: Landmark): boolean => heightOf(build, landmark) <= build.end;

/** A clothed adult's `breadth`, in statures. */
export const usualBreadth = 0.128;

/** The shape's typical left and right edges between two heights. */
export const typicalExtent = (rows: Rows, from: number, to: number, window?: Run): Run | undefined => {
  const extents = steps(from, to, 9)
    .map((y) => extentOf(runsAt(rows, y), window))
    .filter((extent) => extent !== undefined);
  if (extents.length === 0) return undefined;
  return [median(extents.map(([left]) => left)), median(extents.map(([, right]) => right))];
};

const widthAt = (rows: Rows, y: number): number => spanOf(extentOf(runsAt(rows, y)) ?? [0, 0]);

/** The stature that head and shoulders suggest. Hair or a pose can spoil any one measure, so it takes three. */
const statureFromAbove = (figure: Rows, head: Rows): number => {
  const crown = topOf(figure);
  const headAt = (y: number): number => sumBy(runsAt(head, y), spanOf);
  const temples = range(crown + 4, figure.length).find((y) => y - crown > 0.65 * widthAt(figure, y)) ?? crown;
  const headWidth = widthAt(figure, temples);
  const shoulder = range(temples, figure.length).find((y) => widthAt(figure, y) - headAt(y) > 1.05 * headWidth);
  if (shoulder === undefined) return Math.max(headWidth, ...range(head.length).map(headAt)) / 0.105;
  const arms = widthAt(figure, Math.min(bottomOf(figure), shoulder + 0.6 * headWidth));
  return median([headWidth / 0.105, (shoulder - crown) / 0.175, arms / (2 * usualBreadth)]);
};

export const buildOf = (figure: Rows, head: Rows, shoes: Rows, wearsCoat = false): Build => {
  const [crown, end] = [topOf(figure), bottomOf(figure)];
  const [seen, suggested] = [end - crown, statureFromAbove(figure, head)];
  // Floor below the figure and shoes at its end each make it likelier that all of it shows.
  const signs = Number(end < figure.length - 3) + Number(bottomOf(shoes) > end - 0.03 * seen);
  const isWhole = seen > suggested * 0.6 ** signs;
  const rough = isWhole ? seen : suggested;

  // The shoulders are where the figure has nearly reached its width across the arms.
  const arms = typicalExtent(figure, crown + 0.23 * rough, crown + 0.27 * rough) ?? [0, 0];
  const narrow = steps(crown + 0.22 * rough, crown + 0.165 * rough, 24).find(
    (y) => widthAt(figure, y) < 0.8 * spanOf(arms),
  );
  const shoulder = narrow ?? crown + 0.165 * rough;
  const stature = isWhole ? (end - shoulder) / drops.sole : rough;

  const upperArms = typicalExtent(figure, shoulder + 0.03 * stature, shoulder + 0.06 * stature) ?? arms;
  const padding = wearsCoat ? 0.008 * stature : 0;
  const nose = shoulder - 0.097 * stature;
  return {
    stature,
    shoulders: [midOf(upperArms), shoulder],
    breadth: clamp(spanOf(upperArms) / 2 - padding, 0.08 * stature, 0.19 * stature),
    padding,
    face: [midOf(typicalExtent(head, nose - 0.03 * stature, nose + 0.03 * stature) ?? upperArms), nose],
    crown: [midOf(typicalExtent(figure, crown, crown + 0.06 * stature) ?? upperArms), crown],
    end,
  };
};

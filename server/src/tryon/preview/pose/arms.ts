import { maxBy, meanBy, range, sortBy } from 'es-toolkit';
import { type PartMap, partMask, partRows } from '../body.ts';
import { type Band, edgesAt, middleOf, type Rung, smoothed, widthOf } from '../geometry/band.ts';
import {
  across,
  between,
  bothSides,
  curve,
  direction,
  distanceToSegment,
  moved,
  type Pair,
  type Point,
  type Side,
  steps,
} from '../geometry/point.ts';
import { holds, pointsOf } from '../geometry/rows.ts';
import { type Build, heightOf, usualBreadth } from './build.ts';
import { depthIn } from './depth.ts';

/**
 * From the tip of the shoulder to the wrist, with each rung running from the outer edge to the inner. `clothed` takes
 * in the sleeve in the photo. Without a `hand` in view, the arm ends in a pocket or behind the back.
 */
export type Arm = { bare: Band; clothed: Band; hand: Point | null };

type Joints = { shoulder: Point; elbow: Point; wrist: Point };

type Evidence = {
  depthAt: (point: Point) => number;
  isSkin: (point: Point) => boolean;
  /** Points of the figure on this side of the torso, which an arm should account for. */
  beside: Point[];
};

/** In statures. */
const lengths = { upperArm: 0.165, forearm: 0.145, palm: 0.04, pitch: 0.018 };

/** From shoulder to wrist, as shares of the upper arm's radius. */
const taper = curve([0, 1.05], [0.25, 1], [0.5, 0.82], [0.65, 0.82], [1, 0.54]);

const radiusOf = ({ breadth, stature }: Build): number => 0.027 * Math.sqrt((stature * breadth) / usualBreadth);

const palmOf = ({ elbow, wrist }: Joints, { stature }: Build): Point =>
  moved(wrist, direction(elbow, wrist), lengths.palm * stature);

/** The share of the place where the hand would be that is skin. */
const handShare = (joints: Joints, build: Build, { isSkin }: Evidence): number => {
  const [palm, way] = [palmOf(joints, build), direction(joints.elbow, joints.wrist)];
  const points = [-0.03, -0.015, 0, 0.015].flatMap((ahead) =>
    bothSides((side) => moved(moved(palm, way, ahead * build.stature), across(way, side), 0.006 * build.stature)),
  );
  return meanBy(points, (point) => Number(isSkin(point)));
};

/** The arm that stays inside the figure, accounts for most of what lies beside the torso, and ends in skin. */
const searchJoints = (build: Build, side: Side, evidence: Evidence): Joints => {
  const { depthAt, isSkin, beside } = evidence;
  const { stature, shoulders, breadth } = build;
  const radius = radiusOf(build);
  const shoulder: Point = [shoulders[0] + side * (breadth - 1.2 * radius), shoulders[1] + 1.2 * radius];

  // A bone that points at the camera looks shorter.
  const bones = (from: Point, length: number, degrees: number[], unexplained: Point[]) =>
    degrees.flatMap((angle) =>
      [1, 0.82, 0.64].map((shown) => {
        const turn = (angle * Math.PI) / 180;
        const to = moved(from, [side * Math.sin(turn), Math.cos(turn)], length * shown * stature);
        const points = steps(0.25, 1, 4).map((share) => between(from, to, share));
        const outside = meanBy(points, (point) => Math.max(0, 1 - depthAt(point) / (0.6 * radius)));
        const rest =
          outside > 0.5 ? unexplained : unexplained.filter((p) => distanceToSegment(p, from, to) > 1.1 * radius);
        const skin = meanBy(points, (point) => Number(isSkin(point)));
        const score = (unexplained.length - rest.length) / 20 + 0.7 * skin - 4 * outside - 1.2 * (1 - shown);
        return { to, angle, rest, score };
      }),
    );

  const upperArms = bones(shoulder, lengths.upperArm, range(-12, 165, 4), beside).map((bone) => ({
    ...bone,
    score: bone.score - 0.4 * Math.abs(depthAt(bone.to) / radius - 1) - Math.abs(bone.angle) / 120,
  }));
  const arms = sortBy(upperArms, [({ score }) => -score])
    .slice(0, 8)
    .flatMap((upper) =>
      bones(upper.to, lengths.forearm, range(-176, 180, 8), upper.rest).map((forearm) => {
        const joints = { shoulder, elbow: upper.to, wrist: forearm.to };
        const crossing = Math.max(0, (side * (shoulders[0] - forearm.to[0])) / breadth + 0.25);
        const strain = Math.abs(forearm.angle - upper.angle) / 130 + 2.5 * crossing;
        return { joints, score: upper.score + forearm.score + 1.6 * handShare(joints, build, evidence) - strain };
      }),
    );
  return maxBy(arms, ({ score }) => score)?.joints ?? { shoulder, elbow: shoulder, wrist: shoulder };
};

const bandAlong = ({ shoulder, elbow, wrist }: Joints, radius: number, side: Side): Band => {
  const centre = (share: number): Point =>
    share < 0.5 ? between(shoulder, elbow, 2 * share) : between(elbow, wrist, 2 * share - 1);
  return steps(-0.09, 1, 25).map((share) => {
    const outward = across(direction(centre(share - 0.1), centre(share + 0.1)), side);
    // Above the joint the arm rounds off into the shoulder.
    const dome = Math.sqrt(1 - (Math.min(0, share) / 0.1) ** 2);
    const half = radius * taper(share);
    return [moved(centre(share), outward, half * dome), moved(centre(share), outward, -half)];
  });
};

/** Each edge moves out to the figure's, if that is as near as a sleeve's could be. */
const withSleeve = (bare: Band, { depthAt }: Evidence, radius: number): Band => {
  const rungs = bare.map((rung) => {
    const edges = rung.map((edge) => {
      const outward = direction(middleOf(rung), edge);
      const gap = steps(0, 0.7 * radius, 8).find((by) => depthAt(moved(edge, outward, by)) === 0);
      return moved(edge, outward, gap ?? 0.1 * widthOf(rung));
    });
    return edges as Rung;
  });
  return smoothed([...bare.slice(0, 3), ...smoothed(rungs.slice(3), 5)]);
};

export const findArms = (map: PartMap, build: Build, torso: Band): Pair<Arm> => {
  const { stature, shoulders, breadth } = build;
  const depthAt = depthIn(partMask(map, 'head', 'skin', 'upper', 'lower', 'bag'));
  const skin = partRows(map, 'skin');
  const isNeckline = ([x, y]: Point): boolean =>
    y < heightOf(build, 'armpit') && Math.abs(x - shoulders[0]) < 0.55 * breadth;
  const points = pointsOf(partRows(map, 'skin', 'upper'), lengths.pitch * stature).filter(
    ([, y]) => y < heightOf(build, 'crotch'),
  );

  return bothSides((side, at) => {
    const evidence: Evidence = {
      depthAt,
      isSkin: (point) => holds(skin, point) && !isNeckline(point),
      beside: points.filter(([x, y]) => side * (x - edgesAt(torso, y)[at]) > 0),
    };
    const joints = searchJoints(build, side, evidence);
    const palm = palmOf(joints, build);
    const isOtherHand = side * (shoulders[0] - palm[0]) > 0.35 * breadth;
    const hand = handShare(joints, build, evidence) > 0.2 && !isOtherHand ? palm : null;
    const hip = heightOf(build, 'hip') + 0.02 * stature;
    const pocket: Point = [edgesAt(torso, hip)[at] - side * 0.02 * stature, hip];
    const isHeldAway = side * (joints.wrist[0] - pocket[0]) > 0.08 * stature;
    const cuff = steps(0, 1, 6)
      .map((share) => between(joints.wrist, hand ?? joints.wrist, share))
      .find(evidence.isSkin);
    const wrist = hand || isHeldAway ? (cuff ?? joints.wrist) : pocket;
    const bare = bandAlong({ ...joints, wrist }, radiusOf(build), side);
    return { bare: smoothed(bare), clothed: withSleeve(bare, evidence, radiusOf(build)), hand };
  });
};

import { clamp, range, sortBy } from 'es-toolkit';
import { edgesAt, level, pointAt, smoothed } from '../geometry/band.ts';
import { bothSides, mix, type Pair, steps } from '../geometry/point.ts';
import { around, extentOf, midOf, type Run, runsAt, spanOf } from '../geometry/rows.ts';
import type { Panel } from '../painting/warp.ts';
import { heightOf, typicalExtent } from '../pose/build.ts';
import { type Cloth, roundness } from './cloth.ts';
import { hemOf } from './lengths.ts';
import { hullAt, letOut, type Wearer } from './wearer.ts';

/** In statures: the room at each side, and how far from the waist a waistband can sit. */
const [ease, rise] = [0.002, 0.03];

/** The cutout's two legs in a row where they lie apart. */
const legsAt = ({ rows }: Cloth, y: number): Pair<Run> | undefined => {
  const [first, second] = sortBy(runsAt(rows, y), [(run) => -spanOf(run)]);
  if (!first || !second || spanOf(second) < 0.4 * spanOf(first)) return undefined;
  return first[0] < second[0] ? [first, second] : [second, first];
};

/** The outline's edges, held steady over a slanting waistband or a curved hem. */
const edgesOf = ({ rows, top, bottom, sides }: Cloth, y: number): Run => {
  const margin = Math.min(0.1 * spanOf(sides), 0.2 * (bottom - top));
  return extentOf(runsAt(rows, clamp(y, top + 0.6 * margin, bottom - 1.5 * margin))) ?? sides;
};

type Hang = { waistband: number; scale: number; across: number };

const fitSkirt = (cloth: Cloth, wearer: Wearer, { waistband, scale, across }: Hang): Panel[] => {
  const shortest = heightOf(wearer, 'crotch') + 0.03 * wearer.stature;
  const hem = hemOf(cloth, wearer, Math.max(shortest, waistband + (cloth.bottom - cloth.top) * scale));
  const hip = heightOf(wearer, 'hip');
  const hips = hullAt(wearer, hip);
  const rows = steps(0, 1, 24).map((share) => {
    const [from, y] = [mix(cloth.top - 1, cloth.bottom + 2, share), mix(waistband, hem, share)];
    const hull = hullAt(wearer, y);
    const spread = (spanOf(edgesOf(cloth, from)) * across) / spanOf(hips);
    const drape = (spanOf(hips) / 2) * Math.min(spread, spread ** 0.7) * Math.min(1, 0.8 + share);
    const middle = y > hip ? mix(midOf(hips), midOf(hull), 0.6) : midOf(hull);
    const edges = bothSides(
      (side, at) => middle + side * Math.max(drape, side * (hull[at] - middle) + ease * wearer.stature),
    );
    return { from: level(from, edgesOf(cloth, from)), to: level(y, y > hip ? letOut(wearer, y, edges) : edges) };
  });
  return [
    {
      from: smoothed(
        rows.map(({ from }) => from),
        2,
      ),
      to: smoothed(
        rows.map(({ to }) => to),
        6,
      ),
    },
  ];
};

const fitTrousers = (cloth: Cloth, wearer: Wearer, { waistband, scale }: Hang): Panel[] => {
  const { top, bottom } = cloth;
  const { stature } = wearer;
  const crotch = heightOf(wearer, 'crotch');
  const fork = Math.min(top + (1.15 * (crotch - waistband)) / scale, mix(top, bottom, 0.75));
  const inProportion = crotch + (bottom - fork) * scale;
  // Cut out from under a long top, trousers are only two legs.
  const lacksSeat = legsAt(cloth, mix(top, bottom, 0.15)) !== undefined;
  const isLong = cloth.kind ? !cloth.kind.endsWith('shorts') : lacksSeat || inProportion > heightOf(wearer, 'knee');

  return bothSides((side, at): Panel => {
    const halfOf = (run: Run): Run => (side < 0 ? [run[0], midOf(run)] : [midOf(run), run[1]]);
    const { clothed, foot } = wearer.legs[at];
    const hem = hemOf(cloth, wearer, isLong ? pointAt(foot, 0.1)[1] : Math.max(inProportion, crotch + 0.07 * stature));
    const seat = steps(0, 0.85, 7).map((share) => {
      const [from, y] = [mix(top - 1, fork, share), mix(waistband, crotch, share)];
      const hull = hullAt(wearer, y);
      const edges = around(midOf(hull), spanOf(hull) / 2 + ease * stature);
      return { from: level(from, halfOf(edgesOf(cloth, from))), to: level(y, halfOf(edges)) };
    });
    const lastApart = range(top, bottom).findLast((y) => legsAt(cloth, y) && legsAt(cloth, y + 0.04 * (bottom - top)));
    const leg = steps(0, 1, 22).map((share) => {
      const [from, y] = [mix(fork, bottom + 2, share), mix(crotch, hem, share)];
      const isPastGap = lastApart !== undefined && from > lastApart && lastApart > mix(top, bottom, 0.8);
      const source = legsAt(cloth, isPastGap ? lastApart : from)?.[at] ?? halfOf(edgesOf(cloth, from));
      const own = edgesAt(clothed, y);
      const width = clamp(
        (roundness * spanOf(source) * (hem - waistband)) / (bottom - top),
        spanOf(own),
        spanOf(own) + 0.06 * share * stature,
      );
      return { from: level(from, source), to: level(y, around(midOf(own), width / 2 + ease * stature)) };
    });
    const rows = [...seat, ...leg];
    return {
      from: smoothed(rows.map(({ from }) => from)),
      to: smoothed(
        rows.map(({ to }) => to),
        2,
      ),
      cuts: [side > 0, side < 0],
      arc: side < 0 ? [0, 0.85] : [0.15, 1],
    };
  });
};

/** Trousers follow each leg, and a skirt hangs from the hips. */
export const fitLower = (cloth: Cloth, wearer: Wearer): Panel[] => {
  const { rows, top, bottom, sides, kind } = cloth;
  // It comes up to meet a top that is tucked in high.
  const waistband = clamp(wearer.topHem, ...around(heightOf(wearer, 'waist'), rise * wearer.stature));
  const waist = spanOf(typicalExtent(rows, top + 0.08 * spanOf(sides), top + 0.25 * spanOf(sides)) ?? sides);
  // Just below its band a garment is 0.23 statures wide laid flat, and 0.18 around a body.
  const hang = {
    waistband,
    scale: (0.205 * wearer.stature) / waist,
    across: spanOf(hullAt(wearer, waistband + 0.04 * wearer.stature)) / waist,
  };
  const apart = steps(mix(top, bottom, 0.5), bottom, 20).filter((y) => legsAt(cloth, y)).length;
  const tapers = bottom - top > 1.9 * waist && spanOf(edgesOf(cloth, bottom)) < 0.85 * waist;
  const hasLegs = kind ? !kind.endsWith('skirt') : apart > 4 || tapers;
  return (hasLegs ? fitTrousers : fitSkirt)(cloth, wearer, hang);
};

import { clamp, sortBy, sumBy } from 'es-toolkit';
import { type Band, edgesAt, level, smoothed } from '../geometry/band.ts';
import { bothSides, curve, mix, type Pair, type Point, steps } from '../geometry/point.ts';
import { around, extentOf, midOf, type Rows, type Run, runsAt, spanOf } from '../geometry/rows.ts';
import { type Build, heightOf, isInView } from './build.ts';

/** From the crotch to the ankle, and the foot from there to the sole. `clothed` takes in the trousers in the photo. */
export type Leg = { bare: Band; clothed: Band; foot: Band };

/** A bare leg's width from crotch to ankle, in statures. */
const usualWidth = curve([0, 0.098], [0.22, 0.084], [0.46, 0.06], [0.64, 0.064], [0.9, 0.038], [1, 0.036]);

/** The two legs in one row. Where they touch or cross, each takes its own edge of the single run. */
const twoOf = (runs: Run[], width: number): Pair<Run> | undefined => {
  const wide = runs.filter((run) => spanOf(run) > 0.5 * width);
  const [first, second] = sortBy(wide, [(run) => -spanOf(run)]);
  if (!first) return undefined;
  if (second && spanOf(second) > 0.4 * spanOf(first)) return first[0] < second[0] ? [first, second] : [second, first];
  const each = clamp(width, spanOf(first) / 2, spanOf(first));
  return [
    [first[0], first[0] + each],
    [first[1] - each, first[1]],
  ];
};

/** Follows both legs down from the shins, row by row, until each ends. One foot often stands further back. */
const followDown = (figure: Rows, from: number, shins: Pair<Run>): Pair<Band> => {
  const bands: Pair<Band> = [[], []];
  let last: Pair<Run | undefined> = shins;
  for (let y = Math.round(from); last[0] ?? last[1]; y++) {
    const [left, right] = last;
    const parting = left && right ? (left[1] + right[0]) / 2 : undefined;
    last = bothSides((side, at) => {
      const above = [left, right][at];
      const run = above && extentOf(runsAt(figure, y), around(midOf(above), 0.45 * spanOf(above)));
      const other = [right, left][at];
      if (!run || !other || parting === undefined || !extentOf([run], around(midOf(other), 1))) return run;
      return side < 0 ? [run[0], parting] : [parting, run[1]];
    });
    last.forEach((run, at) => run && bands[at]?.push(level(y, run)));
  }
  return bands;
};

const findFeet = (figure: Rows, build: Build, hips: Run): Pair<Band> => {
  const { stature } = build;
  const [ankle, sole] = [heightOf(build, 'ankle'), heightOf(build, 'sole')];
  const shin = Math.min(ankle - 0.05 * stature, build.end - 2);
  const shins = twoOf(runsAt(figure, shin), 0.04 * stature);
  const followed = shins && isInView(build, 'ankle') ? followDown(figure, shin, shins) : undefined;

  return bothSides((side, at) => {
    const seen = followed?.[at] ?? [];
    const end = shin + seen.length;
    // Under a floor-length hem there is no foot to follow.
    if (end > ankle && spanOf(edgesAt(seen, end - (sole - ankle))) < 0.09 * stature)
      return smoothed(steps(end - 1.15 * (sole - ankle), end - 1, 14).map((y) => level(y, edgesAt(seen, y))));
    const x = shins ? midOf(shins[at]) : midOf(hips) + side * 0.045 * stature;
    const half = curve([0, 0.018], [0.75, 0.029], [0.92, 0.024], [1, 0.012]);
    return steps(0, 1, 14).map((share) => level(mix(ankle, sole, share), around(x, half(share) * stature)));
  });
};

/** Rows too wide to be legs, or under a coat, are bridged from the rows above and below. */
export const findLegs = (figure: Rows, coat: Rows, build: Build, torso: Band): Pair<Leg> => {
  const crotch = heightOf(build, 'crotch');
  const hips = edgesAt(torso, crotch);
  const fullness = spanOf(hips) / 2 / usualWidth(0);
  const widthAt = (share: number): number => usualWidth(share) * mix(fullness, build.stature, Math.min(0.6, 2 * share));
  const feet = findFeet(figure, build, hips);

  return bothSides((side, at) => {
    const foot = feet[at];
    const ankle = foot[0]?.[0][1] ?? 0;
    const seen = steps(0.1, 0.95, 18).flatMap((share) => {
      const y = mix(crotch, ankle, share);
      const run = twoOf(runsAt(figure, y), widthAt(share))?.[at];
      const isHidden = sumBy(runsAt(coat, y), spanOf) > 0.5 * widthAt(share);
      return run && !isHidden && spanOf(run) < widthAt(share) + mix(0.015, 0.05, share) * build.stature
        ? [{ share, run }]
        : [];
    });
    const top: Run = side < 0 ? [hips[0], midOf(hips)] : [midOf(hips), hips[1]];
    const known = [{ share: 0, run: top }, ...seen, { share: 1, run: edgesAt(foot, ankle) }];
    const middle = curve(...known.map(({ share, run }): Point => [share, midOf(run)]));
    const slack = curve(...known.map(({ share, run }): Point => [share, spanOf(run) - widthAt(share)]));
    const band = (slackAt: (share: number) => number): Band =>
      steps(0, 1, 21).map((share) => {
        const x = (middle(share - 0.1) + middle(share) + middle(share + 0.1)) / 3;
        const eased = mix(middle(share), x, Math.min(1, 10 * Math.min(share, 1 - share)));
        return level(mix(crotch, ankle, share), around(eased, (widthAt(share) + slackAt(share)) / 2));
      });
    return {
      bare: smoothed(
        band((share) => Math.min(0, slack(share))),
        2,
      ),
      clothed: smoothed(band(slack), 3),
      foot,
    };
  });
};

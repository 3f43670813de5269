import { expect, it } from 'vitest';
import { lacksWeights, needingWeights } from '../../../../test/support/modelWeights.ts';
import { readModelSettings } from '../../models/settings.ts';
import { lensFiles } from './files.ts';
import { openNetworks } from './networks.ts';
import { cpuSessions } from './session.ts';

const redDisc = (side: number) => ({
  width: side,
  height: side,
  data: Uint8Array.from({ length: side * side * 3 }, (_, byte) => {
    const [x, y] = [Math.floor(byte / 3) % side, Math.floor(byte / 3 / side)];
    return Math.hypot(x - side / 2, y - side / 3) < side / 4 ? [200, 40, 60][byte % 3] : 128 + ((x + 2 * y) % 64);
  }),
});
const closeTo = (...values: number[]) => values.map((value) => expect.closeTo(value, 3));

it.skipIf(lacksWeights(lensFiles))(
  needingWeights(lensFiles, "the graphs give what Python's transformers 5.17 gives"),
  async () => {
    const { dino, sam, siglip } = await openNetworks(readModelSettings().MODEL_DIR, cpuSessions(1));

    expect([...(await dino(redDisc(336))).vectors[100].subarray(0, 4)]).toEqual(
      closeTo(-0.0785, -1.9071, 1.8866, -7.0739),
    );
    expect([...(await siglip(redDisc(224))).meaning.subarray(0, 4)]).toEqual(closeTo(0.001, 0.0237, 0.0278, -0.0059));
    const outlines = await (await sam(redDisc(448)))({ inside: [[0.5, 0.25]], box: [0.25, 0.125, 0.5, 0.5] });
    expect(outlines.slice(1).map(({ quality }) => quality)).toEqual(closeTo(0.9795, 0.9806, 0.9927));
    expect(outlines[2].data[37 * 112 + 56]).toBeCloseTo(0.8397, 3);
  },
);

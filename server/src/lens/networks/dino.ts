import { memoize } from 'es-toolkit';
import { type Raster, type Size, sizeWithArea } from '../pixels/raster.ts';
import { rowsOf, type Vector } from '../vectors.ts';
import { Graph, type Model } from './graph.ts';
import { imageNetChannels, pixelTensor } from './pixelTensor.ts';
import type { OpenSession } from './session.ts';
import { transformer } from './transformer.ts';

const width = 384;
const patchSide = 14;
const trainedSide = 37;

/** A grid of feature vectors over a picture, and one for the whole of it. */
export type Patches = Size & { vectors: Vector[]; summary: Vector };
export type Dino = (picture: Raster, patchCount?: number) => Promise<Patches>;

const positionsModel = (g: Graph): Model => {
  const table = g.reshape(g.weight('embeddings.position_embeddings'), [-1, width]);
  const grid = g.toPlanes(g.slice(table, 1, 1 + trainedSide ** 2), trainedSide);
  const fitted = g.op('Resize', [grid, '', g.input('scales')], { mode: 'cubic' });
  const positions = g.op('Concat', [g.slice(table, 0, 1), g.toTokens(fitted, width)], { axis: 0 });
  return g.finish('dino-positions', { positions });
};

const towerModel = (g: Graph): Model => {
  const strides = [patchSide, patchSide];
  const patches = g.layer('Conv', g.input('pixels'), 'embeddings.patch_embeddings.projection', { strides });
  const first = g.reshape(g.weight('embeddings.cls_token'), [1, width]);
  const tokens = g.add(g.op('Concat', [first, g.toTokens(patches, width)], { axis: 0 }), g.input('positions'));
  const encoded = transformer(g, tokens, {
    prefix: 'encoder.layer',
    width,
    norms: ['norm1', 'norm2'],
    queryKeyValue: ['query', 'key', 'value'].map((name) => `attention.attention.${name}`),
    attentionOut: 'attention.output.dense',
    layerScale: true,
    gelu: 'none',
  });
  return g.finish('dino', { tokens: g.norm(encoded, 'layernorm') });
};

export const openDino = async (path: string, open: OpenSession): Promise<Dino> => {
  const fitPositions = await open<'positions'>(positionsModel(await Graph.over(path)));
  const tower = await open<'tokens'>(towerModel(await Graph.over(path)));
  const positionsFor = memoize(
    (grid: Size) => {
      // The resized table's sides are rounded down, so each scale errs a hair upward.
      const scales = [grid.height, grid.width].map((cells) => (cells + 1e-5) / trainedSide);
      return fitPositions({ scales: { data: Float32Array.of(1, 1, ...scales), dims: [4] } });
    },
    { getCacheKey: (grid) => `${grid.width}×${grid.height}` },
  );

  return async (picture, patchCount = 576) => {
    const grid = sizeWithArea(picture, patchCount);
    const size = { width: grid.width * patchSide, height: grid.height * patchSide };
    const pixels = await pixelTensor(picture, size, imageNetChannels);
    const { data } = (await tower({ pixels, ...(await positionsFor(grid)) })).tokens;
    return { ...grid, summary: data.subarray(0, width), vectors: rowsOf(data.subarray(width), width) };
  };
};

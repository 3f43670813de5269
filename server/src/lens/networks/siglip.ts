import type { Raster } from '../pixels/raster.ts';
import { rowsOf, unit, type Vector } from '../vectors.ts';
import { Graph, type Model } from './graph.ts';
import { pixelTensor } from './pixelTensor.ts';
import type { OpenSession } from './session.ts';
import { feedForward, type Tower, transformer } from './transformer.ts';

const width = 768;
const heads = 12;
const size = { width: 224, height: 224 };
const channels = Array.from({ length: 3 }, () => ({ mean: 0.5, deviation: 0.5 }));

export const siglipGrid = { width: 14, height: 14 };
const cells = siglipGrid.width * siglipGrid.height;

export type Glance = {
  /** A unit vector that lies near those of phrases that describe the picture. */
  meaning: Vector;
  /** The same for parts of the picture, each given as weights over `siglipGrid`. Costs next to nothing. */
  meaningsOf: (parts: Float32Array[]) => Promise<Vector[]>;
};
export type Siglip = (picture: Raster) => Promise<Glance>;

export const siglipTower = (side: 'text' | 'vision'): Tower => ({
  prefix: `${side}_model.encoder.layers`,
  width,
  norms: ['layer_norm1', 'layer_norm2'],
  queryKeyValue: ['q', 'k', 'v'].map((name) => `self_attn.${name}_proj`),
  attentionOut: 'self_attn.out_proj',
  layerScale: false,
  gelu: 'tanh',
});

const towerModel = (g: Graph): Model => {
  const patches = g.layer('Conv', g.input('pixels'), 'vision_model.embeddings.patch_embedding', { strides: [16, 16] });
  const tokens = g.add(g.toTokens(patches, width), g.weight('vision_model.embeddings.position_embedding.weight'));
  const encoded = transformer(g, tokens, siglipTower('vision'));
  return g.finish('siglip', { tokens: g.norm(encoded, 'vision_model.post_layernorm') });
};

/** SigLIP's attention pooling, once for each row of `focus`, which is added to the attention scores. */
const poolModel = (g: Graph): Model => {
  const head = 'vision_model.head';
  const project = (x: string, third: number, perm: number[]): string => {
    const parts = ['weight', 'bias'].map((part) =>
      g.slice(g.weight(`${head}.attention.in_proj_${part}`), third * width, (third + 1) * width),
    );
    return g.transpose(g.reshape(g.op('Gemm', [x, ...parts], { transB: 1 }), [-1, heads, width / heads]), perm);
  };
  const tokens = g.input('tokens');
  const query = project(g.reshape(g.weight(`${head}.probe`), [1, width]), 0, [1, 0, 2]);
  const products = g.op('MatMul', [query, project(tokens, 1, [1, 2, 0])]);
  const scores = g.add(g.op('Div', [products, g.floats([Math.sqrt(width / heads)])]), g.input('focus'));
  const mixed = g.op('MatMul', [g.op('Softmax', [scores]), project(tokens, 2, [1, 0, 2])]);
  const pooled = g.linear(g.reshape(g.transpose(mixed, [1, 0, 2]), [-1, width]), `${head}.attention.out_proj`);
  const meanings = g.add(pooled, feedForward(g, g.norm(pooled, `${head}.layernorm`), `${head}.mlp`, 'tanh'));
  return g.finish('siglip-pool', { meanings });
};

export const openSiglip = async (path: string, open: OpenSession): Promise<Siglip> => {
  const tower = await open<'tokens'>(towerModel(await Graph.over(path)));
  const pool = await open<'meanings'>(poolModel(await Graph.over(path)));

  return async (picture) => {
    const { tokens } = await tower({ pixels: await pixelTensor(picture, size, channels) });
    const pooled = async (parts: Float32Array[]): Promise<Float32Array> => {
      const data = Float32Array.from(parts.flatMap((part) => [...part].map((weight) => Math.log(weight + 1e-12))));
      return (await pool({ tokens, focus: { data, dims: [parts.length, cells] } })).meanings.data;
    };
    return {
      meaning: unit(await pooled([new Float32Array(cells).fill(1)])),
      meaningsOf: async (parts) => (parts.length ? rowsOf(await pooled(parts), width).map(unit) : []),
    };
  };
};

import { range } from 'es-toolkit';
import type { Graph, Model } from './graph.ts';
import { samSide } from './samEncoder.ts';

const side = samSide / 16;

const positionCode = (g: Graph, fractions: string, table: string): string => {
  const turns = g.op('Mul', [g.op('Sub', [fractions, g.floats([0.5])]), g.floats([4 * Math.PI])]);
  const angles = g.op('MatMul', [turns, g.weight(`${table}.positional_embedding`)]);
  return g.op('Concat', [g.op('Sin', [angles]), g.op('Cos', [angles])], { axis: 1 });
};

const promptTokens = (g: Graph): string => {
  const outputs = ['obj_score_token', 'iou_token', 'mask_tokens'].map((name) =>
    g.weight(`mask_decoder.${name}.weight`),
  );
  const points = g.add(
    positionCode(g, g.input('points'), 'prompt_encoder.shared_embedding'),
    g.op('Gather', [g.weight('prompt_encoder.point_embed.weight'), g.input('labels', 'int')]),
  );
  return g.op('Concat', [...outputs, points, g.weight('prompt_encoder.not_a_point_embed.weight')], { axis: 0 });
};

const twoWayTransformer = (g: Graph): { tokens: string; image: string } => {
  const centres = range(side ** 2).flatMap((i) => [((i % side) + 0.5) / side, (Math.floor(i / side) + 0.5) / side]);
  const places = positionCode(g, g.floats(centres, [side ** 2, 2]), 'shared_image_embedding');
  const prompt = promptTokens(g);
  let tokens = prompt;
  let image = g.input('coarse');

  const at = (name: string): string => `mask_decoder.transformer.${name}`;
  const norm = (x: string, name: string): string => g.norm(x, at(name), 1e-5);
  const attention = (name: string, inputs: Record<'q' | 'k' | 'v', string>, width = 128): string => {
    const projected = Object.entries(inputs).map(([role, x]) => g.linear(x, at(`${name}.${role}_proj`)));
    return g.linear(g.attend(projected, 8, width), at(`${name}.o_proj`));
  };
  const readImage = (name: string): string =>
    g.add(tokens, attention(name, { q: g.add(tokens, prompt), k: g.add(image, places), v: image }));

  for (const layer of ['layers.0', 'layers.1']) {
    const first = tokens === prompt;
    const placed = first ? tokens : g.add(tokens, prompt);
    const attended = attention(`${layer}.self_attn`, { q: placed, k: placed, v: tokens }, 256);
    tokens = norm(first ? attended : g.add(tokens, attended), `${layer}.layer_norm1`);
    tokens = norm(readImage(`${layer}.cross_attn_token_to_image`), `${layer}.layer_norm2`);
    const hidden = g.op('Relu', [g.linear(tokens, at(`${layer}.mlp.proj_in`))]);
    tokens = norm(g.add(tokens, g.linear(hidden, at(`${layer}.mlp.proj_out`))), `${layer}.layer_norm3`);
    const inputs = { q: g.add(image, places), k: g.add(tokens, prompt), v: tokens };
    image = norm(g.add(image, attention(`${layer}.cross_attn_image_to_token`, inputs)), `${layer}.layer_norm4`);
  }
  return { tokens: norm(readImage('final_attn_token_to_image'), 'layer_norm_final_attn'), image };
};

/** SAM 2.1's prompt encoder and mask decoder: four candidate masks for one prompt, and how good it thinks each is. */
export const samDecoderModel = (g: Graph): Model => {
  const { tokens, image } = twoWayTransformer(g);
  const readToken = (index: number, name: string): string => {
    const hidden = ['proj_in', 'layers.0'].reduce(
      (x, layer) => g.op('Relu', [g.linear(x, `mask_decoder.${name}.${layer}`)]),
      g.slice(tokens, index, index + 1),
    );
    return g.linear(hidden, `mask_decoder.${name}.proj_out`);
  };
  const double = (x: string, from: number, name: string, detail: string): string =>
    g.add(g.layer('ConvTranspose', g.toPlanes(x, from), `mask_decoder.${name}`, { strides: [2, 2] }), g.input(detail));

  const middle = g.toTokens(double(image, side, 'upscale_conv1', 'middle'), 64);
  const settled = g.op('Gelu', [g.norm(middle, 'mask_decoder.upscale_layer_norm')]);
  const fine = g.op('Gelu', [double(settled, side * 2, 'upscale_conv2', 'fine')]);
  const readers = range(4).map((mask) => readToken(2 + mask, `output_hypernetworks_mlps.${mask}`));
  const logits = g.op('MatMul', [g.op('Concat', readers, { axis: 0 }), g.reshape(fine, [32, -1])]);
  return g.finish('sam-decoder', {
    coverage: g.op('Sigmoid', [logits]),
    qualities: g.op('Sigmoid', [readToken(1, 'iou_prediction_head')]),
  });
};

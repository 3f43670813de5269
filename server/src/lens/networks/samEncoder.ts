import type { Graph, Model } from './graph.ts';

/** Every stage's windows tile this size exactly, so nothing needs padding. */
export const samSide = 448;

const stages = [
  { blocks: 1, width: 96, window: 8 },
  { blocks: 2, width: 192, window: 4 },
  { blocks: 7, width: 384, window: 14 },
  { blocks: 2, width: 768, window: 7 },
];
const globalBlocks = [5, 7, 9];
const backbone = 'vision_encoder.backbone';

type Block = { name: string; side: number; width: number; window: number; halves: boolean };

const block = (g: Graph, x: string, { name, side, width, window, halves }: Block): string => {
  const across = side / window;
  const swap = (y: string, shape: number[], channels: number): string =>
    across === 1 ? y : g.reshape(g.transpose(g.reshape(y, [...shape, -1]), [0, 2, 1, 3]), [-1, channels]);
  const halve = (y: string, columns: number): string => {
    const larger = (pairs: string): string => g.op('Max', [g.slice(pairs, 0, 1, 1), g.slice(pairs, 1, 2, 1)]);
    const rows = larger(g.reshape(y, [-1, 2, columns * width]));
    return g.reshape(larger(g.reshape(rows, [-1, 2, width])), [-1, width]);
  };

  const normed = g.norm(x, `${name}.layer_norm1`);
  const packed = g.linear(swap(normed, [across, window, across], halves ? width / 2 : width), `${name}.attn.qkv`);
  const third = (index: number): string => g.slice(packed, index * width, (index + 1) * width, 1);
  const query = halves ? halve(third(0), window) : third(0);
  const attended = g.linear(g.attend([query, third(1), third(2)], width / 96, width, across ** 2), `${name}.attn.proj`);
  const mixed = g.add(
    halves ? halve(g.linear(normed, `${name}.proj`), side) : x,
    swap(attended, [across, across, halves ? window / 2 : window], width),
  );
  const hidden = g.op('Gelu', [g.linear(g.norm(mixed, `${name}.layer_norm2`), `${name}.mlp.proj_in`)]);
  return g.add(mixed, g.linear(hidden, `${name}.mlp.proj_out`));
};

const embed = (g: Graph, side: number): string => {
  const patches = g.layer('Conv', g.input('pixels'), `${backbone}.patch_embed.projection`, {
    strides: [4, 4],
    pads: [3, 3, 3, 3],
  });
  const shape = g.ints([1, 96, side, side]);
  const coarse = g.op('Resize', [g.weight(`${backbone}.pos_embed`), '', '', shape], { mode: 'cubic' });
  const fine = g.op('Tile', [g.weight(`${backbone}.pos_embed_window`), g.ints([1, 1, side / 8, side / 8])]);
  return g.toTokens(g.add(patches, g.add(coarse, fine)), 96);
};

/** SAM 2.1's Hiera backbone and neck, giving features at a quarter, an eighth and a sixteenth of the input's size. */
export const samEncoderModel = (g: Graph): Model => {
  let side = samSide / 4;
  let x = embed(g, side);
  let index = 0;

  const [fine = '', middle = '', coarse = '', coarsest = ''] = stages.map(({ blocks, width, window }, stage) => {
    for (let step = 0; step < blocks; step++, index++) {
      const previous = step === 0 ? stages[stage - 1] : undefined;
      const span = globalBlocks.includes(index) ? side : (previous?.window ?? window);
      x = block(g, x, { name: `${backbone}.blocks.${index}`, side, width, window: span, halves: Boolean(previous) });
      if (previous) side /= 2;
    }
    return g.layer('Conv', g.toPlanes(x, side), `vision_encoder.neck.convs.${3 - stage}`);
  });

  const merged = g.add(coarse, g.op('Resize', [coarsest, '', g.floats([1, 1, 2, 2])], { mode: 'nearest' }));
  const offset = g.add(g.weight('no_memory_embedding'), g.weight('prompt_encoder.no_mask_embed.weight'));
  return g.finish('sam-encoder', {
    fine: g.layer('Conv', fine, 'mask_decoder.conv_s0'),
    middle: g.layer('Conv', middle, 'mask_decoder.conv_s1'),
    coarse: g.add(g.toTokens(merged, 256), g.reshape(offset, [256])),
  });
};

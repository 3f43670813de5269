import { zipObject } from 'es-toolkit';
import { type Layer, unpackLayer } from '../layer.ts';
import type { Patches } from '../networks/dino.ts';
import type { Networks } from '../networks/networks.ts';
import { type Mask, maskOf } from '../pixels/mask.ts';
import type { Raster } from '../pixels/raster.ts';
import { addScaled, sigmoid, softmax, type Vector } from '../vectors.ts';
import weights from './patches.weights.json' with { type: 'json' };
import { patchCategories, patchInputs, tagStart } from './patchInputs.ts';

/** What the trained head makes of each patch. */
export type Marks = {
  clothing: Mask;
  categories: Record<(typeof patchCategories)[number], Mask>;
  /** Patches of one garment have tags close together. */
  tags: Float32Array[];
};

const hidden = unpackLayer(weights.hidden);
const output = unpackLayer(weights.output);

export const markPatches = async ({ products }: Networks, picture: Raster, patches: Patches): Promise<Marks> => {
  const through = async ({ rows, biases }: Layer, inputs: Vector[]): Promise<Vector[]> => {
    const sums = await products(inputs, rows);
    for (const row of sums) addScaled(row, biases, 1);
    return sums;
  };
  const sums = await through(hidden, await patchInputs(picture, patches));
  const outputs = await through(
    output,
    sums.map((row) => row.map((value) => Math.max(0, value))),
  );
  const chances = outputs.map((values) => softmax([...values.subarray(1, tagStart)]));
  return {
    clothing: maskOf(patches, (cell) => sigmoid(outputs[cell]?.[0] ?? 0)),
    categories: zipObject(
      [...patchCategories],
      patchCategories.map((_, k) => maskOf(patches, (cell) => chances[cell]?.[k])),
    ),
    tags: outputs.map((values) => values.subarray(tagStart)),
  };
};

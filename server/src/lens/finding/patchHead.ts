import { zipObject } from 'es-toolkit';
import { linearLayer } from '../layer.ts';
import type { Patches } from '../networks/dino.ts';
import { type Mask, maskOf } from '../pixels/mask.ts';
import type { Raster } from '../pixels/raster.ts';
import { sigmoid, softmax } from '../vectors.ts';
import weights from './patches.weights.json' with { type: 'json' };
import { patchCategories, patchInputs, tagStart } from './patchInputs.ts';

/** What the trained head makes of each patch. */
export type Marks = {
  clothing: Mask;
  categories: Record<(typeof patchCategories)[number], Mask>;
  /** Patches of one garment have tags close together. */
  tags: Float32Array[];
};

const hidden = linearLayer(weights.hidden);
const output = linearLayer(weights.output);

export const markPatches = async (picture: Raster, patches: Patches): Promise<Marks> => {
  const outputs = (await patchInputs(picture, patches)).map((input) =>
    output(new Float32Array(hidden(input).map((value) => Math.max(0, value)))),
  );
  const chances = outputs.map((values) => softmax(values.slice(1, tagStart)));
  return {
    clothing: maskOf(patches, (cell) => sigmoid(outputs[cell]?.[0] ?? 0)),
    categories: zipObject(
      [...patchCategories],
      patchCategories.map((_, k) => maskOf(patches, (cell) => chances[cell]?.[k])),
    ),
    tags: outputs.map((values) => new Float32Array(values.slice(tagStart))),
  };
};

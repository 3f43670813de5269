import type { Mask, Point } from '../pixels/mask.ts';
import type { Box, Raster } from '../pixels/raster.ts';
import { rowsOf } from '../vectors.ts';
import { Graph } from './graph.ts';
import { imageNetChannels, pixelTensor } from './pixelTensor.ts';
import { samDecoderModel } from './samDecoder.ts';
import { samEncoderModel, samSide } from './samEncoder.ts';
import type { OpenSession } from './session.ts';

export const samGrid = { width: samSide / 4, height: samSide / 4 };

export type Prompt = { inside?: Point[]; outside?: Point[]; box?: Box };
export type Outline = Mask & { quality: number };
/** Four readings of what a prompt points at. */
export type Outliner = (prompt: Prompt) => Promise<Outline[]>;
export type Sam = (picture: Raster) => Promise<Outliner>;

export const openSam = async (path: string, open: OpenSession): Promise<Sam> => {
  const encode = await open<'fine' | 'middle' | 'coarse'>(samEncoderModel(await Graph.over(path)));
  const decode = await open<'coverage' | 'qualities'>(samDecoderModel(await Graph.over(path)));

  return async (picture) => {
    const pixels = await pixelTensor(picture, { width: samSide, height: samSide }, imageNetChannels);
    const features = await encode({ pixels });

    return async ({ inside = [], outside = [], box }) => {
      const corners = box ? [box[0], box[1], box[0] + box[2], box[1] + box[3]] : [];
      const labels = [...inside.map(() => 1), ...outside.map(() => 0), ...(box ? [2, 3] : [])];
      const { coverage, qualities } = await decode({
        ...features,
        points: { data: Float32Array.from([...inside, ...outside, corners].flat()), dims: [labels.length, 2] },
        labels: { data: Int32Array.from(labels), dims: [labels.length] },
      });
      const masks = rowsOf(coverage.data, samGrid.width * samGrid.height);
      return masks.map((data, index) => ({ ...samGrid, data, quality: qualities.data[index] ?? 0 }));
    };
  };
};

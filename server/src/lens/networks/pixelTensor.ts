import { type Raster, resized, type Size } from '../pixels/raster.ts';
import type { Tensor } from './session.ts';

type Channel = { mean: number; deviation: number };

export const imageNetChannels: Channel[] = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];

export const pixelTensor = async (raster: Raster, size: Size, channels: Channel[]): Promise<Tensor> => {
  const { data: bytes } = await resized(raster, size);
  const area = size.width * size.height;
  const data = new Float32Array(3 * area);
  channels.forEach(({ mean, deviation }, channel) => {
    for (let i = 0; i < area; i++) data[channel * area + i] = ((bytes[i * 3 + channel] ?? 0) / 255 - mean) / deviation;
  });
  return { data, dims: [1, 3, size.height, size.width] };
};

import { range, sum } from 'es-toolkit';

export type Vector = Float32Array;

export const rowsOf = (data: Float32Array, width: number): Vector[] =>
  range(0, data.length, width).map((start) => data.subarray(start, start + width));

export const dot = (a: Vector, b: Vector): number => {
  let total = 0;
  for (let i = 0; i < a.length; i++) total += (a[i] ?? 0) * (b[i] ?? 0);
  return total;
};

export const addScaled = (target: Vector, source: Vector, scale: number): void => {
  for (let i = 0; i < source.length; i++) target[i] = (target[i] ?? 0) + scale * (source[i] ?? 0);
};

export const unit = (vector: Vector): Vector => {
  const result = new Float32Array(vector.length);
  addScaled(result, vector, 1 / (Math.sqrt(dot(vector, vector)) || 1));
  return result;
};

export const meanDirection = (vectors: Vector[], weights?: ArrayLike<number>): Vector => {
  const total = new Float32Array(vectors[0]?.length ?? 0);
  vectors.forEach((vector, index) => {
    const weight = weights?.[index] ?? 1;
    if (weight) addScaled(total, vector, weight);
  });
  return unit(total);
};

export const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

export const softmax = (logits: number[]): number[] => {
  const highest = Math.max(...logits);
  const powers = logits.map((logit) => Math.exp(logit - highest));
  const total = sum(powers);
  return powers.map((power) => power / total);
};

/** A vector at one byte a number, for weight files and the database: a float scale, then signed bytes. */
export const packVector = (vector: Vector): string => {
  const scale = Math.max(...vector.map(Math.abs)) / 127 || 1;
  const bytes = Buffer.alloc(4 + vector.length);
  bytes.writeFloatLE(scale);
  vector.forEach((value, index) => bytes.writeInt8(Math.round(value / scale), 4 + index));
  return bytes.toString('base64');
};

export const unpackVector = (packed: string): Vector => {
  const bytes = Buffer.from(packed, 'base64');
  const vector = new Float32Array(bytes.length - 4);
  addScaled(vector, new Float32Array(new Int8Array(bytes.subarray(4))), bytes.readFloatLE());
  return vector;
};

export const joined = (vectors: ArrayLike<number>[]): Float32Array => {
  const data = new Float32Array(sum(vectors.map(({ length }) => length)));
  let offset = 0;
  for (const vector of vectors) {
    data.set(vector, offset);
    offset += vector.length;
  }
  return data;
};

export const squaredDistance = (a: ArrayLike<number>, b: ArrayLike<number>): number => {
  let total = 0;
  for (let i = 0; i < a.length; i++) total += ((a[i] ?? 0) - (b[i] ?? 0)) ** 2;
  return total;
};

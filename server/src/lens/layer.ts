import { dot, unpackVector, type Vector } from './vectors.ts';

/** A trained linear layer as it is committed: one packed row of weights for each output. */
export type PackedLayer = { rows: string[]; biases: number[] };
export type Layer = { rows: Vector[]; biases: Vector };

export const unpackLayer = ({ rows, biases }: PackedLayer): Layer => ({
  rows: rows.map(unpackVector),
  biases: new Float32Array(biases),
});

export const linearLayer = (packed: PackedLayer): ((input: Vector) => number[]) => {
  const { rows, biases } = unpackLayer(packed);
  return (input) => rows.map((row, index) => dot(row, input) + (biases[index] ?? 0));
};

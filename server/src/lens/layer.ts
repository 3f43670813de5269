import { dot, unpackVector, type Vector } from './vectors.ts';

/** A trained linear layer as it is committed: one packed row of weights for each output. */
export type PackedLayer = { rows: string[]; biases: number[] };

export const linearLayer = ({ rows, biases }: PackedLayer): ((input: Vector) => number[]) => {
  const weights = rows.map(unpackVector);
  return (input) => weights.map((row, index) => dot(row, input) + (biases[index] ?? 0));
};

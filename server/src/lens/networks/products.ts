import { joined, rowsOf, type Vector } from '../vectors.ts';
import { Graph } from './graph.ts';
import type { OpenSession, Tensor } from './session.ts';

/** For each of `left`, its dot product with each of `right`: some forty times faster than in JavaScript. */
export type Products = (left: Vector[], right: Vector[]) => Promise<Vector[]>;

const matrix = (rows: Vector[]): Tensor => ({ data: joined(rows), dims: [rows.length, rows[0]?.length ?? 0] });

export const openProducts = async (open: OpenSession): Promise<Products> => {
  const g = new Graph();
  const products = g.op('Gemm', [g.input('left'), g.input('right')], { transB: 1 });
  const run = await open<'products'>(g.finish('products', { products }));
  return async (left, right) =>
    rowsOf((await run({ left: matrix(left), right: matrix(right) })).products.data, right.length);
};

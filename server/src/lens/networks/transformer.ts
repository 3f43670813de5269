import type { Graph } from './graph.ts';

/** What differs between DINOv2 and the SigLIP towers, which are otherwise the same twelve blocks. */
export type Tower = {
  prefix: string;
  width: number;
  norms: [string, string];
  queryKeyValue: string[];
  attentionOut: string;
  layerScale: boolean;
  gelu: 'none' | 'tanh';
};

export const feedForward = (g: Graph, x: string, name: string, approximate: Tower['gelu']): string =>
  g.linear(g.op('Gelu', [g.linear(x, `${name}.fc1`)], { approximate }), `${name}.fc2`);

export const transformer = (g: Graph, tokens: string, tower: Tower): string => {
  let x = tokens;
  for (let block = 0; block < 12; block++) {
    const at = (name: string): string => `${tower.prefix}.${block}.${name}`;
    const scaled = (y: string, half: number): string =>
      tower.layerScale ? g.op('Mul', [y, g.weight(at(`layer_scale${half}.lambda1`))]) : y;

    const normed = g.norm(x, at(tower.norms[0]));
    const projected = tower.queryKeyValue.map((name) => g.linear(normed, at(name)));
    x = g.add(x, scaled(g.linear(g.attend(projected, tower.width / 64, tower.width), at(tower.attentionOut)), 1));
    x = g.add(x, scaled(feedForward(g, g.norm(x, at(tower.norms[1])), at('mlp'), tower.gelu), 2));
  }
  return x;
};

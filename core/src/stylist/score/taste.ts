import { memoize } from 'es-toolkit';
import { narrowerKinds } from '../../vocabulary/synonyms.ts';
import type { Garment } from '../garment.ts';
import trained from './taste.weights.json' with { type: 'json' };

export type TasteWeights = {
  tokens: string[];
  /** The lower triangle of a symmetric matrix over the tokens, row by row, in thousandths. */
  pairs: number[];
  /** One weight for each measure of `likeness`. */
  likeness: number[];
};

export type PairScore = (a: Garment, b: Garment) => number;

/** Words for cuts and details, which say something of a piece's character. Brands are left out: they date, and differ by country. */
const cutWords = new Set(
  `mini midi maxi long short high low flat platform wedge block stiletto strappy strap chain quilted vintage retro casual
  classic statement skater flared straight cropped collar cuff stud drop flower star zip waisted knee ankle small large
  round elegant ribbed asymmetric`.split(/\s+/),
);

const familiesOf = memoize((kind: Garment['kind']) =>
  Object.entries(narrowerKinds)
    .filter(([, kinds]) => kind && kinds.includes(kind))
    .map(([family]) => family),
);

/** What the learned taste knows about a piece. */
export const tasteTokens = ({
  category,
  kind,
  marks,
  colors,
  accent,
  pattern,
  ownWords,
  formality,
  warmth,
}: Garment): string[] => [
  ...new Set([
    `any ${category}`,
    ...marks,
    ...colors,
    ...ownWords.filter((word) => cutWords.has(word)),
    ...(colors.length > 0 ? [accent ? 'any accent' : 'any neutral'] : []),
    ...(pattern ? ['any pattern'] : []),
    ...familiesOf(kind),
    `formality ${Math.round(formality)}`,
    `warmth ${warmth}`,
  ]),
];

const shared = <T>(a: T[], b: T[]): number => {
  let count = 0;
  for (const item of a) if (b.includes(item)) count++;
  return count;
};

/** Measures of what two pieces have in common, and of how far apart they are. */
const measures = {
  color: (a, b) => Math.min(1, shared(a.colors, b.colors)),
  pattern: (a, b) => (a.pattern && a.pattern === b.pattern ? 1 : 0),
  material: (a, b) => Math.min(1, shared(a.materials, b.materials)),
  words: (a, b) => Math.min(2, shared(a.ownWords, b.ownWords)),
  formalityGap: (a, b) => Math.abs(a.formality - b.formality),
  sameAccent: (a, b) => (a.accent && a.accent === b.accent ? 1 : 0),
  rivalAccents: (a, b) => (a.accent && b.accent && a.accent !== b.accent ? 1 : 0),
  marks: (a, b) => shared(a.marks, b.marks),
} satisfies Record<string, PairScore>;
export const likeness: PairScore[] = Object.values(measures);

export const pairIndex = (i: number, j: number): number =>
  i > j ? ((i * (i + 1)) >> 1) + j : ((j * (j + 1)) >> 1) + i;

/** How much more often people put two such pieces together than chance would, in log odds. */
export const createTaste = (weights: TasteWeights): PairScore => {
  const positions = new Map(weights.tokens.map((token, position) => [token, position]));
  const encoded = new WeakMap<Garment, number[]>();
  const encode = (garment: Garment): number[] => {
    let tokens = encoded.get(garment);
    if (!tokens) {
      tokens = tasteTokens(garment)
        .map((token) => positions.get(token))
        .filter((position) => position !== undefined);
      encoded.set(garment, tokens);
    }
    return tokens;
  };

  return (a, b) => {
    const others = encode(b);
    let thousandths = 0;
    for (const i of encode(a)) {
      for (const j of others) thousandths += weights.pairs[pairIndex(i, j)] ?? 0;
    }
    return likeness.reduce((sum, measure, k) => sum + measure(a, b) * (weights.likeness[k] ?? 0), thousandths / 1000);
  };
};

export const learnedTaste = createTaste(trained);

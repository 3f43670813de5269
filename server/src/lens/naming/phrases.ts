import { mapValues } from 'es-toolkit';
import { dot, unpackVector, type Vector } from '../vectors.ts';
import packed from './phrases.weights.json' with { type: 'json' };

/** SigLIP's own scale from cosines to logits. */
const sharpness = 117.33;

export type Scores<Term extends string> = Record<Term, number>;

/** A term scores as its best wording does. */
const scorer = <Term extends string>(terms: Record<Term, string[]>): ((meaning: Vector) => Scores<Term>) => {
  const vectors = mapValues(terms, (wordings) => wordings.map(unpackVector));
  return (meaning) => mapValues(vectors, (wordings) => sharpness * Math.max(...wordings.map((v) => dot(v, meaning))));
};

export const kindScores = scorer(packed.kinds);
export const otherScores = scorer(packed.others);
export const sceneScores = scorer(packed.scenes);
export const patternScores = scorer(packed.patterns);
export const colorScores = scorer(packed.colors);

/** Above zero when a picture is more like a dressed person than like clothes on their own. */
export const personLikeness = (meaning: Vector): number => {
  const { worn, laidOut, hung } = sceneScores(meaning);
  return worn - Math.max(laidOut, hung);
};

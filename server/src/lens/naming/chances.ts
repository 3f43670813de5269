import { sumBy, zipObject } from 'es-toolkit';
import { softmax } from '../vectors.ts';
import type { Scores } from './phrases.ts';

export const chancesOf = <Term extends string>(scores: Scores<Term>): Scores<Term> =>
  zipObject(Object.keys(scores) as Term[], softmax(Object.values(scores)));

export const likeliest = <Term extends string>(scores: Scores<Term>): [Term, number] =>
  (Object.entries(scores) as [Term, number][]).reduce((best, entry) => (entry[1] > best[1] ? entry : best));

export const chanceOfAny = <Term extends string>(chances: Scores<Term>, terms: readonly Term[]): number =>
  sumBy(terms, (term) => chances[term]);

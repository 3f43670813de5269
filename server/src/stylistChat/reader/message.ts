import { clothingPhrases, findPhrases, wordsOf, type Found } from '@pleat/core/vocabulary/wording';
import nlp from 'compromise/two';
import { sumBy } from 'es-toolkit';
import { cues, type Cue } from './cues.ts';
import { phraseSet } from './phraseTable.ts';
import { repairSpelling } from './spelling.ts';

export type Word = { text: string; tags: ReadonlySet<string>; capital: boolean; clause: number };

/** A message with its spelling repaired and its contractions written out, and the phrases known in it. */
export type Message = { text: string; words: Word[]; cues: Found<Cue>[]; names: Found<string>[] };

export type Span = { start: number; end: number };

export const covers = (span: Span, at: number): boolean => span.start <= at && at < span.end;

export const textOf = (words: Word[], { start, end }: Span): string =>
  words
    .slice(Math.max(start, 0), end)
    .map((word) => word.text)
    .join(' ');

const clauseOpeners = phraseSet('so, because, though, although, since, then, while, cos, cause');

const splitWords = (text: string): Word[] => {
  const words: Word[] = [];
  let clause = 0;
  for (const term of nlp(text.replaceAll('/', ' or ').replaceAll(',', ', ')).termList()) {
    if (clauseOpeners.has(term.normal)) clause++;
    // compromise writes out each half of a contraction here, though its types do not say so.
    const { implicit } = term as { implicit?: string | null };
    for (const part of wordsOf(implicit ?? term.text)) {
      words.push({ text: part, tags: term.tags ?? new Set(), capital: /^\p{Lu}\P{Lu}/u.test(term.text), clause });
    }
    if (/[.,;:!?()\n–—]| -/.test(term.post)) clause++;
  }
  return words;
};

/** The phrases of a table that stand in the message, none of them across two clauses. */
export const phrasesIn = <T>(words: Word[], table: ReadonlyMap<string, T>): Found<T>[] => {
  const starts = words.flatMap((word, at) => (word.clause === words[at - 1]?.clause ? [] : [at]));
  return starts.flatMap((from, index) =>
    findPhrases(
      words.slice(from, starts[index + 1]).map((word) => word.text),
      table,
    ).map(({ start, end, value }) => ({ start: from + start, end: from + end, value })),
  );
};

const overlap = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

const pointers = phraseSet('my, the, that, those, with, wear, no, without');

/** Pieces called by a name that says more than the vocabulary can: "Old Faithful", but not "Black jeans". */
const findNames = (words: Word[], names: string[][], known: Found<Cue>[]): Found<string>[] => {
  const sentence = ` ${textOf(words, { start: 0, end: words.length })} `;
  const spoken = names.filter((name) => name.length > 0 && sentence.includes(` ${name.join(' ')} `));
  const found: Found<string>[] = [];
  for (const name of spoken.toSorted((a, b) => b.length - a.length)) {
    const parts = findPhrases(name, clothingPhrases);
    if (sumBy(parts, (part) => part.end - part.start) === name.length) continue;
    for (const start of words.keys()) {
      const span = { start, end: start + name.length, value: name.join(' ') };
      if (textOf(words, span) !== span.value || found.some((other) => overlap(other, span))) continue;
      // A piece called "Date night" or "Friday" must not swallow those words in every message.
      const distinctive = name.length > 1 && !known.some((cue) => !cue.value.clothing && overlap(cue, span));
      if (distinctive || pointers.has(words[start - 1]?.text ?? '')) found.push(span);
    }
  }
  return found;
};

export const parseMessage = (typed: string, pieceNames: string[]): Message => {
  const nameWords = pieceNames.map(wordsOf);
  const text = repairSpelling(typed, new Set(nameWords.flat()));
  const words = splitWords(text);
  const known = phrasesIn(words, cues);
  const names = findNames(words, nameWords, known);
  return { text, words, names, cues: known.filter((cue) => !names.some((name) => overlap(name, cue))) };
};

import { maxBy } from 'es-toolkit';
import type { ColorName, Material, Pattern } from '@pleat/core/vocabulary/terms';
import { clothingPhrases, findPhrases, wordsOf } from '@pleat/core/vocabulary/wording';
import type { Audience, Kind, Language, Phrases, Unwanted } from './language.ts';
import { dutch } from './languages/dutch.ts';
import { english } from './languages/english.ts';
import { french } from './languages/french.ts';
import { german } from './languages/german.ts';
import { italian } from './languages/italian.ts';
import { spanish } from './languages/spanish.ts';
import { remembered } from './remembered.ts';

export type Meaning = {
  goods?: Kind | Unwanted;
  nounFirst?: true;
  otherDepartment?: true;
  audience?: Audience;
  color?: ColorName;
  pattern?: Pattern;
  material?: Material;
};

/** The meanings in a text, in order, as one language has them. */
export type Reader = (text: string | undefined) => Meaning[];

type Entry<Value = Meaning> = [string, Value];

const listed = (phrases = ''): string[] => phrases.split(',').flatMap((phrase) => wordsOf(phrase).join(' ') || []);

export const entriesOf = <Term extends string, Value>(
  phrases: Phrases<Term>,
  mean: (term: Term) => Value,
): Entry<Value>[] =>
  (Object.keys(phrases) as Term[]).flatMap((term) =>
    listed(phrases[term]).map((phrase): Entry<Value> => [phrase, mean(term)]),
  );

const phrasesOf = (language: Language): Entry[] => {
  const plain = [
    ...entriesOf({ idle: language.idle }, () => ({})),
    ...entriesOf({ other: language.departments }, (): Meaning => ({ otherDepartment: true })),
    ...entriesOf(language.audiences, (audience) => ({ audience })),
    ...entriesOf(language.colors, (color) => ({ color })),
    ...entriesOf(language.patterns, (pattern) => ({ pattern })),
    ...entriesOf(language.materials, (material) => ({ material })),
    ...entriesOf(language.goods, (goods) => ({ goods, nounFirst: language.nounFirst })),
  ];
  return [
    ...plain.flatMap(([phrase, meaning]) => language.forms(phrase).map((form): Entry => [form, meaning])),
    ...plain,
  ];
};

const englishPhrases = new Map([
  ...[...clothingPhrases].map(([phrase, said]): Entry => [
    phrase,
    { ...said, goods: said.subcategory ?? said.category },
  ]),
  ...phrasesOf(english),
]);

/** "Lederjacke" as "leder" and "jacke", where the word ends in a known one of at least `shortest` letters. */
const takeApart = (word: string, known: { has: (word: string) => boolean }, shortest: number): string[] => {
  for (let cut = 3; cut <= word.length - shortest && word.length < 40; cut++)
    if (known.has(word.slice(cut))) return [word.slice(0, cut), word.slice(cut)];
  return [word];
};

const readerOf = (phrases: Map<string, Meaning>, split: (text: string) => string[]): Reader => {
  const read = remembered((text) => findPhrases(split(text), phrases).map(({ value }) => value));
  return (text) => (text ? read(text) : []);
};

// Shops everywhere borrow English words, so each language is laid over English.
const foreign = [german, french, spanish, italian, dutch].map((language) => {
  const own = new Map(phrasesOf(language));
  const phrases = new Map([...englishPhrases, ...own]);
  const falseFriends = new Set(listed(language.falseFriends).flatMap((word) => [word, ...language.forms(word)]));
  const signs = new Set(
    [...own.keys(), ...listed(language.cues)].filter((word) => !falseFriends.has(word) && !englishPhrases.has(word)),
  );
  const inParts = (text: string): string[] =>
    wordsOf(text).flatMap((word) => (phrases.has(word) ? word : takeApart(word, own, 3)));
  return {
    read: readerOf(phrases, language.compounds ? inParts : wordsOf),
    shows: (word: string): boolean =>
      signs.has(word) || (language.compounds === true && takeApart(word, signs, 5).length > 1),
  };
});

const englishCues = new Set(listed(english.cues));
const readEnglish = readerOf(englishPhrases, wordsOf);
const languages = [{ read: readEnglish, shows: (word: string): boolean => englishCues.has(word) }, ...foreign];

const shownBy = remembered((word) => (englishPhrases.has(word) ? [] : languages.filter(({ shows }) => shows(word))));

/** The reader for the language that most words of a text point to. English takes a tie. */
export const readerFor = (text: string): Reader => {
  const votes: typeof languages = [];
  for (const word of wordsOf(text)) votes.push(...shownBy(word));
  return maxBy(languages, (language) => votes.filter((vote) => vote === language).length)?.read ?? readEnglish;
};

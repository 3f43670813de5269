import { deburr, uniq } from 'es-toolkit';
import { categoryOf, subcategories, type Subcategory } from './subcategories.ts';
import {
  categorySynonyms,
  colorSynonyms,
  materialSynonyms,
  narrowerKinds,
  patternSynonyms,
  subcategorySynonyms,
} from './synonyms.ts';
import { categories, colorNames, materials, patterns } from './terms.ts';
import type { Category, ColorName, Material, Pattern } from './terms.ts';

/** What some words say about a piece. */
export type Description = {
  category?: Category;
  subcategory?: Subcategory;
  color?: ColorName;
  pattern?: Pattern;
  material?: Material;
};

/** A phrase that covers the words from `start` up to, but not including, `end`. */
export type Found<T> = { start: number; end: number; value: T };

/** Lower-case words without accents, apostrophes or punctuation. */
export const wordsOf = (text: string): string[] => {
  // Most names are plain ASCII with no apostrophe, and a closet's thousands are read at once.
  if (/^[ -&(-~]*$/.test(text)) return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return (
    deburr(text)
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
};

const knownOpeners = new WeakMap<object, Map<string, number>>();

/** For each word that opens a phrase, the length of the longest such phrase. Most words open none. */
const openersOf = (phrases: ReadonlyMap<string, unknown>): Map<string, number> => {
  let openers = knownOpeners.get(phrases);
  if (!openers) {
    openers = new Map();
    for (const phrase of phrases.keys()) {
      const [first = '', ...rest] = phrase.split(' ');
      openers.set(first, Math.max(openers.get(first) ?? 0, rest.length + 1));
    }
    knownOpeners.set(phrases, openers);
  }
  return openers;
};

/** The phrases among `words`, left to right; the longest wins where several start together. */
export const findPhrases = <T>(words: string[], phrases: ReadonlyMap<string, T>): Found<T>[] => {
  const found: Found<T>[] = [];
  const openers = openersOf(phrases);
  for (let start = 0; start < words.length; start++) {
    const longest = openers.get(words[start] ?? '') ?? 0;
    for (let end = Math.min(words.length, start + longest); end > start; end--) {
      const value = phrases.get(words.slice(start, end).join(' '));
      if (value === undefined) continue;
      found.push({ start, end, value });
      start = end - 1;
      break;
    }
  }
  return found;
};

// Other plural names, such as shorts and flats, mean something else in the singular.
const pairs = ['shoe', 'boot', 'sneaker', 'loafer', 'sandal', 'heel', 'jean', 'trouser', 'chino', 'legging', 'earring'];

const formsOf = (phrase: string): string[] => {
  const plain = wordsOf(phrase).join(' ');
  if (pairs.some((one) => plain.endsWith(`${one}s`))) return [plain, plain.slice(0, -1)];
  return [plain, /(ss|ch|x)$/.test(plain) ? `${plain}es` : `${plain}s`];
};

const entriesOf = <T extends string>(
  terms: readonly T[],
  synonyms: Partial<Record<T, string[]>>,
  describe: (term: T) => Description,
): [string, Description][] =>
  terms.flatMap((term) =>
    [term, ...(synonyms[term] ?? [])].flatMap(formsOf).map((form): [string, Description] => [form, describe(term)]),
  );

/** Every phrase for a garment, colour, pattern or material. Categories come last, so "dress" means any dress. */
export const clothingPhrases: ReadonlyMap<string, Description> = new Map([
  ...entriesOf(materials, materialSynonyms, (material) => ({ material })),
  ...entriesOf(patterns, patternSynonyms, (pattern) => ({ pattern })),
  ...entriesOf(colorNames, colorSynonyms, (color) => ({ color })),
  ...entriesOf(subcategories, subcategorySynonyms, (kind) => ({ category: categoryOf(kind), subcategory: kind })),
  ...entriesOf(categories, categorySynonyms, (category) => ({ category })),
]);

/** What a piece's name says. The last garment word decides, so a "boot-cut jean" is not a boot. */
export const describeName = (name: string): Omit<Description, 'color'> & { colors: ColorName[] } => {
  const said = findPhrases(wordsOf(name), clothingPhrases).map(({ value }) => value);
  const category = said.findLast((part) => part.category)?.category;
  return {
    category,
    subcategory: said.findLast((part) => part.category === category && part.subcategory)?.subcategory,
    colors: uniq(said.flatMap((part) => part.color ?? [])),
    pattern: said.find((part) => part.pattern)?.pattern,
    material: said.find((part) => part.material)?.material,
  };
};

export const isKindOf = (kind: Subcategory, wanted: Subcategory): boolean =>
  kind === wanted || (narrowerKinds[wanted]?.includes(kind) ?? false);

import { deburr } from 'es-toolkit';

// `deburr` rebuilds its text a letter at a time, so it gets only the runs that can hold an accent.
const beyondAscii = /[^ -~]+/g;

/** Text as searches compare it: without case, accents or outer spaces. */
export const foldText = (text: string): string => text.replace(beyondAscii, deburr).toLowerCase().trim();

/** Whether folded text holds every word of the query, in any order. */
export const matcherFor = (query: string): ((folded: string) => boolean) => {
  const words = foldText(query).split(/\s+/);
  return (folded) => words.every((word) => folded.includes(word));
};

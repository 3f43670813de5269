import { deburr } from 'es-toolkit';

/** Text as searches compare it: without case, accents or outer spaces. */
export const foldText = (text: string): string => deburr(text).toLowerCase().trim();

/** Whether folded text holds every word of the query, in any order. */
export const matcherFor = (query: string): ((folded: string) => boolean) => {
  const words = foldText(query).split(/\s+/);
  return (folded) => words.every((word) => folded.includes(word));
};

import { uniqBy } from 'es-toolkit';
import { foldText, matcherFor } from './searchText.ts';
import { countTags } from './tags.ts';

const mostSuggested = 6;

/** Commonest first. */
export const brandsOf = (pieces: readonly { brand: string | null }[]): string[] =>
  countTags([{ tags: pieces.flatMap(({ brand }) => brand ?? []) }]).map(({ tag }) => tag);

/** The brands that complete what is being typed, each in its first spelling. */
export const suggestBrands = (brands: readonly string[], typed: string): string[] => {
  if (!typed.trim() || brands.includes(typed.trim())) return [];
  const matches = matcherFor(typed);
  const found = brands.filter((brand) => matches(foldText(brand)));
  return uniqBy(found, foldText).slice(0, mostSuggested);
};

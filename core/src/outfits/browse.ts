import { orderBy } from 'es-toolkit';
import { foldText, matcherFor } from '../closet/searchText.ts';
import type { Outfit } from '../records/outfit.ts';
import type { Piece } from '../records/piece.ts';

export type OutfitFilter = { search: string; tags: string[] };

export const noOutfitFilter: OutfitFilter = { search: '', tags: [] };

export const newestFirst = (outfits: readonly Outfit[]): Outfit[] => orderBy(outfits, ['createdAt', 'id'], ['desc']);

const folded = new WeakMap<Outfit | Piece, string>();

const wordsOf = (record: Outfit | Piece | undefined): string => {
  if (!record) return '';
  let words = folded.get(record);
  if (words === undefined) {
    const details = 'items' in record ? [record.occasion, ...record.seasons, ...record.tags] : [];
    words = foldText([record.name, ...details].join(' '));
    folded.set(record, words);
  }
  return words;
};

/** An outfit needs all of the chosen tags. It is found by its own words and by the names of its pieces. */
export const filterOutfits = (
  outfits: readonly Outfit[],
  closet: ReadonlyMap<string, Piece>,
  { search, tags }: OutfitFilter,
): Outfit[] => {
  const matches = matcherFor(search);
  const isFound = (outfit: Outfit): boolean =>
    matches([wordsOf(outfit), ...outfit.items.map(({ pieceId }) => wordsOf(closet.get(pieceId)))].join(' '));
  return outfits.filter(
    (outfit) => tags.every((tag) => outfit.tags.includes(tag)) && (search === '' || isFound(outfit)),
  );
};

export const outfitsHolding = (outfits: readonly Outfit[], pieceId: string): Outfit[] =>
  newestFirst(outfits.filter(({ items }) => items.some((item) => item.pieceId === pieceId)));

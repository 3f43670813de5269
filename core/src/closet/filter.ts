import type { Piece } from '../records/piece.ts';
import type { ColorName, Laundry, Season } from '../vocabulary/terms.ts';
import { foldText, matcherFor } from './searchText.ts';

export type ClosetFilter = {
  search: string;
  colors: ColorName[];
  seasons: Season[];
  laundry: Laundry[];
  tags: string[];
  favorite: boolean;
  archived: boolean;
};

export const noFilter: ClosetFilter = {
  search: '',
  colors: [],
  seasons: [],
  laundry: [],
  tags: [],
  favorite: false,
  archived: false,
};

// Records are replaced, never changed in place, so a piece's words are folded once and not on each keystroke.
const foldedWords = new WeakMap<Piece, string>();

const wordsOf = (piece: Piece): string => {
  let words = foldedWords.get(piece);
  if (words === undefined) {
    const { name, brand, category, subcategory, pattern, material, notes, colors, tags } = piece;
    words = foldText([name, brand, category, subcategory, pattern, material, notes, ...colors, ...tags].join(' '));
    foldedWords.set(piece, words);
  }
  return words;
};

const anyOf = <T>(wanted: T[], present: T[]): boolean =>
  wanted.length === 0 || wanted.some((value) => present.includes(value));

/** A piece needs one of the chosen colours, seasons and laundry states, and all of the chosen tags. */
export const filterPieces = (pieces: readonly Piece[], filter: ClosetFilter): Piece[] => {
  const matches = matcherFor(filter.search);
  return pieces.filter(
    (piece) =>
      piece.archived === filter.archived &&
      (piece.favorite || !filter.favorite) &&
      anyOf(filter.colors, piece.colors) &&
      anyOf(filter.seasons, piece.seasons) &&
      anyOf(filter.laundry, [piece.laundry]) &&
      filter.tags.every((tag) => piece.tags.includes(tag)) &&
      (filter.search === '' || matches(wordsOf(piece))),
  );
};

import { isEqual, minBy, sortBy } from 'es-toolkit';
import type { OutfitItem } from '../records/outfit.ts';
import { arrange, layouts, type Layout, type Placeable } from './layouts.ts';

type Items = readonly OutfitItem[];
type Closet = ReadonlyMap<string, Placeable>;

const numbered = (items: Items): OutfitItem[] => items.map((item, z) => ({ ...item, z }));

const piecesOf = (items: Items, closet: Closet): Placeable[] =>
  items.flatMap(({ pieceId }) => closet.get(pieceId) ?? []);

/** The items whose pieces are still in the closet, from back to front. The other functions here take them so. */
export const presentItems = (items: Items, closet: Closet): OutfitItem[] =>
  numbered(sortBy(items, ['z']).filter(({ pieceId }) => closet.has(pieceId)));

export const laidOut = (items: Items, closet: Closet, layout: Layout): OutfitItem[] =>
  arrange(piecesOf(items, closet), layout);

const usualSpots = (items: Items, closet: Closet, piece: Placeable): OutfitItem[] =>
  arrange([...piecesOf(items, closet), piece]).filter(({ pieceId }) => pieceId === piece.id);

/** A board that is still in a layout makes room for the piece. One that was arranged by hand stays as it is. */
export const withPiece = (items: Items, closet: Closet, piece: Placeable): OutfitItem[] => {
  const layout = layouts.find((candidate) => isEqual(laidOut(items, closet, candidate), items));
  if (layout) return arrange([...piecesOf(items, closet), piece], layout);
  return numbered([...items, ...usualSpots(items, closet, piece)]);
};

export const withoutPiece = (items: Items, pieceId: string): OutfitItem[] =>
  numbered(items.filter((item) => item.pieceId !== pieceId));

export const layered = (items: Items, pieceId: string, to: 'front' | 'back'): OutfitItem[] =>
  numbered(sortBy(items, [(item) => (item.pieceId !== pieceId ? 0 : to === 'front' ? 1 : -1)]));

/** Puts a piece in a deleted one's place: of several, the one nearest to where such a piece usually lies. */
export const withReplacement = (items: Items, closet: Closet, piece: Placeable): OutfitItem[] => {
  const [usual = { x: 0.5, y: 0.5 }] = usualSpots(items, closet, piece);
  const gaps = items.filter(({ pieceId }) => !closet.has(pieceId));
  const gap = minBy(gaps, ({ x, y }) => Math.hypot(x - usual.x, y - usual.y));
  return items.map((item) => (item === gap ? { ...item, pieceId: piece.id } : item));
};

import { partition, sortBy } from 'es-toolkit';
import type { OutfitItem } from '../records/outfit.ts';
import { knownSubcategory, type Subcategory } from '../vocabulary/subcategories.ts';
import type { Category } from '../vocabulary/terms.ts';
import { boardRatio, unitSide } from './board.ts';

export const layouts = ['flatLay', 'column', 'grid'] as const;
export type Layout = (typeof layouts)[number];

export type Placeable = { id: string; category: Category; subcategory?: string | null };
type Spot = { piece: Placeable; x: number; y: number; side: number };

const headToToe: Category[] = ['outerwear', 'top', 'dress', 'bottom', 'accessory', 'bag', 'shoes'];

/** Natural sizes, as fractions of the board's width. Those over a half are of things taller than they are wide. */
const categorySides: Record<Category, number> = {
  outerwear: 0.44,
  top: 0.46,
  dress: 0.82,
  bottom: 0.66,
  accessory: 0.22,
  bag: 0.3,
  shoes: 0.32,
};

const subcategorySides: Partial<Record<Subcategory, number>> = {
  shorts: 0.34,
  'sports shorts': 0.34,
  'swim shorts': 0.34,
  'mini skirt': 0.36,
  skirt: 0.5,
  'pencil skirt': 0.5,
  coat: 0.6,
  'trench coat': 0.6,
  parka: 0.5,
};

const sideOf = ({ category, subcategory = null }: Placeable): number => {
  const known = knownSubcategory(subcategory);
  return (known && subcategorySides[known]) ?? categorySides[category];
};

const margin = 0.05;
const boardHeight = 1 / boardRatio;

/** One piece under another, centred on `x`, shrunk together until they fit the board's height. */
const stack = (pieces: Placeable[], x: number): Spot[] => {
  const total = pieces.reduce((sum, piece) => sum + sideOf(piece), 0);
  const shrink = Math.min(1, (boardHeight - 2 * margin) / total);
  let bottom = (boardHeight - total * shrink) / 2;
  return pieces.map((piece) => {
    const side = sideOf(piece) * shrink;
    bottom += side;
    return { piece, x, y: (bottom - side / 2) / boardHeight, side: side * 0.97 };
  });
};

const grid = (pieces: Placeable[]): Spot[] => {
  const columns = Math.max(1, Math.round(Math.sqrt(pieces.length * boardRatio)));
  const rows = Math.ceil(pieces.length / columns);
  const cell = Math.min((1 - 2 * margin) / columns, (boardHeight - 2 * margin) / rows);
  return pieces.map((piece, index) => {
    const row = Math.floor(index / columns);
    const inRow = Math.min(columns, pieces.length - row * columns);
    return {
      piece,
      x: 0.5 + ((index % columns) - (inRow - 1) / 2) * cell,
      y: 0.5 + ((row - (rows - 1) / 2) * cell) / boardHeight,
      side: cell * 0.92,
    };
  });
};

const column = (pieces: Placeable[]): Spot[] => stack(pieces, 0.5);

/** The clothes as they are worn, with coat, extras and shoes beside them. */
const flatLay = (pieces: Placeable[]): Spot[] => {
  const [body, beside] = partition(pieces, ({ category }) => ['top', 'dress', 'bottom'].includes(category));
  if (body.length === 0 || beside.length === 0) return column(pieces);
  const hasCoat = beside.some(({ category }) => category === 'outerwear');
  return [...stack(body, hasCoat ? 0.3 : 0.35), ...stack(beside, 0.76)];
};

/** A layout that would draw any piece smaller than this gives way to the grid. */
const smallestSide = 0.09;

/** Places pieces on the board. Looks that nobody arranged by hand get the flat lay. */
export const arrange = (pieces: readonly Placeable[], layout: Layout = 'flatLay'): OutfitItem[] => {
  const ordered = sortBy(pieces, [({ category }) => headToToe.indexOf(category)]);
  const spots = { flatLay, column, grid }[layout](ordered);
  return (spots.some(({ side }) => side < smallestSide) ? grid(ordered) : spots).map(({ piece, x, y, side }, z) => ({
    pieceId: piece.id,
    x,
    y,
    scale: side / unitSide,
    rotation: 0,
    z,
  }));
};

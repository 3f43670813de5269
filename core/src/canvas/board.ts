import type { OutfitItem } from '../records/outfit.ts';

/** Width over height. */
export const boardRatio = 3 / 4;

/** The side of an item's square at scale 1, as a fraction of the board's width. */
export const unitSide = 0.5;

export type Frame = { left: number; top: number; side: number };

/** Where an item's square lies, before rotation, on a board of this width. Its picture is contained in the square. */
export const itemFrame = (item: Pick<OutfitItem, 'x' | 'y' | 'scale'>, boardWidth: number): Frame => {
  'worklet';
  const side = item.scale * unitSide * boardWidth;
  return { left: item.x * boardWidth - side / 2, top: (item.y * boardWidth) / boardRatio - side / 2, side };
};

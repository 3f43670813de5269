import type { Piece } from '../records/piece.ts';

export const closetOrders = ['newest', 'name', 'mostWorn', 'leastWorn', 'lastWorn'] as const;
export type ClosetOrder = (typeof closetOrders)[number];

const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

const laterFirst = (a: string, b: string): number => Number(a < b) - Number(a > b);

const comparisons: Record<ClosetOrder, (a: Piece, b: Piece) => number> = {
  newest: (a, b) => laterFirst(a.createdAt, b.createdAt),
  name: (a, b) => collator.compare(a.name, b.name),
  mostWorn: (a, b) => b.wearCount - a.wearCount,
  leastWorn: (a, b) => a.wearCount - b.wearCount,
  lastWorn: (a, b) => laterFirst(a.lastWornOn ?? '', b.lastWornOn ?? ''),
};

export const orderPieces = (pieces: readonly Piece[], order: ClosetOrder): Piece[] =>
  [...pieces].sort((a, b) => comparisons[order](a, b) || comparisons.newest(a, b) || laterFirst(a.id, b.id));

import { countBy, sortBy } from 'es-toolkit';
import type { Piece } from '../records/piece.ts';
import type { PackingItem } from '../records/trip.ts';
import { categories } from '../vocabulary/terms.ts';

export type PackingLine = {
  label: string;
  piece: Piece | undefined;
  /** The record that holds the tick. A piece of a look has none until it is first ticked. */
  item: PackingItem | undefined;
  packed: boolean;
  /** How many of the trip's looks use the piece. */
  looks: number;
};

/**
 * The distinct pieces of a trip's approved looks by category, then the member's own items. The list is never stored, so
 * it cannot go stale. A ticked piece that no look needs any more stays, since it is in the suitcase.
 */
export const packingList = (
  looks: readonly (readonly string[])[],
  items: readonly PackingItem[],
  closet: ReadonlyMap<string, Piece>,
): PackingLine[] => {
  const uses = countBy(looks.flat(), (id) => id);
  // Two phones may each have ticked a piece. The later one stands.
  const itemOf = new Map(sortBy(items, ['updatedAt', 'id']).map((item) => [item.pieceId, item]));

  const pieces = [...new Set([...Object.keys(uses), ...itemOf.keys()])].flatMap((id) => {
    const piece = closet.get(id ?? '');
    if (!piece) return [];
    const item = itemOf.get(id);
    const line = { label: piece.name, piece, item, packed: item?.packed ?? false, looks: uses[piece.id] ?? 0 };
    return line.looks > 0 || line.packed || item?.manual ? [line] : [];
  });
  const things = sortBy(items, ['createdAt', 'id']).filter(({ pieceId }) => pieceId === null);

  return [
    ...sortBy(pieces, [({ piece }) => categories.indexOf(piece.category), 'label']),
    ...things.map((item) => ({ label: item.label, piece: undefined, item, packed: item.packed, looks: 0 })),
  ];
};

export const needsWashing = ({ piece, packed }: PackingLine): boolean =>
  !!piece && !packed && piece.laundry !== 'clean';

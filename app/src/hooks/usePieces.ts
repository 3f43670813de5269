import type { Piece } from '@pleat/core/records/piece';
import { compact } from 'es-toolkit';
import { useRecordMap } from './useRecords.ts';

/** These pieces in this order, less any that were deleted. */
export const usePieces = (ids: readonly string[]): Piece[] => {
  const closet = useRecordMap('piece');
  return compact(ids.map((id) => closet.get(id)));
};

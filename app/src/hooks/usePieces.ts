import type { Piece } from '@pleat/core/records/piece';
import { compact } from 'es-toolkit';
import { useRecordMap } from './useRecords.ts';

/** Turns ids into pieces in the same order, less any that were deleted. */
export const usePieceLookup = (): ((ids: readonly string[]) => Piece[]) => {
  const closet = useRecordMap('piece');
  return (ids) => compact(ids.map((id) => closet.get(id)));
};

export const usePieces = (ids: readonly string[]): Piece[] => usePieceLookup()(ids);

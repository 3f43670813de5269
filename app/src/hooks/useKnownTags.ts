import { countTags } from '@pleat/core/closet/tags';
import { useMemo } from 'react';
import { useRecords } from './useRecords.ts';

/** The tags that the member already uses, commonest first. */
export const useKnownTags = (type: 'piece' | 'outfit'): string[] => {
  const records = useRecords(type);
  return useMemo(() => countTags(records).map(({ tag }) => tag), [records]);
};

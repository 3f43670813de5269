import { range } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { partBytes, partCount } from '@pleat/core/api/account';
import type { MediaStore } from '../../media/store.ts';
import type { ImportRow } from '../tables.ts';
import { damaged } from './refusals.ts';

/** A zip waits in the media store, which is the one place that the API and the workers share for files. */
export const partKey = (importId: string, index: number): string => `${importId}-part-${index}`;

/** An upload may have been cut off between storing a part and counting it. */
export const storedParts = ({ id, stage, done, bytes }: ImportRow): { id: string; parts: number } => {
  if (stage === 'done' || stage === 'failed') return { id, parts: 0 };
  return { id, parts: stage === 'uploading' ? done + 1 : partCount(bytes) };
};

export const removeParts = async (store: MediaStore, { id, parts }: { id: string; parts: number }): Promise<void> => {
  for (const index of range(parts)) await store.remove(partKey(id, index));
};

export type ReadRange = (start: number, end: number) => Promise<Buffer>;

export const partReader = (store: MediaStore, importId: string): ReadRange => {
  const recent = new LRUCache<number, Promise<Buffer | undefined>>({
    max: 3,
    memoMethod: (index) => store.get(partKey(importId, index)),
  });
  return async (start, end) => {
    const slices = [];
    for (const index of range(Math.floor(start / partBytes), partCount(end))) {
      const part = await recent.memo(index);
      if (!part) throw damaged('the zip is cut short');
      slices.push(part.subarray(Math.max(0, start - index * partBytes), end - index * partBytes));
    }
    return Buffer.concat(slices);
  };
};

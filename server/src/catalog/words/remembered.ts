import { LRUCache } from 'lru-cache';

/** A feed repeats its categories, colours and words many thousand times. */
export const remembered = <Result extends object>(compute: (text: string) => Result): ((text: string) => Result) => {
  const results = new LRUCache<string, Result>({
    max: 5000,
    maxSize: 500_000,
    sizeCalculation: (_result, text) => text.length + 1,
    memoMethod: compute,
  });
  return (text) => results.memo(text);
};

import { uniqBy } from 'es-toolkit';
import { limits } from '../limits.ts';

export type TagCount = { tag: string; count: number };

/** Commonest first. */
export const countTags = (records: readonly { tags: readonly string[] }[]): TagCount[] => {
  const counts = new Map<string, number>();
  for (const { tags } of records) for (const tag of tags) counts.set(tag, (counts.get(tag) ?? 0) + 1);
  return [...counts]
    .map(([tag, count]) => ({ tag, count }))
    .sort((a, b) => b.count - a.count || a.tag.localeCompare(b.tag));
};

/** Adds comma-separated tags. One that differs from a known tag only by case takes that tag's spelling. */
export const withTypedTags = (tags: readonly string[], typed: string, known: readonly string[]): string[] => {
  const added = typed
    .split(',')
    .map((tag) => tag.trim().normalize())
    .filter(Boolean)
    .map((tag) => known.find((other) => other.toLowerCase() === tag.toLowerCase()) ?? tag);
  return uniqBy([...tags, ...added], (tag) => tag.toLowerCase()).slice(0, limits.tags);
};

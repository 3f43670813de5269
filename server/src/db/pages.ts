import { type Column, type SQL, sql } from 'drizzle-orm';
import type { Page, PageQuery } from '@pleat/core/api/pages';

export const pastCursor = (
  at: Column,
  id: Column,
  { cursor }: { cursor?: [at: unknown, id: unknown] },
): SQL | undefined => cursor && sql`(${at}, ${id}) < (${cursor[0]}, ${cursor[1]})`;

/** Takes up to one row more than the limit, which tells whether another page follows. */
export const toPage = <Row extends { id: string; at: string }>(rows: Row[], { limit }: PageQuery): Page<Row> => {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? `${last.at}_${last.id}` : null };
};

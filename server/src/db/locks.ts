import { sql } from 'drizzle-orm';
import type { Tx } from './database.ts';

/** Waits for every other transaction, in any process, that has taken a turn on the same topic and key. */
export const takeTurn = async (tx: Tx, topic: string, key = ''): Promise<void> => {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${topic}), hashtext(${key}))`);
};

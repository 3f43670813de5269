import { bigint, boolean, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import type { SyncedType } from '@pleat/core/sync/registry';
import { userId } from '../auth/tables.ts';
import { createdAt, moment } from '../db/columns.ts';

/** One row a member, which each of their writes locks. */
export const syncStates = pgTable('sync_states', {
  ownerId: userId().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
  /** How many records of each type are not deleted, so that limits need no counting. */
  counts: jsonb().$type<Partial<Record<SyncedType, number>>>().notNull().default({}),
});

export const appliedWrites = pgTable(
  'applied_writes',
  {
    ownerId: userId(),
    writeId: uuid().notNull(),
    /** Its stamp lay in the future when it arrived. */
    postdated: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.writeId] })],
);

/** The highest version that each phone has been given. */
export const syncReaders = pgTable(
  'sync_readers',
  {
    ownerId: userId(),
    reader: uuid().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    pulledAt: moment().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.reader] })],
);

import type { BuildColumns, ColumnBuilderBase } from 'drizzle-orm';
import {
  customType,
  type ExtraConfigColumn,
  index,
  type IndexBuilder,
  jsonb,
  type PgTable,
  bigint,
  uuid,
} from 'drizzle-orm/pg-core';
import { userId } from '../auth/tables.ts';

/** A timestamp that reads and writes as the ISO string that records carry. */
export const stamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** What the table of every synced type starts with. Its other columns are named after the record's fields. */
export const syncedColumns = {
  id: uuid().primaryKey(),
  ownerId: userId(),
  /** The owner's version at which the row last changed. */
  version: bigint({ mode: 'number' }).notNull(),
  createdAt: stamp().notNull(),
  updatedAt: stamp().notNull(),
  deletedAt: stamp(),
  editedAt: jsonb().$type<Record<string, string>>().notNull().default({}),
} satisfies Record<string, ColumnBuilderBase>;

export type SyncedTable = PgTable & BuildColumns<string, typeof syncedColumns, 'pg'>;

/** For pulls, and for paging a list. */
export const syncedIndexes = (table: Record<'id' | 'ownerId' | 'version', ExtraConfigColumn>): IndexBuilder[] => [
  index().on(table.ownerId, table.version),
  index().on(table.ownerId, table.id),
];

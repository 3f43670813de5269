import { bigint, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { ImportStage } from '@pleat/core/api/account';
import type { ErrorReply } from '@pleat/core/api/errors';
import type { MediaPurpose } from '@pleat/core/api/media';
import { userId } from '../auth/tables.ts';
import { createdAt } from '../db/columns.ts';

/** A member's latest import. */
export const imports = pgTable('imports', {
  id: uuid().primaryKey().defaultRandom(),
  ownerId: userId().unique('imports_owner_unique'),
  bytes: bigint({ mode: 'number' }).notNull(),
  stage: text().$type<ImportStage>().notNull().default('uploading'),
  done: integer().notNull().default(0),
  total: integer().notNull(),
  added: json().$type<Record<string, number>>().notNull().default({}),
  error: json().$type<ErrorReply>(),
  activeAt: createdAt().$onUpdate(() => new Date()),
});
export type ImportRow = typeof imports.$inferSelect;

/** The photos that an import's new records need, and what each became once it was stored. */
export const importPhotos = pgTable(
  'import_photos',
  {
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    /** In the order of the zip, so that its parts are read once. */
    position: integer().notNull(),
    sourceId: uuid().notNull(),
    purpose: text().$type<MediaPurpose>().notNull(),
    url: text(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.position] })],
);

/** Accounts that are hidden and wait to be erased. */
export const closedAccounts = pgTable('closed_accounts', { userId: userId().primaryKey(), closedAt: createdAt() });

/** The sessions of deleted accounts, by which their other phones learn to forget them. A row names nobody. */
export const endedSessions = pgTable('ended_sessions', { tokenHash: text().primaryKey(), endedAt: createdAt() });

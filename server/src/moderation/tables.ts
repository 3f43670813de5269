import { sql } from 'drizzle-orm';
import { customType, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { ModeratorAction, ReportStatus, Snapshot, TargetType } from '@pleat/core/api/reports';
import { userId, users } from '../auth/tables.ts';
import { moment } from '../db/columns.ts';
import { stamp } from '../sync/columns.ts';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

const now = sql`clock_timestamp()`;

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A report outlives its reporter's account, and goes with its subject's. */
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    subjectId: userId(),
    targetType: text().$type<TargetType>().notNull(),
    targetId: uuid().notNull(),
    reason: text().notNull(),
    details: text().notNull(),
    snapshot: jsonb().$type<Snapshot>().notNull(),
    status: text().$type<ReportStatus>().notNull().default('open'),
    createdAt: stamp().notNull().default(now),
  },
  (table) => [
    index().on(table.status, table.createdAt, table.id),
    index().on(table.targetId),
    index().on(table.subjectId),
    index().on(table.reporterId),
  ],
);

/**
 * Copies of reported pictures, each under its original's id. They are kept apart from `media`, where an owner can
 * read and delete whatever is theirs.
 */
export const reportImages = pgTable(
  'report_images',
  { id: uuid().primaryKey(), ownerId: userId(), full: bytes().notNull(), thumb: bytes().notNull() },
  (table) => [index().on(table.ownerId)],
);

export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: text().$type<ModeratorAction>().notNull(),
    note: text().notNull(),
    createdAt: stamp().notNull().default(now),
    acknowledgedAt: moment(),
  },
  (table) => [index().on(table.reportId), index().on(table.moderatorId)],
);

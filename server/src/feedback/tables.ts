import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Feedback } from '@pleat/core/records/feedback';
import { syncedColumns, syncedIndexes } from '../sync/columns.ts';

export const feedback = pgTable(
  'feedback',
  { ...syncedColumns, kind: text().$type<Feedback['kind']>().notNull(), pieceIds: uuid().array().notNull() },
  syncedIndexes,
);

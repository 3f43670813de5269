import type { NotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  type PgUUIDBuilderInitial,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Role } from '@pleat/core/api/auth';
import { createdAt, moment } from '../db/columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  role: text().$type<Role>().notNull().default('member'),
  suspended: boolean().notNull().default(false),
  createdAt: createdAt(),
});

/** A column that names a member. Its row goes when the account does. */
export const userId = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** The ways into an account. For the provider `email`, the subject is the address. */
export const identities = pgTable(
  'identities',
  { provider: text().notNull(), subject: text().notNull(), userId: userId(), createdAt: createdAt() },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: userId(),
    createdAt: createdAt(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The one code that an address can sign in with. */
export const loginCodes = pgTable('login_codes', {
  address: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: moment().notNull(),
});

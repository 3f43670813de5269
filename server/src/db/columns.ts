import type { HasDefault, NotNull } from 'drizzle-orm';
import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

type Moment = PgTimestampBuilderInitial<''>;

/** Milliseconds, like a Date, so that a value read back still equals its row. */
export const moment = (): Moment => timestamp({ withTimezone: true, precision: 3 });

export const createdAt = (): HasDefault<NotNull<Moment>> => moment().notNull().defaultNow();

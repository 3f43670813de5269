import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { chunk, uniq } from 'es-toolkit';
import { addDays } from '@pleat/core/dates';
import type { Db } from '../db/database.ts';
import { planEntries } from '../plan/tables.ts';
import { profiles } from '../profile/tables.ts';
import { notify } from './notify.ts';
import { devices } from './tables.ts';

dayjs.extend(utc);
dayjs.extend(timezone);

const evening = { from: 19, until: 22 };

const remindZone = (db: Db, timeZone: string, today: string): Promise<void> =>
  db.transaction(async (tx) => {
    const tomorrow = addDays(today, 1);
    const planners = tx
      .select({ id: profiles.id })
      .from(profiles)
      .innerJoin(planEntries, eq(planEntries.ownerId, profiles.id))
      .where(
        and(
          profiles.eveningReminder,
          eq(profiles.timeZone, timeZone),
          eq(planEntries.date, tomorrow),
          eq(planEntries.status, 'planned'),
          isNull(planEntries.deletedAt),
        ),
      );
    const due = await tx
      .update(devices)
      .set({ remindedOn: today })
      .where(and(inArray(devices.userId, planners), sql`${devices.remindedOn} is distinct from ${today}`))
      .returning({ userId: devices.userId });
    for (const userIds of chunk(uniq(due.map(({ userId }) => userId)), 1000)) {
      await notify(tx, userIds, {
        title: 'Tomorrow’s look',
        body: 'See what you planned, and lay it out tonight.',
        path: `/calendar?day=${tomorrow}`,
      });
    }
  });

/** Reminds, once an evening in their own zone, the members who asked for it and have a look planned for tomorrow. */
export const sendReminders = async (db: Db, now: Date): Promise<void> => {
  const zones = await db
    .selectDistinct({ timeZone: profiles.timeZone })
    .from(profiles)
    .where(eq(profiles.eveningReminder, true));
  for (const { timeZone } of zones) {
    const local = dayjs(now).tz(timeZone);
    if (local.hour() >= evening.from && local.hour() < evening.until)
      await remindZone(db, timeZone, local.format('YYYY-MM-DD'));
  }
};

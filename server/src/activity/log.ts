import dayjs from 'dayjs';
import { and, between, desc, eq, inArray } from 'drizzle-orm';
import type { ActivityType } from '@pleat/core/api/activity';
import { prepared, type Slot } from '../db/prepared.ts';
import type { OwnerLock } from '../sync/ownerLock.ts';
import { activityEvents } from './tables.ts';

type Line = Pick<typeof activityEvents.$inferInsert, 'type' | 'refId' | 'at' | 'name' | 'date'>;

const oneGoMinutes = 30;

type Optional = Slot<string | null | undefined>;
const addLine = prepared((db, userId: Slot, type: Slot, refId: Slot, at: Slot, name: Optional, date: Optional) =>
  db.insert(activityEvents).values({ userId, type, refId, at, name, date }),
);

export const logActivity = async ({ tx, ownerId }: OwnerLock, line: Line): Promise<void> => {
  await addLine(tx, ownerId, line.type, line.refId, line.at, line.name, line.date);
};

/** Joins a recent line of the same type, so that an import or a load of washing reads as one line. */
export const logInOneGo = async (lock: OwnerLock, line: Line): Promise<void> => {
  const { id, userId, type, at } = activityEvents;
  const since = dayjs(line.at).subtract(oneGoMinutes, 'minute').toISOString();
  const [recent] = await lock.tx
    .select()
    .from(activityEvents)
    .where(and(eq(userId, lock.ownerId), eq(type, line.type), between(at, since, line.at)))
    .orderBy(desc(at))
    .limit(1);

  if (!recent) await logActivity(lock, line);
  else if (recent.refId !== line.refId)
    await lock.tx
      .update(activityEvents)
      .set({ count: recent.count + 1 })
      .where(eq(id, recent.id));
};

export const retractActivity = async (
  { tx, ownerId }: OwnerLock,
  about: string,
  types: ActivityType[],
): Promise<void> => {
  const { userId, refId, type } = activityEvents;
  await tx.delete(activityEvents).where(and(eq(userId, ownerId), eq(refId, about), inArray(type, types)));
};

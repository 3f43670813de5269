import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Notice, noticeSchema } from '@pleat/core/api/push';
import { users } from '../auth/tables.ts';
import type { Queries } from '../db/database.ts';
import type { Job } from '../feature.ts';
import { profiles } from '../profile/tables.ts';
import { devices } from './tables.ts';

/** Queues one job for each phone of these members, in one statement. With `fromId`, the title is that member's name. */
export const notify = async (
  db: Queries,
  userIds: string[],
  notice: Notice | (Omit<Notice, 'title'> & { fromId: string }),
): Promise<void> => {
  const title =
    'title' in notice
      ? sql`${notice.title}::text`
      : sql`(select ${profiles.displayName} from ${profiles} where ${eq(profiles.id, notice.fromId)})`;
  // By this, a job that holds a member's name goes when their account does.
  const fromId = 'fromId' in notice ? notice.fromId : null;
  await db.execute(sql`
    select graphile_worker.add_job('sendPush', json_build_object(
      'sessionId', ${devices.sessionId}, 'title', ${title}, 'body', ${notice.body}::text, 'path', ${notice.path}::text,
      'fromId', ${fromId}::text
    ), max_attempts => 6)
    from ${devices} where ${inArray(devices.userId, userIds)}`);
};

const payloadSchema = noticeSchema.extend({ sessionId: z.uuid() });

export const sendPush: Job = async ({ db, push }, payload) => {
  const { sessionId, ...notice } = payloadSchema.parse(payload);
  const [device] = await db
    .select({ platform: devices.platform, token: devices.token })
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .where(and(eq(devices.sessionId, sessionId), not(users.suspended)));
  if (!device) return;
  if ((await push[device.platform]?.send(device.token, notice)) === 'dead')
    await db.delete(devices).where(eq(devices.token, device.token));
};

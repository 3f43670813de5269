import { and, eq, ne } from 'drizzle-orm';
import type { PushAddress } from '@pleat/core/api/push';
import type { Member } from '../access/member.ts';
import type { Db } from '../db/database.ts';
import { takeTurn } from '../db/locks.ts';
import { devices } from './tables.ts';

/** A phone notifies only whoever signed in on it last. */
export const registerDevice = (db: Db, { id: userId, sessionId }: Member, address: PushAddress): Promise<void> =>
  db.transaction(async (tx) => {
    await takeTurn(tx, 'device', address.token);
    await tx.delete(devices).where(and(eq(devices.token, address.token), ne(devices.sessionId, sessionId)));
    await tx
      .insert(devices)
      .values({ sessionId, userId, ...address })
      .onConflictDoUpdate({ target: devices.sessionId, set: address });
  });

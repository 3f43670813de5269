import { and, eq, inArray, isNull } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import type { TripEvent } from '@pleat/core/records/trip';
import type { Records } from '@pleat/core/sync/apply';
import type { Change, RecordOf, SyncedType } from '@pleat/core/sync/registry';
import { planEntries } from '../plan/tables.ts';
import type { OwnerLock } from '../sync/ownerLock.ts';
import { recordsWhere } from '../sync/read.ts';
import { storeRecord } from '../sync/store.ts';
import { packingItems, tripEvents } from './tables.ts';

type Loaded = { [T in SyncedType]?: RecordOf<T>[] };

/** Runs one of core's trip rules over the records that it can touch, and stores those that it changes. */
export const storeEffects = async (
  lock: OwnerLock,
  loaded: Loaded,
  rule: (records: Records) => Change[],
): Promise<void> => {
  const all = <T extends SyncedType>(type: T): RecordOf<T>[] => loaded[type] ?? [];
  const records: Records = { all, get: (type, id) => all(type).find((record) => record.id === id) };
  for (const { type, record } of rule(records)) {
    const before = records.get(type, record.id);
    if (!isEqual(before, record)) await storeRecord(lock, type, before, record);
  }
};

/** A deleted event is found too. */
export const findEvent = async ({ tx, ownerId }: OwnerLock, id: string | null): Promise<TripEvent | undefined> =>
  id === null ? undefined : (await recordsWhere(tx, 'tripEvent', ownerId, eq(tripEvents.id, id)))[0];

export const entriesOf = ({ tx, ownerId }: OwnerLock, events: TripEvent[]): Promise<RecordOf<'plan'>[]> => {
  const ids = events.map(({ id }) => id);
  return recordsWhere(tx, 'plan', ownerId, inArray(planEntries.id, ids));
};

export const loadTrip = async (lock: OwnerLock, tripId: string): Promise<Loaded> => {
  const { tx, ownerId } = lock;
  const tripEvent = await recordsWhere(
    tx,
    'tripEvent',
    ownerId,
    and(eq(tripEvents.tripId, tripId), isNull(tripEvents.deletedAt)),
  );
  const packing = await recordsWhere(tx, 'packing', ownerId, eq(packingItems.tripId, tripId));
  return { tripEvent, packing, plan: await entriesOf(lock, tripEvent) };
};

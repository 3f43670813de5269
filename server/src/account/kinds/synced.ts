import { and, eq, inArray, isNull } from 'drizzle-orm';
import { chunk, difference, groupBy, omit, uniq } from 'es-toolkit';
import { mediaUrlOf } from '@pleat/core/api/media';
import { limits } from '@pleat/core/limits';
import { isLive } from '@pleat/core/sync/merge';
import { type RecordOf, registry, type SyncedType } from '@pleat/core/sync/registry';
import { clampStamp } from '@pleat/core/sync/stamps';
import { effectsOfEntry } from '@pleat/core/trips/effects';
import { isIncomplete } from '@pleat/core/wear/incomplete';
import { wearsOf } from '@pleat/core/wear/marks';
import { openTripConversation } from '../../messages/tripChat.ts';
import { lookUpPieces } from '../../outfits/incomplete.ts';
import { outfitItems } from '../../outfits/tables.ts';
import { wears } from '../../plan/tables.ts';
import { storage } from '../../sync/storage.ts';
import { changeCount } from '../../sync/store.ts';
import { findEvent, storeEffects } from '../../trips/effects.ts';
import { tripEvents } from '../../trips/tables.ts';
import type { RecordKind, Restoring } from './kind.ts';

/** A piece must name a photo. This one is never served, as the piece's own no longer was. */
const lostPhoto = mediaUrlOf('00000000-0000-0000-0000-000000000000');

/** PostgreSQL takes 65,535 parameters in a statement. */
const rowsPerInsert = 5000;

const assertReferencesHeld = async <T extends SyncedType>(
  { tx, ownerId, fault }: Restoring,
  type: T,
  records: RecordOf<T>[],
): Promise<void> => {
  const references = records.flatMap((record) => registry[type].references(record));
  for (const [target, named] of Object.entries(groupBy(references, (reference) => reference.type))) {
    const { table } = storage[target as SyncedType];
    const ids = uniq(named.map(({ id }) => id));
    if ((await tx.$count(table, and(eq(table.ownerId, ownerId), inArray(table.id, ids)))) < ids.length)
      throw fault(`a record uses a ${target} that the export does not hold`);
  }
};

/** The file's new records, checked as a write would be and pointing at the account's own photos. */
const admit = async <T extends SyncedType>(file: Restoring, type: T): Promise<RecordOf<T>[]> => {
  const { record: schema, mediaFields, alwaysSent, problem } = registry[type];
  const optional = difference(mediaFields, alwaysSent);
  const now = new Date();
  const past = (stamp: string): string => clampStamp(new Date(stamp).toISOString(), now, undefined);

  const records = file.newRecords(schema).map((record) => {
    const broken = problem?.(record, now);
    if (broken) throw file.fault(broken.message);
    const values: Record<string, unknown> = record;
    for (const field of mediaFields) {
      values[field] =
        file.photo(values[field] as string | null, 'general') ?? (optional.includes(field) ? null : lostPhoto);
    }
    const { createdAt, updatedAt, deletedAt } = record;
    const stamps = { createdAt: past(createdAt), updatedAt: past(updatedAt), deletedAt: deletedAt && past(deletedAt) };
    return { ...record, ...stamps, editedAt: {} };
  });
  await assertReferencesHeld(file, type, records);
  return records;
};

const insert = async <T extends SyncedType>(file: Restoring, type: T, records: RecordOf<T>[]): Promise<number> => {
  if (records.length === 0) return 0;
  const { tx, ownerId, version } = file;
  const live = records.filter(isLive).length;
  await changeCount(file, type, live);
  await tx.insert(storage[type].table).values(records.map((record) => ({ ...record, ownerId, version })));
  return live;
};

const restoreOutfits = async (file: Restoring): Promise<number> => {
  const outfits = await admit(file, 'outfit');
  const items = outfits.flatMap(({ id, items }) =>
    items.map((item, position) => ({ ...item, position, outfitId: id })),
  );
  const pieceById = await lookUpPieces(file.tx, items);
  const added = await insert(
    file,
    'outfit',
    outfits.map((outfit) => ({
      ...outfit,
      visibility: 'private',
      publishedAt: null,
      incomplete: isIncomplete(outfit, pieceById),
    })),
  );
  for (const rows of chunk(items, rowsPerInsert)) await file.tx.insert(outfitItems).values(rows);
  return added;
};

const restoreTrips = async (file: Restoring): Promise<number> => {
  const trips = await admit(file, 'trip');
  const added = await insert(file, 'trip', trips);
  for (const trip of trips.filter(isLive)) await openTripConversation(file.tx, { ...trip, ownerId: file.ownerId });
  return added;
};

const restoreEvents = async (file: Restoring): Promise<number> => {
  // An event's look follows from its calendar entry, which comes later.
  const events = (await admit(file, 'tripEvent')).map((event) => ({ ...event, approved: false, outfitId: null }));
  const added = await insert(file, 'tripEvent', events);
  for (const tripId of new Set(events.map((event) => event.tripId))) {
    const held = await file.tx.$count(tripEvents, and(eq(tripEvents.tripId, tripId), isNull(tripEvents.deletedAt)));
    if (held > limits.tripEvents) throw file.fault(`a trip can hold ${limits.tripEvents} events`);
  }
  return added;
};

const restorePlan = async (file: Restoring): Promise<number> => {
  const entries = await admit(file, 'plan');
  const added = await insert(file, 'plan', entries);
  const worn = entries.flatMap((entry) => wearsOf(entry).map((wear) => ({ ...wear, planEntryId: entry.id })));
  for (const rows of chunk(worn, rowsPerInsert)) await file.tx.insert(wears).values(rows);
  for (const entry of entries) {
    const event = await findEvent(file, entry.tripEventId);
    if (event) await storeEffects(file, { tripEvent: [event] }, (records) => effectsOfEntry(records, entry));
  }
  return added;
};

/** Deleted records go along, since outfits and past days still name them. */
export const syncedKind = (name: string, type: SyncedType, restore?: RecordKind['restore']): RecordKind => {
  const { table, record } = storage[type];
  return {
    name,
    key: table.id,
    fields: omit(record, ['editedAt']),
    ofMember: (memberId) => eq(table.ownerId, memberId),
    restore: restore ?? (async (file) => insert(file, type, await admit(file, type))),
  };
};

export const pieceKind = syncedKind('pieces', 'piece');

export const wardrobeKinds: RecordKind[] = [
  pieceKind,
  { ...syncedKind('outfits', 'outfit', restoreOutfits), includes: [outfitItems] },
  syncedKind('trips', 'trip', restoreTrips),
  syncedKind('trip-events', 'tripEvent', restoreEvents),
  syncedKind('packing', 'packing'),
  syncedKind('calendar', 'plan', restorePlan),
  syncedKind('feedback', 'feedback'),
];

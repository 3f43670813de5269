import dayjs from 'dayjs';
import { and, lt, not } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { type Edit, mergeDeletion, mergeEdit } from '@pleat/core/sync/merge';
import { type RecordOf, registry, type SyncedType } from '@pleat/core/sync/registry';
import { clampStamp, stampAfter } from '@pleat/core/sync/stamps';
import type { WriteStamp } from '@pleat/core/sync/write';
import { assertMayChange } from '../access/gate.ts';
import { pieceHooks } from '../closet/hooks.ts';
import type { Context } from '../context.ts';
import { prepared, type Slot } from '../db/prepared.ts';
import { ApiError, forbidden } from '../http/errors.ts';
import { outfitHooks } from '../outfits/hooks.ts';
import { planHooks } from '../plan/hooks.ts';
import { profileHooks } from '../profile/hooks.ts';
import { packingHooks, tripEventHooks, tripHooks } from '../trips/hooks.ts';
import { assertNewMediaOwned, assertNewReferencesOwned } from './checks.ts';
import type { Hooks, Writing } from './hooks.ts';
import { lockOwner } from './ownerLock.ts';
import { heldRecords } from './read.ts';
import { storeRecord } from './store.ts';
import { appliedWrites } from './tables.ts';

const hooks: { [T in SyncedType]?: Hooks<T> } = {
  profile: profileHooks,
  piece: pieceHooks,
  outfit: outfitHooks,
  trip: tripHooks,
  tripEvent: tripEventHooks,
  packing: packingHooks,
  plan: planHooks,
};

/** Whatever `work` saves commits as one, and reaches phones in one pull. */
export const writeAs = <Result>(
  context: Context,
  ownerId: string,
  work: (writing: Writing) => Promise<Result>,
): Promise<Result> => context.db.transaction(async (tx) => work({ ...(await lockOwner(tx, ownerId)), context }));

const heldRecord = async <T extends SyncedType>(
  { tx, ownerId }: Writing,
  type: T,
  id: string,
): Promise<RecordOf<T> | undefined> => {
  const [held] = await heldRecords(tx, type, [id]);
  if (held) assertMayChange(ownerId, held);
  return held?.record;
};

const noteWrite = prepared((db, ownerId: Slot, writeId: Slot, postdated: Slot<boolean>) =>
  db.insert(appliedWrites).values({ ownerId, writeId, postdated }).onConflictDoNothing(),
);

const isRepeat = async (
  { tx, ownerId }: Writing,
  { writeId, updatedAt = '' }: Partial<WriteStamp>,
): Promise<boolean> => {
  if (!writeId) return false;
  const { rowCount } = await noteWrite(tx, ownerId, writeId, updatedAt > new Date().toISOString());
  return rowCount === 0;
};

/** A repeat that comes later than this still loses on its stamp. A postdated one would win, so its id is kept. */
export const forgetOldWrites = async ({ db }: Context): Promise<void> => {
  const old = lt(appliedWrites.createdAt, dayjs().subtract(30, 'day').toDate());
  await db.delete(appliedWrites).where(and(old, not(appliedWrites.postdated)));
};

const save = async <T extends SyncedType>(
  writing: Writing,
  type: T,
  before: RecordOf<T> | undefined,
  after: RecordOf<T>,
): Promise<void> => {
  await storeRecord(writing, type, before, after);
  await hooks[type]?.afterSave?.(writing, before, after);
};

/** Gives the winning record, which is a tombstone when the edit is older than the record's deletion. */
export const saveEdit = async <T extends SyncedType>(
  writing: Writing,
  type: T,
  sent: Edit<T> & { writeId?: string },
): Promise<RecordOf<T>> => {
  const before = await heldRecord(writing, type, sent.id);
  if (!before && registry[type].comesWithAccount) throw forbidden();
  if ((await isRepeat(writing, sent)) && before) return before;

  const now = new Date();
  const edit = { ...sent, updatedAt: clampStamp(sent.updatedAt, now, before?.updatedAt) };
  const merged = mergeEdit(type, before, edit);
  await hooks[type]?.afterMerge?.(writing, merged, edit);
  if (isEqual(before, merged)) return merged;

  await assertNewMediaOwned(writing, type, before, merged);
  await assertNewReferencesOwned(writing, type, before, merged);
  const after = (await hooks[type]?.settle?.(writing, before, merged, edit)) ?? merged;
  const problem = registry[type].problem?.(after, now);
  if (problem) throw new ApiError(422, problem.code, problem.message, { field: problem.field });

  await save(writing, type, before, after);
  return after;
};

/** Without a stamp, the deletion happens now. */
export const saveDeletion = async (
  writing: Writing,
  type: SyncedType,
  { id, updatedAt, writeId }: { id: string; updatedAt?: string; writeId?: string },
): Promise<void> => {
  const before = await heldRecord(writing, type, id);
  if ((await isRepeat(writing, { writeId, updatedAt })) || !before) return;

  const now = new Date();
  const at = updatedAt ? clampStamp(updatedAt, now, before.updatedAt) : stampAfter(now, before.updatedAt);
  const after = mergeDeletion(type, before, at);
  if (!isEqual(before, after)) await save(writing, type, before, after);
};

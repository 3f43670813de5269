import { differenceBy } from 'es-toolkit';
import { type RecordOf, registry, type SyncedType } from '@pleat/core/sync/registry';
import { ApiError } from '../http/errors.ts';
import { assertOwnMedia } from '../media/ownership.ts';
import type { OwnerLock } from './ownerLock.ts';
import { recordsWithIds } from './read.ts';

// Only what a write adds is checked, so a photo deleted since cannot block a rename.

export const assertNewMediaOwned = async <T extends SyncedType>(
  { tx, ownerId }: OwnerLock,
  type: T,
  before: RecordOf<T> | undefined,
  after: RecordOf<T>,
): Promise<void> => {
  const urlIn = (record: Record<string, unknown> | undefined, field: string): string | undefined =>
    typeof record?.[field] === 'string' ? record[field] : undefined;
  const changed = registry[type].mediaFields.filter((field) => urlIn(after, field) !== urlIn(before, field));
  const { tryOnPhotoUrl, ...others } = Object.fromEntries(changed.map((field) => [field, urlIn(after, field)]));
  await assertOwnMedia(tx, ownerId, others);
  await assertOwnMedia(tx, ownerId, { tryOnPhotoUrl }, 'tryon');
};

/** A deleted record can still be named: the phone that names it may not have heard of the deletion. */
export const assertNewReferencesOwned = async <T extends SyncedType>(
  { tx, ownerId }: OwnerLock,
  type: T,
  before: RecordOf<T> | undefined,
  after: RecordOf<T>,
): Promise<void> => {
  const { references } = registry[type];
  const added = differenceBy(references(after), before ? references(before) : [], (named) => named.type + named.id);
  for (const target of new Set(added.map((named) => named.type))) {
    const ids = added.filter((named) => named.type === target).map((named) => named.id);
    const owned = await recordsWithIds(tx, target, ownerId, ids);
    const missing = ids.filter((id) => !owned.some((row) => row.id === id));
    if (missing.length > 0) {
      throw new ApiError(422, 'unknown_reference', `The ${target} that this uses is not in your wardrobe.`, {
        missing,
      });
    }
  }
};

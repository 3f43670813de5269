import { type Change, registry, syncedTypes } from '@pleat/core/sync/registry';
import type { LocalStore, Stored } from '../storage/LocalStore.ts';

/** The record types and fields that this version of the app knows. */
export const knownShape = syncedTypes
  .map((type) => `${type}(${Object.keys({ ...registry[type].fields.shape, ...registry[type].defaults }).join()})`)
  .join();

/**
 * An older app passed over the types and fields that it did not know. After an update its rows get the defaults, so
 * they can be shown offline, and the next pull starts from the beginning.
 */
export const loadInKnownShape = async (store: LocalStore): Promise<Stored> => {
  const stored = await store.load();
  if (!stored.checkpoint || stored.checkpoint.shape === knownShape) return stored;
  const rows = stored.rows
    .filter(({ type }) => syncedTypes.includes(type))
    .map(({ type, record }) => ({ type, record: { ...registry[type].defaults, ...record } }) as Change);
  const checkpoint = { ...stored.checkpoint, version: 0, shape: knownShape };
  await store.commit({ rows, checkpoint });
  return { ...stored, rows, checkpoint };
};

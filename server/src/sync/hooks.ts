import type { Edit } from '@pleat/core/sync/merge';
import type { RecordOf, SyncedType } from '@pleat/core/sync/registry';
import type { Context } from '../context.ts';
import type { OwnerLock } from './ownerLock.ts';

export type Writing = OwnerLock & { context: Context };

/** What a type adds to a write. The hooks run in its transaction, and refuse it by throwing. */
export type Hooks<T extends SyncedType> = {
  /** Sees every edit, also one that lost to a later one and changes nothing. */
  afterMerge?: (writing: Writing, merged: RecordOf<T>, edit: Edit<T>) => Promise<void>;
  /** Fills in the server's own fields of an edited record. */
  settle?: (
    writing: Writing,
    before: RecordOf<T> | undefined,
    merged: RecordOf<T>,
    edit: Edit<T>,
  ) => RecordOf<T> | Promise<RecordOf<T>>;
  /** Follows every write that changed the record, deletions included. */
  afterSave?: (writing: Writing, before: RecordOf<T> | undefined, after: RecordOf<T>) => Promise<void>;
};

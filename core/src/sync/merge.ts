import { type FieldsOf, type RecordOf, registry, type SyncedType } from './registry.ts';
import { rankOf } from './stamps.ts';

export type Edit<T extends SyncedType> = {
  id: string;
  updatedAt: string;
  fields: Partial<FieldsOf<T>>;
  /**
   * Fields that are here only because every write must carry them. An existing record keeps its own. An edit without
   * this list does not say what it changed, so it stands for the whole record.
   */
  untouched?: string[];
};

type Values = Record<string, unknown>;

/** The fields that stand or fall with this one. */
export const groupOf = (type: SyncedType, field: string): string[] => {
  const groups: string[][] = registry[type].together;
  return groups.find((group) => group.includes(field)) ?? [field];
};

/** Takes each sent field that no later write has set, which gives what applying the writes in stamp order would. */
const takeLatest = <T extends SyncedType>(type: T, held: RecordOf<T>, sent: Values, at: string): RecordOf<T> => {
  const heldValues: Values = held;
  const taken: Values = {};
  const editedAt = { ...held.editedAt };
  for (const field of Object.keys(sent)) {
    const group = groupOf(type, field);
    const [key = field] = group;
    const rank = rankOf({ at, value: group.map((name) => sent[name]) });
    const firstValue = group.map((name) => (name in sent ? heldValues[name] : undefined));
    if (rank > (held.editedAt?.[key] ?? rankOf({ at: held.createdAt, value: firstValue }))) {
      taken[field] = sent[field];
      editedAt[key] = rank;
    }
  }
  return { ...held, ...taken, editedAt, updatedAt: at > held.updatedAt ? at : held.updatedAt };
};

/** The record after an edit. An edit later than the record's deletion brings it back. */
export const mergeEdit = <T extends SyncedType>(type: T, held: RecordOf<T> | undefined, edit: Edit<T>): RecordOf<T> => {
  const { id, updatedAt, untouched } = edit;
  const { defaults, resetByDeletion } = registry[type];
  if (!held) {
    const created = { id, createdAt: updatedAt, updatedAt, deletedAt: null, editedAt: {} };
    return { ...defaults, ...edit.fields, ...created } as RecordOf<T>;
  }
  if (!untouched && updatedAt < held.updatedAt) return held;

  const touched = Object.fromEntries(Object.entries(edit.fields).filter(([field]) => !untouched?.includes(field)));
  const merged = takeLatest(type, held, touched, updatedAt);
  const revived = held.deletedAt !== null && updatedAt > held.deletedAt;
  return held.deletedAt === null
    ? merged
    : { ...merged, ...resetByDeletion, deletedAt: revived ? null : held.deletedAt };
};

/** The record after a deletion: a tombstone that keeps its content, unless it was edited later. */
export const mergeDeletion = <T extends SyncedType>(type: T, held: RecordOf<T>, at: string): RecordOf<T> => {
  const { resetByDeletion } = registry[type];
  const merged = takeLatest(type, held, { ...resetByDeletion }, at);
  return at >= held.updatedAt ? { ...merged, ...resetByDeletion, deletedAt: at } : merged;
};

export const isLive = (record: { deletedAt: string | null } | undefined): boolean => record?.deletedAt === null;

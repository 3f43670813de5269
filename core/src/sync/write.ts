import { isEqual, pick } from 'es-toolkit';
import { type Edit, groupOf, isLive } from './merge.ts';
import { type FieldsOf, type RecordOf, registry, type SyncedType } from './registry.ts';

/** `writeId` lets the server tell a repeat from a new write. */
export type WriteStamp = { updatedAt: string; writeId: string };

/** One entry of a phone's queue, as plain JSON. `fields` is null for a deletion. */
export type Write<T extends SyncedType = SyncedType> = {
  [K in T]: Omit<Edit<K>, 'fields'> & WriteStamp & { type: K; path: string; fields: Partial<FieldsOf<K>> | null };
}[T];

type Values = Record<string, unknown>;

export const pathOf = (type: SyncedType, id: string, values: Values): string =>
  `${registry[type].path.replace(/:(\w+)/g, (_match, field: string) => String(values[field]))}/${id}`;

/** The write that makes `changes` to the record as the member sees it, or nothing when they change nothing. */
export const draftEdit = <T extends SyncedType>(
  type: T,
  id: string,
  seen: RecordOf<T> | undefined,
  changes: Partial<FieldsOf<T>>,
  stamp: WriteStamp,
): Write<T> | undefined => {
  const { fields: schema, alwaysSent } = registry[type];
  const before: Values = seen ?? {};
  const changed = Object.entries<unknown>(changes).filter(
    ([field, value]) => field in schema.shape && value !== undefined && !isEqual(value, before[field]),
  );
  if (changed.length === 0 && isLive(seen)) return undefined;

  const after = { ...before, ...Object.fromEntries(changed) };
  const touched = changed.flatMap(([field]) => groupOf(type, field));
  const untouched = alwaysSent.filter((field) => !touched.includes(field));
  const fields = pick(after, [...touched, ...untouched]) as Partial<FieldsOf<T>>;
  return { type, id, path: pathOf(type, id, after), fields, untouched, ...stamp };
};

export const draftDeletion = <T extends SyncedType>(type: T, seen: RecordOf<T>, stamp: WriteStamp): Write<T> => ({
  type,
  id: seen.id,
  path: pathOf(type, seen.id, seen),
  fields: null,
  ...stamp,
});

export type WriteRequest = { method: 'PUT' | 'DELETE'; url: string; body?: Values };

export const requestFor = ({ path, fields, untouched, updatedAt, writeId }: Write): WriteRequest =>
  fields
    ? { method: 'PUT', url: path, body: { ...fields, untouched, updatedAt, writeId } }
    : { method: 'DELETE', url: `${path}?updatedAt=${encodeURIComponent(updatedAt)}&writeId=${writeId}` };

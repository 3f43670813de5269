import { hash } from 'node:crypto';
import { isPlainObject, mapValues } from 'es-toolkit';

/**
 * The id that a record gets in the account that imports it. It is the same at every import, so a second adds nothing,
 * and no archive can be made to yield the id of someone else's record.
 */
const derivedId = (accountId: string, id: string): string =>
  hash('sha256', `${accountId} ${id}`).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

/** A record that began in this account keeps its id, also when it comes back by way of the exporting account. */
export const idTranslator = (from: string, to: string, heldIds: string[]): ((id: string) => string) => {
  const returning = new Map(heldIds.flatMap((id) => [[id, id] as const, [derivedId(from, id), id] as const]));
  returning.set(from, to);
  return (id) => returning.get(id) ?? derivedId(to, id);
};

/** Goes by the names of the fields, so that a member's own text is never taken for an id. */
export const withIds = <Value>(value: Value, translate: (id: string) => string, field = ''): Value => {
  if (typeof value === 'string') return /^id$|Ids?$/.test(field) ? (translate(value) as Value) : value;
  if (Array.isArray(value)) return value.map((item: unknown) => withIds(item, translate, field)) as Value;
  if (!isPlainObject(value)) return value;
  return mapValues(value, (inner: unknown, name) => withIds(inner, translate, String(name))) as Value;
};

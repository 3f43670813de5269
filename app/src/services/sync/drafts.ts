import { applyWrite } from '@pleat/core/sync/apply';
import { isLive } from '@pleat/core/sync/merge';
import { type FieldsOf, registry, type SyncedType } from '@pleat/core/sync/registry';
import { draftDeletion, draftEdit, type Write, type WriteStamp } from '@pleat/core/sync/write';
import { memoize } from 'es-toolkit';
import type { Clock } from './clock.ts';
import type { Layer } from './layer.ts';

type FieldEdit<T extends SyncedType> = {
  action: 'create' | 'update';
  type: T;
  id: string;
  fields: Partial<FieldsOf<T>>;
};
type Removal = { action: 'remove'; type: SyncedType; id: string };

/** One thing that a member did to one record. */
export type Edit = { [T in SyncedType]: FieldEdit<T> }[SyncedType] | Removal;

/** An edit that the server would refuse. Its message is written for the member. */
export class InvalidEdit extends Error {
  override readonly name = 'InvalidEdit';

  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

const patchSchema = memoize((type: SyncedType) => registry[type].fields.partial());

const checkFields = <T extends SyncedType>({ type, fields }: FieldEdit<T>, isNew: boolean): Partial<FieldsOf<T>> => {
  const { data, error } = patchSchema(type).safeParse(fields);
  const [issue] = error?.issues ?? [];
  if (issue) throw new InvalidEdit(issue.message, String(issue.path[0]));
  const missing = isNew && registry[type].alwaysSent.find((field) => fields[field] === undefined);
  if (missing) throw new InvalidEdit('Must be filled in', missing);
  return data as Partial<FieldsOf<T>>;
};

const draftFields = <T extends SyncedType>(
  layer: Layer,
  edit: FieldEdit<T>,
  stamp: WriteStamp,
  now: Date,
): Write | undefined => {
  const { action, type, id } = edit;
  const seen = layer.get(type, id);
  if (!seen && action === 'update') throw new InvalidEdit('This is no longer on your phone.');
  const write = draftEdit(type, id, seen, checkFields(edit, !seen), stamp);
  if (!write) return undefined;

  applyWrite(layer, write).forEach(layer.put);
  const after = layer.get(type, id);
  const problem = after && registry[type].problem?.(after, now);
  if (problem) throw new InvalidEdit(problem.message);
  return write as Write;
};

/** A mark names the pieces that the member saw, since the outfit may have changed by the time it reaches the server. */
const namingWornPieces = (layer: Layer, write: Write): Write => {
  if (write.type !== 'plan' || !write.fields || write.untouched?.includes('status')) return write;
  return { ...write, fields: { ...write.fields, wornPieceIds: layer.get('plan', write.id)?.wornPieceIds } };
};

/** Checks an edit, applies it to the layer and gives its write, or nothing when it changes nothing. */
export const draftWrite = (layer: Layer, edit: Edit, clock: Clock, writeId: string): Write | undefined => {
  const seen = layer.get(edit.type, edit.id);
  const stamp = { updatedAt: clock.stamp(seen?.updatedAt), writeId };
  if (edit.action !== 'remove') {
    const write = draftFields(layer, edit, stamp, clock.now());
    return write && namingWornPieces(layer, write);
  }
  if (!seen || !isLive(seen)) return undefined;
  const deletion = draftDeletion(edit.type, seen, stamp);
  applyWrite(layer, deletion).forEach(layer.put);
  return deletion;
};

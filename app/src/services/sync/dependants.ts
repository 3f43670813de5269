import { type Reference, registry, type SyncedType } from '@pleat/core/sync/registry';
import type { Write } from '@pleat/core/sync/write';
import type { QueueEntry, Refusal } from '../storage/LocalStore.ts';
import type { Layer } from './layer.ts';

/** Follows the queue in order, to tell which writes need a record whose creation was refused. */
export interface Dependants {
  note: (entry: QueueEntry) => void;
  refusalFor: (entry: QueueEntry) => Refusal | undefined;
}

const keyOf = ({ type, id }: Reference): string => `${type}/${id}`;

const referencesOf = <T extends SyncedType>({ type, fields }: Write<T>): Reference[] =>
  fields ? registry[type].references(fields) : [];

export const followDependants = (onServer: Layer['get']): Dependants => {
  const neverCreated = new Map<string, Refusal | undefined>();
  return {
    note: ({ write, creates, refusal }) => {
      if (creates && !onServer(write.type, write.id)) neverCreated.set(keyOf(write), refusal);
    },
    refusalFor: ({ write, creates }) =>
      [...(creates ? [] : [write]), ...referencesOf(write)]
        .map((needed) => neverCreated.get(keyOf(needed)))
        .find((refusal) => refusal !== undefined),
  };
};

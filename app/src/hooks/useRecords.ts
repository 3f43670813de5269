import type { Profile } from '@pleat/core/records/profile';
import type { RecordOf, SyncedType } from '@pleat/core/sync/registry';
import { useSyncExternalStore } from 'react';
import type { LiveRecords } from '../services/sync/replica.ts';
import { useAccount } from './useAccount.ts';

const useLive = <Value>(read: (records: LiveRecords) => Value): Value => {
  const { records } = useAccount();
  return useSyncExternalStore(records.subscribe, () => read(records));
};

/** The live records of a type, in no particular order. The array is the same until one of them changes. */
export const useRecords = <T extends SyncedType>(type: T): readonly RecordOf<T>[] =>
  useLive((records) => records.list(type));

export const useRecordMap = <T extends SyncedType>(type: T): ReadonlyMap<string, RecordOf<T>> =>
  useLive((records) => records.byId(type));

/** Undefined for a record that is deleted or unknown. Only a change to this record draws the component again. */
export const useRecord = <T extends SyncedType>(type: T, id: string | null | undefined): RecordOf<T> | undefined =>
  useLive((records) => (id ? records.find(type, id) : undefined));

export const useProfile = (): Profile => {
  const [profile] = useRecords('profile');
  if (!profile) throw new Error('AccountProvider draws its children only once the profile has arrived');
  return profile;
};

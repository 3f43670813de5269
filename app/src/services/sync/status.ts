import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NotSaved } from './queue.ts';

export interface SyncState {
  /** Edits that wait to be sent. */
  pending: number;
  notSaved: NotSaved[];
  /** Until then, an empty list may only mean that its records have not arrived. */
  firstPullDone: boolean;
  /** The last attempt to sync failed, and another is on its way. */
  unreachable: boolean;
}

export type SyncStatusStore = StoreApi<SyncState>;

export const createSyncStatus = (): SyncStatusStore =>
  createStore<SyncState>(() => ({ pending: 0, notSaved: [], firstPullDone: false, unreachable: false }));

/** How many edits exist only on this phone. */
export const unsentCount = ({ pending, notSaved }: SyncState): number =>
  pending + notSaved.reduce((count, { entries }) => count + entries.length, 0);

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SyncState } from '../services/sync/status.ts';
import { useAccount } from './useAccount.ts';

interface SyncStatus extends Omit<SyncState, 'notSaved'> {
  /** The length of the Not saved list. */
  refused: number;
  /** Sends the queue and pulls, and tells whether that went through. It never rejects. */
  syncNow: () => Promise<boolean>;
}

export const useSyncStatus = (): SyncStatus => {
  const { status, syncNow } = useAccount();
  const state = useStore(
    status,
    useShallow(({ notSaved, ...rest }) => ({ ...rest, refused: notSaved.length })),
  );
  return { ...state, syncNow };
};

/** For a list that must tell "empty" from "not here yet", without being drawn again as each edit is sent. */
export const useFirstPullDone = (): boolean => useStore(useAccount().status, ({ firstPullDone }) => firstPullDone);

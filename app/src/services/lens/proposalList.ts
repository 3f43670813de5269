import { partition, sortBy, uniqBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { takeTurns } from '../storage/inTurn.ts';
import type { LocalStore } from '../storage/LocalStore.ts';
import { isUnread, type Proposal } from './proposal.ts';

/** Why the lens is not reading the photos that wait. It goes on by itself once it can. */
export type Pause = { reason: 'offline' | 'loading' | 'unavailable' } | { reason: 'limit'; resetAt: string };

export interface ImportState {
  /** In the order that the photos were chosen. */
  proposals: Proposal[];
  /** How many photos have been read since none last waited. */
  read: number;
  pause: Pause | undefined;
  /** Chosen photos are being resized and copied. */
  preparing: { done: number; total: number } | undefined;
  showCutouts: boolean;
}

interface ListChange {
  put?: Proposal[];
  remove?: Proposal[];
  /** How many photos this change counts as read. */
  read?: number;
}

export interface ProposalList {
  state: StoreApi<ImportState>;
  /** The dropped proposals that the server has yet to hear of. */
  dropped: () => Proposal[];
  /** Saves a change, then shows it. `decide` sees the list as all earlier changes left it. */
  change: (decide: (proposals: Proposal[]) => ListChange) => Promise<void>;
}

const isDropped = ({ dropped }: Proposal): boolean => dropped === true;

export const createProposalList = (store: LocalStore, stored: Proposal[]): ProposalList => {
  const inTurn = takeTurns();
  let [dropped, shown] = partition(stored, isDropped);
  const readEarlier = uniqBy(
    shown.filter((one) => !isUnread(one)),
    ({ photo }) => photo,
  );
  const state = createStore<ImportState>(() => ({
    proposals: sortBy(shown, ['order']),
    read: shown.some(isUnread) ? readEarlier.length : 0,
    pause: undefined,
    preparing: undefined,
    showCutouts: true,
  }));

  return {
    state,
    dropped: () => dropped,
    change: (decide) =>
      inTurn(async () => {
        const before = state.getState();
        const { put = [], remove = [], read = 0 } = decide(before.proposals);
        const putIds = new Set(put.map(({ id }) => id));
        const gone = new Set(remove.map(({ id }) => id).filter((id) => !putIds.has(id)));
        await store.commit({ proposals: put, dropProposals: [...gone] });

        const kept = [...shown, ...dropped].filter(({ id }) => !gone.has(id) && !putIds.has(id));
        [dropped, shown] = partition([...kept, ...put], isDropped);
        const proposals = sortBy(shown, ['order']);
        state.setState({ proposals, read: proposals.some(isUnread) ? before.read + read : 0 });
      }),
  };
};

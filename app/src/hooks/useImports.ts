import { limits } from '@pleat/core/limits';
import { useStore } from 'zustand';
import { isUnread, type Proposal } from '../services/lens/proposal.ts';
import type { ImportState } from '../services/lens/proposalList.ts';
import { useAccount } from './useAccount.ts';
import { useOnline } from './useOnline.ts';

export interface ImportView extends ImportState {
  unread: Proposal[];
  /** What is going on, while something is. */
  work: { stage: 'preparing' | 'uploading' | 'reading'; done: number; total: number } | undefined;
}

export const useImports = (): ImportView => {
  const { imports, photos } = useAccount();
  const state = useStore(imports.state);
  const online = useOnline();
  const unread = state.proposals.filter(isUnread);
  const uploaded = useStore(photos.transfers, () => unread.filter(({ photo }) => photos.uploadedUrl(photo)).length);

  const { preparing, read } = state;
  if (preparing) return { ...state, unread, pause: undefined, work: { stage: 'preparing', ...preparing } };
  if (unread.length === 0) return { ...state, unread, pause: undefined, work: undefined };
  const pause = online ? state.pause : { reason: 'offline' as const };
  if (pause) return { ...state, unread, pause, work: undefined };

  const total = read + unread.length;
  const uploading = read === 0 && uploaded < Math.min(total, limits.lensPhotos);
  return {
    ...state,
    unread,
    work: { stage: uploading ? 'uploading' : 'reading', done: uploading ? uploaded : read, total },
  };
};

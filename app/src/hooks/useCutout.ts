import type { Piece } from '@pleat/core/records/piece';
import { useStore } from 'zustand';
import { isLocalPhoto } from '../services/device/localPhoto.ts';
import { attemptKey, type CutoutAttempt } from '../services/lens/cutouts.ts';
import { useAccount } from './useAccount.ts';
import { useCapabilities } from './useCapabilities.ts';
import { useOnline } from './useOnline.ts';

export interface Cutout extends Partial<CutoutAttempt> {
  /** The lens is ready, and the server has the piece's photo. */
  possible: boolean;
  make: () => Promise<void>;
}

/** Makes a cutout for a piece that is in the closet already. Its photo stays as it is. */
export const useCutout = (piece: Piece): Cutout => {
  const { cutouts } = useAccount();
  const attempt = useStore(cutouts.attempts, (attempts) => attempts[attemptKey(piece)]);
  const online = useOnline();
  const ready = useCapabilities()?.lens === 'ready';

  return { ...attempt, possible: online && ready && !isLocalPhoto(piece.imageUrl), make: () => cutouts.make(piece) };
};

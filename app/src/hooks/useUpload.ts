import { useStore } from 'zustand';
import { isLocalPhoto } from '../services/device/localPhoto.ts';
import { useAccount } from './useAccount.ts';
import { useOnline } from './useOnline.ts';

export interface Upload {
  state: 'waiting' | 'uploading' | 'failed' | 'done';
  /** From 0 to 1. */
  progress: number;
  retry: () => Promise<boolean>;
}

/** How far a record's photo has come on its way to the server. */
export const useUpload = (url: string | null | undefined): Upload => {
  const { photos, syncNow: retry } = useAccount();
  const online = useOnline();
  const transfer = useStore(photos.transfers, (transfers) =>
    !url || !isLocalPhoto(url) || photos.uploadedUrl(url) ? 'done' : transfers[url],
  );

  if (transfer === 'done') return { state: 'done', progress: 1, retry };
  if (typeof transfer === 'number' && online) return { state: 'uploading', progress: transfer, retry };
  return { state: transfer === 'failed' && online ? 'failed' : 'waiting', progress: 0, retry };
};

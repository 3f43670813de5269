import type { MediaPurpose } from '@pleat/core/api/media';
import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError.ts';
import type { ApiClient } from '../api/client.ts';
import type { PhotoFiles } from '../device/Device.ts';
import type { KeptPhoto, LocalStore } from '../storage/LocalStore.ts';

/** By address: the share sent so far, or that the last try failed. */
export type Transfers = Record<string, number | 'failed' | undefined>;

/** The photos that were taken on this phone, on their way to the server. */
export interface KeptPhotos {
  transfers: StoreApi<Transfers>;
  keep: (uri: string, purpose?: MediaPurpose) => Promise<string>;
  /** The photo's URL on the server. It is uploaded once, however often this is called. */
  upload: (address: string) => Promise<string>;
  uploadedUrl: (address: string) => string | undefined;
  /** The address of the copy that this server URL was uploaded from, while the phone still has it. */
  localCopy: (url: string) => string | undefined;
  markReplaced: (url: string) => Promise<void>;
  /** The server no longer has this upload, so the next `upload` of its copy sends it again. */
  markLost: (url: string) => Promise<void>;
  /** Deletes the phone's copy now, where others wait for the next start. */
  drop: (address: string) => Promise<void>;
  uploads: () => [url: string, purpose: MediaPurpose][];
  addresses: () => string[];
}

interface PhotoParts {
  store: LocalStore;
  stored: KeptPhoto[];
  files: PhotoFiles;
  api: ApiClient;
  signal: AbortSignal;
  phoneTime: () => number;
}

/** The server sweeps uploads that no record has claimed, so an old one is sent again. */
const uploadLastsMs = 7 * 24 * 3_600_000;

export const createKeptPhotos = ({ store, stored, files, api, signal, phoneTime }: PhotoParts): KeptPhotos => {
  const byAddress = new Map<string, KeptPhoto>();
  const byUrl = new Map<string, KeptPhoto>();
  const inFlight = new Map<string, Promise<string>>();
  const transfers = createStore<Transfers>(() => ({}));

  const remember = (photo: KeptPhoto): void => {
    byAddress.set(photo.address, photo);
    if (photo.url) byUrl.set(photo.url, photo);
  };
  stored.forEach(remember);

  const save = async (photo: KeptPhoto): Promise<void> => {
    await store.commit({ photos: [photo] });
    remember(photo);
  };

  const transfer = async (photo: KeptPhoto): Promise<string> => {
    const { address, purpose } = photo;
    const onProgress = (share: number): void => transfers.setState({ [address]: share });
    try {
      onProgress(0);
      const file = await files.formPart(address).catch(() => {
        // As a refusal it lets the rest of the queue go on.
        throw new ApiError(410, 'photo_missing', 'The photo is no longer on this phone.');
      });
      const { url } = await api.upload(file, { query: { purpose }, signal, onProgress });
      await save({ ...photo, url, uploadedAt: phoneTime() });
      transfers.setState((all) => omit(all, [address]), true);
      return url;
    } catch (error) {
      transfers.setState({ [address]: 'failed' });
      throw error;
    } finally {
      inFlight.delete(address);
    }
  };

  return {
    transfers,
    keep: async (uri, purpose) => {
      const address = await files.keep(uri);
      await save({ address, purpose, keptAt: phoneTime() });
      return address;
    },
    upload: (address) => {
      const photo = byAddress.get(address) ?? { address, keptAt: phoneTime() };
      if (photo.url && phoneTime() - (photo.uploadedAt ?? 0) < uploadLastsMs) return Promise.resolve(photo.url);
      const upload = inFlight.get(address) ?? transfer(photo);
      inFlight.set(address, upload);
      return upload;
    },
    uploadedUrl: (address) => byAddress.get(address)?.url,
    localCopy: (url) => byUrl.get(url)?.address,
    markReplaced: async (url) => {
      const photo = byUrl.get(url);
      if (photo && !photo.replaced) await save({ ...photo, replaced: true });
    },
    markLost: async (url) => {
      const photo = byUrl.get(url);
      if (photo && byAddress.get(photo.address)?.url === url) await save({ ...photo, uploadedAt: 0, replaced: false });
    },
    drop: async (address) => {
      byAddress.delete(address);
      for (const [url, photo] of byUrl) if (photo.address === address) byUrl.delete(url);
      await files.remove(address);
      await store.commit({ dropPhotos: [address] });
    },
    uploads: () => [...byUrl].map(([url, { purpose = 'general' }]) => [url, purpose]),
    addresses: () => [...byAddress.keys()],
  };
};

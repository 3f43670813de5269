import type { Write } from '@pleat/core/sync/write';
import type { LiveRecords } from '../sync/replica.ts';
import type { KeptPhotos } from './keptPhotos.ts';
import { localPhotosOf } from './mediaFields.ts';

/** Reports each try-on photo that leaves the profile, whether it was deleted or replaced, here or on another phone. */
export const onTryOnPhotoGone = (records: LiveRecords, photos: KeptPhotos, listener: (url: string) => void): void => {
  const current = (): string | undefined => records.list('profile')[0]?.tryOnPhotoUrl ?? undefined;
  // An upload changes a photo's address, and nothing else.
  const identity = (url: string | undefined): string | undefined => url && (photos.localCopy(url) ?? url);
  let shown = current();
  records.subscribe(() => {
    const before = shown;
    shown = current();
    if (before && identity(before) !== identity(shown)) listener(before);
  });
};

/** A try-on photo that was deleted while its edit waited in the queue never leaves the phone. */
export const withoutDeletedPhoto = (write: Write, photos: KeptPhotos): Write => {
  const address = write.type === 'profile' && localPhotosOf(write).find((one) => one === write.fields?.tryOnPhotoUrl);
  if (!address || photos.addresses().includes(address)) return write;
  return { ...write, fields: { ...write.fields, tryOnPhotoUrl: null } };
};

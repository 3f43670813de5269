import type { ImageCache, ImageSource, PhotoFiles } from '@pleat/app/src/services/device/Device.ts';
import { localPhotoAddress, localPhotoName } from '@pleat/app/src/services/device/localPhoto.ts';
import { difference } from 'es-toolkit';
import { createBlobStore } from './blobStore.ts';

const photos = createBlobStore('photos');
const images = createBlobStore('images');

const download = async ({ uri, headers }: ImageSource): Promise<Blob> => {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`${uri} answered ${response.status}`);
  return response.blob();
};

export const browserPhotos: PhotoFiles = {
  keep: async (uri) => {
    const address = localPhotoAddress(crypto.randomUUID());
    await photos.put(address, await download({ uri }));
    return address;
  },
  read: photos.uriOf,
  formPart: async (address) => {
    const blob = await photos.get(address);
    return new File([blob], localPhotoName(address), { type: blob.type });
  },
  remove: photos.remove,
};

const prefetch = async (image: ImageSource): Promise<void> => {
  if (!(await images.has(image.uri))) await images.put(image.uri, await download(image));
};

/** Images on screen are drawn from the store too, so they stay in it until the next visit. */
const shown = new Set<string>();
/** Waited for, so that an image is not found in the store just before it goes. */
let removals: Promise<unknown> = Promise.resolve();

export const browserImages: ImageCache = {
  peek: (image) => {
    const uri = images.knownUriOf(image.uri);
    return uri === undefined ? undefined : { uri };
  },
  load: async (image) => {
    shown.add(image.uri);
    await removals;
    const stored = (): Promise<string> => images.uriOf(image.uri);
    return { uri: await stored().catch(() => prefetch(image).then(stored)) };
  },
  prefetch,
  keepOnly: async (wanted) => {
    const unwanted = difference(await images.keys(), [...shown, ...wanted.map(({ uri }) => uri)]);
    removals = Promise.allSettled(unwanted.map(images.remove));
    await removals;
  },
  forget: ({ uri }) => images.remove(uri),
  clear: images.clear,
};

/** A browser has no share sheet, so the image is downloaded. */
export const saveImage = (uri: string): Promise<void> => {
  Object.assign(document.createElement('a'), { href: uri, download: 'pleat' }).click();
  return Promise.resolve();
};

import { difference, once } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { ImageCache, ImageSource } from './Device.ts';
import { clearScratchPhotos } from './phoneFiles.ts';

// expo-image's own disk cache expires and is purged by the system, so offline copies are kept among the documents.
const folder = once(() => {
  const directory = new Directory(Paths.document, 'images');
  directory.create({ idempotent: true });
  return directory;
});

/** Listed once, so that drawing a grid never touches the disk. */
const storedUris = once(() => {
  const files = folder().list();
  return new Map(files.map((file) => [file.name, file.uri]));
});

const nameOf = ({ uri }: ImageSource): string => uri.slice(uri.lastIndexOf('/') + 1).replace(/\W/g, '-');

const sourceOf = (image: ImageSource): ImageSource => {
  const uri = storedUris().get(nameOf(image));
  return uri ? { uri } : image;
};

export const phoneImages: ImageCache = {
  peek: sourceOf,
  load: (image) => Promise.resolve(sourceOf(image)),
  prefetch: async (image) => {
    const name = nameOf(image);
    if (storedUris().has(name)) return;
    // A failed download leaves half a file on Android, so it is moved into place only when whole.
    const download = new File(Paths.cache, randomUUID());
    await File.downloadFileAsync(image.uri, download, { headers: image.headers });
    const stored = new File(folder(), name);
    await download.move(stored, { overwrite: true });
    storedUris().set(name, stored.uri);
  },
  keepOnly: (images) => {
    for (const name of difference([...storedUris().keys()], images.map(nameOf))) {
      storedUris().delete(name);
      new File(folder(), name).delete();
    }
    return Promise.resolve();
  },
  forget: async (image) => {
    if (storedUris().delete(nameOf(image))) new File(folder(), nameOf(image)).delete();
    clearScratchPhotos();
    await Image.clearMemoryCache();
  },
  clear: async () => {
    storedUris().clear();
    folder().delete();
    folder().create();
    clearScratchPhotos();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};

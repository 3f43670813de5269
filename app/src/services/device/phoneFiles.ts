import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PhotoFiles } from './Device.ts';
import { localPhotoAddress, localPhotoName } from './localPhoto.ts';

const sharedFolder = 'shared';
const photoFolder = (): Directory => new Directory(Paths.document, 'photos');
const fileOf = (address: string): File => new File(photoFolder(), localPhotoName(address));

const copyInto = async (folder: Directory, uri: string): Promise<File> => {
  folder.create({ idempotent: true });
  const dataHeader = /^data:image\/(\w+);base64,/.exec(uri);
  if (dataHeader) {
    const file = new File(folder, `${randomUUID()}.${dataHeader[1] ?? 'png'}`);
    file.create();
    file.write(uri.slice(dataHeader[0].length), { encoding: 'base64' });
    return file;
  }
  const original = new File(uri);
  const file = new File(folder, randomUUID() + original.extension);
  await original.copy(file);
  return file;
};

export const phonePhotos: PhotoFiles = {
  keep: async (uri) => localPhotoAddress((await copyInto(photoFolder(), uri)).name),
  read: (address) => Promise.resolve(fileOf(address).uri),
  formPart: (address) => {
    const file = fileOf(address);
    // Uploading a missing file fails as a lost connection does, and would be retried for ever.
    if (!file.exists) return Promise.reject(new Error('The photo is no longer on this phone'));
    // React Native's FormData streams a file from a plain object. It spreads the part, which drops a File's getters.
    return Promise.resolve({ uri: file.uri, name: file.name, type: file.type || 'image/jpeg' } as unknown as Blob);
  },
  remove: (address) => {
    const file = fileOf(address);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};

export const shareFromPhone = async (uri: string): Promise<void> => {
  const file = await copyInto(new Directory(Paths.cache, sharedFolder), uri);
  await shareAsync(file.uri, { mimeType: file.type });
};

/** The picker leaves a full-size copy of each chosen photo, location included, and the resizer leaves another. */
export const clearScratchPhotos = (writtenBefore = Infinity): void => {
  for (const name of ['ImagePicker', 'ImageManipulator', sharedFolder]) {
    const folder = new Directory(Paths.cache, name);
    for (const entry of folder.exists ? folder.list() : []) {
      if (entry instanceof Directory || (entry.lastModified ?? 0) < writtenBefore) entry.delete();
    }
  }
};

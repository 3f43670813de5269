import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Archives, PickedArchive } from './Archives.ts';

const folder = (): Directory => new Directory(Paths.cache, 'exports');

const clear = (): void => {
  if (folder().exists) folder().delete();
};

const saveCopy = async (file: File): Promise<boolean> => {
  // Leaving the picker rejects.
  const chosen = await Directory.pickDirectoryAsync().catch(() => undefined);
  if (chosen) await file.copy(chosen);
  return chosen !== undefined;
};

// `File.slice` reads the whole file. A handle is opened for each read, since Android keeps no hold on its descriptor.
const readFrom =
  (file: File): PickedArchive['read'] =>
  (offset, length) => {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return Promise.resolve(handle.readBytes(length));
    } finally {
      handle.close();
    }
  };

export const phoneArchives: Archives = {
  download: async ({ url, headers, name, signal, onProgress }) => {
    clear();
    folder().create();
    const file = await File.downloadFileAsync(url, new File(folder(), name), {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return {
      name,
      bytes: file.size,
      save: () => saveCopy(file),
      share: () => shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
    };
  },
  pick: async () => {
    // Android's file providers disagree on the type of a zip.
    const mimeTypes = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];
    const { result: file } = await File.pickFileAsync({ mimeTypes });
    return file && { bytes: file.size, read: readFrom(file) };
  },
  clear: () => {
    clear();
    return Promise.resolve();
  },
};

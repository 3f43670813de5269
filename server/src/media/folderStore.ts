import { readFile } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { MediaStore } from './store.ts';

// Node's documentation advises the callback form where speed matters.
const read = promisify(readFile);

export const folderStore = (folder: string): MediaStore => {
  // 256 subfolders keep each one small.
  const pathOf = (key: string): string => join(folder, key.slice(0, 2), key);
  return {
    put: async (key, bytes) => {
      await mkdir(dirname(pathOf(key)), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(key), bytes, { flush: true });
    },
    get: (key) =>
      read(pathOf(key)).catch((error: unknown) => {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
};

import { statSync } from 'node:fs';
import { join } from 'node:path';

/** One file of a published model, pinned to a revision and a checksum. */
export type ModelFile = { repo: string; revision: string; file: string; bytes: number; sha256: string };

export const modelPath = (folder: string, { repo, file }: ModelFile): string => join(folder, repo, file);

export const hasModelFiles = (folder: string, files: ModelFile[]): boolean =>
  files.every((file) => {
    try {
      return statSync(modelPath(folder, file)).size === file.bytes;
    } catch {
      return false;
    }
  });

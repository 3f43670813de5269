import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file lies directly in src/, and the build's chunks directly in dist/, so the same paths hold for both.
const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));
const extension = extname(fileURLToPath(import.meta.url));

export const migrationsFolder = beside('../migrations');

/** The file to fork for a child process: `media/heic` is src/media/heic.child.ts, which the build makes an entry. */
export const childEntry = (name: string): string => beside(`${name}.child${extension}`);

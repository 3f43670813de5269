import { createRunner } from '../models/runner.ts';
import { childEntry } from '../paths.ts';

// The decoder blocks its event loop for a second and takes 400 MB, so it gets a process that leaves soon after.
const decoder = createRunner<Buffer, Buffer | null>({ file: childEntry('media/heic'), idleMs: 5000 });

/** The photo at the size that we keep, or null if the file is damaged. */
export const heicToPng = (file: Buffer): Promise<Buffer | null> => decoder.call(file, AbortSignal.timeout(120_000));

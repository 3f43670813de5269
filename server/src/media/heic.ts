import { createRunner } from '../models/runner.ts';
import { childEntry } from '../paths.ts';

// The decoder blocks its event loop for a second and takes 400 MB, so it gets a process that leaves soon after.
const decoder = createRunner<Buffer, Buffer | null>({ file: childEntry('media/heic'), idleMs: 5000 });

/** The decoder leaves the missing tiles of a cut file blank, so the lengths that its boxes declare are checked first. */
const isCutShort = (file: Buffer): boolean => {
  let end = 0;
  while (end + 16 <= file.length && /^[\w ]{4}$/.test(file.toString('latin1', end + 4, end + 8))) {
    const declared = file.readUInt32BE(end);
    // 1 announces a 64-bit length, and 0 means the rest of the file.
    end += (declared === 1 ? Number(file.readBigUInt64BE(end + 8)) : declared) || file.length - end;
  }
  return end > file.length;
};

/** The photo at the size that we keep, or null if the file is damaged. */
export const heicToPng = async (file: Buffer): Promise<Buffer | null> =>
  isCutShort(file) ? null : decoder.call(file, AbortSignal.timeout(120_000));

import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { hasModelFiles, type ModelFile, modelPath } from './modelFile.ts';
import type { ModelSettings } from './settings.ts';

/** A partial file that nobody has written to for this long has lost its downloader. */
const abandonedAfterMs = 15_000;

export type DownloadOptions = { signal?: AbortSignal; onBytes?: (bytes: number) => void };

const isIntact = async (path: string, file: ModelFile, signal?: AbortSignal): Promise<boolean> => {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), hash, { signal });
  return hash.digest('hex') === file.sha256;
};

/** Waits while another process fills the partial file. Gives the offset to go on from, or nothing if it went away. */
const claim = async (partial: string, { signal, onBytes }: DownloadOptions): Promise<number | undefined> => {
  try {
    await writeFile(partial, '', { flag: 'wx' });
    return 0;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  }
  for (;;) {
    const seen = await stat(partial).catch(() => undefined);
    if (!seen || Math.abs(Date.now() - seen.mtimeMs) > abandonedAfterMs) return seen?.size;
    onBytes?.(seen.size);
    await sleep(250, undefined, { signal });
  }
};

/** Bytes are written at their own offsets, so two processes that claim a file at once do no harm. */
const fill = async (partial: string, url: string, from: number, options: DownloadOptions): Promise<void> => {
  const { signal, onBytes } = options;
  const response = await fetch(url, { signal, headers: from ? { range: `bytes=${from}-` } : {} });
  if (!response.ok || !response.body) throw new Error(`${url} answered ${response.status}`);
  const start = response.status === 206 ? from : 0;
  const target = createWriteStream(partial, { flags: 'r+', start });
  const source = Readable.from(response.body).on('data', () => onBytes?.(start + target.bytesWritten));
  await pipeline(source, target, { signal });
};

/** Makes sure that the folder holds the very file, resuming an earlier download. An intact one is only read. */
export const downloadModelFile = async (
  settings: ModelSettings,
  file: ModelFile,
  options: DownloadOptions = {},
): Promise<void> => {
  const path = modelPath(settings.MODEL_DIR, file);
  if (hasModelFiles(settings.MODEL_DIR, [file]) && (await isIntact(path, file, options.signal))) return;

  options.onBytes?.(0);
  const partial = `${path}.partial`;
  await mkdir(dirname(path), { recursive: true });
  const from = await claim(partial, options);
  if (from === undefined) return downloadModelFile(settings, file, options);

  const url = `${settings.MODEL_HUB_URL.replace(/\/$/, '')}/${file.repo}/resolve/${file.revision}/${file.file}`;
  try {
    await utimes(partial, new Date(), new Date());
    if (from < file.bytes) await fill(partial, url, from, options);
    if (await isIntact(partial, file, options.signal)) {
      await rename(partial, path);
      return;
    }
  } catch (error) {
    if (!existsSync(partial)) return downloadModelFile(settings, file, options);
    // Lets the next attempt take over at once.
    await utimes(partial, 0, 0);
    throw error;
  }
  await rm(partial, { force: true });
  throw new Error(`${url} does not match its checksum`);
};

import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { noop } from 'es-toolkit';
import { limits } from '@pleat/core/limits';
import { FeedError } from './feedError.ts';
import { lineBreaksIn } from './row.ts';

export type TextOptions = { encoding?: string; onRead?: (fraction: number) => void };

const chunkSize = 64 * 1024;
const tooLarge = `The file holds more than ${limits.catalogBytes / 2 ** 20} MB, which is the limit for a catalogue.`;

async function* bytesOf(path: string, onRead: TextOptions['onRead']): AsyncGenerator<Buffer> {
  const file = await open(path).catch((error: unknown) => {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new FeedError(code === 'ENOENT' ? `There is no file at ${path}.` : `${message}.`);
  });
  try {
    const stats = await file.stat();
    if (!stats.isFile()) throw new FeedError(`${path} is not a file.`);
    if (stats.size > limits.catalogBytes) throw new FeedError(tooLarge);
    const signature = (await file.read(Buffer.alloc(4), 0, 4, 0)).buffer.toString('hex');
    if (signature === '504b0304' || signature === 'd0cf11e0')
      throw new FeedError('This is a ZIP archive or a workbook. Unpack it, or save the sheet as "CSV UTF-8".');

    const stored = file.createReadStream({ highWaterMark: chunkSize });
    // The pipeline's errors arrive through the loop below.
    const unpacked = signature.startsWith('1f8b') ? pipeline(stored, createGunzip({ chunkSize }), noop) : stored;
    let size = 0;
    for await (const chunk of unpacked as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > limits.catalogBytes) throw new FeedError(tooLarge);
      yield chunk;
      onRead?.(stored.bytesRead / stats.size);
    }
  } finally {
    await file.close();
  }
}

/** A file's text in pieces, unpacked if it is gzipped, with every kind of line break as `\n`. */
export async function* textOf(path: string, { encoding = 'UTF-8', onRead }: TextOptions): AsyncGenerator<string, void> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  let line = 1;
  let bytes: Buffer | undefined;
  let afterReturn = false;
  try {
    for await (bytes of bytesOf(path, onRead)) {
      const decoded = decoder.decode(bytes, { stream: true });
      const text = decoded.slice(afterReturn && decoded.startsWith('\n') ? 1 : 0).replace(/\r\n?/g, '\n');
      afterReturn = decoded.endsWith('\r');
      line += lineBreaksIn(text);
      yield text;
    }
    decoder.decode();
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code?.startsWith('Z_')) throw new FeedError('The gzip file is cut off or damaged. Download it again.', line);
    if (code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    // The piece may open with the tail of a sound character.
    const [sound = ''] = /^\uFFFD{0,3}[^\uFFFD\0]*/.exec(String(bytes)) ?? [];
    throw new FeedError(
      `The text is not ${encoding}. Save it as UTF-8, or name its encoding: --encoding windows-1252, or utf-16.`,
      line + lineBreaksIn(sound),
    );
  }
}

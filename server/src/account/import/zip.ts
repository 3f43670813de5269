import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { sumBy } from 'es-toolkit';
import yauzl, { type Entry } from 'yauzl';
import { archiveLimits } from '@pleat/core/api/account';
import { ApiError } from '../../http/errors.ts';
import type { ReadRange } from './parts.ts';
import { damaged, tooLarge, unsupported } from './refusals.ts';

/** Names are only ever looked up. Nothing is unpacked to disk. */
export type Zip = { entries: Map<string, Entry>; read: (entry: Entry, mostBytes: number) => Promise<Buffer> };

class RangeReader extends yauzl.RandomAccessReader {
  /** A failure of the store, which is no fault of the zip. */
  outage: Error | undefined;

  constructor(private readonly readRange: ReadRange) {
    super();
  }

  private range(start: number, end: number): Promise<Buffer> {
    return this.readRange(start, end).catch((error: unknown) => Promise.reject((this.outage = error as Error)));
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(this.chunks(start, end));
  }

  private async *chunks(start: number, end: number): AsyncGenerator<Buffer> {
    yield await this.range(start, end);
  }

  // The default makes four streams for each read, and the directory takes two reads for each file.
  override read(into: Buffer, offset: number, length: number, at: number, done: (error: Error | null) => void): void {
    this.range(at, at + length).then((bytes) => {
      bytes.copy(into, offset);
      setImmediate(done, null);
    }, done);
  }
}

export const openZip = async (readRange: ReadRange, bytes: number): Promise<Zip> => {
  const reader = new RangeReader(readRange);
  const orRefuse = <Result>(cause: string, work: Promise<Result>): Promise<Result> =>
    work.catch(() => Promise.reject(reader.outage ?? damaged(cause)));

  const zip = await orRefuse(
    'the zip is cut short, as when a download or a copy did not finish',
    yauzl.fromRandomAccessReaderPromise(reader, bytes, { autoClose: false }),
  );
  if (zip.entryCount > archiveLimits.files) {
    throw new ApiError(413, 'too_large', `An export can hold ${archiveLimits.files.toLocaleString('en')} files.`);
  }
  const entries = new Map<string, Entry>();
  const list = async (): Promise<void> => {
    for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);
  };
  await orRefuse('the zip’s list of files is damaged', list());
  if (sumBy([...entries.values()], (entry) => entry.uncompressedSize) > archiveLimits.bytes) {
    throw tooLarge('Unpacked, an export', archiveLimits.bytes);
  }

  const read: Zip['read'] = async (entry, mostBytes) => {
    if (entry.isEncrypted()) throw unsupported('That zip has a password. Zip the export again without one.');
    if (!entry.canDecodeFileData()) {
      throw unsupported('That zip is compressed in a way that Pleat cannot read. Choose the original export.');
    }
    if (Math.max(entry.uncompressedSize, entry.compressedSize) > mostBytes) throw tooLarge(entry.fileName, mostBytes);
    const cause = `${entry.fileName} is damaged`;
    const content = await orRefuse(cause, zip.openReadStreamPromise(entry).then(buffer));
    // yauzl leaves the checksum to its caller.
    if (crc32(content) !== entry.crc32) throw damaged(cause);
    return content;
  };
  return { entries, read };
};

import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipArchive } from 'archiver';
import { chunk } from 'es-toolkit';
import type { ExportOptions } from '@pleat/core/api/account';
import type { Piece } from '@pleat/core/records/piece';
import type { Context } from '../../context.ts';
import { fileKey } from '../../media/images.ts';
import { findRecord } from '../../sync/read.ts';
import { closetFile, formatVersion, type Manifest, manifestFile, photoFile, recordFile } from '../format.ts';
import { allKinds } from '../kinds/allKinds.ts';
import { pagesOf } from '../kinds/kind.ts';
import { photoKind } from '../kinds/photos.ts';
import { pieceKind } from '../kinds/synced.ts';
import { closetCsv } from './closetCsv.ts';

/** Resolves once the reader has taken the file, which is what keeps memory flat. */
type AddFile = (name: string, content: string | Buffer | Readable) => Promise<void>;

/** Hides the round trips to a remote store. */
const photosAtOnce = 8;

const addRecords = async (
  add: AddFile,
  kind: string,
  pages: AsyncIterable<object[]>,
): Promise<Manifest['records'][string]> => {
  const written = { count: 0, files: 0 };
  for await (const page of pages) {
    written.count += page.length;
    await add(recordFile(kind, ++written.files), `[\n${page.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`);
  }
  return written;
};

/** Adds the photos, and yields the rows of those whose files were there. */
async function* addPhotos(context: Context, add: AddFile, memberId: string): AsyncGenerator<object[]> {
  for await (const page of pagesOf<{ id: string }>(context.db, photoKind, memberId)) {
    const found = [];
    for (const rows of chunk(page, photosAtOnce)) {
      const files = await Promise.all(rows.map(({ id }) => context.mediaStore.get(fileKey(id, 'full'))));
      for (const [place, row] of rows.entries()) {
        if (!files[place]) continue;
        await add(photoFile(row.id), files[place]);
        found.push(row);
      }
    }
    yield found;
  }
}

const addEverything = async (context: Context, add: AddFile, memberId: string, csv: ExportOptions): Promise<void> => {
  const { db } = context;
  const records: Manifest['records'] = {};
  // A transaction would hold a connection for as long as the download takes. Read in this order, whatever a record
  // refers to is read after it, and so is there even if the member edits meanwhile.
  for (const kind of allKinds.toReversed()) {
    records[kind.name] = await addRecords(add, kind.name, pagesOf(db, kind, memberId));
  }
  const sheet = new PassThrough();
  await Promise.all([add(closetFile, sheet), pipeline(closetCsv(pagesOf<Piece>(db, pieceKind, memberId), csv), sheet)]);
  records[photoKind.name] = await addRecords(add, photoKind.name, addPhotos(context, add, memberId));

  // What is left of an account that is being erased must not pass for all of it.
  if (!(await findRecord(db, 'profile', memberId, memberId))) throw new Error('The account was deleted meanwhile');
  const exportedAt = new Date().toISOString();
  const manifest: Manifest = {
    format: 'pleat-export',
    version: formatVersion,
    exportedAt,
    accountId: memberId,
    records,
  };
  await add(manifestFile, `${JSON.stringify(manifest, null, 2)}\n`);
};

/** A failure breaks the stream off, so that half an export never looks like a whole one. */
export const writeArchive = (context: Context, memberId: string, csv: ExportOptions): Readable => {
  const zip = new ZipArchive();
  const output = new PassThrough({ signal: context.stopping });
  const closed = new AbortController();
  output.once('close', () => closed.abort());
  const breakOff = (error: unknown): void => void output.destroy(error as Error);

  const add: AddFile = async (name, content) => {
    // Photos are compressed already.
    await once(zip.append(content, { name, store: Buffer.isBuffer(content) }), 'entry', { signal: closed.signal });
  };
  addEverything(context, add, memberId, csv)
    .then(() => zip.finalize())
    .catch(breakOff);
  return zip.on('error', breakOff).pipe(output);
};

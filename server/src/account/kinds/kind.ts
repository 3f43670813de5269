import { and, gt, type SQL, type Table } from 'drizzle-orm';
import type { PgColumn, SelectedFields } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { MediaPurpose } from '@pleat/core/api/media';
import { stamp } from '@pleat/core/records/fields';
import type { Queries } from '../../db/database.ts';
import type { OwnerLock } from '../../sync/ownerLock.ts';
import { recordsPerFile } from '../format.ts';

/** A stamp, for a column that takes a Date. */
export const moment = stamp.transform((value) => new Date(value));

/** One file of an archive, on its way into an account. */
export type Restoring = OwnerLock & {
  /** The file's records as they were exported. */
  records: <Item>(schema: z.ZodType<Item>) => Item[];
  /** Those that the account lacks, with every id in them changed to the account's own. */
  newRecords: <Item extends { id: string }>(schema: z.ZodType<Item>) => Item[];
  ownId: (archivedId: string) => string;
  /** The address of the account's copy of a photo, or null for one that was gone before the export. */
  photo: (url: string | null, purpose: MediaPurpose) => string | null;
  /** Whether a record that this import has added shows the photo. */
  bringsPhoto: (photoId: string) => boolean;
  /** The error that refuses the archive for a fault in this file. */
  fault: (cause: string) => Error;
};

/** One kind of record in an export. */
export type RecordKind = {
  /** Names its files. */
  name: string;
  /** Unique among a member's rows. Its table is the one that is read. */
  key: PgColumn;
  /** Further tables that `fields` draws on. */
  includes?: Table[];
  fields: SelectedFields;
  ofMember: (memberId: string) => SQL | undefined;
  /** Gives how many records it added. Without it, the kind is only for the member to read. */
  restore?: (file: Restoring) => Promise<number>;
};

/** A file's worth at a time, holding no connection in between. */
export async function* pagesOf<Item = object>(
  db: Queries,
  { key, fields, ofMember }: RecordKind,
  memberId: string,
): AsyncGenerator<Item[]> {
  let last: unknown;
  do {
    const rows = await db
      .select({ ...fields, pageKey: key })
      .from(key.table)
      .where(and(ofMember(memberId), last === undefined ? undefined : gt(key, last)))
      .orderBy(key)
      .limit(recordsPerFile);
    if (rows.length > 0) yield rows.map((row) => ({ ...row, pageKey: undefined }) as Item);
    last = rows[recordsPerFile - 1]?.pageKey;
  } while (last !== undefined);
}

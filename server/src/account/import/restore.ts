import { sql } from 'drizzle-orm';
import { groupBy, isEqual, pickBy } from 'es-toolkit';
import pg from 'pg';
import { mediaIdOf, type MediaPurpose } from '@pleat/core/api/media';
import type { Piece } from '@pleat/core/records/piece';
import { withWears } from '@pleat/core/wear/pieceWear';
import type { Tx } from '../../db/database.ts';
import { readWears, recountPieces } from '../../plan/wears.ts';
import { lockOwner } from '../../sync/ownerLock.ts';
import { listedPhotoSchema, photoFile, photoList } from '../format.ts';
import { allKinds } from '../kinds/allKinds.ts';
import { pagesOf, type Restoring } from '../kinds/kind.ts';
import { pieceKind } from '../kinds/synced.ts';
import type { Archive, RecordFile } from './archive.ts';
import { idTranslator, withIds } from './ids.ts';
import { damaged } from './refusals.ts';

/** The account's copy of one of the archive's photos. */
export type CopyOf = (photoId: string, purpose: MediaPurpose) => string | null;

/** By kind, since a trip event and its calendar entry have the same id. */
const heldIdsOf = async (tx: Tx, memberId: string): Promise<Map<string, Set<string>>> => {
  const held = new Map<string, Set<string>>();
  for (const { name, key, fields, ofMember, restore } of allKinds) {
    if (!restore || !fields.id) continue;
    const rows = await tx
      .select({ id: sql<string>`id` })
      .from(key.table)
      .where(ofMember(memberId));
    held.set(name, new Set(rows.map(({ id }) => id)));
  }
  return held;
};

const photoPurposes = async (archive: Archive): Promise<Map<string, MediaPurpose>> => {
  const purposes = new Map<string, MediaPurpose>();
  for await (const file of archive.filesOf(photoList)) {
    for (const { id, purpose } of file.records(listedPhotoSchema)) purposes.set(id, purpose);
  }
  return purposes;
};

/** Wear counts follow from the calendar, whatever the archive says. A piece that is right stays out of the next pull. */
const correctWearCounts = async (tx: Tx, ownerId: string): Promise<void> => {
  for await (const pieces of pagesOf<Piece>(tx, pieceKind, ownerId)) {
    const ids = pieces.map(({ id }) => id);
    const history = groupBy(await readWears(tx, ids), (wear) => wear.pieceId);
    const off = pieces.filter((piece) => !isEqual(piece, withWears(piece, history[piece.id] ?? [])));
    if (off.length > 0) await recountPieces(await lockOwner(tx, ownerId), off);
  }
};

/** A value that PostgreSQL cannot hold, or one that breaks a constraint. Trying again would not help. */
const isBadData = (error: unknown): boolean =>
  error instanceof Error && error.cause instanceof pg.DatabaseError && /^2[23]/.test(error.cause.code ?? '');

/** Adds the records that the account lacks, and gives their number by kind. */
export const restoreRecords = async (
  tx: Tx,
  ownerId: string,
  archive: Archive,
  copyOf: CopyOf,
): Promise<Record<string, number>> => {
  await lockOwner(tx, ownerId);
  const heldByKind = await heldIdsOf(tx, ownerId);
  const allHeld = [...heldByKind.values()].flatMap((ids) => [...ids]);
  const translate = idTranslator(archive.manifest.accountId, ownerId, allHeld);
  const purposes = await photoPurposes(archive);
  const brought = new Set<string>();

  const toolsFor = async ({ name, records }: RecordFile, held = new Set<string>()): Promise<Restoring> => {
    const fault = (cause: string): Error => damaged(`${name}: ${cause}`);
    return {
      // A version for each file, since a pull never splits what shares one.
      ...(await lockOwner(tx, ownerId)),
      records,
      fault,
      newRecords: (schema) => withIds(records(schema), translate).filter(({ id }) => !held.has(id) && held.add(id)),
      ownId: translate,
      bringsPhoto: (id) => brought.has(id),
      photo: (url, purpose) => {
        if (url === null) return null;
        const id = mediaIdOf(url);
        if (!id) throw fault('a record names a photo outside the export');
        const listed = purposes.get(id);
        if (!listed) return null;
        if (listed !== purpose) throw fault(`${photoFile(id)} cannot serve both try-on and the closet`);
        brought.add(id);
        return copyOf(id, purpose);
      },
    };
  };

  const added: Record<string, number> = {};
  for (const { name, restore } of allKinds) {
    if (!restore) continue;
    for await (const file of archive.filesOf(name)) {
      const tools = await toolsFor(file, heldByKind.get(name));
      const count = await restore(tools).catch((error: unknown) => {
        throw isBadData(error) ? tools.fault('a record holds a value that cannot be saved') : error;
      });
      added[name] = (added[name] ?? 0) + count;
    }
  }
  await correctWearCounts(tx, ownerId);
  return pickBy(added, (count) => count > 0) as typeof added;
};

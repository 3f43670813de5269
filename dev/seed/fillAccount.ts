import { randomUUID } from 'node:crypto';
import { arrange } from '@pleat/core/canvas/layouts';
import { daysBetween, localDay } from '@pleat/core/dates';
import type { Piece, PieceFields } from '@pleat/core/records/piece';
import { stampAfter } from '@pleat/core/sync/stamps';
import type { Context } from '@pleat/server/context';
import { storeImage } from '@pleat/server/media/images';
import type { Writing } from '@pleat/server/sync/hooks';
import { allRecords } from '@pleat/server/sync/read';
import { saveEdit, writeAs } from '@pleat/server/sync/write';
import { memoize, omit } from 'es-toolkit';
import { drawGarment } from '../garments/drawGarment.ts';
import { sampleAccounts, type SampleAccount, type SampleLook, type SampleName } from './sampleAccounts.ts';
import { historyDays, sampleCalendar } from './sampleCalendar.ts';
import type { SamplePiece } from './samplePiece.ts';

const daysAgo = (count: number): string => new Date(Date.now() - count * 86_400_000).toISOString();

// A test file fills several accounts with the same pieces.
const drawOnce = memoize((piece: SamplePiece) => drawGarment(piece));

const withPictures = (context: Context, ownerId: string, samples: SamplePiece[]): Promise<PieceFields[]> =>
  Promise.all(
    samples.map(async (sample) => {
      const { url } = await storeImage(context, ownerId, await drawOnce(sample));
      return { ...omit(sample, ['tone']), imageUrl: url };
    }),
  );

const savePieces = async (writing: Writing, pieces: PieceFields[]): Promise<Piece[]> => {
  const saved = [];
  for (const [index, fields] of pieces.entries()) {
    // Scattered over a year with the favourites last, so that "newest first" mixes the categories.
    const updatedAt = daysAgo(historyDays + 20 + (fields.favorite ? index : 50 + ((index * 37) % 300)));
    const purchaseMonth = fields.price && updatedAt.slice(0, 7);
    saved.push(await saveEdit(writing, 'piece', { id: randomUUID(), updatedAt, fields: { ...fields, purchaseMonth } }));
  }
  return saved;
};

const piecesIn = ({ pieceNames }: SampleLook, closet: Piece[]): Piece[] =>
  closet.filter(({ name }) => pieceNames.includes(name));

const saveOutfits = async (
  writing: Writing,
  looks: SampleLook[],
  closet: Piece[],
): Promise<Map<SampleLook, string>> => {
  const outfitIds = new Map<SampleLook, string>();
  for (const [index, look] of looks.entries()) {
    const { name, occasion, seasons } = look;
    if (name === null) continue;
    const fields = { name, occasion, seasons, items: arrange(piecesIn(look, closet)) };
    const { id } = await saveEdit(writing, 'outfit', {
      id: randomUUID(),
      updatedAt: daysAgo(historyDays + 1 + index),
      fields,
    });
    outfitIds.set(look, id);
  }
  return outfitIds;
};

const saveLooks = async (writing: Writing, account: SampleAccount, closet: Piece[], today: string): Promise<void> => {
  const outfitIds = await saveOutfits(writing, account.looks, closet);
  for (const { date, status, look } of sampleCalendar(account, today)) {
    const outfitId = outfitIds.get(look);
    const worn = outfitId ? { outfitId } : { pieceIds: piecesIn(look, closet).map(({ id }) => id) };
    const updatedAt = daysAgo(Math.max(0, daysBetween(date, today)));
    await saveEdit(writing, 'plan', {
      id: randomUUID(),
      updatedAt,
      fields: { date, status, occasion: look.occasion, ...worn },
    });
  }
};

/** Six weeks of wear leave most of the clothes dirty. */
const doLaundry = async (writing: Writing, account: SampleAccount, closet: Piece[]): Promise<void> => {
  for (const { id, name } of closet) {
    await saveEdit(writing, 'piece', {
      id,
      updatedAt: daysAgo(0.5),
      fields: { laundry: account.laundry[name] ?? 'clean' },
    });
  }
};

/** Adds the pieces alone, clean and unworn. */
export const addSamplePieces = async (context: Context, ownerId: string, samples: SamplePiece[]): Promise<Piece[]> => {
  const pieces = await withPictures(context, ownerId, samples);
  return writeAs(context, ownerId, (writing) => savePieces(writing, pieces));
};

/**
 * Gives a member a sample closet with its style profile, outfits, history and plans, and returns the member's pieces.
 * The records commit as one, so an interruption leaves only pictures, which the media sweep removes.
 */
export const fillAccount = async (
  context: Context,
  ownerId: string,
  sample: SampleName,
  today = localDay(new Date()),
): Promise<Piece[]> => {
  const account = sampleAccounts[sample];
  const pieces = await withPictures(context, ownerId, account.pieces);
  return writeAs(context, ownerId, async (writing) => {
    await saveEdit(writing, 'profile', { id: ownerId, updatedAt: stampAfter(new Date()), fields: account.profile });
    const closet = await savePieces(writing, pieces);
    await saveLooks(writing, account, closet, today);
    await doLaundry(writing, account, closet);
    return allRecords(writing.tx, 'piece', ownerId);
  });
};

import dayjs from 'dayjs';
import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import { maxBy, pull } from 'es-toolkit';
import type { Repeat } from '@pleat/core/api/lens';
import { mediaIdOf } from '@pleat/core/api/media';
import type { Piece } from '@pleat/core/records/piece';
import { pieces } from '../closet/tables.ts';
import type { Context } from '../context.ts';
import type { Queries } from '../db/database.ts';
import { awaitsReview } from './proposals.ts';
import { readPhoto } from './readPhoto.ts';
import type { SeenItem } from './sighting.ts';
import { lensProposals, lensSignatures } from './tables.ts';
import { dot, unpackVector, type Vector } from './vectors.ts';

export const repeatLikeness = 0.92;
/** An import that was abandoned should not flag the member's next one for ever. */
const proposalDays = 7;
/** Pieces added by hand have no signature until an item resembles them. Each is read once, and a few at a time. */
const piecesReadPerPhoto = 3;

export const saveSignature = async (db: Queries, imageUrl: string, signature: string): Promise<void> => {
  const mediaId = mediaIdOf(imageUrl);
  if (mediaId) await db.insert(lensSignatures).values({ mediaId, imageUrl, signature }).onConflictDoNothing();
};

const mightBe = (piece: Pick<Piece, 'category' | 'colors'>, item: SeenItem): boolean =>
  piece.category === item.category && (!piece.colors.length || piece.colors.some((color) => color === item.colors[0]));

export type RepeatFinder = {
  /** What each of one photo's items repeats. Items in the same photo are never each other's repeats. */
  find: (items: SeenItem[]) => Promise<(Repeat | null)[]>;
  add: (repeat: Repeat, signature: string) => void;
};

export const repeatFinder = async (context: Context, ownerId: string, signal: AbortSignal): Promise<RepeatFinder> => {
  const { db, log } = context;
  const { signature } = lensSignatures;
  const { id, name, imageUrl, category, colors } = pieces;
  const owned = await db
    .select({ repeat: { id, name, imageUrl }, category, colors, signature })
    .from(pieces)
    .leftJoin(lensSignatures, eq(lensSignatures.imageUrl, imageUrl))
    .where(and(eq(pieces.ownerId, ownerId), isNull(pieces.deletedAt)))
    .orderBy(desc(pieces.createdAt));
  const recent = gt(lensProposals.createdAt, dayjs().subtract(proposalDays, 'day').toDate());
  const proposed = await db
    .select({ repeat: { id: lensProposals.id, name: lensProposals.name, imageUrl: lensProposals.imageUrl }, signature })
    .from(lensProposals)
    .innerJoin(lensSignatures, eq(lensSignatures.imageUrl, lensProposals.imageUrl))
    .where(and(eq(lensProposals.ownerId, ownerId), recent, awaitsReview))
    .orderBy(lensProposals.createdAt);

  const known: { repeat: Repeat; vector: Vector }[] = [];
  const add = (repeat: Repeat, packed: string | null): void => {
    if (packed) known.push({ repeat, vector: unpackVector(packed) });
  };
  for (const row of owned) add({ kind: 'piece', ...row.repeat }, row.signature);
  for (const row of proposed) add({ kind: 'proposal', ...row.repeat }, row.signature);
  const unread = owned.filter((piece) => piece.signature === null);

  const read = async ({ repeat, category: only }: (typeof owned)[number]): Promise<void> => {
    const { items } = await readPhoto(context, { ownerId, imageUrl: repeat.imageUrl, signal, only });
    const packed = items[0]?.signature ?? '';
    await saveSignature(db, repeat.imageUrl, packed);
    add({ kind: 'piece', ...repeat }, packed);
  };

  const find = async (items: SeenItem[]): Promise<(Repeat | null)[]> => {
    const suspects = unread.filter((piece) => items.some((item) => mightBe(piece, item))).slice(0, piecesReadPerPhoto);
    pull(unread, suspects);
    for (const piece of suspects) {
      await read(piece).catch((err: unknown) => {
        signal.throwIfAborted();
        log.warn({ err }, 'A piece could not be compared for repeats');
      });
    }
    return items.map((item) => {
      const wanted = unpackVector(item.signature);
      const alike = known.filter(({ vector }) => dot(vector, wanted) >= repeatLikeness);
      return (
        maxBy(alike, ({ repeat, vector }) => dot(vector, wanted) + Number(repeat.kind === 'piece'))?.repeat ?? null
      );
    });
  };
  return { find, add };
};

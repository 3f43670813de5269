import { and, eq, inArray, notExists, type SQL, sql } from 'drizzle-orm';
import { pieces } from '../closet/tables.ts';
import type { Context } from '../context.ts';
import type { Queries } from '../db/database.ts';
import { lensProposals } from './tables.ts';

const noPieceWith = (same: SQL): SQL =>
  notExists(sql`(select from ${pieces} where ${eq(pieces.ownerId, lensProposals.ownerId)} and ${same})`);

export const awaitsReview = sql`(${noPieceWith(eq(pieces.id, lensProposals.id))} and ${noPieceWith(eq(pieces.imageUrl, lensProposals.imageUrl))})`;

export const imagesAwaitingReview = sql`
  select unnest(array[${lensProposals.photoUrl}, ${lensProposals.imageUrl}, ${lensProposals.cutoutUrl}])
  from ${lensProposals} where ${awaitsReview}`;

export const dropProposal = async (db: Queries, ownerId: string, id: string): Promise<void> => {
  await db.delete(lensProposals).where(and(eq(lensProposals.ownerId, ownerId), eq(lensProposals.id, id)));
};

export const dropProposalsFrom = async (db: Queries, ownerId: string, origins: string[]): Promise<void> => {
  await db.delete(lensProposals).where(and(eq(lensProposals.ownerId, ownerId), inArray(lensProposals.origin, origins)));
};

export const forgetAcceptedProposals = async ({ db }: Context): Promise<void> => {
  await db.delete(lensProposals).where(sql`${lensProposals.id} in (
    select ${lensProposals.id} from ${lensProposals} except select ${lensProposals.id} from ${lensProposals} where ${awaitsReview})`);
};

import { and, desc, eq, inArray } from 'drizzle-orm';
import type { SavedLook } from '@pleat/core/api/explore';
import type { Page, PageQuery } from '@pleat/core/api/pages';
import type { Db } from '../db/database.ts';
import { pastCursor, toPage } from '../db/pages.ts';
import { lookSeenBy, looksWhere } from './looks.ts';
import { publications, savedLooks } from './tables.ts';

export const saveLook = async (db: Db, userId: string, outfitId: string): Promise<void> => {
  await lookSeenBy(db, userId, outfitId);
  await db.insert(savedLooks).values({ userId, outfitId }).onConflictDoNothing();
};

export const unsaveLook = async (db: Db, userId: string, outfitId: string): Promise<void> => {
  await db.delete(savedLooks).where(and(eq(savedLooks.userId, userId), eq(savedLooks.outfitId, outfitId)));
};

/** A look that can't be seen any more keeps its place, with nothing of what it was. */
export const listSavedLooks = async (db: Db, userId: string, query: PageQuery): Promise<Page<SavedLook>> => {
  const rows = await db
    .select({ id: savedLooks.outfitId, at: savedLooks.savedAt })
    .from(savedLooks)
    .where(and(eq(savedLooks.userId, userId), pastCursor(savedLooks.savedAt, savedLooks.outfitId, query)))
    .orderBy(desc(savedLooks.savedAt), desc(savedLooks.outfitId))
    .limit(query.limit + 1);
  const ids = rows.map(({ id }) => id);
  const looks = await looksWhere(db, userId, inArray(publications.outfitId, ids));
  return toPage(
    rows.map((row) => ({ ...row, look: looks.find(({ id }) => id === row.id) ?? null })),
    query,
  );
};

import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { PublicLook } from '@pleat/core/api/explore';
import type { Queries } from '../db/database.ts';
import { type Preparable, prepared, type Slot } from '../db/prepared.ts';
import { notFound } from '../http/errors.ts';
import type { FrozenPiece } from '../outfits/frozenCover.ts';
import { outfits } from '../outfits/tables.ts';
import { profiles } from '../profile/tables.ts';
import { publicMember } from './members.ts';
import { publications, savedLooks } from './tables.ts';
import { lookVisibleTo } from './visibility.ts';

/** A reply's schema takes the pictures off the pieces. */
export type SeenLook = Omit<PublicLook, 'pieces'> & { pieces: FrozenPiece[] };

/** The looks that meet a condition on `publications` and that the viewer may see, newest first. */
export const looksWhere = (
  db: Queries,
  viewerId: string | Slot,
  condition: SQL,
): Preparable<SeenLook[]> & Promise<SeenLook[]> =>
  db
    .select({
      id: publications.outfitId,
      name: outfits.name,
      coverUrl: publications.coverUrl,
      author: publicMember,
      occasion: outfits.occasion,
      styleTags: publications.styleTags,
      wearPreference: publications.wearPreference,
      pieces: publications.pieces,
      publishedAt: publications.publishedAt,
      saved: sql<boolean>`${savedLooks.userId} is not null`,
    })
    .from(publications)
    .innerJoin(outfits, eq(outfits.id, publications.outfitId))
    .innerJoin(profiles, eq(profiles.id, publications.ownerId))
    .leftJoin(savedLooks, and(eq(savedLooks.userId, viewerId), eq(savedLooks.outfitId, publications.outfitId)))
    .where(and(condition, lookVisibleTo(viewerId)))
    .orderBy(desc(publications.publishedAt), desc(publications.outfitId));

const lookById = prepared((db, viewerId: Slot, id: Slot) => looksWhere(db, viewerId, eq(publications.outfitId, id)));

export const lookSeenBy = async (db: Queries, viewerId: string, id: string): Promise<SeenLook> => {
  const [look] = await lookById(db, viewerId, id);
  if (!look) throw notFound();
  return look;
};

import dayjs from 'dayjs';
import { and, inArray, isNotNull, isNull, lt, not, type SQL, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { mediaUrlOf } from '@pleat/core/api/media';
import type { Context } from '../context.ts';
import type { Tx } from '../db/database.ts';
import { deleteImages } from './images.ts';
import { media } from './tables.ts';

/** A phone may upload a photo and then stay offline for weeks before it sends the record. */
const graceDays = 30;
const batchSize = 5000;

const deleteBatch = async (tx: Tx, inUse: SQL): Promise<number> => {
  const due = await tx
    .select({ id: media.id })
    .from(media)
    .where(lt(media.unusedSince, dayjs().subtract(graceDays, 'day').toDate()))
    .limit(batchSize)
    .for('update', { skipLocked: true });
  // Asked again under the locks, so a record that took one of them up a moment ago keeps it.
  const unused = await tx
    .select()
    .from(media)
    .where(
      and(
        inArray(
          media.id,
          due.map(({ id }) => id),
        ),
        not(inUse),
      ),
    );
  for (const [ownerId, images] of Object.entries(groupBy(unused, (image) => image.ownerId))) {
    await deleteImages(
      tx,
      ownerId,
      images.map(({ id }) => mediaUrlOf(id)),
    );
  }
  return unused.length;
};

/** Deletes the images that nothing has pointed at for the whole grace period. */
export const sweepMedia = async ({ db, features }: Context): Promise<void> => {
  const references = features.flatMap((feature) => feature.mediaInUse ?? []).map((query) => sql`(${query})`);
  if (references.length === 0) return;
  const inUse = sql`exists (
    select from (${sql.join(references, sql` union all `)}) as used (url) where used.url = ${mediaUrlOf('')} || ${media.id})`;

  await db
    .update(media)
    .set({ unusedSince: null })
    .where(and(isNotNull(media.unusedSince), inUse));
  await db
    .update(media)
    .set({ unusedSince: new Date() })
    .where(and(isNull(media.unusedSince), not(inUse)));

  let deleted = batchSize;
  while (deleted === batchSize) deleted = await db.transaction((tx) => deleteBatch(tx, inUse));
};

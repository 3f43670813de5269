import { eq } from 'drizzle-orm';
import { meanBy, sum } from 'es-toolkit';
import type { Holdings } from '@pleat/core/api/account';
import type { Context } from '../../context.ts';
import { fileKey } from '../../media/images.ts';
import { media } from '../../media/tables.ts';
import { syncStates } from '../../sync/tables.ts';

const sampleSize = 24;
/** About what a compressed record takes, and a photo's entry in the zip. */
const bytesPerEntry = 250;
const bytesWhenEmpty = 2500;

/** Ids are random, so the first few photos are a fair sample of their sizes. */
export const readHoldings = async (context: Context, memberId: string): Promise<Holdings> => {
  const { db } = context;
  const own = eq(media.ownerId, memberId);
  const [state] = await db.select().from(syncStates).where(eq(syncStates.ownerId, memberId));
  const counts = state?.counts ?? {};
  const photos = await db.$count(media, own);
  const sample = await db.select({ id: media.id }).from(media).where(own).orderBy(media.id).limit(sampleSize);
  const files = await Promise.all(sample.map(({ id }) => context.mediaStore.get(fileKey(id, 'full'))));
  const photoBytes = Math.round(photos * meanBy(files, (file) => file?.length ?? 0)) || 0;
  const bytes = bytesWhenEmpty + photoBytes + (photos + sum(Object.values(counts))) * bytesPerEntry;
  return { pieces: counts.piece ?? 0, outfits: counts.outfit ?? 0, photos, bytes };
};

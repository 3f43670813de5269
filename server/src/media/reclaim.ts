import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { mediaIdOf, type Reclaim } from '@pleat/core/api/media';
import type { Context } from '../context.ts';
import { queuedJobs } from '../jobs/queuedJobs.ts';
import { fileKey, findImage } from './images.ts';
import { media } from './tables.ts';

type Claim = Reclaim['images'][number];

const reclaim = async ({ db, mediaStore }: Context, ownerId: string, { url, purpose }: Claim): Promise<boolean> => {
  const id = mediaIdOf(url);
  if (!id) return false;
  const known = await findImage(db, id);
  if (known) return known.ownerId === ownerId;
  // A deleted image has files and no row too, until a worker has removed them.
  const removals = await db.execute(
    sql`select from ${queuedJobs} where strpos(payload, ${id}::uuid::text) > 0 limit 1`,
  );
  if (removals.rowCount) return false;

  const file = await mediaStore.get(fileKey(id, 'full'));
  // A backup that was copied during the upload may hold one size alone.
  if (!file || !(await mediaStore.get(fileKey(id, 'thumb')))) return false;
  const size = await sharp(file)
    .metadata()
    .catch(() => undefined);
  if (!size) return false;
  await db.insert(media).values({ id, ownerId, purpose, width: size.width, height: size.height }).onConflictDoNothing();
  return true;
};

/**
 * The store can hold images that a restored database has never heard of. Such an image goes to the member who knows
 * its address, which cannot be guessed and was told only to those who could see it. Gives the addresses still missing.
 */
export const reclaimImages = async (context: Context, ownerId: string, images: Claim[]): Promise<string[]> => {
  const missing = [];
  for (const image of images) if (!(await reclaim(context, ownerId, image))) missing.push(image.url);
  return missing;
};

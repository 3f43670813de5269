import { and, eq, inArray } from 'drizzle-orm';
import { mediaIdOf, type MediaPurpose } from '@pleat/core/api/media';
import type { Queries } from '../db/database.ts';
import { invalid } from '../http/errors.ts';
import { media } from './tables.ts';

const wrongPurpose: Record<MediaPurpose, string> = {
  general: 'A try-on photo can be used only for try-on.',
  tryon: 'This photo was not uploaded for try-on.',
};

/** A record may point only at its owner's images. `urls` maps each field's name to its value. */
export const assertOwnMedia = async (
  db: Queries,
  ownerId: string,
  urls: Record<string, string | null | undefined>,
  purpose: MediaPurpose = 'general',
): Promise<void> => {
  const wanted = Object.entries(urls).flatMap(([field, url]) =>
    typeof url === 'string' ? { field, id: mediaIdOf(url) } : [],
  );
  if (wanted.length === 0) return;

  const ids = wanted.flatMap(({ id }) => id ?? []);
  const owned = await db
    .select({ id: media.id, purpose: media.purpose })
    .from(media)
    .where(and(eq(media.ownerId, ownerId), inArray(media.id, ids)))
    // Holds off the sweep until the record that points here has committed.
    .for('key share');

  for (const { field, id } of wanted) {
    const image = owned.find((row) => row.id === id);
    if (!image) throw invalid(field, 'That photo is not among your uploads. Add it again.');
    if (image.purpose !== purpose) throw invalid(field, wrongPurpose[purpose]);
  }
};

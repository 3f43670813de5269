import { mediaUrlOf } from '@pleat/core/api/media';
import type { Context } from '../context.ts';
import { forbidden, notFound } from '../http/errors.ts';
import { findAskedImage } from '../media/images.ts';
import type { MediaRow } from '../media/tables.ts';
import type { Member } from './member.ts';

/** Writing to someone else's record is a 403. */
export const assertMayChange = (memberId: string, record: { ownerId: string }): void => {
  if (record.ownerId !== memberId) throw forbidden();
};

/** An image is its owner's alone unless a feature grants it, and try-on images can't be granted. */
export const imageSeenBy = async (context: Context, member: Member, id: string): Promise<MediaRow> => {
  const image = await findAskedImage(context.db, id);
  if (image?.ownerId === member.id) return image;
  if (image?.purpose === 'general') {
    for (const feature of context.features) {
      if (await feature.grantsMedia?.(context, member, { url: mediaUrlOf(id), ownerId: image.ownerId })) return image;
    }
  }
  throw notFound();
};

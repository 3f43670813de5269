import { eq, getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { media } from '../../media/tables.ts';
import { photoList } from '../format.ts';
import type { RecordKind } from './kind.ts';

/** Every image of the member's, whether or not a record still shows it. */
export const photoKind: RecordKind = {
  name: photoList,
  key: media.id,
  fields: pick(getTableColumns(media), ['id', 'purpose', 'width', 'height', 'createdAt']),
  ofMember: (memberId) => eq(media.ownerId, memberId),
};

import { eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { mediaIdOf, mediaUrlOf } from '@pleat/core/api/media';
import { tryOnSchema } from '@pleat/core/api/tryOn';
import { id } from '@pleat/core/records/fields';
import { tryOns } from '../../tryon/tables.ts';
import type { RecordKind } from './kind.ts';

const resultSchema = tryOnSchema.omit({ imageUrl: true, photoUrl: true }).extend({ photoId: id });

export const tryOnKind: RecordKind = {
  name: 'try-ons',
  key: tryOns.id,
  fields: omit(getTableColumns(tryOns), ['ownerId']),
  ofMember: (memberId) => eq(tryOns.ownerId, memberId),
  // Results come only along with the profile's photo that they show, since deleting it must delete them all.
  restore: async ({ tx, ownerId, records, ownId, photo, bringsPhoto }) => {
    const copyOf = (photoId: string): string | undefined => mediaIdOf(photo(mediaUrlOf(photoId), 'tryon') ?? '');
    const results = records(resultSchema).filter(({ photoId }) => bringsPhoto(photoId));
    const rows = results.flatMap(({ input, savedToOutfitId, ...result }) => {
      const [imageId, photoId] = [copyOf(result.id), copyOf(result.photoId)];
      if (!imageId || !photoId) return [];
      const outfitId = input.outfitId && result.source === 'outfit' ? ownId(input.outfitId) : input.outfitId;
      return {
        ...result,
        id: imageId,
        photoId,
        ownerId,
        input: { ...input, outfitId, pieceIds: input.pieceIds?.map(ownId) },
        savedToOutfitId: savedToOutfitId && ownId(savedToOutfitId),
      };
    });
    if (rows.length > 0) await tx.insert(tryOns).values(rows);
    return rows.length;
  },
};

import { inArray } from 'drizzle-orm';
import type { PublicPiece } from '@pleat/core/api/explore';
import { mediaIdOf, mediaPixels } from '@pleat/core/api/media';
import { itemFrame } from '@pleat/core/canvas/board';
import { pictureForOthers, pieceForOthers } from '@pleat/core/community/shownToOthers';
import type { OutfitItem } from '@pleat/core/records/outfit';
import { isLive } from '@pleat/core/sync/merge';
import { pieces } from '../closet/tables.ts';
import { ApiError } from '../http/errors.ts';
import { findImage, type ImageStorage, readImageFile, storeImage } from '../media/images.ts';
import { recordsWhere } from '../sync/read.ts';
import { coverWidth, drawCover } from './drawCover.ts';

/** The picture is for the server's own use. Other members are served the cover alone. */
export type FrozenPiece = PublicPiece & { pictureUrl: string };

export type FrozenCover = { coverUrl: string; pieces: FrozenPiece[] };

/**
 * Draws a look for other people's eyes, from piece images alone, and keeps it as a new image of the owner's.
 * The caller grants it and declares it in use. Inside a transaction, pass that as `db`.
 * A deleted piece is drawn only if it is among `frozenBefore`, the pieces of the cover that this one replaces.
 */
export const freezeCover = async (
  storage: ImageStorage,
  ownerId: string,
  items: readonly OutfitItem[],
  frozenBefore: readonly FrozenPiece[] = [],
): Promise<FrozenCover> => {
  const ids = items.map((item) => item.pieceId);
  const closet = await recordsWhere(storage.db, 'piece', ownerId, inArray(pieces.id, ids));

  const layers = [];
  for (const item of items) {
    const piece = closet.find(({ id }) => id === item.pieceId);
    const pictureUrl = (piece && pictureForOthers(piece)) ?? '';
    const imageId = mediaIdOf(pictureUrl);
    const belongs = isLive(piece) || frozenBefore.some((frozen) => frozen.pictureUrl === pictureUrl);
    if (!piece || !belongs || !imageId || !(await findImage(storage.db, imageId))) continue;

    const size = itemFrame(item, coverWidth).side > mediaPixels.thumb ? 'full' : 'thumb';
    const picture = await readImageFile(storage, imageId, size);
    layers.push({ item, picture, piece: { ...pieceForOthers(piece), pictureUrl } });
  }
  if (layers.length === 0) {
    throw new ApiError(422, 'nothing_to_show', 'None of the pieces in this outfit has a picture that others may see.');
  }

  const cover = await storeImage(storage, ownerId, await drawCover(layers));
  return { coverUrl: cover.url, pieces: layers.map(({ piece }) => piece) };
};

import { inArray } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { TryOn, TryOnInput } from '@pleat/core/api/tryOn';
import { pieceIdsOf } from '@pleat/core/closet/outfitPieces';
import { garmentOf } from '@pleat/core/stylist/garment';
import { isLive } from '@pleat/core/sync/merge';
import { products } from '../catalog/tables.ts';
import { pieces } from '../closet/tables.ts';
import { lookSeenBy } from '../community/looks.ts';
import type { Context } from '../context.ts';
import { invalid } from '../http/errors.ts';
import { readImage } from '../media/images.ts';
import { assertOwnMedia } from '../media/ownership.ts';
import { productWithPicture } from '../shop/pictures.ts';
import { findRecord, recordsWhere } from '../sync/read.ts';
import type { Kind } from './cutouts.ts';

/** A kind is in the vocabulary's words, so nothing that a member or a merchant typed reaches a model's prompt. */
type Picture = { kind?: Kind; read: () => Promise<Buffer> };

type Subject = { source: TryOn['source']; pictures: Picture[] };

export const kindOf = (garment: Kind): Kind => pick(garment, ['category', 'subcategory']);

/** A look that has lost a piece is tried on without it. */
const piecePictures = async (context: Context, ownerId: string, ids: string[]): Promise<Picture[]> => {
  const closet = (await recordsWhere(context.db, 'piece', ownerId, inArray(pieces.id, ids))).filter(isLive);
  return closet.map((piece) => ({
    kind: { category: piece.category, subcategory: garmentOf(piece).kind },
    read: () => readImage(context, ownerId, piece.cutoutUrl ?? piece.imageUrl),
  }));
};

const productPictures = async (context: Context, ids: string[]): Promise<Picture[]> => {
  const found = await context.db.select().from(products).where(inArray(products.id, ids));
  if (found.length < ids.length) throw invalid('productIds', 'That product is not in the catalogue.');
  return found.map((product) => ({
    kind: kindOf(product),
    read: async () => (await productWithPicture(context, product.id)).picture,
  }));
};

/** Of another member's look, only the pictures on its public cover are used. */
const outfitSubject = async (context: Context, memberId: string, id: string): Promise<Subject> => {
  const own = await findRecord(context.db, 'outfit', memberId, id);
  if (own) return { source: 'outfit', pictures: await piecePictures(context, memberId, pieceIdsOf(own)) };

  const { author, pieces: shown } = await lookSeenBy(context.db, memberId, id);
  return {
    source: 'look',
    pictures: shown.map((piece) => ({
      kind: kindOf(piece),
      read: () => readImage(context, author.id, piece.pictureUrl),
    })),
  };
};

const findSubject = async (context: Context, memberId: string, input: TryOnInput): Promise<Subject> => {
  const { outfitId, pieceIds = [], productIds, imageUrl } = input;
  if (outfitId) return outfitSubject(context, memberId, outfitId);
  if (imageUrl) {
    await assertOwnMedia(context.db, memberId, { imageUrl });
    return { source: 'picture', pictures: [{ read: () => readImage(context, memberId, imageUrl) }] };
  }
  const owned = await piecePictures(context, memberId, pieceIds);
  return productIds
    ? { source: 'products', pictures: [...(await productPictures(context, productIds)), ...owned] }
    : { source: 'pieces', pictures: owned };
};

/** The pictures of what a request names, if the member may see it. */
export const subjectOf = async (context: Context, memberId: string, input: TryOnInput): Promise<Subject> => {
  const subject = await findSubject(context, memberId, input);
  if (subject.pictures.length === 0) throw invalid('pieceIds', 'None of these pieces is in your closet.');
  return subject;
};

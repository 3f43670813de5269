import { z } from 'zod';
import { id, mediaUrl, stamp } from '../records/fields.ts';
import type { AiProgress } from './ai.ts';
import { publicPieceSchema } from './explore.ts';
import { pageOf, pageQuery } from './pages.ts';
import { pieceIds } from './stylist.ts';

const subjectSchema = z.object({
  /** One of the member's outfits, or a community look. */
  outfitId: id.optional(),
  pieceIds: pieceIds.min(1).optional(),
  /** They may come with the `pieceIds` that they were found to finish. */
  productIds: pieceIds.min(1).optional(),
  /** An uploaded picture of clothes, laid out or worn. */
  imageUrl: mediaUrl.optional(),
});

export const tryOnInputSchema = subjectSchema.refine(
  (input) => [input.outfitId, input.pieceIds ?? input.productIds, input.imageUrl].filter(Boolean).length === 1,
  'Give one of outfitId, pieceIds, productIds and imageUrl',
);
export type TryOnInput = z.infer<typeof tryOnInputSchema>;

export const tryOnOutputSchema = z.object({
  /** Its place in the history. */
  id,
  imageUrl: z.string(),
  /** Cutouts fitted over the photo, or a new photo from an image model. */
  quality: z.enum(['preview', 'photo']),
  /** What was asked for and is not in the picture. */
  leftOut: z.array(publicPieceSchema.pick({ category: true, subcategory: true })),
});
export type TryOnOutput = z.infer<typeof tryOnOutputSchema>;
export type TryOnQuality = TryOnOutput['quality'];

/** A result in the member's history. */
export const tryOnSchema = tryOnOutputSchema.extend({
  source: z.enum(['outfit', 'look', 'pieces', 'products', 'picture']),
  input: subjectSchema,
  /** The photo that it was made from. */
  photoUrl: z.string(),
  /** The outfit on whose page its owner sees it. */
  savedToOutfitId: id.nullable(),
  at: stamp,
});
export type TryOn = z.infer<typeof tryOnSchema>;

export const tryOnPageSchema = pageOf(tryOnSchema);
export const tryOnQuery = pageQuery.extend({ outfitId: id.optional() });
export type TryOnQuery = z.infer<typeof tryOnQuery>;

export const tryOnOutfitSchema = z.object({ outfitId: id.nullable() });

export const tryOnsDeletedAtOnce = 1000;
export const tryOnIdsSchema = z.object({ ids: z.array(id).min(1).max(tryOnsDeletedAtOnce) });

/** Progress counts one step for finding the body, one for each picture of clothes, and one for dressing. */
export const stageOf = (progress: AiProgress | undefined): 'body' | 'clothes' | 'dressing' => {
  if (!progress?.done) return 'body';
  return progress.done < progress.total - 1 ? 'clothes' : 'dressing';
};

import { randomUUID } from 'node:crypto';
import { checkInputSchema, checkOutputSchema, type SeenPiece } from '@pleat/core/api/stylist';
import { checkOutfit } from '@pleat/core/stylist/check';
import type { Stylist } from '@pleat/core/stylist/stylist';
import type { StylePiece } from '@pleat/core/stylist/wardrobe';
import { defineAiKind } from '../ai/kind.ts';
import type { Context } from '../context.ts';
import { invalid } from '../http/errors.ts';
import { assertLensReady, readPhoto } from '../lens/readPhoto.ts';
import { assertOwnMedia } from '../media/ownership.ts';
import { loadStylist, withWeather } from './wardrobe.ts';

/** An outfit that has lost a piece is judged on the rest. */
const ownPieces = (stylist: Stylist, pieceIds: string[]): StylePiece[] => {
  const pieces = stylist.garments(pieceIds).map(({ piece }) => piece);
  if (pieces.length === 0) throw invalid('pieceIds', 'None of these pieces is in your closet.');
  return pieces;
};

/** What the lens finds in a photo, as pieces that belong to no closet. */
const seenPieces = async (context: Context, photo: Parameters<typeof readPhoto>[1]): Promise<SeenPiece[]> => {
  const { items } = await readPhoto(context, photo);
  const pieces = items.flatMap(({ name, category, subcategory, colors, pattern }) =>
    category ? [{ id: randomUUID(), name: name || category, category, subcategory, colors, pattern }] : [],
  );
  if (pieces.length === 0)
    throw invalid('imageUrl', 'No clothes were found in that photo. Try one that shows the whole outfit.');
  return pieces;
};

export const checkKind = defineAiKind({
  name: 'check',
  queue: 'styling',
  queueFor: ({ imageUrl }) => (imageUrl ? 'vision' : 'styling'),
  input: checkInputSchema,
  output: checkOutputSchema,
  async admit(context, { ownerId, input: { imageUrl, pieceIds = [] } }) {
    if (imageUrl) {
      assertLensReady(context);
      await assertOwnMedia(context.db, ownerId, { imageUrl });
    } else ownPieces(await loadStylist(context.db, ownerId), pieceIds);
  },
  async run(context, { ownerId, input, signal }) {
    const { imageUrl, pieceIds = [] } = input;
    const stylist = await loadStylist(context.db, ownerId);
    const seen = imageUrl ? await seenPieces(context, { ownerId, imageUrl, signal }) : undefined;
    const setting = await withWeather(context, stylist.profile, { ...input, isPhoto: !!seen });
    return { ...checkOutfit(stylist, seen ?? ownPieces(stylist, pieceIds), setting), seen };
  },
});

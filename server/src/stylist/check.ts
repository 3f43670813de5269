import { checkInputSchema, checkOutputSchema } from '@pleat/core/api/stylist';
import { checkOutfit } from '@pleat/core/stylist/check';
import type { Stylist } from '@pleat/core/stylist/stylist';
import type { StylePiece } from '@pleat/core/stylist/wardrobe';
import { defineAiKind } from '../ai/kind.ts';
import { invalid } from '../http/errors.ts';
import { loadStylist, withWeather } from './wardrobe.ts';

/** An outfit that has lost a piece is judged on the rest. */
const ownPieces = (stylist: Stylist, pieceIds: string[]): StylePiece[] => {
  const pieces = stylist.garments(pieceIds).map(({ piece }) => piece);
  if (pieces.length === 0) throw invalid('pieceIds', 'None of these pieces is in your closet.');
  return pieces;
};

export const checkKind = defineAiKind({
  name: 'check',
  queue: 'styling',
  input: checkInputSchema,
  output: checkOutputSchema,
  async admit({ db }, { ownerId, input }) {
    ownPieces(await loadStylist(db, ownerId), input.pieceIds ?? []);
  },
  async run(context, { ownerId, input }) {
    const stylist = await loadStylist(context.db, ownerId);
    return checkOutfit(
      stylist,
      ownPieces(stylist, input.pieceIds ?? []),
      await withWeather(context, stylist.profile, input),
    );
  },
});

import { orderBy } from 'es-toolkit';
import type { PublicLook, PublicPiece } from '../api/explore.ts';
import { searchFor } from './brief.ts';
import { garmentOf, idsOf, type Garment } from './garment.ts';
import { isSameSort, likeness } from './likeness.ts';
import { shareOfLook } from './scorer.ts';
import { bestLook } from './search.ts';
import type { Stylist } from './stylist.ts';

export type PieceMatch = {
  wanted: PublicPiece;
  /** The member's piece that takes its place in the look. */
  pieceId: string | null;
  /** Whether that piece is much the same, or else why there is none such to wear. */
  verdict: 'matched' | 'inLaundry' | 'leftOut' | 'missing';
};

/** `pieceIds` is empty only if the closet makes no look at all. */
export type Recreation = { pieceIds: string[]; matches: PieceMatch[] };

/** The same kind in a neighbouring colour, or a kindred one in the same colour. */
const muchTheSame = 0.87;
/** Below this, a piece is worn only where the look could not do without one. */
const worthAdding = 0.45;
/** Likeness leads, and the stylist's score chooses among pieces that are about as like. */
const pointsForLikeness = 30;

/** Gives each wanted piece one of the look's, the most alike pairs first. */
const pairUp = (wanted: Garment[], look: Garment[]): Map<Garment, Garment> => {
  const pairs = wanted.flatMap((a) =>
    look.filter((b) => isSameSort(a, b)).map((b) => ({ a, b, alike: likeness(a, b) })),
  );
  const partners = new Map<Garment, Garment>();
  for (const { a, b } of orderBy(pairs, ['alike'], ['desc'])) {
    if (!partners.has(a) && ![...partners.values()].includes(b)) partners.set(a, b);
  }
  return partners;
};

/** The look from the member's clean pieces that comes nearest to someone else's. */
export const recreateLook = (
  stylist: Stylist,
  model: Pick<PublicLook, 'pieces' | 'occasion' | 'styleTags'>,
): Recreation => {
  const originals = new Map(model.pieces.map((piece) => [garmentOf({ ...piece, id: '', name: '' }), piece]));
  const wanted = [...originals.keys()];
  const alike = (garment: Garment, among: Garment[], least: number): Garment[] =>
    among.filter((own) => likeness(garment, own) >= least);

  const { search } = searchFor(stylist, {
    occasion: model.occasion ?? 'casual',
    style: model.styleTags.join(' '),
    oneOf: orderBy(wanted, [({ category }) => shareOfLook[category]], ['desc']).map((garment) =>
      idsOf(alike(garment, stylist.wearable, worthAdding)),
    ),
  });
  const bias = (own: Garment): number =>
    pointsForLikeness * shareOfLook[own.category] * Math.max(0, ...wanted.map((garment) => likeness(garment, own)));
  const look = bestLook({ ...search, bias, extras: [] }) ?? [];

  // A closet too small for a look may still hold some of the pieces.
  const atHand = look.length > 0 ? look : wanted.flatMap((garment) => alike(garment, stylist.wearable, muchTheSame));
  const partners = pairUp(wanted, atHand);
  const verdictOn = (garment: Garment): PieceMatch['verdict'] => {
    const partner = partners.get(garment);
    if (partner && likeness(garment, partner) >= muchTheSame) return 'matched';
    if (alike(garment, stylist.wearable, muchTheSame).length > 0) return 'leftOut';
    return alike(garment, stylist.closet, muchTheSame).length > 0 ? 'inLaundry' : 'missing';
  };
  return {
    pieceIds: idsOf(look),
    matches: [...originals].map(([garment, piece]) => ({
      wanted: piece,
      pieceId: partners.get(garment)?.id ?? null,
      verdict: verdictOn(garment),
    })),
  };
};

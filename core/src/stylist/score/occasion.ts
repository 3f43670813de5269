import { dressCodes } from '../../vocabulary/dressCodes.ts';
import { opinionOf } from '../../vocabulary/marks.ts';
import type { Occasion } from '../../vocabulary/terms.ts';
import type { Garment } from '../garment.ts';

/** Steps of formality that nobody holds against a piece: a coat comes off at the door, and a watch goes anywhere. */
export const formalityLeeway = ({ category, spot }: Garment): number => {
  if (category === 'accessory') return 1;
  return spot === 'outerwear' || spot === 'bag' ? 0.5 : 0;
};

export const occasionFit = (garment: Garment, occasion: Occasion): number => {
  const chosen = garment.piece.occasions ?? [];
  const { formality, opinions, within, categories, tags } = dressCodes[occasion];
  const beyond = Math.max(formality.min - garment.formality, garment.formality - formality.max);
  const outside = Math.max(0, beyond - formalityLeeway(garment));
  const points =
    0.2 -
    0.2 * Math.abs(garment.formality - formality.ideal) -
    outside * (1.1 + 0.5 * outside) +
    opinionOf(opinions, garment.marks) +
    opinionOf(within?.[garment.category] ?? {}, garment.marks) +
    (categories?.[garment.category] ?? 0) +
    (garment.tags.some((tag) => tags.includes(tag)) ? 0.25 : 0);

  // The member's own word on what a piece is for outranks the dress code.
  if (chosen.includes(occasion)) return Math.max(points, 0) + 0.6;
  return chosen.length > 0 ? Math.min(points, 0.2) - 1 : Math.min(points, 1.5);
};

import type { ChatReply } from '@pleat/core/api/stylistChat';
import { idsOf, type Garment } from '@pleat/core/stylist/garment';
import { bullets, paragraphs, plain } from './markdown.ts';

export const longestList = 8;

export const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const wearsOf = ({ piece: { wearCount } }: Garment): string =>
  wearCount ? countOf(wearCount, 'wear') : 'never worn';

/** A markdown heading over the first few pieces, each with a fact about it. */
export const listing = <T extends Garment>(
  heading: string,
  garments: T[],
  factOf?: (garment: T) => string,
): ChatReply => {
  const listed = garments.slice(0, longestList);
  const lines = listed.map(
    (garment) => `**${plain(garment.piece.name)}**${factOf ? `: ${plain(factOf(garment))}` : ''}`,
  );
  const more = garments.length - listed.length;
  return { text: paragraphs(heading, bullets(lines), more > 0 && `And ${more} more.`), pieceIds: idsOf(listed) };
};

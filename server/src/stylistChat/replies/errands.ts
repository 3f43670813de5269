import type { ChatReply, Understood } from '@pleat/core/api/stylistChat';
import { analyzeCloset } from '@pleat/core/stylist/analysis';
import { checkOutfit } from '@pleat/core/stylist/check';
import { describeLook } from '@pleat/core/stylist/explain';
import type { Stylist } from '@pleat/core/stylist/stylist';
import type { Conversation } from '../conversation.ts';
import { briefFor } from '../matching.ts';
import type { Errand } from '../reader/errands.ts';
import type { Reading } from '../reader/reading.ts';
import { answerCloset } from './closet.ts';
import { nameDay } from './days.ts';
import { countOf, listing } from './listing.ts';
import { bullets, paragraphs, plain } from './markdown.ts';

/** `asked` is the thread's request, moved to the day that the message names. Null leaves the message to the reader. */
type Answer = (conversation: Conversation, asked: Understood, reading: Reading) => ChatReply | null;

const showing = (stylist: Stylist, understood: Understood, pieceIds: string[], opening: string): ChatReply => {
  const look = describeLook(stylist, briefFor(stylist, understood), pieceIds);
  return { text: paragraphs(opening, plain(look.notes.join(' '))), look, understood };
};

const again = (stylist: Stylist, offer: Conversation['current'] | undefined): ChatReply | null =>
  offer ? showing(stylist, offer.understood, offer.look.pieceIds, 'Here it is again.') : null;

export const errandAnswers: Record<Errand, Answer> = {
  keep: ({ stylist, current, today }, asked) =>
    current &&
    showing(
      stylist,
      asked,
      current.look.pieceIds,
      `Tap **Save** to keep it, or **Plan** to wear it on ${nameDay(asked.date, today)}.`,
    ),
  first: ({ stylist, current, offers }) =>
    again(
      stylist,
      offers.findLast(({ understood }) => understood.occasion === current?.understood.occasion),
    ),
  previous: ({ stylist, offers }) => again(stylist, offers[1] ?? offers[0]),
  ban: ({ current }) =>
    current && { ...current, text: 'Tap **Ban a pair** and choose the two, and I’ll never put them together again.' },
  check: ({ stylist, current }) => {
    if (!current) return { text: 'Outfit check scores a saved outfit or a photo.', link: 'check' };
    const pieces = stylist.garments(current.look.pieceIds).map(({ piece }) => piece);
    const { score, verdict, strengths, notes } = checkOutfit(stylist, pieces, briefFor(stylist, current.understood));
    const heading = `**${score.toFixed(1)} out of 10.** ${plain(verdict)}`;
    return { text: paragraphs(heading, bullets([...strengths.slice(0, 2), ...notes].map(plain))), link: 'check' };
  },
  planned: ({ stylist, today }, asked, { occasion }) => {
    const plan = stylist.calendar.find(
      ({ entry, usedIds }) =>
        entry.date === asked.date && usedIds.length > 0 && (occasion ?? entry.occasion) === entry.occasion,
    );
    if (!plan) return null;
    const understood = { ...asked, occasion: plan.entry.occasion, include: [], exclude: [] };
    return showing(stylist, understood, plan.usedIds, `Your calendar has this for ${nameDay(asked.date, today)}.`);
  },
  week: () => ({ text: 'Style my week plans seven days together, each for its own forecast.', link: 'week' }),
  trip: () => ({ text: 'Add the trip and its events, and I’ll style it and write the packing list.', link: 'trip' }),
  resting: (conversation, _asked, { occasion, include }) =>
    occasion || include.length > 0 ? null : answerCloset(conversation, 'least_worn', []),
  versatile: ({ stylist }) => {
    const counts = new Map(analyzeCloset(stylist).versatile.map(({ pieceId, looks }) => [pieceId, looks]));
    if (counts.size === 0) return null;
    return listing('These go into the most looks:', stylist.garments([...counts.keys()]), ({ id }) =>
      countOf(counts.get(id) ?? 0, 'look'),
    );
  },
  gap: ({ stylist }) => {
    const { gap } = analyzeCloset(stylist);
    return (
      gap && {
        text: `The piece that would add most: **${plain(gap.name)}**, for about ${countOf(gap.looks, 'new look')}.`,
        link: 'shop',
      }
    );
  },
  shop: () => ({ text: 'Shopping finds a full outfit, or finishing pieces, within your budget.', link: 'shop' }),
};

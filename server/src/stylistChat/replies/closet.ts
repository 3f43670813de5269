import { compact, countBy, orderBy, uniq, upperFirst } from 'es-toolkit';
import type { ChatReply, Wish } from '@pleat/core/api/stylistChat';
import { idsOf, type Garment } from '@pleat/core/stylist/garment';
import { missingCategories } from '@pleat/core/stylist/missing';
import { isWearable } from '@pleat/core/stylist/rules';
import { listOf, mention } from '@pleat/core/stylist/say';
import { countsAsWear } from '@pleat/core/wear/marks';
import type { Conversation } from '../conversation.ts';
import { meantBy } from '../matching.ts';
import type { ClosetTopic } from '../reader/reading.ts';
import { nameDay } from './days.ts';
import { countOf, listing, longestList, wearsOf } from './listing.ts';
import { bullets, paragraphs, plain } from './markdown.ts';
import { answerCostPerWear, answerPrice } from './money.ts';

/** `among` are the pieces asked about, and `scope` names them: ` matching “boots”`, or nothing for the whole closet. */
type Question = { among: Garment[]; scope: string; conversation: Conversation };

const laundryLabels = { clean: 'clean', dirty: 'dirty', in_wash: 'in the wash' };
const laundryOf = ({ piece }: Garment): string => laundryLabels[piece.laundry ?? 'clean'];
const labelOf = (garment: Garment): string =>
  compact([garment.piece.brand, garment.piece.size && `size ${garment.piece.size}`, laundryOf(garment)]).join(', ');
const timesWorn = ({ piece }: Garment): number => piece.wearCount ?? 0;
const lastWorn = ({ piece }: Garment): string => piece.lastWornOn ?? '';

const historyOf = (garment: Garment, { today }: Conversation): string =>
  garment.piece.lastWornOn
    ? `${wearsOf(garment)}, last on ${nameDay(garment.piece.lastWornOn, today)}`
    : wearsOf(garment);

const recentDays = ({ stylist, today }: Conversation): ChatReply => {
  const worn = stylist.calendar.filter(({ entry }) => countsAsWear(entry.status));
  const days = orderBy(worn, [({ entry }) => entry.date], ['desc']).slice(0, 7);
  if (days.length === 0)
    return { text: 'Nothing is marked as worn yet. Mark a day in the calendar and I’ll keep count.' };
  const lines = days.map(
    ({ entry, usedIds }) =>
      `**${nameDay(entry.date, today)}**: ${plain(listOf(stylist.garments(usedIds).map(mention)))}`,
  );
  return {
    text: paragraphs('What you wore last:', bullets(lines)),
    pieceIds: idsOf(stylist.garments(days[0]?.usedIds ?? [])),
  };
};

const answers: Record<ClosetTopic, (question: Question) => ChatReply> = {
  owned: ({ among, scope }) => {
    if (scope) return listing(`You have **${countOf(among.length, 'piece')}**${scope}.`, among, labelOf);
    const counts = Object.entries(countBy(among, ({ category }) => category));
    const lines = counts.map(([category, count]) => `${upperFirst(category)}: ${count}`);
    return { text: paragraphs(`You have **${countOf(among.length, 'piece')}**.`, bullets(lines.sort())) };
  },
  dirty: ({ among, scope }) => {
    const unclean = among.filter(({ piece }) => !isWearable(piece));
    if (unclean.length === 0) return { text: `Nothing is in the laundry${scope}.` };
    return listing(`**${countOf(unclean.length, 'piece')}** in the laundry${scope}:`, unclean, laundryOf);
  },
  clean: ({ among, scope }) => {
    const clean = among.filter(({ piece }) => isWearable(piece));
    return listing(`**${clean.length} of ${among.length}** clean${scope}:`, uniq([...clean, ...among]), laundryOf);
  },
  most_worn: ({ among, scope }) => {
    const worn = orderBy(among.filter(timesWorn), [timesWorn], ['desc']).slice(0, longestList);
    return worn.length > 0
      ? listing(`Most worn of all time${scope}:`, worn, wearsOf)
      : { text: `No wears are marked yet${scope}.` };
  },
  least_worn: ({ among, scope, conversation }) => {
    const resting = orderBy(among, [timesWorn, lastWorn], ['asc', 'asc']).slice(0, longestList);
    return listing(`Least worn${scope}:`, resting, (garment) => historyOf(garment, conversation));
  },
  never_worn: ({ among, scope }) => {
    const unworn = among.filter((garment) => timesWorn(garment) === 0);
    if (unworn.length === 0) return { text: `You have worn every piece${scope} at least once.` };
    return {
      ...listing(`**${countOf(unworn.length, 'piece')}** never worn${scope}:`, unworn),
      suggestions: unworn.slice(0, 2).map((garment) => `Style my ${mention(garment)}`),
    };
  },
  last_worn: ({ among, scope, conversation }) =>
    scope
      ? listing(`Your pieces${scope}:`, orderBy(among, [lastWorn], ['desc']), (garment) =>
          historyOf(garment, conversation),
        )
      : recentDays(conversation),
  cost_per_wear: ({ among, scope }) => answerCostPerWear(among, scope),
  price: ({ among, scope }) => answerPrice(among, scope),
  colors: ({ among, scope }) => {
    const counts = Object.entries(
      countBy(
        among.flatMap(({ colors }) => colors),
        (color) => color,
      ),
    );
    const lines = orderBy(counts, [([, count]) => count], ['desc']).map(
      ([color, count]) => `**${upperFirst(color)}**: ${countOf(count, 'piece')}`,
    );
    if (lines.length === 0) return { text: `No colours are set${scope}.` };
    return { text: paragraphs(`Your main colours${scope}:`, bullets(lines.slice(0, longestList))) };
  },
  newest: ({ among, scope }) =>
    listing(`Added last${scope}:`, orderBy(among, [({ piece }) => piece.createdAt], ['desc']).slice(0, longestList)),
};

export const answerCloset = (conversation: Conversation, topic: ClosetTopic, subjects: Wish[]): ChatReply => {
  const { closet } = conversation.stylist;
  if (closet.length === 0) return { text: 'Your closet is empty so far.', lack: missingCategories([]) ?? undefined };
  if (subjects.length === 0) return answers[topic]({ among: closet, scope: '', conversation });
  const among = uniq(subjects.flatMap((subject) => meantBy(closet, subject)));
  const named = plain(listOf(subjects.map(({ words }) => `“${words}”`)));
  if (among.length === 0) return { text: `I couldn’t find ${named} in your closet.` };
  return answers[topic]({ among, scope: ` matching ${named}`, conversation });
};

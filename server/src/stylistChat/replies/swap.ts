import { compact, difference, intersection, isSubset, uniq } from 'es-toolkit';
import type { Look } from '@pleat/core/api/stylist';
import type { ChatReply, Understood, Wish } from '@pleat/core/api/stylistChat';
import { lookKey } from '@pleat/core/closet/outfitPieces';
import { poolFor } from '@pleat/core/stylist/brief';
import { describeLook } from '@pleat/core/stylist/explain';
import { idsOf, ofCategory, type Garment } from '@pleat/core/stylist/garment';
import { suggestLooks } from '@pleat/core/stylist/looks';
import { pairsOf } from '@pleat/core/stylist/pairMap';
import { isComplete, isWearable } from '@pleat/core/stylist/rules';
import { listOf, mention } from '@pleat/core/stylist/say';
import { createScorer } from '@pleat/core/stylist/scorer';
import type { Stylist } from '@pleat/core/stylist/stylist';
import { rankSwaps } from '@pleat/core/stylist/swaps';
import type { Brief } from '@pleat/core/stylist/wardrobe';
import type { Conversation } from '../conversation.ts';
import { briefFor, candidatesFor, meantBy } from '../matching.ts';
import type { Reading } from '../reader/reading.ts';
import { plain } from './markdown.ts';
import type { Proposal } from './proposal.ts';

const names = (garments: Garment[]): string => listOf(garments.map(mention));

/** On the body, a blazer is a jacket too. */
const wornAs = (worn: Garment[], wish: Wish): Garment[] => [
  ...meantBy(worn, wish),
  ...(wish.subcategory === 'jacket' ? meantBy(worn, { ...wish, subcategory: 'blazer' }) : []),
];

/** The worn pieces that a swap could mean. People call a jacket a coat, so the category is near enough. */
const whichLeave = ({ allows }: Stylist, worn: Garment[], swap: Wish | null, arriving: Garment[]): Garment[] => {
  const named = swap ? wornAs(worn, swap) : [];
  const near =
    named.length === 0 && swap?.category && swap.category !== 'accessory' ? ofCategory(worn, swap.category) : named;
  if (arriving.length === 0) return near;
  const inTheWay = worn.filter((garment) => arriving.every((next) => !allows(garment, next)));
  return [...intersection(near, inTheWay), ...near, ...inTheWay].slice(0, 1);
};

/** One for one. It prefers a piece worn in the same spot, and never goes back to a look while there are new ones. */
const exchange = (
  { stylist, offers }: Conversation,
  brief: Brief,
  worn: Garment[],
  leaving: Garment,
): Look | undefined => {
  const seen = new Set(offers.map(({ look }) => lookKey(look.pieceIds)));
  const swaps = rankSwaps(stylist, brief, idsOf(worn), leaving.id, 12 + offers.length);
  const alike = swaps.filter(({ pieceId }) => stylist.garments([pieceId])[0]?.spot === leaving.spot);
  const looks = (alike.length > 0 ? alike : swaps).map(({ look }) => look);
  return looks.find(({ pieceIds }) => !seen.has(lookKey(pieceIds))) ?? looks[0];
};

/** For what one exchange cannot do: jeans for a dress, a piece added, or a kept piece that has since been worn. */
const rebuild = (stylist: Stylist, brief: Brief, kept: Garment[], arriving: Garment[]): Look | undefined => {
  const staying = kept.filter(
    (garment) => arriving.length === 0 || arriving.some((next) => stylist.allows(garment, next)),
  );
  const extras = stylist.wearable.filter(({ category }) => ['outerwear', 'bag', 'accessory'].includes(category));
  const oneOf = [idsOf(arriving), ...staying.map(({ id }) => [id])].filter((ids) => ids.length > 0);
  const excludedIds = [...(brief.excludedIds ?? []), ...idsOf(difference(extras, [...staying, ...arriving]))];
  return suggestLooks(stylist, { ...brief, oneOf, excludedIds }, 1)[0];
};

/** Since a look was made, a piece may have been worn, a pair banned or the weather restated. */
const stillStands = (stylist: Stylist, brief: Brief, kept: Garment[]): boolean =>
  isSubset(poolFor(createScorer(stylist, brief)), kept) && pairsOf(kept).every(([a, b]) => stylist.allows(a, b));

const askWhich = (choices: Garment[]): ChatReply => ({
  text: 'Which piece should I swap?',
  suggestions: uniq(choices.map((garment) => `Swap the ${mention(garment)}`)),
});

/** The current look with one piece changed, while the rest stays. */
const swapOne = (
  conversation: Conversation,
  asked: Understood,
  { swap, include: [wish] }: Reading,
  pieceId?: string,
): Proposal | ChatReply => {
  const { stylist, current } = conversation;
  const worn = stylist.garments(current?.look.pieceIds ?? []);
  const arriving = wish ? difference(candidatesFor(stylist, wish), worn).filter(({ piece }) => isWearable(piece)) : [];
  if (wish && arriving.length === 0) {
    return {
      text: plain(`I couldn’t find “${wish.words}” among your other clean pieces, so the look stays as it is.`),
    };
  }

  const choices = pieceId ? stylist.garments([pieceId]) : whichLeave(stylist, worn, swap, arriving);
  const [leaving] = choices;
  if (choices.length > 1 || (!leaving && !wish)) return askWhich(leaving ? choices : worn);

  const kept = worn.filter((garment) => garment !== leaving);
  const { excludedIds = [], ...setting } = briefFor(stylist, asked);
  const brief = { ...setting, oneOf: wish ? [idsOf(arriving)] : [], excludedIds: [...excludedIds, ...idsOf(choices)] };
  const restStands = worn.length === current?.look.pieceIds.length && stillStands(stylist, brief, kept);
  const exchanged = leaving && restStands ? exchange(conversation, brief, worn, leaving) : undefined;
  const look = exchanged ?? (wish || !restStands ? rebuild(stylist, brief, kept, arriving) : undefined);

  const now = stylist.garments(look?.pieceIds ?? []);
  const [added, removed] = [difference(now, worn), difference(worn, now)];
  if (!look || added.length === 0) {
    const lack = leaving
      ? `Nothing else that is clean can take the place of your ${mention(leaving)}.`
      : look?.notes[0];
    return { text: plain(lack ?? 'That doesn’t fit into this look.'), suggestions: ['Another look'] };
  }
  return {
    look,
    understood: {
      ...asked,
      include: asked.include.filter((wanted) => wanted !== wish && meantBy(now, wanted).length > 0),
    },
    opening:
      removed.length > 0 ? `Swapped your ${names(removed)} for your ${names(added)}.` : `Added your ${names(added)}.`,
    remarks: [],
  };
};

/** Each swap that a message asks for, made on the result of the one before. */
export const proposeSwap = (
  conversation: Conversation,
  asked: Understood,
  reading: Reading,
  pieceId?: string,
): Proposal | ChatReply =>
  (reading.alsoSwap ?? []).reduce(
    (made, swap) => {
      if (!('opening' in made)) return made;
      const next = swapOne({ ...conversation, current: made }, made.understood, { ...reading, swap, include: [] });
      return 'opening' in next
        ? { ...next, opening: `${made.opening} ${next.opening}` }
        : { ...made, remarks: [...made.remarks, `I couldn’t swap the ${swap.words}.`] };
    },
    swapOne(conversation, asked, reading, pieceId),
  );

/** The current look without some pieces, or null if that is not asked for or would leave no look. */
export const proposeRemoval = (
  { stylist, current }: Conversation,
  asked: Understood,
  reading: Reading,
): Proposal | null => {
  const worn = stylist.garments(reading.takesOff && current ? current.look.pieceIds : []);
  const leaving = uniq(compact([reading.swap, ...reading.exclude]).flatMap((wish) => wornAs(worn, wish)));
  const kept = difference(worn, leaving);
  if (leaving.length === 0 || !isComplete(kept)) return null;
  const brief = briefFor(stylist, asked);
  if (!stillStands(stylist, brief, kept)) return null;
  return {
    look: describeLook(stylist, brief, idsOf(kept)),
    understood: { ...asked, include: asked.include.filter((wanted) => meantBy(kept, wanted).length > 0) },
    opening: `Took off your ${names(leaving)}.`,
    remarks: [],
  };
};

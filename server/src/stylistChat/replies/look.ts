import { isEqual, maxBy, meanBy, sumBy } from 'es-toolkit';
import type { Look } from '@pleat/core/api/stylist';
import type { ChatReply, Understood } from '@pleat/core/api/stylistChat';
import { idsOf, isFinishing, type Garment } from '@pleat/core/stylist/garment';
import { suggestLooks } from '@pleat/core/stylist/looks';
import { isWearable } from '@pleat/core/stylist/rules';
import { say } from '@pleat/core/stylist/say';
import type { Stylist } from '@pleat/core/stylist/stylist';
import type { Brief } from '@pleat/core/stylist/wardrobe';
import { isDirtiedByWear } from '@pleat/core/wear/pieceWear';
import type { Conversation } from '../conversation.ts';
import { briefFor, meantBy } from '../matching.ts';
import type { Nudge, Reading } from '../reader/reading.ts';
import type { Proposal } from './proposal.ts';

const formalityOf = (clothes: Garment[]): number => meanBy(clothes, ({ formality }) => formality);
const warmthOf = (clothes: Garment[]): number => sumBy(clothes, ({ warmth }) => warmth);
const colourOf = (clothes: Garment[]): number =>
  sumBy(clothes, ({ accent, pattern }) => (accent ? 2 : 0) + (pattern ? 1 : 0));

const directions: Record<Nudge, { label: string; style?: string; measure: (clothes: Garment[]) => number }> = {
  dressier: { label: 'dressier', style: 'smarter', measure: formalityOf },
  plainer: { label: 'more casual', style: 'casual', measure: (clothes) => -formalityOf(clothes) },
  warmer: { label: 'warmer', measure: warmthOf },
  lighter: { label: 'lighter', measure: (clothes) => -warmthOf(clothes) },
  bolder: { label: 'bolder', style: 'bolder', measure: colourOf },
  quieter: { label: 'quieter', style: 'muted', measure: (clothes) => -colourOf(clothes) },
};

/** The best of several good looks that goes further that way than the one it starts from. */
const nudged = (stylist: Stylist, brief: Brief, nudge: Nudge, from?: Look): Look | undefined => {
  const { style, measure } = directions[nudge];
  const reach = ({ pieceIds }: Look): number =>
    measure(stylist.garments(pieceIds).filter((worn) => !isFinishing(worn)));
  const looks = suggestLooks(stylist, { ...brief, style }, 8);
  return from ? looks.find((look) => reach(look) > reach(from)) : maxBy(looks, reach);
};

export const proposeLook = (
  conversation: Conversation,
  understood: Understood,
  reading: Reading,
): Proposal | ChatReply => {
  const { stylist, current, offers } = conversation;
  const { goal, nudge } = reading;
  const worn = stylist.garments(current?.look.pieceIds ?? []);
  const brief = {
    ...briefFor(stylist, understood),
    pinnedIds: idsOf(reading.keep.flatMap((wish) => meantBy(worn, wish))),
  };
  const purpose = brief.occasion === 'casual' ? 'for every day' : `for ${say(`occasion.${brief.occasion}`)}`;

  // A new detail asks for the best look that has it. Asking the same again asks for a different one.
  const addsDetail = goal === 'outfit' && !isEqual(understood, current?.understood);
  const from = understood.occasion === current?.understood.occasion ? current.look : undefined;
  const forAnotherDay = from && understood.date !== current?.understood.date;
  const avoided = addsDetail && !forAnotherDay ? [] : offers.map(({ look }) => look.pieceIds);
  // "No heels" is no reason to change the dress.
  const onlyRefuses = addsDetail && isEqual({ ...understood, exclude: [] }, { ...current?.understood, exclude: [] });
  const clothes = worn.filter(({ category }) => isDirtiedByWear(category));
  const stays = onlyRefuses && clothes.every(({ id, piece }) => isWearable(piece) && !brief.excludedIds?.includes(id));
  const oneOf = [...(brief.oneOf ?? []), ...(stays ? clothes.map(({ id }) => [id]) : [])];
  const look = nudge
    ? nudged(stylist, brief, nudge, from)
    : suggestLooks(stylist, { ...brief, oneOf, shown: avoided }, 1)[0];
  if (!look && nudge && from) {
    const text = `Nothing ${directions[nudge].label} among your clean pieces is right ${purpose} in this weather.`;
    return { text, suggestions: ['Another look'] };
  }
  if (!look) return { text: say('missing.ruledOut'), understood };

  const which = goal === 'another' && current ? 'another look' : 'a look';
  return {
    look,
    understood,
    opening: `Here’s ${nudge ? `something ${directions[nudge].label}` : which} ${purpose}.`,
    remarks: (understood.occasion ?? current) ? [] : ['Is it for something in particular?'],
  };
};

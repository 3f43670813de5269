import { isEqual, maxBy, meanBy, sumBy } from 'es-toolkit';
import type { Look } from '@pleat/core/api/stylist';
import type { ChatReply, Understood } from '@pleat/core/api/stylistChat';
import { isFinishing, type Garment } from '@pleat/core/stylist/garment';
import { suggestLooks } from '@pleat/core/stylist/looks';
import { say } from '@pleat/core/stylist/say';
import type { Stylist } from '@pleat/core/stylist/stylist';
import type { Brief } from '@pleat/core/stylist/wardrobe';
import type { Conversation } from '../conversation.ts';
import { briefFor } from '../matching.ts';
import type { Nudge, Reading } from '../reader/reading.ts';
import type { Proposal } from './proposal.ts';

const formalityOf = (clothes: Garment[]): number => meanBy(clothes, ({ formality }) => formality);
const warmthOf = (clothes: Garment[]): number => sumBy(clothes, ({ warmth }) => warmth);

const directions: Record<Nudge, { label: string; style?: string; measure: (clothes: Garment[]) => number }> = {
  dressier: { label: 'dressier', style: 'smarter', measure: formalityOf },
  plainer: { label: 'more casual', style: 'casual', measure: (clothes) => -formalityOf(clothes) },
  warmer: { label: 'warmer', measure: warmthOf },
  lighter: { label: 'lighter', measure: (clothes) => -warmthOf(clothes) },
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
  const { stylist, current, shown } = conversation;
  const { goal, nudge } = reading;
  const brief = briefFor(stylist, understood);
  const purpose = brief.occasion === 'casual' ? 'for every day' : `for ${say(`occasion.${brief.occasion}`)}`;

  // A new detail asks for the best look that has it. Asking the same again asks for a different one.
  const addsDetail = goal === 'outfit' && !isEqual(understood, current?.understood);
  const from = understood.occasion === current?.understood.occasion ? current.look : undefined;
  const forAnotherDay = from && understood.date !== current?.understood.date;
  const avoided = addsDetail && !forAnotherDay ? [] : shown;
  const look = nudge ? nudged(stylist, brief, nudge, from) : suggestLooks(stylist, { ...brief, shown: avoided }, 1)[0];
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

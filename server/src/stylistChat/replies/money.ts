import { groupBy, upperFirst } from 'es-toolkit';
import type { ChatReply } from '@pleat/core/api/stylistChat';
import { costPerWear } from '@pleat/core/money/costPerWear';
import { formatMoney } from '@pleat/core/money/format';
import { totalOf } from '@pleat/core/money/total';
import type { Garment } from '@pleat/core/stylist/garment';
import { listOf } from '@pleat/core/stylist/say';
import { countOf, listing, wearsOf } from './listing.ts';
import { paragraphs } from './markdown.ts';

type Priced = Garment & { amount: string; currency: string };

const ends = 3;

const money = (amount: string, currency: string): string => formatMoney(amount, currency, 'en');

/** The pieces that have such an amount, highest first, in one list for each currency. */
const rankBy = (garments: Garment[], amountOf: typeof costPerWear): [string, Priced[]][] => {
  const priced = garments.flatMap((garment) => {
    const { price = null, currency, wearCount = 0 } = garment.piece;
    const amount = currency && amountOf({ price, currency, wearCount });
    return amount ? [{ ...garment, amount, currency }] : [];
  });
  priced.sort((a, b) => Number(b.amount) - Number(a.amount));
  return Object.entries(groupBy(priced, ({ currency }) => currency));
};

const bothEnds = (ranked: Priced[], what: string, factOf: (piece: Priced) => string): ChatReply[] =>
  ranked.length <= 2 * ends
    ? [listing(`${upperFirst(what)}:`, ranked, factOf)]
    : [
        listing(`Highest ${what}:`, ranked.slice(0, ends), factOf),
        listing(`Lowest ${what}:`, ranked.slice(-ends).reverse(), factOf),
      ];

const together = (heading: string, parts: ChatReply[], scope: string): ChatReply =>
  parts.length === 0
    ? { text: `No piece${scope} has a price yet. Add one on a piece’s page and ask me again.` }
    : {
        text: paragraphs(heading, ...parts.map(({ text }) => text)),
        pieceIds: parts.flatMap(({ pieceIds = [] }) => pieceIds),
      };

export const answerCostPerWear = (garments: Garment[], scope: string): ChatReply => {
  const factOf = (piece: Priced): string => `${money(piece.amount, piece.currency)} (${wearsOf(piece)})`;
  const parts = rankBy(garments, costPerWear).flatMap(([, ranked]) => bothEnds(ranked, 'cost per wear', factOf));
  return together('', parts, scope);
};

export const answerPrice = (garments: Garment[], scope: string): ChatReply => {
  const lists = rankBy(garments, ({ price }) => price);
  const totals = lists.map(([currency, ranked]) => {
    const total = totalOf(ranked.map(({ amount }) => amount));
    return `**${money(total, currency)}** for ${countOf(ranked.length, 'piece')}`;
  });
  const parts = lists.flatMap(([currency, ranked]) =>
    bothEnds(ranked, 'price', ({ amount }) => money(amount, currency)),
  );
  return together(`You paid ${listOf(totals)}${scope}.`, parts, scope);
};

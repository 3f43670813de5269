import { findPhrases, wordsOf } from '@pleat/core/vocabulary/wording';
import { phraseTable } from './phraseTable.ts';

/** Things that members ask for in set words, and that a new look would be the wrong answer to. */
export type Errand =
  | 'keep'
  | 'first'
  | 'previous'
  | 'ban'
  | 'check'
  | 'planned'
  | 'week'
  | 'trip'
  | 'resting'
  | 'versatile'
  | 'gap'
  | 'shop';

const errands = new Map(
  phraseTable<Errand>({
    keep: 'save it, save this, save that, plan it, plan this look, plan this for, plan that, to my calendar, in my calendar',
    first: 'back to the first, first one was better, prefer the first, preferred the first, liked the first',
    previous: 'undo, back to the last, back to the previous, the one before, last one was better, change it back',
    ban: 'never put, never pair, never combine, stop pairing, ban a pair, ban this pair, ban that pair',
    check: 'rate my, rate this, rate it, score this, score it, check my outfit, out of ten, out of 10',
    planned: 'what am i wearing, what did i plan, what have i planned, what is planned, whats planned',
    week: 'style my week, plan my week, the whole week, outfits for the week, looks for the week, week of outfits',
    trip: 'pack for, what to pack, should i pack, packing list, style my trip',
    resting: 'worn in ages, worn in a while, worn in forever, worn for ages',
    versatile: 'most versatile, goes with everything, goes with the most',
    gap: 'should i buy, what to buy, missing from my, gap in my, gaps in my',
    shop: 'buy me, buy an outfit, buy a new outfit, shop for an outfit, my budget, a budget of, where can i buy',
  }),
);

/** In a longer message, these words are more often an aside. */
const mostWords = 12;

export const findErrand = (text: string): Errand | undefined => {
  const words = wordsOf(text);
  return words.length <= mostWords ? findPhrases(words, errands)[0]?.value : undefined;
};

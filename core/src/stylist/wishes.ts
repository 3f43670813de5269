import { cuePhrases } from '../vocabulary/marks.ts';
import { stylePhrases } from '../vocabulary/styles.ts';
import type { StyleTag } from '../vocabulary/terms.ts';
import { clothingPhrases, findPhrases, wordsOf, type Found } from '../vocabulary/wording.ts';
import type { Garment } from './garment.ts';
import { answersTo } from './query.ts';

type Aim = 'smarter' | 'easier' | 'bolder' | 'quieter' | 'variety';
type Test = (garment: Garment) => boolean;
type Leaning = { applies: Test; points: number };

/** What fit notes, goals or a typed style ask for. */
export type Wishes = { styles: StyleTag[]; aims: Aim[]; leanings: Leaning[] };

const phrasesFor = <T>(value: T, phrases: string[]): [string, T][] => phrases.map((phrase) => [phrase, value]);

const aimPhrases = new Map<string, Aim>([
  ...phrasesFor<Aim>('smarter', [
    'smart',
    'smarter',
    'professional',
    'polished',
    'sharp',
    'sharper',
    'dressy',
    'dressier',
    'dress up',
    'formal',
    'put together',
    'grown up',
    'business',
  ]),
  ...phrasesFor<Aim>('easier', ['casual', 'casually', 'dress down', 'informal']),
  ...phrasesFor<Aim>('bolder', [
    'colour',
    'color',
    'colourful',
    'colorful',
    'more colours',
    'more colors',
    'bold',
    'bolder',
    'bright',
    'brighter',
    'stand out',
    'playful',
  ]),
  ...phrasesFor<Aim>('quieter', ['muted', 'subtle', 'quiet', 'blend in']),
  ...phrasesFor<Aim>('variety', [
    'variety',
    'rotate',
    'repeat',
    'repeating',
    'the same',
    'i own',
    'already own',
    'already have',
    'my closet',
    'my wardrobe',
    'whole closet',
    'whole wardrobe',
    'unworn',
    'neglected',
    'buy less',
    'shop less',
  ]),
]);

// "Stop repeating" and "more variety" ask for the same thing.
const opposites: Record<Aim, Aim> = {
  smarter: 'easier',
  easier: 'smarter',
  bolder: 'quieter',
  quieter: 'bolder',
  variety: 'variety',
};

const isRefusal = new Map([
  ...phrasesFor(true, [
    'no',
    'not',
    'never',
    'nothing',
    'avoid',
    'hate',
    'dislike',
    'without',
    'less',
    'fewer',
    'stop',
    'dont',
    'cant',
    'cannot',
    'wont',
    'dont like',
    'not like',
    'dont want',
    'not want',
    'dont love',
    'no more',
    'allergic',
    'hurt',
    'hurts',
    'itch',
    'itches',
    'itchy',
    'uncomfortable',
  ]),
  ...phrasesFor(false, ['like', 'love', 'prefer', 'want', 'more', 'only', 'always', 'enjoy']),
]);

/** Words side by side describe one thing, so "no skinny jeans" says nothing against other jeans. */
const thingsIn = (words: string[]): Found<Test[]>[] => {
  const parts = [
    ...findPhrases(words, cuePhrases).map((found) => ({
      ...found,
      isNoun: false,
      test: ({ marks }: Garment) => marks.includes(found.value),
    })),
    ...findPhrases(words, clothingPhrases).map((found) => ({
      ...found,
      isNoun: !!found.value.category,
      test: (garment: Garment) => answersTo(garment, found.value),
    })),
  ].sort((a, b) => b.end - a.end || Number(b.isNoun) - Number(a.isNoun));

  const things: (Found<Test[]> & { isNoun: boolean })[] = [];
  for (const { start, end, isNoun, test } of parts) {
    const next = things.at(-1);
    if (next?.isNoun && !isNoun && end >= next.start) {
      next.start = Math.min(start, next.start);
      next.value.push(test);
    } else things.push({ start, end, isNoun, value: [test] });
  }
  return things;
};

const readSentence = (sentence: string): Wishes => {
  const words = wordsOf(sentence);
  const stances = findPhrases(words, isRefusal);
  // The nearest stance before a word governs it; failing that, one after it does: "heels hurt".
  const isRefused = ({ start }: Found<unknown>): boolean =>
    stances.findLast((stance) => stance.start < start)?.value ??
    stances.some((stance) => stance.value && /^(hurt|itch|uncomf|dont$)/.test(words[stance.start] ?? ''));
  return {
    styles: findPhrases(words, stylePhrases).flatMap((found) => (isRefused(found) ? [] : found.value)),
    aims: findPhrases(words, aimPhrases).map((found) => (isRefused(found) ? opposites[found.value] : found.value)),
    leanings: thingsIn(words).map((thing) => ({
      applies: (garment) => thing.value.every((test) => test(garment)),
      points: isRefused(thing) ? -2.5 : 1,
    })),
  };
};

export const readWishes = (text: string): Wishes => {
  const sentences = text.split(/[.;!?\n]|\bbut\b/i).map(readSentence);
  return {
    styles: sentences.flatMap(({ styles }) => styles),
    aims: sentences.flatMap(({ aims }) => aims),
    leanings: sentences.flatMap(({ leanings }) => leanings),
  };
};

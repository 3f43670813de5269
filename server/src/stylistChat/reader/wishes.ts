import type { Wish } from '@pleat/core/api/stylistChat';
import { isEqual, omit, uniqWith } from 'es-toolkit';
import type { Mention } from './mentions.ts';
import { covers, phrasesIn, textOf, type Word } from './message.ts';
import { phraseSet, phraseTable } from './phraseTable.ts';
import type { Reading } from './reading.ts';

export type Wishes = Pick<Reading, 'include' | 'exclude' | 'swap' | 'alsoSwap'>;

export const isName = (wish: Wish): boolean => !(wish.category ?? wish.color ?? wish.pattern ?? wish.material);

export const sameWish = (a: Wish, b: Wish): boolean =>
  isName(a) ? a.words === b.words : isEqual(omit(a, ['words']), omit(b, ['words']));

const wishesOf = (mentions: Mention[]): Wish[] =>
  uniqWith(
    mentions.map(({ value }) => value),
    sameWish,
  );

/** "Boots" and "a red top" say what to bring in; "shoes" only says where. */
const isSpecific = (wish: Wish): boolean =>
  isName(wish) || Boolean(wish.subcategory ?? wish.color ?? wish.pattern ?? wish.material);

/** Every look has shoes, so "what shoes go with this skirt" asks only for the skirt. */
export const goesWithoutSaying = (wish: Wish): boolean =>
  !isSpecific(wish) && ['top', 'bottom', 'shoes'].includes(wish.category ?? '');

/** What is wanted in a whole look, and what is not. Something both named and refused is refused. */
export const lookWishes = (mentions: Mention[], refused: Set<Mention>): Wishes => {
  const exclude = wishesOf([...refused]);
  const include = wishesOf(mentions).filter((wish) => !exclude.some((other) => sameWish(wish, other)));
  return { include, exclude, swap: null };
};

type Role = 'leaves' | 'arrives' | 'stays';

const leadIns = new Map(
  phraseTable<Role | 'links' | 'points'>({
    leaves: `swap, switch, change, replace, trade, exchange, other, another, different, diff, alternative, alternative to,
      alternatives to, else for, option for, options for, replacement for, sure about, better, new, too cold for,
      too hot for, too warm for, walk in, any, rather than, rather not`,
    arrives: `swap in, sub in, put in, switch to, change to, swap to, change into, try, use, prefer, rather, how about,
      what about, make it, add, give me, but with, but in`,
    stays: 'keep, keeping, same, love, like the, leave, match, matches, go with, goes with, under, over',
    links: 'for, to, with, into, by',
    points: 'the, that, those, these, this',
  }),
);
const praise = /^(is|are|can) (fine|good|great|ok|okay|perfect|nice|stay)|^stays?\b/;

const roleOf = (words: Word[], mention: Mention, previous: Mention | undefined, refused: boolean): Role => {
  const clause = words[mention.start]?.clause;
  const lead = words.slice(previous?.end ?? 0, mention.start).filter((word) => word.clause === clause);
  const said = phrasesIn(lead, leadIns).map(({ value }) => value);
  const verb = said.findLast((role) => role !== 'points' && (role !== 'links' || previous));
  const after = textOf(words, { start: mention.end, end: mention.end + 2 });
  if (refused) return verb === 'links' || (previous && verb === 'arrives') ? 'arrives' : 'leaves';
  if (praise.test(after)) return 'stays';
  if (verb !== 'leaves' && (after.startsWith('instead') || after === 'rather than')) return 'arrives';
  if (verb === 'leaves' || verb === 'stays') return verb;
  return !verb && said.includes('points') ? 'leaves' : 'arrives';
};

/** Which piece leaves the look, and what should take its place. */
export const swapWishes = (words: Word[], mentions: Mention[], refused: Set<Mention>): Wishes => {
  const roles = mentions.map((mention, at) => roleOf(words, mention, mentions[at - 1], refused.has(mention)));
  const [leaving, ...alsoLeaving] = wishesOf(mentions.filter((_, at) => roles[at] === 'leaves'));
  const arriving = wishesOf(mentions.filter((_, at) => roles[at] === 'arrives'));
  const category = leaving?.category ?? arriving.find((wish) => wish.category)?.category;
  // "Brown ones" are still boots.
  const kind = leaving?.subcategory && { subcategory: leaving.subcategory };
  const include = arriving
    .filter((wish) => isSpecific(wish) || wish.category !== category || wish.category === 'dress')
    .map((wish) => (isName(wish) || wish.category ? wish : { ...kind, category, ...wish }));
  const changesKind =
    leaving?.subcategory && include.some((wish) => wish.subcategory && wish.subcategory !== leaving.subcategory);
  return {
    include,
    exclude: changesKind ? [leaving, ...alsoLeaving] : alsoLeaving.filter(isSpecific),
    alsoSwap: changesKind ? [] : alsoLeaving.filter((wish) => !isSpecific(wish)),
    swap: leaving ?? (category && !words.some(({ text }) => text === 'add') ? { category, words: category } : null),
  };
};

const keepers = phraseSet('keep, keeping, same');
const beforeKept = phraseSet('the, that, those, these, this, my, and');

/** The pieces that are to stay: "keep the shoes and the bag". */
export const keptWishes = (words: Word[], mentions: Mention[]): Wish[] =>
  wishesOf(
    mentions.filter((mention) => {
      const lead = words
        .slice(0, mention.start)
        .findLast((word, at) => !beforeKept.has(word.text) && !mentions.some((other) => covers(other, at)));
      return keepers.has(lead?.text ?? '') && lead?.clause === words[mention.start]?.clause;
    }),
  );

/** "Not a dress" turns them all down, where "not the dress" asks for another one. */
export const refusesDresses = (words: Word[], refused: Set<Mention>): boolean =>
  [...refused].some(
    ({ start, value }) =>
      value.category === 'dress' && !isSpecific(value) && leadIns.get(words[start - 1]?.text ?? '') !== 'points',
  );

const removals = phraseSet('no, without, lose, drop, ditch, remove, skip, off, rid, out');
const aroundRemovals = phraseSet(
  'take, get, leave, of, the, that, those, a, my, and, or, please, pls, just, can, you, we',
);

/** Whether the message only asks for pieces to go. */
export const takesOff = (words: Word[], mentions: Mention[]): boolean => {
  const rest = words.filter(
    ({ text }, at) => !aroundRemovals.has(text) && !mentions.some((mention) => covers(mention, at)),
  );
  return mentions.length > 0 && rest.length > 0 && rest.every(({ text }) => removals.has(text));
};

import type { Found } from '@pleat/core/vocabulary/wording';
import { covers, phrasesIn, textOf, type Span, type Word } from './message.ts';
import { phraseSet, phraseTable } from './phraseTable.ts';

/**
 * `refuses` turns down what follows it, until `accepts` or the clause's end. `rules_out` turns down what came just
 * before it in the clause, and `points_back` what was last spoken of in any clause.
 */
type Marker = 'refuses' | 'accepts' | 'rules_out' | 'points_back' | 'neutral';

const markerTable = new Map(
  phraseTable<Marker>({
    refuses: `no, not, never, without, nothing, none, neither, nor, avoid, avoiding, skip, except, exclude, excluding,
      minus, hate, dislike, ditch, lose, drop, remove, forget, ban, bans, sick of, tired of, bored of, bored with,
      fed up with, done with, enough of, anything but, everything but, color but, colour but, other than, apart from,
      besides, instead of, rather than, in place of, leave out, take off, rid of, away from, clear of, nothing with,
      not with, wore, zero, refuse, too hot for, too warm for, too cold for, too wet for, anywhere near, less, fewer, spilled, spilt,
      ripped my`,
    accepts: `but, with, just, only, include, including, using, maybe, and i, and my, and a, and the, i want, i need,
      no idea, no clue, not sure, not know, never know, never wear, never worn, never get, not worn, not mind, not wait,
      not decide, not figure, not think of, not forget, nothing but, nothing to, nothing goes, why not, around my`,
    rules_out: `is out, are out, is dirty, are dirty, in the wash, in the laundry, at the cleaners, banned, forbidden,
      off limits, off the table, a no, hurt, hurts, is ripped, are ripped, bad idea, is not, are not, will not, would not,
      do not fit, does not fit, do not suit, does not suit, not allowed, washes me out, no thanks,
      frowned upon, out of the question, too tight, too small, are too, is too`,
    points_back: `none of those, none of them, none of that, not those, not them, not that one, leave them out,
      leave it out, leave those out, leave that out, skip them, skip it, skip those, skip that, avoid them, avoid it,
      avoid those, avoid that, without any, without it, without them, without one, something else, anything else,
      so not that, anything but that, not wear them, not wear it, not use them, not use it, hate them`,
    neutral: 'anything with, something with, below zero, sub zero',
  }),
);

const reach = 6;
const listWords = phraseSet('and, or, nor, a, an, the, my, any');

/** Whether something earlier in its clause turns the span down. */
const isNegated = (words: Word[], markers: Found<Marker>[], span: Span): boolean => {
  const marker = markers.findLast(({ end, value }) => end <= span.start && value !== 'neutral');
  if (!marker || words[marker.start]?.clause !== words[span.start]?.clause || span.start - marker.end > reach) {
    return false;
  }
  const opener = marker.value === 'points_back' ? words[marker.start] : words[marker.end - 1];
  return (
    marker.value === 'refuses' || (marker.value !== 'accepts' && markerTable.get(opener?.text ?? '') === 'refuses')
  );
};

/** Runs of mentions that share one verdict: "no boots, belts or hats", but not "no heels, jeans please". */
const listsOf = <T extends Span>(words: Word[], mentions: T[]): T[][] => {
  const gap = (index: number): Word[] | null => {
    const [before, after] = [mentions[index - 1], mentions[index]];
    const between = before && after ? words.slice(before.end, after.start) : null;
    return between?.every((word) => listWords.has(word.text)) ? between : null;
  };
  const continues = (index: number): boolean => {
    const between = gap(index);
    if (!between) return false;
    const sameClause = words[mentions[index - 1]?.start ?? -1]?.clause === words[mentions[index]?.start ?? -1]?.clause;
    const later = gap(index + 1);
    return (
      sameClause ||
      [...between, ...(later ?? [])].some((word) => word.text === 'or') ||
      (later?.length === 0 && continues(index + 1))
    );
  };
  const lists: T[][] = [];
  for (const [index, mention] of mentions.entries()) {
    if (continues(index)) lists.at(-1)?.push(mention);
    else lists.push([mention]);
  }
  return lists;
};

/** The mentions that the member does not want. */
export const findRefused = <T extends Span>(words: Word[], mentions: T[]): Set<T> => {
  const free = phrasesIn(words, markerTable).filter(
    (marker) => !mentions.some((mention) => covers(mention, marker.start)),
  );
  const lists = listsOf(words, mentions);
  const refused = lists.filter((list, index) => {
    const span = { start: list[0]?.start ?? 0, end: list.at(-1)?.end ?? 0 };
    const nextStart = lists[index + 1]?.[0]?.start ?? Infinity;
    const clause = words[span.end - 1]?.clause;
    const restOfClause = textOf(words, {
      start: span.end,
      end: words.findLastIndex((word) => word.clause === clause) + 1,
    });
    const after = free.filter((marker) => marker.start >= span.end && marker.end < nextStart);
    return (
      isNegated(words, free, span) ||
      restOfClause === 'no' ||
      (textOf(words, { start: span.start - 2, end: span.start }).startsWith('leave') &&
        /^(out|at home)/.test(restOfClause)) ||
      after.some(({ value }) => value === 'points_back') ||
      after.some(
        ({ start, value }) => value === 'rules_out' && words[start]?.clause === clause && start - span.end <= 2,
      )
    );
  });
  return new Set(refused.flat());
};

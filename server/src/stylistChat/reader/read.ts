import type { Conditions, Occasion } from '@pleat/core/vocabulary/terms';
import { maxBy, partition, sumBy, uniq } from 'es-toolkit';
import { findCelsius, findDay, findPlace } from './circumstances.ts';
import { classify, type Evidence } from './classifier.ts';
import type { Cue } from './cues.ts';
import { goalFeatures, situationOf } from './features.ts';
import { findMentions, type Mention } from './mentions.ts';
import { parseMessage, type Message, type Span, type Word } from './message.ts';
import { phraseSet } from './phraseTable.ts';
import { blankReading, intentOf, isClosetTopic, type Goal, type Reading, type ReadingContext } from './reading.ts';
import { findRefused } from './refusals.ts';
import weights from './reader.weights.json' with { type: 'json' };
import {
  goesWithoutSaying,
  keptWishes,
  lookWishes,
  refusesDresses,
  swapWishes,
  takesOff,
  type Wishes,
} from './wishes.ts';

/** One sentence embedding for each text, or null while the model is not there. */
export type Embed = (texts: string[]) => Promise<Float32Array[] | null>;

const sureAbove = 0.45;

const chooseGoal = (evidence: Evidence): Pick<Reading, 'goal' | 'sure'> => {
  const chances = classify(weights.goal, evidence);
  const intents = uniq(chances.map(({ label }) => intentOf(label))).map((intent) => {
    const members = chances.filter(({ label }) => intentOf(label) === intent);
    return { leader: maxBy(members, ({ chance }) => chance), chance: sumBy(members, ({ chance }) => chance) };
  });
  const best = maxBy(intents, ({ chance }) => chance)?.leader;
  return { goal: best?.label ?? 'off_topic', sure: (best?.chance ?? 0) > sureAbove };
};

/** Where two are named, the earlier one here sets the dress code: an office party, a beach wedding, a casual date. */
const precedence: Occasion[] = [
  'funeral',
  'wedding',
  'interview',
  'date',
  'formal',
  'party',
  'travel',
  'sport',
  'beach',
  'outdoors',
  'home',
  'work',
  'casual',
];
const hintOdds = 12;

const chooseOccasion = (stated: Cue[], denied: Cue[], meaning: Evidence['meaning']): Occasion | null => {
  const named = precedence.find((occasion) => stated.some((cue) => cue.occasion === occasion));
  const hinted = precedence.filter((occasion) => stated.some((cue) => cue.hint === occasion));
  if (named || !meaning) return named ?? hinted[0] ?? null;
  const open = classify(weights.occasion, { features: [], meaning }).filter(({ label }) =>
    label === 'none' ? hinted.length === 0 : !denied.some((cue) => cue.occasion === label),
  );
  const best = maxBy(open, ({ label, chance }) => chance * (hinted.some((hint) => hint === label) ? hintOdds : 1));
  return !best || best.label === 'none' ? null : best.label;
};

const denials = phraseSet('not, no, nothing, never, non, hardly');
const softeners = phraseSet('a, an, the, too, very, that, super, really, overly, exactly, for, be, going, to, look');

const isDenied = (words: Word[], { start }: Span): boolean => {
  const before = words.slice(0, start).findLast((word) => !softeners.has(word.text));
  return before?.clause === words[start]?.clause && denials.has(before?.text ?? '');
};

/** The cues that the message denies ("it isn't a date"), and those that it states. */
const sortCues = ({ words, cues }: Message, mentions: Mention[]): [Cue[], Cue[]] => {
  // Straight after a garment, a hint is a verb: "make my jeans work".
  const meant = cues.filter((cue) => !(cue.value.hint && mentions.some((mention) => mention.end === cue.start)));
  const [denied, stated] = partition(meant, (cue) => isDenied(words, cue));
  return [denied.map(({ value }) => value), stated.map(({ value }) => value)];
};

const wishesFor = (goal: Goal, words: Word[], mentions: Mention[]): Wishes => {
  // "Have I never worn my boots" refuses nothing: a question's pieces are its subject.
  if (isClosetTopic(goal)) return lookWishes(mentions, new Set());
  const refused = findRefused(words, mentions);
  if (goal === 'swap') return swapWishes(words, mentions, refused);
  const wishes = lookWishes(mentions, refused);
  return { ...wishes, include: wishes.include.filter((wish) => !goesWithoutSaying(wish)) };
};

/** No one exchange does "keep the shoes, change the rest" or "not a dress". */
const isBeyondASwap = (words: Word[], mentions: Mention[]): boolean => {
  const refused = findRefused(words, mentions);
  const { include } = swapWishes(words, mentions, refused);
  const namesOnlyKept = mentions.length > 0 && keptWishes(words, mentions).length === mentions.length;
  return namesOnlyKept || (include.length === 0 && refusesDresses(words, refused));
};

const conditionAt = (celsius: number): Conditions => {
  if (celsius >= 25) return 'hot';
  return celsius <= 10 ? 'cold' : 'mild';
};

export const readMessage = async (text: string, context: ReadingContext, embed: Embed): Promise<Reading> => {
  const message = parseMessage(text, context.pieceNames);
  const { words } = message;
  const mentions = findMentions(message);
  const situation = situationOf(message, mentions);
  const [whole = null, setting = null] = (await embed(situation ? [message.text, situation] : [message.text])) ?? [];

  const [denied, stated] = sortCues(message, mentions);
  const nudge = stated.find((cue) => cue.nudge)?.nudge ?? null;
  const likely = chooseGoal({ features: goalFeatures(message, mentions), meaning: whole });
  const onlyNudges = nudge !== null && mentions.length === 0 && (!likely.sure || likely.goal === 'swap');
  const { goal, sure } =
    onlyNudges || (likely.goal === 'swap' && isBeyondASwap(words, mentions)) ? blankReading('another') : likely;
  const celsius = findCelsius(message.text, context.temperatureUnit);

  return {
    goal,
    sure,
    occasion: chooseOccasion(stated, denied, goal === 'outfit' ? setting : null),
    ...findDay(message.text, context.today),
    place: findPlace(message),
    conditions: uniq([
      ...stated.flatMap((cue) => cue.condition ?? []),
      ...(celsius === null ? [] : [conditionAt(celsius)]),
    ]),
    celsius,
    nudge,
    keep: keptWishes(words, mentions),
    ...wishesFor(goal, words, mentions),
    takesOff: takesOff(words, mentions),
  };
};

import { uniq } from 'es-toolkit';
import type { Mention } from './mentions.ts';
import { covers, type Message, type Word } from './message.ts';
import { phraseSet } from './phraseTable.ts';
import { isName } from './wishes.ts';

const asksForALook = phraseSet('wear, outfit, clothes, look');

/** The message with each known phrase replaced by its kind, so that "swap the hat" teaches "swap the boots". */
const outline = ({ words, cues }: Message, mentions: Mention[]): string[] =>
  words
    .map((word, at) => {
      const wish = mentions.find((mention) => covers(mention, at))?.value;
      if (wish) return wish.category || isName(wish) ? '#piece' : '#color';
      const cue = cues.find((found) => covers(found, at))?.value;
      // In "wear to work" and "work outfit", one word names the occasion and another asks for a look.
      if ((cue?.occasion ?? cue?.hint) && !asksForALook.has(word.text)) return '#occasion';
      if (cue?.condition) return '#weather';
      if (cue?.nudge) return '#nudge';
      return word.tags.has('WeekDay') ? 'tomorrow' : word.text;
    })
    .flatMap((token, at) => (at > 0 && words[at]?.clause !== words[at - 1]?.clause ? [',', token] : [token]))
    .filter((token, at, tokens) => token !== tokens[at - 1]);

/** Words and pairs of words that tell what the member is after. */
export const goalFeatures = (message: Message, mentions: Mention[]): string[] => {
  const tokens = outline(message, mentions);
  const pairs = [...tokens, '$'].map((token, at) => `${tokens[at - 1] ?? '^'} ${token}`);
  return uniq([...tokens, ...pairs, ...(tokens.includes('#piece') ? [] : ['#no-piece'])]);
};

const stylingTalk =
  phraseSet(`wear, wearing, worn, want, need, like, love, hate, use, using, put, pick, style, make, give,
  find, show, help, go, goes, pair, match, matches, build, include, avoid, skip, leave, do, have, has, got, get, know,
  think, thinking, feel, suggest, outfit, outfits, look, looks, clothes, idea, ideas, something, anything, nothing, way,
  please, pls, dress, good, nice, new, one, weather, outside, degrees`);

const saysSomething = ({ text, tags }: Word): boolean =>
  ['Noun', 'Verb', 'Adjective'].some((tag) => tags.has(tag)) &&
  !['Pronoun', 'Possessive', 'Copula', 'Auxiliary', 'Modal', 'Particle', 'WeekDay'].some((tag) => tags.has(tag)) &&
  !stylingTalk.has(text);

/** The message without its talk of clothes and weather, which would drown out where the member is going. */
export const situationOf = ({ words, cues }: Message, mentions: Mention[]): string => {
  const spans = [...mentions, ...cues.filter(({ value }) => !value.occasion && !value.hint)];
  const rest = words.filter((_, at) => !spans.some((span) => covers(span, at)));
  const telling = new Set(rest.filter(saysSomething).map((word) => word.clause));
  return rest
    .filter((word) => telling.has(word.clause))
    .map((word) => word.text)
    .join(' ');
};

import type { Wish } from '@pleat/core/api/stylistChat';
import type { Description, Found } from '@pleat/core/vocabulary/wording';
import { covers, textOf, type Message, type Span, type Word } from './message.ts';
import { phraseSet } from './phraseTable.ts';

export type Mention = Found<Wish>;

const determiners = phraseSet(
  'my, the, a, an, that, those, these, this, some, any, no, other, another, different, new',
);
const alsoVerbs = phraseSet('dress, watch, tie, ring, top, cap, kicks, slides, sweats');
/** These describe clothes only in front of a garment. */
const needGarment =
  phraseSet(`down, check, checked, print, printed, dot, spotted, animal, animals, solid, graphic, patent,
  jersey, canvas, straw, rubber, cord, crepe, crepes, chocolate, lemon, mint, mocha, golden, blush, sage`);
const clothesInGeneral = phraseSet(`outfit, outfits, look, thing, things, piece, pieces, item, items, clothes, clothing,
  stuff, one, ones, pair, color, colour, colors, colours, tones, pls, plz, thanks, instead, tonight, tmrw`);
const joiners = phraseSet('and, or, nor');

const isQualifier = (word: Word): boolean =>
  ['Adjective', 'Noun', 'Value'].some((tag) => word.tags.has(tag)) &&
  !['Pronoun', 'Date'].some((tag) => word.tags.has(tag)) &&
  !determiners.has(word.text) &&
  !word.text.endsWith('thing');

const isVerb = ({ words, cues }: Message, { start, end }: Span): boolean => {
  if (!alsoVerbs.has(textOf(words, { start, end }))) return false;
  if (determiners.has(words[start - 1]?.text ?? '') || cues.some((cue) => cue.end === start)) return false;
  const next = words[end]?.clause === words[start]?.clause ? words[end] : undefined;
  const opensClause = words[start - 1]?.clause !== words[start]?.clause;
  if (!next || ['instead', 'please', 'yes', 'no', 'or', 'and', 'is'].includes(next.text)) return false;
  return determiners.has(next.text) || opensClause || (words[start]?.tags.has('Verb') ?? false);
};

/** Whether a colour or fabric with no garment after it is about clothes, as in "something red" but not "red bus". */
const standsAlone = ({ words, cues }: Message, span: Span): boolean => {
  if (needGarment.has(textOf(words, span))) return false;
  const next = words[span.end];
  if (!next || next.clause !== words[span.start]?.clause || clothesInGeneral.has(next.text)) return true;
  return cues.some((cue) => cue.start === span.end) || !(next.tags.has('Noun') && isQualifier(next));
};

/** Takes in the words between "my" and a garment, which may be a brand or part of a piece's name. */
const widen = (message: Message, span: Span): Span => {
  const { words, cues } = message;
  for (let start = span.start; start >= span.start - 2; start--) {
    const before = words[start - 1];
    if (!before || before.clause !== words[start]?.clause) break;
    if (determiners.has(before.text)) return { start, end: span.end };
    if (!isQualifier(before) || cues.some((cue) => cue.value.clothing && covers(cue, start - 1))) break;
  }
  return span;
};

/** Every piece or kind of piece that the message speaks of, in order. */
export const findMentions = (message: Message): Mention[] => {
  const { words } = message;
  const groups: (Found<Description> & { noun?: string })[] = [];
  // Right to left, so that each colour or fabric meets the garment that it describes.
  for (const { start, end, value: cue } of message.cues.toReversed()) {
    const value = cue.clothing;
    if (!value || isVerb(message, { start, end })) continue;
    const next = words[groups[0]?.start ?? -1]?.clause === words[start]?.clause ? groups[0] : undefined;
    const between = words.slice(end, next?.start);
    const [joiner] = between;
    if (next?.value.category && between.length <= (value.category ? 0 : 2) && between.every(isQualifier)) {
      const twoGarments = value.category && (value.category !== next.value.category || value.subcategory);
      if (twoGarments && next.value.subcategory) groups.unshift({ start, end, value });
      else if (value.category && value.category !== next.value.category) next.start = start;
      else Object.assign(next, { start, value: { ...next.value, ...value } });
    } else if (
      value.color &&
      next?.value.category &&
      next.value.color &&
      between.length === 1 &&
      joiners.has(joiner?.text ?? '')
    ) {
      groups.unshift({ start, end, value: { ...next.value, ...value }, noun: next.noun ?? words[next.end - 1]?.text });
    } else if (value.category || standsAlone(message, { start, end })) {
      groups.unshift({ start, end, value });
    }
  }
  const described = groups.map(({ noun, ...group }): Mention => {
    const allOver = words[group.start - 1]?.text === 'all';
    const span = group.value.category ? widen(message, group) : { ...group, start: group.start - Number(allOver) };
    return { ...span, value: { ...group.value, words: `${textOf(words, span)} ${noun ?? ''}`.trim() } };
  });
  const named = message.names.map((name): Mention => ({ ...name, value: { words: name.value } }));
  return [...described, ...named].sort((a, b) => a.start - b.start);
};

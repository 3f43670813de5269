import { localDay } from '@pleat/core/dates';
import { casual, type ParsedResult } from 'chrono-node/en';
import dayjs from 'dayjs';
import { takeWhile } from 'es-toolkit';
import { covers, type Message, type Word } from './message.ts';
import { phraseSet } from './phraseTable.ts';
import type { Reading } from './reading.ts';
import { isEnglish } from './spelling.ts';

const alsoPlainWords = phraseSet('sun, sat, wed, mon, may, march, mar');

const namesADay = ({ text, start, index }: ParsedResult, sentence: string): boolean => {
  const said = text.toLowerCase();
  if (alsoPlainWords.has(said) && !/\b(in|on|for) $/i.test(sentence.slice(0, index))) return false;
  // "For three days" is a length of time, which chrono reads as the day that it ends.
  if (said.startsWith('for ')) return false;
  return start.isCertain('day') || start.isCertain('weekday') || start.isCertain('month');
};

const readsTwoWays = (text: string): boolean => {
  const [, first, second] = /(?<![\d/.-])(\d{1,2})[/.-](\d{1,2})\b/.exec(text) ?? [];
  return Number(first) <= 12 && Number(second) <= 12 && Number(first) !== Number(second) && !/[a-z]{3}/i.test(text);
};

/** The first day to come that the message names. Counting from noon of the member's today keeps zones out of it. */
export const findDay = (text: string, today: string): Pick<Reading, 'day' | 'unclearDay'> => {
  const noon = dayjs(today).hour(12).toDate();
  for (const result of casual.parse(text, noon, { forwardDate: true })) {
    if (!namesADay(result, text)) continue;
    if (readsTwoWays(result.text)) return { day: null, unclearDay: result.text.replace(/^on /i, '') };
    const { start } = result;
    const thisMonth =
      !start.isCertain('day') && !start.isCertain('weekday') && start.get('month') === noon.getMonth() + 1;
    const day = thisMonth
      ? today
      : localDay(new Date(start.get('year') ?? 0, (start.get('month') ?? 1) - 1, start.get('day') ?? 1));
    if (day >= today) return { day, unclearDay: null };
  }
  return { day: null, unclearDay: null };
};

const beforePlaces = phraseSet('in, to, visiting, around, for');

/** Words that may name a place. The gazetteer has the last word. */
export const findPlace = ({ words, cues, names }: Message): string | null => {
  const couldName = (word: Word, at: number): boolean =>
    !['Date', 'Value', 'Pronoun', 'Determiner', 'Possessive'].some((tag) => word.tags.has(tag)) &&
    !names.some((name) => covers(name, at)) &&
    !cues.some((cue) => covers(cue, at) && Object.keys(cue.value).length > 0) &&
    (word.capital ||
      word.tags.has('City') ||
      word.tags.has('Region') ||
      (/^\p{L}{3,}$/u.test(word.text) && !isEnglish(word.text)));
  for (const lead of beforePlaces) {
    for (const [at, word] of words.entries()) {
      if (word.text !== lead) continue;
      const name = takeWhile(
        words.slice(at + 1, at + 4),
        (next, step) => next.clause === word.clause && couldName(next, at + 1 + step),
      );
      if (name.length > 0) return name.map((part) => part.text).join(' ');
    }
  }
  return null;
};

const temperature =
  /(?<!\w)(-|−|minus )?(\d{1,3}(?:[.,]\d)?) ?(°|degrees?\b|deg\b|out(?:side)?\b(?! of))? ?(c|f|celsius|fahrenheit)?(?!\w)/gi;

/** A stated temperature in °C. Without a unit it is in the member's own, unless no day on earth is that hot. */
export const findCelsius = (text: string, ownUnit: 'C' | 'F'): number | null => {
  for (const [, minus, digits = '', degrees, unit] of text.matchAll(temperature)) {
    if (!minus && !degrees && !unit) continue;
    const value = Number(digits.replace(',', '.')) * (minus ? -1 : 1);
    const fahrenheit = unit ? unit.toLowerCase().startsWith('f') : ownUnit === 'F' || value > 50;
    const celsius = fahrenheit ? ((value - 32) * 5) / 9 : value;
    if (Math.abs(celsius) <= 60) return Math.round(celsius * 10) / 10;
  }
  return null;
};

import { FeedError } from '../reading/feedError.ts';

// A spreadsheet saves TRUE and FALSE in its own language.
const yes = /^(1([.,]0+)?|true|y|yes|wahr|ja|vrai|oui|verdadero|s[ií]|vero|waar)$/i;
const no = /^(0([.,]0+)?|false|n|no|falsch|nein|faux|non|falso|onwaar|nee)$/i;

export const isYes = (value: string): boolean => yes.test(value);

/** Whether an order would be taken. A feed that is silent lists only what it sells. */
export const canOrder = (availability: string): boolean | undefined => {
  if (availability === '' || yes.test(availability)) return true;
  const word = availability.toLowerCase().replace(/^https?:\/\/schema.org\/|[\s_-]/g, '');
  if (/^(instock|available(fororder)?|preorder|(on)?backorder|limitedavailability|lowstock)$/.test(word)) return true;
  return no.test(word) || /^(outofstock|soldout|(un|not)available|discontinued)$/.test(word) ? false : undefined;
};

/** The start of a description, without its markup. */
export const openingOf = (description: string): string =>
  description
    .slice(0, 1000)
    .replace(/<[^>]*>?/g, ' ')
    .slice(0, 200);

/** Every moment that a date may mean, in UTC unless it has an offset. A spreadsheet may put the day or the month first. */
const momentsOf = (text: string, wholeDay: string): number[] => {
  const [, first = '', second = '', third = '', clock = ''] = /^(\d+)[-/.](\d+)[-/.](\d+)[T\s]*(.*)$/.exec(text) ?? [];
  const zoned = (time: string): string => (/(Z|UTC|[+-]\d\d:?\d\d)$/.test(time) ? time : `${time} UTC`);
  if (!first)
    return /[a-z]{3}/i.test(text) ? [Date.parse(zoned(text.includes(':') ? text : `${text} ${wholeDay}`))] : [];
  const year = third.padStart(4, '20');
  const days =
    first.length === 4
      ? [[first, second, third]]
      : [
          [year, first, second],
          [year, second, first],
        ];
  return days.map((day) => Date.parse(`${day.join('/')} ${zoned(clock || wholeDay)}`));
};

export const saleIsOn = ([from, until]: (string | undefined)[], now: Date, line: number): boolean => {
  const hasPassed = (text: string, wholeDay: string): boolean => {
    const moments = momentsOf(text.trim(), wholeDay).filter((moment) => !Number.isNaN(moment));
    const answers = new Set(moments.map((moment) => moment <= now.getTime()));
    if (answers.size === 1) return answers.has(true);
    const fault = answers.size === 0 ? 'is not a date' : 'is ambiguous: the day or the month may come first';
    throw new FeedError(`The sale date ${JSON.stringify(text)} ${fault}. Write it as YYYY-MM-DD.`, line);
  };
  return (!from || hasPassed(from, '00:00')) && !(until && hasPassed(until, '23:59:59'));
};

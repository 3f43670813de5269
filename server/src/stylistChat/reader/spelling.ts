import { readFileSync } from 'node:fs';
import { minBy, once } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import wordListPath from 'word-list';
import { cues } from './cues.ts';
import { phraseSet } from './phraseTable.ts';

// Searched as one string: few words are ever looked up, and a Set of them all would hold six times the memory.
const dictionary = once(() => `\n${readFileSync(wordListPath, 'utf8')}\n`);

export const isEnglish = (word: string): boolean => dictionary().includes(`\n${word}\n`);

const keyWords = new Set([
  ...[...cues.keys()].flatMap((phrase) => phrase.split(' ')),
  ...phraseSet(`another, different, something, anything, nothing, swap, switch, change, replace, instead, without, avoid,
    except, outfit, wear, worn, never, many, what, which, dirty, clean, laundry, closet, wardrobe, expensive, weather,
    degrees, today, tonight, tomorrow, weekend, monday, tuesday, wednesday, thursday, friday, saturday, sunday, thanks`),
]);

const letters = (word: string): string => Array.from(word).sort().join('');

/** How many slips of the thumb turn `meant` into `typed`. Two letters in each other's place are one slip. */
const slips = (typed: string, meant: string): number => {
  const edits = distance(typed, meant);
  return edits === 2 && letters(typed) === letters(meant) ? 0.9 : edits;
};

const couldMean = (typed: string, meant: string): boolean => {
  if (typed[0] !== meant[0] || meant.length < 4) return false;
  // In a short word, one wrong letter more often makes a name, such as Bali, than a typo.
  if (typed.length < 6 && typed.length === meant.length) return slips(typed, meant) < 1;
  return slips(typed, meant) <= (meant.length < 8 ? 1 : 2);
};

/** Repairs misspelt key words. Real words, names and the member's own words stay as they are. */
export const repairSpelling = (text: string, ownWords: ReadonlySet<string>): string =>
  text.replace(/[\p{L}'’]{4,}/gu, (word: string, at: number) => {
    const typed = word.toLowerCase();
    if (keyWords.has(typed) || ownWords.has(typed) || /['’]/.test(typed)) return word;
    const candidates = [...keyWords, ...ownWords].filter((meant) => couldMean(typed, meant));
    const meant = minBy(candidates, (candidate) => slips(typed, candidate));
    const isName = at > 0 && word !== typed && word !== word.toUpperCase() && !meant?.endsWith('day');
    return meant && !isName && !isEnglish(typed) ? meant : word;
  });

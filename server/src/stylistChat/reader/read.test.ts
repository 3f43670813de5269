import fc from 'fast-check';
import { expect, test } from 'vitest';
import { practiceFile, readRequests, scoreRequests } from '../../../../bench/chat/score.ts';
import { lacksWeights, needingWeights } from '../../../../test/support/modelWeights.ts';
import { readModelSettings } from '../../models/settings.ts';
import { meaningFiles } from '../meaning/files.ts';
import { createSentenceModel } from '../meaning/sentenceModel.ts';
import { readMessage } from './read.ts';

const wordsAlone = async () => null;
const pieceNames = ['Old Faithful', 'Date night', 'Dad’s jacket', 'Black jeans'];
// A Wednesday.
const read = (text, context = {}) =>
  readMessage(text, { today: '2027-03-10', temperatureUnit: 'C', pieceNames, ...context }, wordsAlone);

test.each(['what should I wear to work?', 'work outfit please'])('“%s” asks for a work look', async (text) => {
  expect(await read(text)).toMatchObject({ goal: 'outfit', occasion: 'work' });
});

test.each([
  ['gym tomorow', '2027-03-11'],
  ['dinner on Friday at 8', '2027-03-12'],
  ['monday', '2027-03-15'],
  ['a meeting at 9am', null],
  ['a wedding on 2 February', '2028-02-02'],
  ['a wedding on 25/12', '2027-12-25'],
  ['I wore that yesterday, dress me for tomorrow', '2027-03-11'],
  ['with a sun hat, I may have sat on it', null],
  ['away for 3 days', null],
])('the day of “%s”', async (text, day) => {
  expect((await read(text)).day).toBe(day);
});

test.each([
  ['a wedding in São Paulo on Friday', 'sao paulo'],
  ['flying to oslo', 'oslo'],
  ['brunch in new york', 'new york'],
  ['I want to look nice in black', null],
])('the place of “%s”', async (text, place) => {
  expect((await read(text)).place).toBe(place);
});

test.each([
  ['it is 30 degrees', 'C', ['hot']],
  ['it is 30 degrees', 'F', ['cold']],
  ['95° out', 'C', ['hot']],
  ['-4C and raining', 'F', ['rain', 'cold']],
  ['it is not cold, and my hot pink top is clean', 'C', []],
  ['my 9-5', 'C', []],
])('the weather of “%s” in °%s', async (text, temperatureUnit, conditions) => {
  expect((await read(text, { temperatureUnit })).conditions).toEqual(conditions);
});

test.each([
  ['party, no heels, boots or sandals', [], ['heels', 'boots', 'sandals']],
  ['party, no heels, jeans please', ['jeans'], ['heels']],
  ['no idea what to wear with my gray jumpr', ['gray jumper'], []],
  ['office, nothing in black or navy', [], ['black', 'navy']],
  ['style Old Faithful with dad’s jacket', ['old faithful', 'dads jacket'], []],
  ['date night, what do I wear', [], []],
  ['dress me to watch a game on the coast', [], []],
])('the pieces of “%s”', async (text, wanted, unwanted) => {
  const { include, exclude } = await read(text);
  expect([include, exclude].map((wishes) => wishes.map(({ words }) => words))).toEqual([wanted, unwanted]);
});

test('any text is read without an error, and never as a past day', async () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('no', 'jeans', 'constructor', '31/2', ','),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragment), async (parts) => ((await read(parts.join(' '))).day ?? '9') >= '2027-03-10'),
    { seed: 6, numRuns: 150 },
  );
});

test('words alone read most practice messages exactly', async () => {
  const { exact, misses } = await scoreRequests(readRequests(practiceFile), wordsAlone);
  expect(exact, misses.join('\n')).toBeGreaterThan(0.8);
});

test.skipIf(lacksWeights(meaningFiles))(
  needingWeights(meaningFiles, 'the sentence model reads more of them'),
  async () => {
    const model = createSentenceModel(readModelSettings());
    const { exact, misses } = await scoreRequests(readRequests(practiceFile), model.embed).finally(model.stop);
    expect(exact, misses.join('\n')).toBeGreaterThan(0.9);
  },
  60_000,
);

import { expect, it } from 'vitest';
import { sampleAccounts } from '../../../dev/seed/sampleAccounts.ts';
import { sampleCalendar } from '../../../dev/seed/sampleCalendar.ts';
import {
  byName,
  closetOf,
  cold,
  entryOn,
  feedbackOn,
  hot,
  monday,
  stampedOn,
  stylistOf,
  wet,
} from '../../../test/support/closets.ts';
import { itemsOf } from '../../../test/support/wardrobe.ts';
import { summarizeLearning } from './learned.ts';
import { suggestLooks } from './looks.ts';

const day = { occasion: 'date', date: monday, weather: { high: 22, low: 17, rainChance: 0 } };
const pieces = closetOf({
  top: ['Grey top', 'Pink floral blouse'],
  bottom: ['Black skinny trousers', 'Black wide trousers', 'Black skirt'],
  shoes: ['Black heels', 'Black loafers'],
});
const first = (records, brief = {}) => suggestLooks(stylistOf(pieces, records), { ...day, ...brief }, 1)[0].pieceIds;

it.each([
  ['styleTags', ['romantic'], ['minimal'], 'Pink floral blouse'],
  ['likedColors', ['pink'], ['grey'], 'Pink floral blouse'],
  ['avoidColors', ['grey'], ['pink'], 'Pink floral blouse'],
  ['fits', ['loose'], ['fitted'], 'Black wide trousers'],
  [
    'fitNotes',
    'Nothing tight, I love wide trousers',
    'I like skinny trousers but nothing baggy',
    'Black wide trousers',
  ],
  ['fitNotes', 'I prefer heels', 'Heels hurt', 'Black heels'],
  ['goals', 'Wear more colour', 'A quiet, minimalist wardrobe', 'Pink floral blouse'],
  ['wearPreference', 'womenswear', 'menswear', 'Black skirt'],
])('%s of %j rather than %j brings out the %s', (field, wanting, refusing, piece) => {
  const brief = { excludedIds: piece.endsWith('trousers') ? ['Black skirt'] : [] };
  expect(first({ profile: { [field]: wanting } }, brief)).toContain(piece);
  expect(first({ profile: { [field]: refusing } }, brief)).not.toContain(piece);
});

it('follows the style asked for over the profile', () => {
  expect(first({ profile: { styleTags: ['minimal'] } }, { style: 'romantic' })).toContain('Pink floral blouse');
});

const twins = closetOf({ top: ['Green tee', 'Teal tee'], bottom: ['Jeans'], shoes: ['Sneakers'] });
const twinLooks = (records) =>
  suggestLooks(stylistOf(twins, records), { ...day, occasion: 'casual' }).map(({ pieceIds }) => pieceIds);
const [usual, other] = twinLooks({});
const longAgo = ['2026-10-01', '2026-10-08', '2026-10-15'];

it.each([
  ['a save', { outfits: [{ id: 'saved', items: itemsOf(other), ...stampedOn(longAgo[0]) }] }],
  ['wears', { plan: longAgo.map((date) => entryOn(date, 'worn', other)) }],
  ['a skip', { plan: [entryOn(longAgo[0], 'skipped', usual)] }],
  ['"not for me"', { feedback: [feedbackOn('rejected', usual)] }],
])('shifts later looks after %s, until what was learned is cleared', (_signal, records) => {
  expect(twinLooks(records)[0]).toEqual(other);
  expect(twinLooks({ ...records, profile: { learnSince: '2027-02-01T00:00:00Z' } })[0]).toEqual(usual);
});

it('shows what it learned, and keeps bans when that is cleared', () => {
  const records = {
    plan: longAgo.map((date) => entryOn(date, 'worn', ['Green tee', 'Jeans'])),
    feedback: [feedbackOn('rejected', ['Teal tee', 'Jeans']), feedbackOn('banned', ['Teal tee', 'Sneakers'])],
  };
  const bans = [{ pieceIds: ['Teal tee', 'Sneakers'] }];
  expect(summarizeLearning(stylistOf(twins, records))).toMatchObject({
    signals: { wears: 3, rejections: 1 },
    likes: ['Green'],
    dislikes: ['Teal'],
    bans,
  });
  expect(
    summarizeLearning(stylistOf(twins, { ...records, profile: { learnSince: '2027-02-01T00:00:00Z' } })),
  ).toMatchObject({ likes: [], dislikes: [], bans });
});

it.each(Object.entries(sampleAccounts))('lets neither history nor profile outrank the day, in %s', (_name, account) => {
  const date = '2027-01-07';
  const plan = sampleCalendar(account, date).map((entry) => entryOn(entry.date, entry.status, entry.look.pieceNames));
  const stylist = stylistOf(byName(account.pieces), { profile: account.profile, plan });
  for (const occasion of ['casual', 'work', 'date', 'travel']) {
    for (const weather of [null, cold, wet, hot]) {
      const looks = suggestLooks(stylist, { occasion, date, weather });
      expect(looks[0].notes.join()).not.toMatch(/stretch/);
      for (const { pieceIds } of weather === null || weather === cold ? looks : [])
        expect(pieceIds.join()).toMatch(/puffer|wool coat|overcoat/);
    }
  }
});

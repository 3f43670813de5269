import { describe, expect, it } from 'vitest';
import { menswear } from '../../../dev/seed/menswear.ts';
import { womenswear } from '../../../dev/seed/womenswear.ts';
import {
  byName,
  changing,
  closetOf,
  cold,
  feedbackOn,
  hot,
  mild,
  monday,
  stylistOf,
  wet,
} from '../../../test/support/closets.ts';
import { occasions } from '../vocabulary/terms.ts';
import { suggestLooks } from './looks.ts';
import { missingCategories } from './missing.ts';

const hers = byName(womenswear);
const day = { occasion: 'casual', date: monday, weather: mild };
const ask = (pieces, brief = {}, records = {}, count = 3) =>
  suggestLooks(stylistOf(pieces, records), { ...day, ...brief }, count);
const basics = { top: ['White shirt'], bottom: ['Blue jeans'], shoes: ['White trainers'] };

describe('three looks', () => {
  it('share no clothes, and name their pieces in their reasons', () => {
    const looks = ask(hers);
    const clothes = looks.flatMap(({ pieceIds }) =>
      hers.filter(({ id, category }) => pieceIds.includes(id) && ['top', 'bottom', 'dress'].includes(category)),
    );
    expect(looks).toHaveLength(3);
    expect(new Set(clothes).size).toBe(clothes.length);
    for (const { pieceIds, reasons } of looks)
      expect(pieceIds.some((name) => reasons[0].toLowerCase().includes(name.toLowerCase()))).toBe(true);
  });

  it('do not offer the same dress with other shoes while other clothes are left', () => {
    const pieces = changing(hers, ['Ribbed knit dress'], { favorite: true, occasions: ['casual'], tags: ['casual'] });
    const [first] = ask(pieces, { weather: cold }, {}, 1);
    expect(first.pieceIds).toContain('Ribbed knit dress');
    const [second] = ask(pieces, { weather: cold, shown: [first.pieceIds] }, {}, 1);
    expect(second.pieceIds).not.toContain('Ribbed knit dress');
  });

  it('are new on regenerating, and say so once none is left', () => {
    const shown = ask(hers).map(({ pieceIds }) => pieceIds);
    const again = ask(hers, { shown });
    expect(again).toHaveLength(3);
    for (const { pieceIds } of again) expect(shown).not.toContainEqual(pieceIds);
    expect(ask(closetOf(basics), { shown: [Object.values(basics).flat()] })[0].notes.join()).toMatch(
      /seen every good look/,
    );
  });

  it('are built around a chosen piece, or say why not', () => {
    const pinnedIds = ['Red ballet flats'];
    expect(ask(hers, { pinnedIds }).map(({ pieceIds }) => pieceIds.includes(pinnedIds[0]))).toEqual([true, true, true]);
    const [look] = ask(changing(hers, pinnedIds, { laundry: 'dirty' }), { pinnedIds });
    expect(look.pieceIds).not.toContain(pinnedIds[0]);
    expect(look.notes).toContain('Left out your red ballet flats: still in the laundry.');
  });

  it('come from the suitcase while it can make one', () => {
    const packedIds = ['Breton top', 'Straight jeans', 'Tan loafers'];
    expect(ask(hers, { packedIds }).map(({ pieceIds }) => pieceIds)).toEqual([packedIds]);
    expect(ask(hers, { packedIds: ['Breton top'] })[0].notes.join()).toMatch(/whole closet/);
  });

  it.each(['Kaftan', 'Dungarees', 'Sari'])('include %s with shoes', (name) => {
    expect(ask(closetOf({ dress: [name], shoes: ['Sandals'] }))[0].pieceIds).toEqual([name, 'Sandals']);
  });

  it('layer knitwear over a shirt in the cold', () => {
    const pieces = closetOf({ ...basics, top: ['White shirt', 'Navy jumper'], outerwear: ['Trench'] });
    expect(ask(pieces, { weather: cold })[0].pieceIds).toEqual(
      expect.arrayContaining(['White shirt', 'Navy jumper', 'Trench']),
    );
  });

  it('never bring back a banned pair, though each piece still comes', () => {
    const ban = ['Breton top', 'Pleated midi skirt'];
    const pairings = (records) =>
      ask(hers, {}, records, 200).map(({ pieceIds }) => ban.filter((id) => pieceIds.includes(id)).join());
    expect(pairings({})).toContain(ban.join());
    const after = pairings({ feedback: [feedbackOn('banned', ban)] });
    expect(after).not.toContain(ban.join());
    expect(after).toEqual(expect.arrayContaining(ban));
  });
});

describe('weather', () => {
  const withJacket = closetOf({ ...basics, outerwear: ['Denim jacket'] });

  it('allows outerwear at 68 °F and not at 70 °F', () => {
    const at = (high) =>
      ask(
        withJacket,
        { weather: { ...mild, high }, pinnedIds: ['Denim jacket'] },
        { profile: { temperatureUnit: 'F' } },
      )[0];
    expect(at(20).pieceIds).toContain('Denim jacket');
    expect(at(20).reasons.join()).toContain('68 °F');
    expect(at(21).pieceIds).not.toContain('Denim jacket');
    expect(at(21).reasons.join()).toContain('70 °F');
  });

  it('gives a light look and a layer to take for a low of 7 °C and a high of 24 °C', () => {
    const [look] = ask([...withJacket, ...closetOf({ top: ['Wool sweater'] })], {
      weather: { high: 24, low: 7, rainChance: 0 },
    });
    expect(look.pieceIds).toEqual(Object.values(basics).flat());
    expect(look.notes).toEqual([expect.stringMatching(/^It drops to 7 °C, so take your (denim jacket|wool sweater)/)]);
  });

  it.each(['casual', 'work', 'travel'])('puts rubber boots first when rain is likely, for %s', (occasion) => {
    const pieces = closetOf({ ...basics, shoes: ['Sandals', 'Suede boots', 'Rubber boots'] });
    expect(ask(pieces, { weather: wet, occasion })[0].pieceIds).toContain('Rubber boots');
  });

  it('styles for the season at the latitude when it is unknown', () => {
    const inJanuary = (lat) => ask(withJacket, { date: '2027-01-15', weather: null }, { profile: { lat } })[0];
    expect(inJanuary(52).pieceIds).toContain('Denim jacket');
    expect(inJanuary(-34).pieceIds).not.toContain('Denim jacket');
    expect(inJanuary(-34).notes).toContain('Weather unknown, so this is styled for summer.');
  });
});

it('keeps special pieces to their occasions, in any weather', () => {
  const belongs = {
    'Felt slippers': ['home'],
    'Floral swim shorts': ['beach'],
    'Leather briefcase': ['work', 'interview'],
    'Burgundy gown': ['formal', 'wedding', 'party'],
    'Straw hat': ['beach', 'outdoors', 'casual'],
  };
  const misplaced = [hers, byName(menswear)].flatMap((pieces) =>
    occasions.flatMap((occasion) =>
      [hot, cold, wet]
        .flatMap((weather) => ask(pieces, { occasion, weather }).flatMap(({ pieceIds }) => pieceIds))
        .filter((id) => belongs[id]?.includes(occasion) === false)
        .map((id) => `${id} for ${occasion}`),
    ),
  );
  expect(misplaced).toEqual([]);
  expect(ask(hers, { occasion: 'formal', weather: cold })[0].pieceIds).toEqual(
    expect.arrayContaining(['Burgundy gown', 'Charcoal wool coat']),
  );
});

it('names the missing categories, and those that are only in the laundry', () => {
  expect(missingCategories(closetOf(basics))).toBeNull();
  expect(missingCategories(closetOf({ top: ['Tee'] }))).toMatchObject({
    missing: ['bottom', 'dress', 'shoes'],
    inLaundry: [],
  });
  expect(missingCategories(changing(closetOf(basics), ['White shirt'], { laundry: 'in_wash' }))).toMatchObject({
    inLaundry: ['top'],
    message: expect.stringContaining('laundry'),
  });
});

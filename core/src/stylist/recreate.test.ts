import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changing, closetOf, feedbackOn, randomCloset, stylistOf } from '../../../test/support/closets.ts';
import { seeded } from '../../../test/support/random.ts';
import { pieceForOthers } from '../community/shownToOthers.ts';
import { suggestLooks } from './looks.ts';
import { pairsOf } from './pairMap.ts';
import { recreateLook } from './recreate.ts';
import { isComplete } from './rules.ts';

const lookOf = (pieces) => ({ pieces: pieces.map(pieceForOthers), occasion: null, styleTags: [] });
const verdicts = ({ matches }) => matches.map(({ pieceId, verdict }) => [pieceId, verdict]);

const closet = closetOf({
  top: ['White shirt', 'Red tee', 'Black hoodie'],
  bottom: ['Blue jeans', 'Black trousers'],
  shoes: ['White sneakers', 'Brown loafers'],
  bag: ['Black backpack'],
});
const model = lookOf(closetOf({ top: ['Cream shirt'], bottom: ['Blue jeans'], shoes: ['Brown loafers'] }));

test('the nearest pieces are chosen, and nothing that the look does not have', () => {
  const recreation = recreateLook(stylistOf(closet), model);
  expect(recreation.pieceIds.toSorted()).toEqual(['Blue jeans', 'Brown loafers', 'White shirt']);
  expect(recreation.matches.map(({ verdict }) => verdict)).toEqual(['matched', 'matched', 'matched']);
});

test('the same kind in a near colour beats another kind in the same colour', () => {
  const stylist = stylistOf([...closet, ...closetOf({ bottom: ['Navy pencil skirt'] })]);
  const wanted = { ...lookOf(closetOf({ bottom: ['Navy jeans'] })), occasion: 'work' };
  expect(verdicts(recreateLook(stylist, wanted))).toEqual([['Blue jeans', 'matched']]);
});

test('what the closet lacks is named, with its stand-in if it has one', () => {
  const wanted = closetOf({ top: ['Green tee'], bottom: ['Black trousers'], outerwear: ['Beige trench coat'] });
  expect(verdicts(recreateLook(stylistOf(closet), lookOf(wanted)))).toEqual([
    ['Red tee', 'missing'],
    ['Black trousers', 'matched'],
    [null, 'missing'],
  ]);
});

test('a match in the laundry stays there, and is not called missing', () => {
  const stylist = stylistOf(changing(closet, ['Blue jeans'], { laundry: 'dirty' }));
  expect(verdicts(recreateLook(stylist, model))[1]).toEqual(['Black trousers', 'inLaundry']);
});

test('a closet too small for a look still shows the pieces that it has', () => {
  const recreation = recreateLook(stylistOf(closetOf({ bottom: ['Blue jeans'] })), model);
  expect(recreation.pieceIds).toEqual([]);
  expect(verdicts(recreation)[1]).toEqual(['Blue jeans', 'matched']);
});

test('a banned pair stays apart, and neither piece is called missing', () => {
  const stylist = stylistOf(closet, { feedback: [feedbackOn('banned', ['Blue jeans', 'Brown loafers'])] });
  const { matches } = recreateLook(stylist, model);
  expect(matches.map(({ verdict }) => verdict).sort()).toEqual(['leftOut', 'matched', 'matched']);
});

test('any pieces are recreated as a look that keeps the rules, whenever the closet has one', () => {
  const keepsRules = (seed: number) => {
    const random = seeded(seed);
    const stylist = stylistOf(randomCloset(random, random.between(3, 40)));
    const { pieceIds } = recreateLook(stylist, lookOf(randomCloset(random, random.between(1, 8))));
    const look = stylist.garments(pieceIds);
    expect(isComplete(look)).toBe(suggestLooks(stylist, { occasion: 'casual' }, 1).length > 0);
    expect(look.filter((garment) => !stylist.wearable.includes(garment))).toEqual([]);
    expect(pairsOf(look).every(([a, b]) => stylist.allows(a, b))).toBe(true);
  };
  fc.assert(fc.property(fc.integer(), keepsRules), { seed: 7, numRuns: 60 });
});

import { describe, expect, it } from 'vitest';
import { womenswear } from '../../../dev/seed/womenswear.ts';
import {
  byName,
  changing,
  closetOf,
  feedbackOn,
  mild,
  monday,
  randomCloset,
  stylistOf,
} from '../../../test/support/closets.ts';
import { seeded } from '../../../test/support/random.ts';
import { analyzeCloset } from './analysis.ts';
import { checkOutfit } from './check.ts';
import { repairLook } from './repair.ts';
import { rankSwaps } from './swaps.ts';

const hers = byName(womenswear);
const brief = { occasion: 'work', date: monday, weather: mild };
const look = ['Poplin shirt', 'Black trousers', 'Navy blazer', 'Tan loafers'];

it('ranks swaps for one piece while the rest stays, without dirty or banned ones', () => {
  const stylist = stylistOf(changing(hers, ['Red ballet flats'], { laundry: 'dirty' }), {
    feedback: [feedbackOn('banned', ['Black Chelsea boots', 'Navy blazer'])],
  });
  const swaps = rankSwaps(stylist, brief, look, 'Tan loafers');
  expect(swaps[0].look.pieceIds).toEqual([...look.slice(0, 3), 'Black pumps']);
  expect(swaps.map(({ pieceId }) => pieceId).join()).not.toMatch(/ballet|Chelsea|loafers/);
});

describe('a repair', () => {
  it.each([
    ['dirty', changing(hers, ['Poplin shirt'], { laundry: 'dirty' })],
    ['deleted', changing(hers, ['Poplin shirt'], { deletedAt: '2027-01-01T00:00:00Z' })],
    ['gone without a record', hers.filter(({ id }) => id !== 'Poplin shirt')],
  ])('replaces only the piece that is %s', (_state, pieces) => {
    const repair = repairLook(stylistOf(pieces), brief, look);
    expect(repair.removedIds).toEqual(['Poplin shirt']);
    expect(repair.look.pieceIds).toEqual([repair.addedIds[0], ...look.slice(1)]);
  });

  it('turns to a dress when no top is clean, and is not offered when none is needed or possible', () => {
    const pieces = changing(
      closetOf({ top: ['Tee'], bottom: ['Skirt'], shoes: ['Flats'], dress: ['Dress'] }),
      ['Tee'],
      { laundry: 'dirty' },
    );
    expect(repairLook(stylistOf(pieces), brief, ['Tee', 'Skirt', 'Flats']).text).toBe(
      'Swap the tee and skirt for your dress.',
    );
    expect(repairLook(stylistOf(pieces.slice(0, 3)), brief, ['Tee', 'Skirt', 'Flats'])).toBeNull();
    expect(repairLook(stylistOf(hers), brief, look)).toBeNull();
  });
});

describe('an outfit check', () => {
  const check = (pieces, ids, setting) =>
    checkOutfit(
      stylistOf(pieces),
      pieces.filter(({ id }) => ids.includes(id)),
      setting,
    );

  it('suggests rain boots only for rain', () => {
    const clothes = ['White tee', 'Blue jeans'];
    const pieces = closetOf({ top: [clothes[0]], bottom: [clothes[1]], shoes: ['Green rain boots'] });
    expect(check(pieces, clothes, {}).suggestions).toEqual([]);
    expect(check(pieces, clothes, { conditions: 'rain' }).suggestions).toMatchObject([
      { addPieceId: 'Green rain boots' },
    ]);
  });

  it('grades a sound look high, and a muddled one low with its fault and its fix', () => {
    expect(check(hers, look, { occasion: 'work' }).score).toBeGreaterThan(8);
    const muddled = check(hers, ['Burgundy gown', 'Running shoes'], { occasion: 'formal' });
    expect(muddled.score).toBeLessThan(3);
    expect(muddled.notes[0]).toBe('The burgundy gown and the running shoes belong to different dress codes.');
    expect(muddled.suggestions[0]).toMatchObject({ removePieceId: 'Running shoes', addPieceId: 'Black pumps' });
  });

  it('suggests only changes that earn the higher score they promise', () => {
    const random = seeded(1);
    let suggested = 0;
    for (let trial = 0; trial < 60; trial++) {
      const pieces = randomCloset(random, 50);
      const setting = { occasion: random.pick([null, 'work', 'casual']), weather: random.pick([null, mild]) };
      const ids = ['top', 'bottom', 'shoes', 'bag'].map(
        (wanted) => pieces.find(({ category }) => category === wanted)?.id,
      );
      const { score, suggestions } = check(pieces, ids, setting);
      for (const suggestion of suggestions) {
        expect(suggestion.score).toBeGreaterThan(score);
        expect(check(pieces, suggestion.pieceIds, setting).score).toBe(suggestion.score);
        suggested++;
      }
    }
    expect(suggested).toBeGreaterThan(100);
  });
});

it('finds the most versatile pieces, those that go with nothing, and the gap', () => {
  const clothes = {
    top: ['White tee', 'Red floral top', 'Green striped tee'],
    bottom: ['Blue jeans', 'Orange check skirt'],
    dress: ['Satin gown'],
  };
  const { versatile, orphanIds } = analyzeCloset(stylistOf(closetOf({ ...clothes, shoes: ['White sneakers'] })));
  expect(versatile).toContainEqual({ pieceId: 'Blue jeans', looks: 3 });
  expect(orphanIds).toEqual(['Satin gown']);
  expect(analyzeCloset(stylistOf(closetOf(clothes)))).toMatchObject({ orphanIds: [], gap: { category: 'shoes' } });
  expect(analyzeCloset(stylistOf([]))).toMatchObject({ versatile: [], gap: null });
});

import { expect, test } from 'vitest';
import { createWardrobe, itemsOf } from '../../../test/support/wardrobe.ts';
import { isLive } from '../sync/merge.ts';
import { dayLookOf } from './looks.ts';

const today = '2026-01-01';

const setUp = () => {
  const wardrobe = createWardrobe();
  const [shirt, shoes] = [wardrobe.addPiece(), wardrobe.addPiece({ category: 'shoes' })];
  const outfitId = wardrobe.addOutfit([shirt, shoes]);
  const live = (type) =>
    new Map(
      wardrobe
        .all(type)
        .filter(isLive)
        .map((record) => [record.id, record]),
    );
  const lookOf = (id, trip?) =>
    dayLookOf(wardrobe.get('plan', id), { outfits: live('outfit'), pieces: live('piece') }, today, trip);
  return { ...wardrobe, shirt, shoes, outfitId, lookOf };
};

test.each([{ laundry: 'dirty' }, { laundry: 'in_wash' }, { archived: true }, null])(
  'a piece that cannot be worn (%j) flags the plans ahead, and no others',
  (state) => {
    const { plan, edit, remove, shirt, outfitId, lookOf } = setUp();
    const ahead = [today, '2026-02-01'].map((date) => plan({ outfitId, date }));
    const others = [plan({ outfitId, date: '2025-12-31' }), plan({ outfitId, status: 'skipped' })];
    expect(ahead.some((id) => lookOf(id).needsRepair)).toBe(false);

    if (state) edit('piece', shirt, state);
    else remove('piece', shirt);
    for (const id of ahead) expect(lookOf(id)).toMatchObject({ needsRepair: true, blockedIds: [shirt] });
    for (const id of others) expect(lookOf(id).needsRepair).toBe(false);
  },
);

test('a piece worn this morning can stay on tonight, but not tomorrow', () => {
  const { plan, shirt, outfitId, lookOf } = setUp();
  plan({ outfitId, status: 'worn' });
  expect(lookOf(plan({ outfitId })).blockedIds).toEqual([]);
  expect(lookOf(plan({ outfitId, date: '2026-01-02' })).blockedIds).toEqual([shirt]);
});

test('clothes worn on a trip can be worn again on it, but those worn before it need a wash', () => {
  const { plan, shirt, outfitId, lookOf } = setUp();
  plan({ outfitId, status: 'worn' });
  const later = plan({ outfitId, date: '2026-01-03' });
  expect(lookOf(later, { startDate: today, endDate: '2026-01-05' }).blockedIds).toEqual([]);
  expect(lookOf(later, { startDate: '2026-01-02', endDate: '2026-01-05' }).blockedIds).toEqual([shirt]);
});

test('a worn day keeps its pieces when the outfit is edited, and a plan follows the edit', () => {
  const { plan, edit, shirt, shoes, outfitId, lookOf } = setUp();
  const [worn, planned] = [plan({ outfitId, status: 'worn' }), plan({ outfitId })];
  edit('outfit', outfitId, { items: itemsOf([shoes]) });
  expect(lookOf(worn)).toMatchObject({ pieceIds: [shirt, shoes], outfit: undefined });
  expect(lookOf(planned)).toMatchObject({ pieceIds: [shoes], outfit: { id: outfitId } });
});

test('a plan whose outfit is gone is flagged', () => {
  const { plan, remove, outfitId, lookOf } = setUp();
  const planned = plan({ outfitId });
  remove('outfit', outfitId);
  expect(lookOf(planned)).toMatchObject({ pieceIds: [], needsRepair: true });
});

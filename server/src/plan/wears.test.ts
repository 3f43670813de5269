import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addDays, latestDayOnEarth } from '@pleat/core/dates';
import { calendarSteps, playCalendar } from '../../../test/support/calendarSteps.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { minute } from '../../../test/support/wardrobe.ts';
import { wardrobeClient } from '../../../test/support/wardrobeClient.ts';
import { wears } from './tables.ts';

let server, ana, top, shoes, outfit;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => {
  ana = await wardrobeClient(server);
  top = await ana.savePiece();
  shoes = await ana.savePiece({ category: 'shoes' });
  outfit = await ana.saveOutfit([top, shoes]);
});
afterAll(() => server.stop());

const reread = (piece) => ana.read(`/pieces/${piece.id}`);

test('marking worn records a wear for each piece of the outfit and dirties the top', async () => {
  const entry = await ana.savePlan({ outfitId: outfit.id, status: 'worn', date: '2026-03-10' });
  expect(entry.wornPieceIds).toEqual([top.id, shoes.id]);
  expect(await server.db.$count(wears, eq(wears.planEntryId, entry.id))).toBe(2);
  expect(await reread(top)).toEqual({ ...top, wearCount: 1, lastWornOn: '2026-03-10', laundry: 'dirty' });
  expect(await reread(shoes)).toEqual({ ...shoes, wearCount: 1, lastWornOn: '2026-03-10' });
});

test('marking again changes nothing, even after a wash and an edit of the outfit', async () => {
  const mark = { id: randomUUID(), outfitId: outfit.id, status: 'worn' };
  await ana.savePlan(mark);
  await ana.savePiece({ id: top.id, laundry: 'clean' });
  await ana.saveOutfit([shoes], { id: outfit.id });
  await ana.savePlan(mark);
  expect(await reread(top)).toMatchObject({ wearCount: 1, laundry: 'clean' });
});

test('changed needs what was worn instead and counts that, also when the whole record is sent back', async () => {
  const { id, wornPieceIds } = await ana.savePlan({ outfitId: outfit.id, status: 'worn' });
  await expect(ana.savePlan({ id, status: 'changed' })).rejects.toThrow('Choose what you wore instead');
  const dress = await ana.savePiece({ category: 'dress' });
  await ana.savePlan({ id, wornPieceIds, status: 'changed', changedToOutfitId: (await ana.saveOutfit([dress])).id });
  expect(await reread(top)).toEqual(top);
  expect(await reread(dress)).toMatchObject({ wearCount: 1, laundry: 'dirty' });
});

test('loose pieces replace the planned outfit', async () => {
  const { id } = await ana.savePlan({ outfitId: outfit.id });
  const entry = await ana.savePlan({ id, pieceIds: [shoes.id], status: 'worn' });
  expect(entry).toMatchObject({ outfitId: null, wornPieceIds: [shoes.id] });
});

test('a wash wins over an earlier mark that arrives after it', async () => {
  await ana.savePiece({ id: top.id, laundry: 'clean', updatedAt: minute(60) });
  await ana.savePlan({ outfitId: outfit.id, status: 'worn', updatedAt: minute(50) });
  expect(await reread(top)).toMatchObject({ wearCount: 1, laundry: 'clean' });
});

test('archiving a dress worn 12 times keeps its history', async () => {
  const { id, category } = await ana.savePiece({ category: 'dress' });
  const days = range(12).map((count) => addDays('2025-12-01', count));
  await Promise.all(days.map((date) => ana.savePlan({ date, pieceIds: [id], status: 'worn' })));
  const dress = await ana.savePiece({ id, category, archived: true });
  expect(dress).toMatchObject({ archived: true, wearCount: 12, lastWornOn: '2025-12-12' });
});

test('a day that has begun nowhere can be planned but not marked', async () => {
  const today = latestDayOnEarth(new Date());
  const { id, date } = await ana.savePlan({ outfitId: outfit.id, date: addDays(today, 2) });
  const reply = await ana.write(`/plan/${id}`, { ...ana.day, date, status: 'worn' });
  expect(reply).toMatchObject({ status: 422, body: { code: 'future_day' } });
  await ana.savePlan({ id, date: today, status: 'worn' });
  expect(await reread(top)).toMatchObject({ wearCount: 1, lastWornOn: today });
});

test('after any marks, changes, undos and replays, the server’s pieces equal the calendar and the phone', async () => {
  const property = fc.asyncProperty(calendarSteps, fc.array(fc.nat(), { maxLength: 6 }), async (steps, replays) => {
    const member = await wardrobeClient(server);
    const { wardrobe, expected } = playCalendar(steps, member.shirt.imageUrl);
    // A new id makes each replay stand on its stamp alone.
    const repeats = replays.map((index) => ({
      ...wardrobe.writes[index % wardrobe.writes.length],
      writeId: randomUUID(),
    }));
    for (const write of [...wardrobe.writes, ...repeats])
      expect((await member.sendWrite(write)).status).toBeLessThan(300);

    const { items } = await member.read('/sync');
    const pulled = (type) =>
      sortBy(
        items.flatMap((item) => (item.type === type ? item.record : [])),
        ['id'],
      );
    expect(pulled('piece')).toMatchObject(sortBy(expected, ['id']));
    for (const type of ['piece', 'outfit', 'plan']) expect(pulled(type)).toEqual(sortBy(wardrobe.all(type), ['id']));
  });
  await fc.assert(property, { seed: 5, numRuns: 12 });
});

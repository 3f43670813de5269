import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addDays } from '@pleat/core/dates';
import { monday } from '../../../test/support/closets.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { itemsOf } from '../../../test/support/wardrobe.ts';
import { forgetWardrobe, loadStylist } from './wardrobe.ts';

const friday = addDays(monday, 4);
const warm = { high: 28, low: 20, rainChance: 0 };
const chilly = { high: 6, low: 1, rainChance: 0 };
const weather = {
  credit: { name: 'Test', url: 'https://example.com' },
  days: async ({ lat }) =>
    new Map([
      [monday, warm],
      [friday, lat < 0 ? warm : chilly],
    ]),
};

let server;
beforeAll(async () => {
  server = await startTestServer({ services: { weather } });
});
afterAll(() => server.stop());

const wardrobe = {
  Tee: 'top',
  Sweater: 'top',
  Shorts: 'bottom',
  Jeans: 'bottom',
  Parka: 'outerwear',
  Sneakers: 'shoes',
};

const memberWith = async (closet) => {
  const member = await server.signIn();
  const imageUrl = await member.uploadPhoto();
  const save = async (path, fields, id = randomUUID()) => {
    expect((await member.put(`${path}/${id}`, { ...fields, updatedAt: new Date().toISOString() })).status).toBe(200);
    return id;
  };
  await save('/profile', { lat: 52, lon: 5 }, member.user.id);
  const ids = {};
  for (const [name, category] of Object.entries(closet))
    ids[name] = await save('/pieces', { name, category, imageUrl });
  const namesOf = ({ pieceIds }) => Object.keys(ids).filter((name) => pieceIds.includes(ids[name]));
  return { ...member, imageUrl, save, ids, namesOf };
};

it('reads the same wardrobe by its changes as it does whole', async () => {
  const ana = await memberWith(wardrobe);
  const { Tee, Sweater, Jeans, Parka } = ana.ids;
  const read = async () => {
    const { closet, calendar, feedback, habits } = await loadStylist(server.db, ana.user.id);
    return [closet, calendar, feedback, habits.signals].map((list) => new Set(list));
  };
  const [outfitId, entryId, banId] = [randomUUID(), randomUUID(), randomUUID()];
  const changes = [
    () => ana.save('/outfits', { name: 'Look', items: itemsOf([Tee, Jeans]) }, outfitId),
    () => ana.save('/plan', { date: '2026-01-01', occasion: 'work', status: 'worn', outfitId }, entryId),
    () => ana.save('/outfits', { name: 'Look', items: itemsOf([Sweater, Jeans]) }, outfitId),
    () => ana.save('/feedback', { kind: 'banned', pieceIds: [Tee, Parka] }, banId),
    ...[`/pieces/${Sweater}`, `/feedback/${banId}`, `/outfits/${outfitId}`, `/plan/${entryId}`].map(
      (path) => () => ana.delete(path),
    ),
  ];
  for (const change of changes) {
    const before = await read();
    await change();
    const byChanges = await read();
    expect(byChanges).not.toEqual(before);
    forgetWardrobe(ana.user.id);
    expect(byChanges).toEqual(await read());
  }
});

it('names the missing categories, and does not count the request', async () => {
  const ana = await memberWith({ Tee: 'top' });
  const { status, body } = await ana.post('/ai/outfit', { occasion: 'casual', date: monday });
  expect([status, body.code, body.missing]).toEqual([422, 'missing_categories', ['bottom', 'dress', 'shoes']]);
  expect((await ana.get('/ai/usage')).body.used).toBe(0);
});

it('dresses for the forecast of the day asked about, alone or in a week', async () => {
  const ana = await memberWith(wardrobe);
  const { output } = await ana.ai('outfit', { occasion: 'casual', date: friday });
  expect(output.weather).toEqual(chilly);
  expect(ana.namesOf(output.looks[0])).toEqual(['Sweater', 'Jeans', 'Parka', 'Sneakers']);
  const { days } = (await ana.ai('week', { days: [monday, friday].map((date) => ({ date, occasion: 'casual' })) }))
    .output;
  expect(days.map(({ look }) => ana.namesOf(look).includes('Parka'))).toEqual([false, true]);
});

it('knows a repeated request, and sees a piece turn dirty in between', async () => {
  const ana = await memberWith(wardrobe);
  const ask = async () => (await ana.ai('outfit', { occasion: 'casual', date: monday })).output.looks;
  expect(ana.namesOf((await ask())[0])).toContain('Tee');
  expect((await ask())[0].notes.join()).toMatch(/seen every good look/);
  await ana.save('/pieces', { name: 'Tee', category: 'top', imageUrl: ana.imageUrl, laundry: 'dirty' }, ana.ids.Tee);
  expect((await ask()).flatMap(ana.namesOf)).not.toContain('Tee');
});

it("checks a member's own pieces and nobody else's", async () => {
  const ana = await memberWith(wardrobe);
  const input = { pieceIds: [ana.ids.Sweater, ana.ids.Shorts, ana.ids.Sneakers], date: monday };
  expect((await ana.ai('check', input)).output.suggestions[0]).toMatchObject({
    removePieceId: ana.ids.Sweater,
    addPieceId: ana.ids.Tee,
  });
  expect((await (await server.signIn()).post('/ai/check', input)).status).toBe(422);
});

it('styles a trip for its destination, and then suggests from what was packed', async () => {
  const ana = await memberWith(wardrobe);
  const tripId = await ana.save('/trips', {
    name: 'Bali',
    destination: 'Bali',
    lat: -8,
    lon: 115,
    startDate: friday,
    endDate: friday,
  });
  expect((await ana.post('/ai/trip', { tripId })).body.code).toBe('no_events');
  const eventId = await ana.save(`/trips/${tripId}/events`, { date: friday, title: 'Market', occasion: 'casual' });
  expect((await (await server.signIn()).post('/ai/trip', { tripId })).status).toBe(404);

  const [event] = (await ana.ai('trip', { tripId })).output.events;
  expect(event).toMatchObject({ eventId, weather: warm });
  expect(ana.namesOf(event.look)).toEqual(['Tee', 'Shorts', 'Sneakers']);

  const day = { date: friday, occasion: 'work' };
  await ana.save('/plan', { ...day, status: 'planned', pieceIds: event.look.pieceIds, tripEventId: eventId }, eventId);
  expect((await ana.ai('outfit', day)).output.looks.map(ana.namesOf)).toEqual([['Tee', 'Shorts', 'Sneakers']]);
  expect(ana.namesOf((await ana.ai('outfit', { ...day, wholeCloset: true })).output.looks[0])).toContain('Jeans');
  expect((await ana.ai('week', { days: [day] })).output.days[0].weather).toEqual(warm);
});

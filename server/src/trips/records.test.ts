import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { addDays } from '@pleat/core/dates';
import { isLive } from '@pleat/core/sync/merge';
import { isDuring, nearestDayOf } from '@pleat/core/trips/days';
import { isHistory } from '@pleat/core/trips/effects';
import { startTestServer } from '../../../test/support/testServer.ts';
import { lisbon, tripClient } from '../../../test/support/tripClient.ts';
import { createWardrobe, minute } from '../../../test/support/wardrobe.ts';
import { wardrobeClient } from '../../../test/support/wardrobeClient.ts';
import { tripEvents } from './tables.ts';

const server = await startTestServer();
afterAll(server.stop);

const datesAt = async (member, path) => (await member.read(path)).items.map(({ date }) => date).sort();
const dinner = { date: '2026-02-02', title: 'Dinner', occasion: 'date' };

test('an end before the start, a trip past the limit and an event outside the trip each say what is wrong', async () => {
  const ana = await tripClient(server);
  for (const [path, fields, message] of [
    [ana.path, { ...lisbon, endDate: '2026-01-31' }, 'cannot end before it starts'],
    [ana.path, { ...lisbon, endDate: '2026-06-01' }, 'up to 120 days'],
    [`${ana.path}/events/${randomUUID()}`, { ...dinner, date: '2026-02-04' }, 'from 2026-02-01 to 2026-02-03'],
  ]) {
    expect(await ana.write(path, fields)).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining(message) },
    });
  }
});

test('a full trip refuses a new event until one is deleted, and its own can still be edited', async () => {
  const ana = await tripClient(server);
  const [row] = await server.db.select().from(tripEvents).where(eq(tripEvents.id, ana.events[0].id));
  await server.db.insert(tripEvents).values(Array.from({ length: 297 }, () => ({ ...row, id: randomUUID() })));
  const [own, extra] = [row.id, randomUUID()].map((id) => `${ana.path}/events/${id}`);

  expect(await ana.write(extra, dinner)).toMatchObject({
    status: 422,
    body: { message: 'A trip can hold 300 events.' },
  });
  expect((await ana.write(own, dinner)).status).toBe(200);
  await ana.delete(own);
  expect((await ana.write(extra, dinner)).status).toBe(200);
});

test('a moved trip takes its plans along, and a shortened one gathers them in', async () => {
  const ana = await tripClient(server);
  await ana.write(ana.path, { ...lisbon, startDate: '2026-03-01', endDate: '2026-03-03' });
  expect(await datesAt(ana, '/plan')).toEqual(['2026-03-01', '2026-03-02', '2026-03-03']);
  await ana.write(ana.path, { ...lisbon, startDate: '2026-03-01', endDate: '2026-03-02' });
  expect(await datesAt(ana, `${ana.path}/events`)).toEqual(['2026-03-01', '2026-03-02', '2026-03-02']);
});

test('a day marked worn on an offline phone survives the deletion of its trip', async () => {
  const ana = await tripClient(server);
  await ana.delete(`${ana.path}?updatedAt=${minute(100)}`);
  expect(await datesAt(ana, '/plan')).toEqual([]);
  await ana.savePlan({ id: ana.events[0].id, date: '2026-02-01', status: 'worn', updatedAt: minute(50) });
  expect(await datesAt(ana, '/plan')).toEqual(['2026-02-01']);
  expect(await ana.read(`/pieces/${ana.piece.id}`)).toMatchObject({ wearCount: 1 });
  expect((await ana.write(`${ana.path}/events/${randomUUID()}`, dinner)).body.code).toBe('trip_deleted');
});

test('after any changes to a trip, plans match their events, history stands, and the phone agrees with the server', async () => {
  const step = fc.tuple(
    fc.constantFrom('approve', 'approve', 'wear', 'unplan', 'move', 'drop', 'redate'),
    fc.nat(2),
    fc.nat(5),
  );
  const play = async (steps, deleteTrip) => {
    const ana = await wardrobeClient(server);
    const phone = createWardrobe(ana.shirt.imageUrl);
    const outfitId = phone.addOutfit([phone.addPiece()]);
    const tripId = phone.edit('trip', randomUUID(), lisbon);
    const ids = [0, 1, 2].map((n) =>
      phone.edit('tripEvent', randomUUID(), { ...dinner, tripId, date: addDays(lisbon.startDate, n) }),
    );
    const history = new Map();

    for (const [action, index, days] of [['approve', 0, 0], ...steps]) {
      const [id, day] = [ids[index], addDays(lisbon.startDate, days)];
      const [event, entry] = [phone.get('tripEvent', id), phone.get('plan', id)];
      if (action === 'redate') phone.edit('trip', tripId, { startDate: day, endDate: addDays(day, index) });
      if (!isLive(event)) continue;
      if (action === 'move') phone.edit('tripEvent', id, { date: nearestDayOf(phone.get('trip', tripId), day) });
      if (action === 'drop') phone.remove('tripEvent', id);
      if (isHistory(entry)) continue;
      if (action === 'approve') phone.edit('plan', id, { ...event, tripEventId: id, outfitId, status: 'planned' });
      if (action === 'unplan' && isLive(entry)) phone.remove('plan', id);
      if (action === 'wear' && isLive(entry))
        history.set(id, phone.get('plan', phone.edit('plan', id, { status: 'worn' })));
    }
    if (deleteTrip) phone.remove('trip', tripId);

    for (const id of ids) {
      const [event, entry] = [phone.get('tripEvent', id), phone.get('plan', id)];
      if (history.has(id)) {
        expect(entry).toEqual(history.get(id));
        continue;
      }
      expect(isLive(entry) && entry.date).toBe(isLive(event) && event.approved && event.date);
      if (isLive(event)) expect(isDuring(event.date, phone.get('trip', tripId))).toBe(true);
    }
    for (const write of phone.writes) expect((await ana.sendWrite(write)).status).toBeLessThan(300);
    const stored = (await ana.read('/sync')).items.filter(({ type }) => ['trip', 'tripEvent', 'plan'].includes(type));
    for (const { type, record } of stored) expect(record).toEqual(phone.get(type, record.id));
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 6 }), fc.boolean(), play), { seed: 8, numRuns: 20 });
});

import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/testServer.ts';
import { places } from './tables.ts';

const server = await startTestServer();
afterAll(server.stop);
const ana = await server.signIn();
const search = (typed: string) => ana.get(`/places?q=${encodeURIComponent(typed)}`);

test.each([
  ['sao paulo', 'São Paulo', 'Brazil'],
  [' SÃO  PAU', 'São Paulo', 'Brazil'],
  ['lodz', 'Łódź', 'Poland'],
  ['München', 'Munich', 'Germany'],
  ['cologne', 'Köln', 'Germany'],
  ['東京', 'Tokyo', 'Japan'],
  ['saint louis', 'St. Louis', 'United States'],
  ['lon', 'London', 'United Kingdom'],
  ['London, Canada', 'London', 'Canada'],
  ['Birmingham, AL', 'Birmingham', 'United States'],
  ['birmingham alabama', 'Birmingham', 'United States'],
  ['valencia spain', 'Valencia', 'Spain'],
  ['bali', 'Bali', 'Indonesia'],
  ['Maui', 'Maui', 'United States'],
  ['santorini', 'Santorini', 'Greece'],
])('%j finds %s, %s first', async (typed, name, country) => {
  expect((await search(typed)).body.items[0]).toMatchObject({ name, country });
});

test('a place comes with its position and time zone', async () => {
  expect((await search('lisboa')).body.items[0]).toMatchObject({
    lat: expect.closeTo(38.7, 1),
    lon: expect.closeTo(-9.1, 1),
    timeZone: 'Europe/Lisbon',
  });
});

test.each(['', '%%', '__', "'; --", '\0', 'zzzzqq'])('%j finds nothing', async (typed) => {
  expect((await search(typed)).body.items).toEqual([]);
});

test('until the list has loaded, a search says so', async () => {
  await server.db.delete(places);
  expect(await search('lisbon')).toMatchObject({ status: 503, body: { code: 'places_loading' } });
  expect((await server.nobody.get('/health')).body.capabilities.places).toBe('loading');
});

import { readFileSync } from 'node:fs';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { serveOnLoopback } from '../../../dev/server/loopback.ts';
import { lacksSharedData, needingSharedData, sharedData } from '../../../test/support/sharedData.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { forecastFor } from './forecast.ts';

const daily = {
  time: ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04'],
  temperature_2m_max: [28, 0, null, 12],
  temperature_2m_min: [17, -4, 3, 5],
  precipitation_probability_max: [5, 0, 40, null],
};
const answer = vi.fn((_request, response) => response.end(JSON.stringify({ daily })));
const upstream = await serveOnLoopback(answer);
const server = await startTestServer({ env: { WEATHER_URL: `${upstream.url}/meteo/` } });
const ana = await server.signIn();
afterAll(() => Promise.all([server.stop(), upstream.stop()]));

// Each test asks about a place of its own, which no other has put in the cache.
let lat = 0;
beforeEach(() => {
  lat++;
  answer.mockReset();
});
const ask = (date: string) => ana.get(`/weather?lat=${lat}&lon=-9.13931&date=${date}`);
const unknown = { status: 404, body: { code: 'weather_unknown' } };

test('each day gets its own forecast, from one call that carries no exact position', async () => {
  const [hot, freezing] = await Promise.all([ask('2027-03-01'), ask('2027-03-02')]);
  expect(hot.body).toMatchObject({ high: 28, low: 17, rainChance: 5, source: { name: 'Open-Meteo' } });
  expect(freezing.body).toMatchObject({ high: 0, low: -4, rainChance: 0 });
  expect(answer).toHaveBeenCalledOnce();
  expect(answer.mock.lastCall[0].url).toMatch(/^\/meteo\/v1\/forecast\?.*longitude=-9.14&.*timezone=auto/);
});

test.each(['2027-03-03', '2027-03-04', '2028-01-01'])(
  '%s, with a null or past the forecast, is unknown',
  async (date) => {
    expect(await ask(date)).toMatchObject(unknown);
  },
);

test.each([
  ['fails', (_request, response) => response.writeHead(500).end()],
  ['sends a web page', (_request, response) => response.end('<html>')],
  ['stalls', () => undefined],
])('a server that %s gives unknown weather, and is not asked again at once', async (_fault, fault) => {
  answer.mockImplementation(fault);
  expect([await ask('2027-03-01'), await ask('2027-03-01')]).toMatchObject([unknown, unknown]);
  expect(answer).toHaveBeenCalledOnce();
});

test('a range of days holds only those that are known, and none without a server', async () => {
  const days = ['2027-03-02', '2027-03-03'];
  expect([...(await forecastFor(server.context, { lat, lon: 0 }, days)).keys()]).toEqual(['2027-03-02']);
  expect((await forecastFor({ ...server.context, weather: undefined }, { lat, lon: 0 }, days)).size).toBe(0);
});

test.each(['', '91', 'north'])('the latitude %j is refused', async (value) => {
  expect(await ana.get(`/weather?lat=${value}&lon=0&date=2027-03-01`)).toMatchObject({
    status: 422,
    body: { field: 'lat' },
  });
});

describe.skipIf(lacksSharedData)(needingSharedData('recorded replies'), () => {
  test.each([
    ['tofino-celsius', 200, '2026-09-28', { high: 14.1, low: 10.1, rainChance: 100 }],
    ['toronto-fahrenheit', 200, '2026-03-05', { high: 4.1, low: -0.6, rainChance: 69 }],
    ['melbourne-gmt', 200, '2025-05-14', { high: 17.1, low: 10.5, rainChance: 5 }],
    ['error-out-of-range', 400, '2026-09-28', unknown.body],
  ])('%s', async (file, status, date, expected) => {
    answer.mockImplementation((_request, response) =>
      response.writeHead(status).end(readFileSync(sharedData(`weather/${file}.json`))),
    );
    expect((await ask(date)).body).toMatchObject(expected);
  });
});

import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { brokenRules, fillableDays } from '../../../../bench/stylist/audit.ts';
import { randomCase } from '../../../../bench/stylist/properties.ts';
import { womenswear } from '../../../../dev/seed/womenswear.ts';
import {
  closetOf,
  entryOn,
  feedbackOn,
  monday,
  randomCloset,
  randomItinerary,
  stylistOf,
} from '../../../../test/support/closets.ts';
import { seeded } from '../../../../test/support/random.ts';
import { addDays } from '../../dates.ts';
import { styleTrip } from './styleTrip.ts';

const caps = { top: 2, dress: 2, bottom: 3 };
const looksOf = (events) => events.flatMap(({ look }) => (look ? [look.pieceIds] : []));
const isOverworn = (pieces, events) =>
  pieces.some(
    ({ id, category }) => looksOf(events).filter((look) => look.includes(id)).length > (caps[category] ?? Infinity),
  );

it('dresses every event within the hard rules, and owns up to each limit that it passes', () => {
  for (const seed of range(40)) {
    const random = seeded(seed);
    const trial = randomCase(random);
    const stylist = stylistOf(trial.pieces, { feedback: trial.bans.map((ban) => feedbackOn('banned', ban)) });
    const options = { excludedIds: trial.excludedIds, packLight: random.chance(0.7), maxShoes: random.between(1, 3) };
    const { events, notes, pieceIds } = styleTrip(stylist, randomItinerary(random, random.between(1, 10)), options);
    const looks = looksOf(events);
    const shoes = trial.pieces.filter(({ id, category }) => category === 'shoes' && pieceIds.includes(id));
    expect(looks).toHaveLength(fillableDays(trial) > 0 ? events.length : 0);
    expect(events.flatMap(({ look, weather }) => (look ? brokenRules(trial, look.pieceIds, weather) : []))).toEqual([]);
    expect(new Set(pieceIds)).toEqual(new Set(looks.flat()));
    expect(/more often than usual/.test(notes.join())).toBe(isOverworn(trial.pieces, events));
    expect(new Set(looks.map(String)).size === looks.length || /come round again/.test(notes.join())).toBe(true);
    expect(/more shoes/.test(notes.join())).toBe(shoes.length > options.maxShoes);
  }
});

const random = seeded(1);
const pieces = randomCloset(random, 120);
const itinerary = randomItinerary(random, 10);
const pack = (options, records = {}) => styleTrip(stylistOf(pieces, records), itinerary, options);

it('packs light unless told not to, with no look twice and nothing overworn', () => {
  const light = pack({});
  expect(light.notes).toEqual([]);
  expect(new Set(looksOf(light.events).map(String)).size).toBe(10);
  expect(light.pieceIds.length).toBeLessThanOrEqual(pack({ packLight: false }).pieceIds.length / 2);
});

it('counts wears afresh after a wash day, and so packs fewer clothes', () => {
  const washed = pack({ washDate: addDays(monday, 2) });
  const clothes = ({ pieceIds }) =>
    pieces.filter(({ id, category }) => category in caps && pieceIds.includes(id)).length;
  expect([washed.events.slice(0, 5), washed.events.slice(5)].map((leg) => isOverworn(pieces, leg))).toEqual([
    false,
    false,
  ]);
  expect(clothes(washed)).toBeLessThan(clothes(pack({})));
});

it('keeps to a cap on shoes', () => {
  const { pieceIds } = pack({ packLight: false, maxShoes: 1 });
  expect(pieces.filter(({ id, category }) => category === 'shoes' && pieceIds.includes(id))).toHaveLength(1);
});

it('redoes one event while kept and worn looks stay', () => {
  const before = pack({}).events;
  const [redone, worn, ...rest] = before;
  const plan = [{ ...entryOn(monday, 'worn', worn.look.pieceIds), id: worn.eventId }];
  const kept = rest.map(({ eventId, look }) => ({ eventId, pieceIds: look.pieceIds }));
  const after = looksOf(pack({ kept, shown: [redone.look.pieceIds, worn.look.pieceIds] }, { plan }).events);
  expect(after[0]).not.toEqual(redone.look.pieceIds);
  expect(after.slice(1)).toEqual(looksOf(before).slice(1));
});

it('wears a single outfit to every event rather than leave one bare', () => {
  const { events, notes } = styleTrip(stylistOf(closetOf({ dress: ['Dress'], shoes: ['Flats'] })), itinerary);
  expect(looksOf(events)).toHaveLength(10);
  expect(notes).toHaveLength(2);
});

const hers = stylistOf(womenswear.map((piece) => ({ ...piece, id: piece.name })));
const daysAt = (high, count) => ({
  lat: 40,
  events: range(count).map((day) => ({
    id: `${day}`,
    date: addDays(monday, day),
    occasion: 'casual' as const,
    weather: { high, low: high - 6, rainChance: 0 },
  })),
});

it('wears summer clothes again on a long hot trip, and leaves the gown and the knits at home', () => {
  const { pieceIds, notes } = styleTrip(hers, daysAt(31, 60));
  expect(pieceIds.filter((name) => /gown|knit/.test(name))).toEqual([]);
  expect(notes.join()).toMatch(/more often than usual/);
});

it('advises a coat from the suitcase for a kept look that has none', () => {
  const kept = [
    { eventId: '0', pieceIds: ['Breton top', 'Straight jeans', 'Trench coat', 'Red ballet flats'] },
    { eventId: '1', pieceIds: ['Silk camisole', 'Black trousers', 'Black pumps'] },
  ];
  expect(styleTrip(hers, daysAt(5, 2), { kept }).events[1].look.notes.join()).toMatch(/trench coat/);
});

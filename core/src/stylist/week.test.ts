import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { closetOf, cold, entryOn, mild, monday, stylistOf } from '../../../test/support/closets.ts';
import { addDays } from '../dates.ts';
import { planWeek } from './week.ts';

const several = (name, count) => range(count).map((index) => `${name} ${index + 1}`);
const closet = (tops, bottoms, more = {}) =>
  closetOf({ top: several('Jumper', tops), bottom: several('Jeans', bottoms), shoes: ['Boots'], ...more });
const daysOf = (changes = {}) =>
  range(7).map((day) => ({ date: addDays(monday, day), occasion: 'casual', weather: mild, ...changes[day] }));
const wearing = ({ days }, id) => days.flatMap(({ look }, day) => (look?.pieceIds.includes(id) ? day : []));

it('repeats nothing that one wear dirties while it need not', () => {
  const week = planWeek(stylistOf(closet(7, 7)), { days: daysOf() });
  expect(new Set(week.days.flatMap(({ look }) => look.pieceIds)).size).toBe(15);
});

it('fills the days it can, says when to wash, and names the shortage', () => {
  const { days } = planWeek(stylistOf(closet(2, 7)), { days: daysOf() });
  expect(days.filter(({ look }) => look)).toHaveLength(4);
  expect(days[2].look.notes[0]).toMatch(/^Wash your jumper \d after Monday/);
  expect(days[6].shortage).toMatch(/needs a top or a dress/);
});

it('gives the only coat to the coldest days, and names it as a layer on the others', () => {
  const cool = { weather: { high: 11, low: 5, rainChance: 0 } };
  const week = planWeek(stylistOf(closet(7, 7, { outerwear: ['Parka'] })), {
    days: daysOf({ 0: cool, 1: cool, 5: { weather: cold }, 6: { weather: cold } }),
  });
  expect(wearing(week, 'Parka')).toEqual([5, 6]);
  expect(week.days[0].look.notes.join()).toMatch(/take your parka/);
});

it('names the warm coat on a freezing day that the cap leaves with a thin jacket', () => {
  const days = daysOf().map((day) => ({ ...day, weather: { high: -3, low: -9, rainChance: 0 } }));
  const week = planWeek(stylistOf(closet(7, 7, { outerwear: ['Parka', 'Denim jacket'] })), { days });
  const notesWith = (id) => wearing(week, id).map((day) => week.days[day].look.notes.join());
  expect(notesWith('Denim jacket')).toEqual(range(2).map(() => expect.stringMatching(/take your parka/)));
  expect(notesWith('Parka')).toEqual(['', '']);
});

it('counts kept days and entries that stay toward the cap, and not entries that will be replaced', () => {
  const pieces = closet(1, 7);
  const filled = (plan, input = {}) =>
    wearing(planWeek(stylistOf(pieces, { plan }), { days: daysOf(), ...input }), 'Jumper 1');
  const planned = [entryOn(monday, 'planned', ['Jumper 1']), entryOn(addDays(monday, 3), 'planned', ['Jumper 1'])];
  expect(filled(planned)).toEqual([0, 1]);
  expect(filled(planned, { keptEntryIds: planned.map(({ id }) => id) })).toEqual([0, 3]);
  expect(filled([], { days: daysOf({ 4: { keptPieceIds: ['Jumper 1', 'Jeans 1', 'Boots'] } }) })).toEqual([0, 4]);
});

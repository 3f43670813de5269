import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { addDays } from '../dates.ts';
import { planEntryDefaults } from '../records/planEntry.ts';
import { profileDefaults } from '../records/profile.ts';
import { createStylist } from '../stylist/stylist.ts';
import { planWeek } from '../stylist/week.ts';
import { isApproved, overCapAfter, replaceableBy, reviseWeek, tripEntryIds, usedUpFor } from './proposedWeek.ts';

const start = '2027-03-08';
const occasion = 'casual' as const;
const pieces = (['top', 'bottom', 'shoes'] as const).flatMap((category) =>
  range(4).map((at) => ({ id: `${category}${at}`, name: `Piece ${at}`, category })),
);
const stylistWith = (plan) => createStylist({ pieces, plan, outfits: [], feedback: [], profile: profileDefaults });
const entry = (offset, status, pieceIds) => ({
  ...planEntryDefaults,
  id: `${status}${offset}`,
  date: addDays(start, offset),
  occasion,
  status,
  pieceIds,
  wornPieceIds: pieceIds,
  updatedAt: '2027-03-01T00:00:00Z',
});
const day = (offset, pieceIds?) => ({
  date: addDays(start, offset),
  occasion,
  weather: null,
  look: pieceIds && { pieceIds, reasons: [], notes: [] },
});
const look = ['top0', 'bottom0', 'shoes0'];

test('a week replaces planned entries, never worn ones, and none on a day it cannot fill', () => {
  const stylist = stylistWith([entry(0, 'worn', look), entry(0, 'planned', look), entry(1, 'planned', look)]);
  expect(replaceableBy(stylist, [day(0, ['top1']), day(1)]).map(({ entry }) => entry.id)).toEqual(['planned0']);
  expect([day(1, look.toReversed()), day(2, look)].map((one) => isApproved(stylist, one))).toEqual([true, false]);
});

test('a swap may not bring in a piece that two other days use, unless it is shoes', () => {
  const stylist = stylistWith([entry(0, 'worn', look)]);
  expect(usedUpFor(stylist, start, [day(1, ['top0', 'shoes0']), day(2, ['bottom0'])], addDays(start, 2))).toEqual([
    'top0',
  ]);
});

test('keeping an entry that the week meant to replace can pass the cap, which is named', () => {
  const stylist = stylistWith([entry(0, 'planned', ['top0'])]);
  const days = [day(1, look), day(2, look)];
  expect(overCapAfter(stylist, start, days, []).map(({ id }) => id)).toEqual(['top0']);
  expect(overCapAfter(stylist, start, days, stylist.calendar)).toEqual([]);
});

test('a trip’s looks stay by default, and count toward the cap', () => {
  const onTrip = (offset) => ({ ...entry(offset, 'planned', ['top0']), tripEventId: `event${offset}` });
  const stylist = stylistWith([onTrip(0), onTrip(1), entry(2, 'planned', look)]);
  const days = [day(0, ['top1']), day(1, ['top2']), day(2, ['top3'])];
  expect(tripEntryIds(stylist, days)).toEqual(['planned0', 'planned1']);
  expect(usedUpFor(stylist, start, days, addDays(start, 2))).toEqual(['top0']);
});

test('redoing a day leaves the others, and keeps within the cap', () => {
  const stylist = stylistWith([]);
  const { days } = planWeek(stylist, { days: range(7).map((offset) => day(offset)) });
  for (const [at, { date, look }] of days.entries()) {
    const revised = reviseWeek(stylist, days, { date, shown: [look!.pieceIds] });
    const piecesOf = (week) => week.map((one) => one.look.pieceIds);
    expect(piecesOf(revised.toSpliced(at, 1))).toEqual(piecesOf(days.toSpliced(at, 1)));
    const clothes: string[] = piecesOf(revised)
      .flat()
      .filter((id) => !id.startsWith('shoes'));
    expect(Math.max(...Object.values(countBy(clothes, (id) => id)))).toBe(2);
  }
});

import { addDays } from '@pleat/core/dates';
import { pieceFields } from '@pleat/core/records/piece';
import { difference, intersection, range, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { sampleAccounts } from './sampleAccounts.ts';
import { sampleCalendar } from './sampleCalendar.ts';

describe.each(Object.entries(sampleAccounts))('%s', (_name, account) => {
  const names = account.pieces.map((piece) => piece.name);

  test('every piece is one that the API would accept', () => {
    for (const piece of account.pieces) {
      expect(pieceFields.safeParse({ ...piece, imageUrl: '/media/photo' }).error).toBeUndefined();
    }
  });

  test('each name in a look means one piece, and saved outfits hold nothing from the laundry', () => {
    expect(uniq(names)).toEqual(names);
    for (const look of account.looks) {
      expect(difference(look.pieceNames, names)).toEqual([]);
      if (look.name) expect(intersection(look.pieceNames, Object.keys(account.laundry))).toEqual([]);
    }
  });

  test('whatever the season and weekday, the history is full and today is planned', () => {
    for (const today of range(0, 365, 29).map((offset) => addDays('2027-01-01', offset))) {
      const days = sampleCalendar(account, today);
      expect(days.filter(({ date }) => date < today)).toHaveLength(38);
      expect(days.find(({ status }) => status === 'planned')?.date).toBe(today);
    }
  });
});

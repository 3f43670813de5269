import { expect, test } from 'vitest';
import { nextMidnight } from './midnight.ts';

test.each([
  ['at midnight itself', 'UTC', '2027-03-10T00:00Z', '2027-03-11T00:00Z'],
  ['when UTC is still on the day before', 'Europe/Amsterdam', '2027-03-09T23:30Z', '2027-03-10T23:00Z'],
  ['on a day of 23 hours', 'Europe/Amsterdam', '2027-03-27T23:30Z', '2027-03-28T22:00Z'],
  ['on a day of 25 hours', 'America/New_York', '2026-11-01T04:30Z', '2026-11-02T05:00Z'],
  ['in a zone off the hour', 'Asia/Kathmandu', '2027-01-07T12:00Z', '2027-01-07T18:15Z'],
  ['where the clocks skip midnight', 'America/Santiago', '2024-09-07T16:00Z', '2024-09-08T04:00Z'],
])('finds the start of the next day %s', (_case, timeZone, now, midnight) => {
  expect(nextMidnight(new Date(now), timeZone)).toEqual(new Date(midnight));
});

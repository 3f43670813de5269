import { addDays, daysBetween, seasonOn, startOfWeek } from '@pleat/core/dates';
import type { PlanStatus } from '@pleat/core/records/planEntry';
import { minBy, range } from 'es-toolkit';
import type { SampleAccount, SampleLook } from './sampleAccounts.ts';

export type SampleDay = { date: string; status: PlanStatus; look: SampleLook };

export const historyDays = 42;

// Days from today. Nobody records every day, or wears all that they plan.
const unrecorded = [-37, -26, -25, -11];
const skipped = [-18, -5];
const planned = [0, 1, 2, 4];

const isWeekday = (date: string): boolean => daysBetween(startOfWeek(date, 1), date) < 5;

const statusAt = (offset: number): PlanStatus => {
  if (offset >= 0) return 'planned';
  return skipped.includes(offset) ? 'skipped' : 'worn';
};

/** Each day takes the look that has waited longest among those that suit its season and its part of the week. */
export const sampleCalendar = ({ looks, profile }: SampleAccount, today: string): SampleDay[] => {
  const lastUsed = new Map<SampleLook, number>();
  const offsets = [...range(-historyDays, 0).filter((offset) => !unrecorded.includes(offset)), ...planned];
  return offsets.flatMap((offset) => {
    const date = addDays(today, offset);
    const suitable = looks.filter(
      ({ name, occasion, seasons }) =>
        seasons.includes(seasonOn(date, profile.lat ?? null)) &&
        (occasion === 'work') === isWeekday(date) &&
        (offset < 0 || name !== null),
    );
    const look = minBy(suitable, (candidate) => lastUsed.get(candidate) ?? -historyDays - 1);
    if (!look) return [];
    lastUsed.set(look, offset);
    return [{ date, status: statusAt(offset), look }];
  });
};

import dayjs from 'dayjs';
import { groupBy, sortBy } from 'es-toolkit';
import type { WeekInput, WeekOutput } from '../api/stylist.ts';
import { addDays } from '../dates.ts';
import { atOnce, type Steps } from '../steps.ts';
import { poolFor } from './brief.ts';
import { coldBelow } from './climate.ts';
import { explain } from './explain.ts';
import { holds, type Garment } from './garment.ts';
import { categoriesLacking, nameLack } from './missing.ts';
import { isWearable } from './rules.ts';
import { listOf, mention, say } from './say.ts';
import { affinitiesFor, createScorer } from './scorer.ts';
import type { Stylist } from './stylist.ts';
import { isDirtyAfter, isWithinCap, ledgerOf, type Ledger, type Wearing } from './weekLedger.ts';
import { solveWeek, type OpenDay } from './weekSolver.ts';

/** What the calendar already holds in this week and will still hold once the new looks are approved. */
const staying = (stylist: Stylist, { days, keptEntryIds }: WeekInput): Wearing[] => {
  const dates = days.map(({ date }) => date).sort();
  const [first = ''] = dates;
  const last = addDays(first, 6);
  return stylist.calendar
    .filter(({ entry }) => entry.date >= first && entry.date <= last)
    .filter(
      ({ entry }) =>
        entry.status !== 'planned' ||
        (!keptEntryIds && !!entry.tripEventId) ||
        !dates.includes(entry.date) ||
        keptEntryIds?.includes(entry.id),
    )
    .map(({ entry, usedIds }) => ({ date: entry.date, look: stylist.garments(usedIds) }));
};

const washNotes = (ledger: Ledger, { date, look }: Wearing): string[] => {
  const due = look.flatMap((garment) => {
    const earlier = (ledger.get(garment) ?? []).filter((day) => day < date).sort();
    return isDirtyAfter(garment, earlier.length) ? { garment, day: dayjs(earlier.at(-1)).format('dddd') } : [];
  });
  return Object.entries(groupBy(due, ({ day }) => day)).map(([day, load]) =>
    say('week.wash', { day, pieces: listOf(load.map(({ garment }) => mention(garment))) }),
  );
};

const capNotes = ({ search: { scorer, pool } }: OpenDay, look: readonly Garment[], left: Garment[]): string[] => {
  const isCold = !!scorer.climate && scorer.climate.feels < coldBelow;
  return isCold && holds(pool, 'outerwear') && !holds([...look, ...left], 'outerwear') ? [say('week.capped')] : [];
};

const shortageOf = (stylist: Stylist, { search }: OpenDay, left: Garment[]): string => {
  const lacking = categoriesLacking(left);
  if (lacking.length === 0 || categoriesLacking(search.pool).length > 0) return say('missing.ruledOut');
  const isInLaundry = stylist.closet.some(({ category, piece }) => lacking.includes(category) && !isWearable(piece));
  return [
    say('week.shortage', { lack: nameLack(lacking) }),
    ...(isInLaundry ? [say('week.shortageLaundry')] : []),
  ].join(' ');
};

/** A look for each day that the rules allow one, in the order asked. Each day's weather is already in `input`. */
export function* weekSteps(stylist: Stylist, input: WeekInput): Steps<WeekOutput> {
  const affinities = affinitiesFor(stylist);
  const days = input.days.map(({ keptPieceIds, shown = [], ...setting }) => {
    const scorer = createScorer(stylist, { ...setting, style: input.style }, affinities);
    return {
      date: setting.date,
      search: { scorer, pool: poolFor(scorer, input.excludedIds) },
      shown: shown.map(stylist.garments),
      kept: keptPieceIds && stylist.garments(keptPieceIds),
    };
  });
  const kept = days.flatMap((day) => (day.kept ? { date: day.date, look: day.kept } : []));
  const calendar = staying(stylist, input);
  const open = days.filter((day) => !day.kept);
  const week = [...kept, ...(yield* solveWeek(sortBy(open, ['date']), [...calendar, ...kept]))];
  const ledger = ledgerOf([...calendar, ...week]);

  return {
    days: days.map((day) => {
      const { date, search } = day;
      const { occasion, weather = null } = search.scorer.setting;
      const wearing = week.find((other) => other.date === date);
      const left = search.pool.filter((garment) => isWithinCap(ledger, garment, date));
      if (!wearing) return { date, occasion, weather, shortage: shortageOf(stylist, day, left) };
      const notes = [...washNotes(ledger, wearing), ...capNotes(day, wearing.look, left)];
      return { date, occasion, weather, look: explain(search.scorer, wearing.look, { notes }) };
    }),
  };
}

export const planWeek = (stylist: Stylist, input: WeekInput): WeekOutput => atOnce(weekSteps(stylist, input));

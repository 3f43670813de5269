import { uniq } from 'es-toolkit';
import type { WeekInput, WeekOutput } from '../api/stylist.ts';
import { lookKey } from '../closet/outfitPieces.ts';
import { addDays } from '../dates.ts';
import type { CalendarEntry } from '../stylist/calendar.ts';
import { idsOf, type Garment } from '../stylist/garment.ts';
import { weeklyCap } from '../stylist/rules.ts';
import type { Stylist } from '../stylist/stylist.ts';
import { planWeek } from '../stylist/week.ts';
import { isWithinCap, ledgerOf, type Ledger } from '../stylist/weekLedger.ts';

export type ProposedDay = WeekOutput['days'][number];

/** Whether the calendar holds this look on this day, so that approving it again adds nothing. */
export const isApproved = ({ calendar }: Stylist, { date, look }: ProposedDay): boolean =>
  !!look && calendar.some(({ entry, usedIds }) => entry.date === date && lookKey(usedIds) === lookKey(look.pieceIds));

/** A week replaces planned entries only, and only on days that it has a look for. */
export const replaceableBy = ({ calendar }: Stylist, days: ProposedDay[]): CalendarEntry[] =>
  days.flatMap(({ date, look }) =>
    calendar.filter(({ entry }) => look && entry.date === date && entry.status === 'planned'),
  );

/** A trip's looks stay unless the member says otherwise, so a week is planned around them. */
export const tripEntryIds = ({ calendar }: Stylist, days: { date: string }[]): string[] =>
  calendar
    .filter(({ entry }) => entry.tripEventId && days.some(({ date }) => date === entry.date))
    .map(({ entry }) => entry.id);

const ledgerWith = (stylist: Stylist, start: string, days: ProposedDay[], replaced: CalendarEntry[]): Ledger =>
  ledgerOf([
    ...stylist.calendar
      .filter((other) => other.entry.date >= start && other.entry.date < addDays(start, 7) && !replaced.includes(other))
      .map(({ entry, usedIds }) => ({ date: entry.date, look: stylist.garments(usedIds) })),
    ...days.map(({ date, look }) => ({ date, look: stylist.garments(look?.pieceIds ?? []) })),
  ]);

/** The pieces that the other days have used up, which a swap on this day may not bring in. */
export const usedUpFor = (stylist: Stylist, start: string, days: ProposedDay[], date: string): string[] => {
  const others = days.filter((day) => day.date !== date);
  const replaced = replaceableBy(stylist, days).filter(({ entry }) => !entry.tripEventId);
  const ledger = ledgerWith(stylist, start, others, replaced);
  return idsOf([...ledger.keys()].filter((garment) => !isWithinCap(ledger, garment, date)));
};

/** The pieces that approving these days would take past the cap, because entries stay that the week meant to replace. */
export const overCapAfter = (
  stylist: Stylist,
  start: string,
  days: ProposedDay[],
  replaced: CalendarEntry[],
): Garment[] => {
  const ledger = ledgerWith(stylist, start, days, replaced);
  const worn = stylist.garments(uniq(days.flatMap(({ look }) => look?.pieceIds ?? [])));
  return worn.filter((garment) => (ledger.get(garment)?.length ?? 0) > weeklyCap(garment.category));
};

/** The week with one day set to `keptPieceIds`, or found anew. The other looks stay, and their notes are renewed. */
export const reviseWeek = (
  stylist: Stylist,
  days: ProposedDay[],
  revised: Pick<WeekInput['days'][number], 'date' | 'keptPieceIds' | 'shown'>,
): ProposedDay[] =>
  planWeek(stylist, {
    keptEntryIds: tripEntryIds(stylist, days),
    days: days.map(({ date, occasion, weather, look }) => ({
      occasion,
      weather,
      ...(date === revised.date ? revised : { date, keptPieceIds: look?.pieceIds }),
    })),
  }).days;

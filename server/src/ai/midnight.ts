const quarterHourMs = 15 * 60_000;

/** When the next day begins in the zone. That is always on a quarter hour, but not always at 00:00 or within 24 hours. */
export const nextMidnight = (after: Date, timeZone: string): Date => {
  const calendar = new Intl.DateTimeFormat('en', { timeZone });
  const today = calendar.format(after);
  let moment = Math.ceil(after.getTime() / quarterHourMs) * quarterHourMs;
  while (calendar.format(moment) === today) moment += quarterHourMs;
  return new Date(moment);
};

import dayjs from 'dayjs';

/** Replies are read again on later days, so they never say "tomorrow". */
export const nameDay = (day: string, today: string): string =>
  dayjs(day).format(dayjs(day).isSame(today, 'year') ? 'dddd D MMMM' : 'D MMMM YYYY');

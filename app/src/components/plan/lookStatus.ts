import type { DayLook } from '@pleat/core/plan/looks';

export const statusIcons = {
  planned: 'calendar-blank-outline',
  worn: 'check',
  changed: 'swap-horizontal',
  skipped: 'close',
  repair: 'exclamation-thick',
} as const;

export const statusOf = ({ entry, needsRepair }: DayLook): keyof typeof statusIcons =>
  needsRepair ? 'repair' : entry.status;

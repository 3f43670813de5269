import { stampAfter } from '@pleat/core/sync/stamps';
import type { Checkpoint } from '../storage/LocalStore.ts';

/** The server's time, as well as the phone can tell. */
export interface Clock {
  now: () => Date;
  /** A stamp later than `seen` and than every stamp given before, even if the phone's clock is set back. */
  stamp: (seen?: string) => string;
}

/**
 * Each pull starts a new clock from the last unsent stamp, not the last one given. The server has clamped the sent
 * ones, so a spell with the phone set to next year does not stay in the stamps for a year.
 */
export const createClock = (
  phoneTime: () => number,
  checkpoint: Checkpoint | undefined,
  lastUnsent: string | undefined,
): Clock => {
  const now = (): Date => new Date(phoneTime() + (checkpoint?.clockOffset ?? 0));
  let last = lastUnsent;
  return { now, stamp: (seen) => (last = stampAfter(now(), last, checkpoint?.serverTime, seen)) };
};

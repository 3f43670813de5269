import { needsSession } from './failures.ts';

/** Decides when to sync. At most one round runs at a time. */
export interface Scheduler {
  /** Syncs now, and from then on by itself. */
  start: () => void;
  /** There is something to send. While the phone is offline or backing off, it waits its turn. */
  nudge: () => void;
  /** Runs a round that begins after this call, and tells whether it went through. */
  syncNow: () => Promise<boolean>;
  /** Resolves once the round in progress has ended. */
  stop: () => Promise<void>;
}

interface SchedulerParts {
  round: () => Promise<void>;
  /** Whether an unprompted round is worth trying: the phone is online and the app is in front. */
  isAwake: () => boolean;
}

export const idleMs = 60_000;

/** Doubles from a second to a minute, less a random part so that phones do not all return at once after an outage. */
export const backoffMs = (failures: number): number =>
  Math.min(1000 * 2 ** (failures - 1), idleMs) * (1 - Math.random() / 4);

export const createScheduler = ({ round, isAwake }: SchedulerParts): Scheduler => {
  let state: 'manual' | 'running' | 'stopped' = 'manual';
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latest = Promise.resolve(true);
  let upcoming: Promise<boolean> | undefined;

  const schedule = (): void => {
    if (state !== 'running') return;
    timer = setTimeout(() => (isAwake() ? void syncNow() : schedule()), failures > 0 ? backoffMs(failures) : idleMs);
  };

  const run = async (): Promise<boolean> => {
    upcoming = undefined;
    if (state === 'stopped') return false;
    clearTimeout(timer);
    try {
      await round();
      failures = 0;
    } catch (error) {
      failures++;
      // Signing in opens the account again, with a new scheduler.
      if (needsSession(error)) state = 'stopped';
    }
    schedule();
    return failures === 0;
  };

  const syncNow = (): Promise<boolean> => (upcoming ??= latest = latest.then(run));

  return {
    start: () => {
      if (state === 'manual') state = 'running';
      void syncNow();
    },
    nudge: () => {
      // Decided once the round in progress has ended, since that round may be the one that ends an outage.
      void latest.then(() => {
        if (state === 'running' && failures === 0) void syncNow();
      });
    },
    syncNow,
    stop: async () => {
      state = 'stopped';
      clearTimeout(timer);
      await latest;
    },
  };
};

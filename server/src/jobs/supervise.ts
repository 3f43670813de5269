import { setTimeout as sleep } from 'node:timers/promises';
import type { RunnerOptions } from 'graphile-worker';
import { launchRunner } from './runner.ts';

export type Workers = { stop: () => Promise<void> };

const checkEveryMs = 1000;

/**
 * Keeps a queue runner going, by replacing it after any database fault. Left alone it may never recover:
 * it caches a failure of its first query, and stops when it cannot release a job or its schedule fails.
 */
export const supervise = async (options: RunnerOptions, runnerIds: Set<string>): Promise<Workers> => {
  let current = await launchRunner(options, runnerIds);
  const retired: Promise<void>[] = [];
  const stopping = new AbortController();

  const watch = async (): Promise<void> => {
    while (await sleep(checkEveryMs, true, { signal: stopping.signal }).catch(() => false)) {
      // While the database is down the launch fails too, and the old runner logs why.
      const next = current.isFaulty() && (await launchRunner(options, runnerIds).catch(() => undefined));
      if (!next) continue;
      retired.push(current.retire());
      current = next;
    }
  };
  const watching = watch();

  return {
    stop: async () => {
      stopping.abort();
      await watching;
      await Promise.all([...retired, current.retire()]);
    },
  };
};

import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { run, type Runner, type RunnerOptions } from 'graphile-worker';

export type Workers = { stop: () => Promise<void> };

const checkEveryMs = 1000;

/**
 * Keeps a queue runner going, by replacing it after any database fault. Left alone it may never recover:
 * it caches a failure of its first query, and loses each worker that could not release a job.
 */
export const supervise = async (options: RunnerOptions): Promise<Workers> => {
  const launch = async (): Promise<{ runner: Runner; health: { faulty: boolean } }> => {
    const health = { faulty: false };
    const events = new EventEmitter();
    for (const fault of ['worker:getJob:error', 'worker:fatalError']) events.once(fault, () => (health.faulty = true));
    return { runner: await run({ ...options, events }), health };
  };

  let current = await launch();
  const retired: Promise<void>[] = [];
  const retire = (runner: Runner): void => void retired.push(runner.stop().catch(noop));
  const stopping = new AbortController();

  const watch = async (): Promise<void> => {
    while (await sleep(checkEveryMs, true, { signal: stopping.signal }).catch(() => false)) {
      // While the database is down the launch fails too, and the old runner logs why.
      const next = current.health.faulty && (await launch().catch(() => undefined));
      if (!next) continue;
      retire(current.runner);
      current = next;
    }
  };
  const watching = watch();

  return {
    stop: async () => {
      stopping.abort();
      await watching;
      retire(current.runner);
      await Promise.all(retired);
    },
  };
};

import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions, type WorkerPool } from 'graphile-worker';

export type Workers = { stop: () => Promise<void> };
type Launched = { runner: Runner; health: { id: string; faulty: boolean } };

const checkEveryMs = 1000;
const faults = ['worker:getJob:error', 'worker:fatalError', 'stop'];

/**
 * Keeps a queue runner going, by replacing it after any database fault. Left alone it may never recover:
 * it caches a failure of its first query, loses each worker that could not release a job, and stops when its
 * schedule fails. `runnerIds` holds each runner's id for as long as it may be working on a job.
 */
export const supervise = async (options: RunnerOptions, runnerIds: Set<string>): Promise<Workers> => {
  const launch = async (): Promise<Launched> => {
    const health = { id: '', faulty: false };
    const events = new EventEmitter();
    for (const fault of faults) events.once(fault, () => (health.faulty = true));
    events.once('pool:create', ({ workerPool }: { workerPool: WorkerPool }) => {
      health.id = workerPool.id;
      runnerIds.add(health.id);
    });
    return { runner: await run({ ...options, events }), health };
  };

  let current = await launch();
  const retired: Promise<unknown>[] = [];
  const retire = ({ runner, health }: Launched): void => {
    const stopped = Promise.allSettled([runner.stop(), runner.promise]);
    retired.push(stopped.then(() => runnerIds.delete(health.id)));
  };
  const stopping = new AbortController();

  const watch = async (): Promise<void> => {
    while (await sleep(checkEveryMs, true, { signal: stopping.signal }).catch(() => false)) {
      // While the database is down the launch fails too, and the old runner logs why.
      const next = current.health.faulty && (await launch().catch(() => undefined));
      if (!next) continue;
      retire(current);
      current = next;
    }
  };
  const watching = watch();

  return {
    stop: async () => {
      stopping.abort();
      await watching;
      retire(current);
      await Promise.all(retired);
    },
  };
};

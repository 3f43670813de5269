import { EventEmitter, once } from 'node:events';
import { run, type RunnerOptions, type WorkerPool } from 'graphile-worker';

export type QueueRunner = {
  isFaulty: () => boolean;
  /** Resolves once its jobs have ended. */
  retire: () => Promise<void>;
};

const faults = ['worker:getJob:error', 'worker:fatalError', 'pool:fatalError', 'stop'];

// Unbatched, a job that ends while the database is away is an unhandled rejection, which ends the process.
const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** `runnerIds` holds the runner's id for as long as it may be working on a job. */
export const launchRunner = async (options: RunnerOptions, runnerIds: Set<string>): Promise<QueueRunner> => {
  let [id, faulty, running] = ['', false, 0];
  const events = new EventEmitter()
    .on('job:start', () => running++)
    .on('job:complete', () => running--)
    .once('pool:create', ({ workerPool }: { workerPool: WorkerPool }) => runnerIds.add((id = workerPool.id)));
  for (const fault of faults) events.once(fault, () => (faulty = true));

  // A runner that failed to record two batches miscounts them, and never finishes stopping.
  const spent = once(events, 'pool:fatalError').then(async () => {
    while (running > 0) await once(events, 'job:complete');
  });

  const runner = await run({ ...options, events, preset });
  const ended = Promise.allSettled([runner.promise]);
  return {
    isFaulty: () => faulty,
    retire: async () => {
      await Promise.race([Promise.allSettled([runner.stop(), ended]), spent]);
      runnerIds.delete(id);
    },
  };
};

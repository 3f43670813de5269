import { setTimeout as sleep } from 'node:timers/promises';
import { mapValues } from 'es-toolkit';
import { type CronItem, parseCronItems, type Task } from 'graphile-worker';
import { aiJobName } from '../ai/accept.ts';
import { runSession } from '../ai/run.ts';
import type { Context } from '../context.ts';
import { databaseOn, openPool } from '../db/database.ts';
import type { Job } from '../feature.ts';
import { keepBeating } from './heartbeat.ts';
import { queueLogger } from './queueLogger.ts';
import { supervise, type Workers } from './supervise.ts';

const concurrency = { styling: 8, vision: 2, background: 2 };

export const startWorkers = async (context: Context): Promise<Workers> => {
  const { settings, log, features } = context;
  const jobs = Object.fromEntries(features.flatMap((feature) => Object.entries(feature.jobs ?? {})));
  const cron = features
    .flatMap((feature) => Object.entries(feature.cron ?? {}))
    .map(([task, match]) => ({ task, match }));
  const unhandled = cron.find(({ task }) => !(task in jobs));
  if (unhandled) throw new Error(`The scheduled job ${unhandled.task} has no handler`);

  // The queue logs and stores an error's message, which may quote a member's data.
  const asTask =
    (job: Job, name: string): Task =>
    (payload) =>
      job(context, payload).catch((err: unknown) => {
        log.error({ err, job: name }, 'A job failed');
        throw new Error('The log has the cause');
      });

  // A pool of its own, so that a burst of requests can't keep the queue from being read.
  const pgPool = openPool(settings.DATABASE_URL, log, concurrency.styling);
  const runnerIds = new Set<string>();
  const start = (handlers: Record<string, Job>, atOnce: number, schedule: CronItem[] = []): Promise<Workers> =>
    supervise(
      {
        pgPool,
        logger: queueLogger(log),
        noHandleSignals: true,
        concurrency: atOnce,
        taskList: mapValues(handlers, asTask),
        parsedCronItems: parseCronItems(schedule),
      },
      runnerIds,
    );

  const runners = await Promise.all([
    start({ [aiJobName('styling')]: runSession }, concurrency.styling),
    start({ [aiJobName('vision')]: runSession }, concurrency.vision),
    ...(Object.keys(jobs).length > 0 ? [start(jobs, concurrency.background, cron)] : []),
  ]);

  const stopped = new AbortController();
  const beating = keepBeating(databaseOn(pgPool), log, runnerIds, stopped.signal);

  return {
    stop: async () => {
      await Promise.all(runners.map((runner) => runner.stop()));
      stopped.abort();
      await beating;
      // A runner stops without waiting to mark its last job as done, and a pool that is ending serves nobody who waits.
      while (pgPool.waitingCount > 0) await sleep(10);
      await pgPool.end();
    },
  };
};

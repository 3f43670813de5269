import { destination, type Logger } from 'pino';
import { createLog } from '../log.ts';
import type { Settings } from '../settings.ts';
import { startCrashReports } from './reports.ts';

export type Watch = { log: Logger; flush: () => Promise<unknown> };

/** Gives the process its log, whose errors also go to Sentry when that is set. An uncaught error ends the process. */
export const watchForCrashes = async ({ SENTRY_DSN, LOG_LEVEL }: Settings): Promise<Watch> => {
  const reports = SENTRY_DSN ? await startCrashReports(SENTRY_DSN) : undefined;
  // Lines are written in batches. pino writes what is left when the process exits.
  const output = destination({ sync: false, minLength: 4096, periodicFlush: 200 });
  const log = createLog(LOG_LEVEL, output, reports?.report);
  const flush = async (): Promise<unknown> => reports?.flush();
  // Node's own last words would print the whole error, a query's parameters included.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'The process crashed');
    void flush().finally(() => process.exit(1));
  });
  return { log, flush };
};

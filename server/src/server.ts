import { setMaxListeners } from 'node:events';
import { once } from 'es-toolkit';
import type { Context } from './context.ts';
import { openDatabase } from './db/database.ts';
import { listenForEvents } from './db/events.ts';
import { migrateDatabase } from './db/migrate.ts';
import { allFeatures } from './features.ts';
import { type App, createApp } from './http/app.ts';
import type { Workers } from './jobs/supervise.ts';
import { startWorkers } from './jobs/workers.ts';
import type { Services } from './services.ts';
import { SetupError } from './settings.ts';

export type Server = {
  app: App;
  context: Context;
  /** Starts the features and the workers, and opens no port. */
  startWork: () => Promise<void>;
  /** Starts the features, the workers and the listener, and gives the address. */
  start: () => Promise<string>;
  /** Lets requests and jobs in flight finish, then lets go of everything. */
  stop: () => Promise<void>;
};

export const createServer = async (services: Services, features = allFeatures): Promise<Server> => {
  const { settings, log } = services;
  const db = openDatabase(settings.DATABASE_URL, log);
  await migrateDatabase(db, log);

  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  const events = await listenForEvents(settings.DATABASE_URL, log);
  const context: Context = { ...services, db, events, features, stopping: shutdown.signal };
  const app = await createApp(context);
  let workers: Workers | undefined;
  const startWork = async (): Promise<void> => {
    for (const feature of features) await feature.start?.(context);
    if (settings.RUN_WORKERS) workers = await startWorkers(context);
  };

  return {
    app,
    context,
    startWork,
    start: async () => {
      await startWork();
      return app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: unknown) => {
        throw new SetupError(
          `The server cannot listen (${(error as Error).message}): free the port, or change HOST or PORT.`,
        );
      });
    },
    stop: once(async () => {
      shutdown.abort();
      await Promise.all([app.close(), workers?.stop()]);
      for (const feature of features.toReversed()) await feature.stop?.(context);
      await Promise.all([events.close(), db.$client.end()]);
    }),
  };
};

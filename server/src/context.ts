import type { Db } from './db/database.ts';
import type { Events } from './db/events.ts';
import type { Feature } from './feature.ts';
import type { Services } from './services.ts';

/** What routes and jobs work with. */
export type Context = Services & {
  db: Db;
  events: Events;
  features: Feature[];
  /** Aborts when the server begins to shut down. */
  stopping: AbortSignal;
};

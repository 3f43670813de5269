import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from 'pino';

// The queue reports every finished job as information, which is detail to us.
const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export const queueLogger = (log: Logger): QueueLogger =>
  new QueueLogger(() => (level, message) => log[levels[level]](message));

import { EventEmitter } from 'node:events';
import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionTo, type Queries } from './database.ts';

const channel = 'pleat_events';
const reconnectMs = 1000;

/** Live events between processes. One sent while the connection is down is missed, so the tables stay the truth. */
export type Events = {
  /** Returns the function that unsubscribes. */
  subscribe: (topic: string, listener: (payload: unknown) => void) => () => void;
  close: () => Promise<void>;
};

/** Heard in a process whose connection has come back, and which may therefore have missed events. */
export const resumedTopic = 'resumed';

export const eventText = (topic: string, payload?: unknown): string => JSON.stringify({ topic, payload });

/** Publishes as part of another statement. */
export const notification = (text: string | Placeholder): SQL => sql`pg_notify(${channel}, ${text})`;

/** Delivered when the transaction commits. PostgreSQL takes 8,000 bytes at most, so send ids. */
export const publish = async (db: Queries, topic: string, payload?: unknown): Promise<void> => {
  await db.execute(sql`select ${notification(eventText(topic, payload))}`);
};

export const listenForEvents = async (url: string, log: Logger): Promise<Events> => {
  const topics = new EventEmitter().setMaxListeners(0);
  const report = (err: unknown): void => log.warn({ err }, 'Live events are interrupted');
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  const reconnect = (): void => {
    retry = setTimeout(() => void connect().catch(report), reconnectMs);
  };
  const connect = async (): Promise<void> => {
    client = new pg.Client(connectionTo(url));
    client.on('error', report).once('end', reconnect);
    client.on('notification', (message) => {
      const { topic, payload } = JSON.parse(message.payload ?? '{}') as { topic: string; payload: unknown };
      topics.emit(topic, payload);
    });
    await client.connect();
    await client.query(`listen ${channel}`);
    topics.emit(resumedTopic);
  };
  await connect();

  return {
    subscribe: (topic, listener) => {
      topics.on(topic, listener);
      return () => void topics.off(topic, listener);
    },
    close: async () => {
      clearTimeout(retry);
      await client.off('end', reconnect).end();
    },
  };
};

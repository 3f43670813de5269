import type { Queries } from '../db/database.ts';
import { type Events, publish } from '../db/events.ts';

/** What processes tell each other. It holds ids only: each process reads the rest as its own sockets may see it. */
export type Signal =
  | { type: 'message'; to: string[]; messageId: string }
  | { type: 'read'; to: string[]; conversationId: string; userId: string; seq: number }
  | { type: 'typing'; to: string[]; conversationId: string; userId: string }
  | { type: 'conversation.changed'; to: string[]; conversationId: string }
  | { type: 'recheck'; to: string[] };

export const signalTopic = 'messages';

export const signal = (db: Queries, sent: Signal): Promise<void> => publish(db, signalTopic, sent);

export const onSignal = (events: Events, listener: (heard: Signal) => void): (() => void) =>
  events.subscribe(signalTopic, (payload) => listener(payload as Signal));

/** Once the transaction commits, every process closes those of the member's sockets that have lost their right. */
export const recheckSockets = (db: Queries, userId: string): Promise<void> =>
  signal(db, { type: 'recheck', to: [userId] });

import type { Message } from '@pleat/core/api/messages';
import { localDay } from '@pleat/core/dates';
import type { UnsentMessage } from '../storage/LocalStore.ts';

export type SentRow = {
  key: string;
  message: Message;
  /** Set on the first message of a day. */
  day?: string;
  /** A run is what one member sent without a long pause. */
  startsRun: boolean;
  endsRun: boolean;
};
export type ThreadRow = SentRow | { key: string; unsent: UnsentMessage };

const pauseMs = 5 * 60_000;

const dayOf = (message: Message): string => localDay(new Date(message.createdAt));

const sameRun = (earlier: Message | undefined, later: Message | undefined): boolean =>
  !!earlier &&
  earlier.sender.id === later?.sender.id &&
  Date.parse(later.createdAt) - Date.parse(earlier.createdAt) < pauseMs;

/** The thread as it is drawn. A message keeps its key as it passes from the outbox into the history. */
export const threadRows = (
  messages: readonly Message[],
  unsent: readonly UnsentMessage[],
  viewerId: string,
): ThreadRow[] => {
  const days = messages.map(dayOf);
  const sent = messages.map((message, index) => ({
    key: message.sender.id === viewerId ? message.clientId : message.id,
    message,
    day: days[index] === days[index - 1] ? undefined : days[index],
    startsRun: !sameRun(messages[index - 1], message),
    endsRun: !sameRun(message, messages[index + 1]),
  }));
  const keys = new Set(sent.map(({ key }) => key));
  return [
    ...sent,
    ...unsent.filter(({ clientId }) => !keys.has(clientId)).map((one) => ({ key: one.clientId, unsent: one })),
  ];
};

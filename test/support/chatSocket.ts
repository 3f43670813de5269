import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

export const socketUrl = (serverUrl: string, token: string): string =>
  `${serverUrl.replace('http', 'ws')}/ws?token=${token}`;

/** A bare socket that keeps every event it hears. */
export const chatSocket = async (serverUrl: string, token: string) => {
  const socket = new WebSocket(socketUrl(serverUrl, token)).setMaxListeners(0);
  const heard: Record<string, unknown>[] = [];
  socket.on('message', (frame) => heard.push(JSON.parse(String(frame))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const emit = (event: object) => socket.send(JSON.stringify(event));
  /** Waits for the first event that has these fields. */
  const hears = async (fields: object) => {
    for (;;) {
      const found = heard.find((event) => Object.entries(fields).every(([name, value]) => event[name] === value));
      if (found) return found;
      await once(socket, 'message', { signal: AbortSignal.timeout(20_000) });
    }
  };
  /** Sends a message, and gives its confirmation or its refusal. */
  const say = (conversationId: string, content: object, clientId = randomUUID()) => {
    emit({ type: 'message.send', conversationId, clientId, ...content });
    return hears({ clientId });
  };
  return { socket, heard, closed, emit, hears, say };
};

import {
  accessEndedCode,
  type ClientEvent,
  heartbeatMs,
  type ServerEvent,
  serverEventSchema,
} from '@pleat/core/api/socket';
import { attempt, noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A socket that opens itself again for as long as it is wanted. */
export interface Link {
  /** `down` lasts from a lost connection or a failed attempt until the next one opens. */
  state: StoreApi<'idle' | 'open' | 'down'>;
  want: (wanted: boolean) => void;
  /** Dropped unless the socket is open. */
  send: (event: ClientEvent) => void;
}

export interface LinkParts {
  openSocket: () => WebSocket;
  backoffMs: (failures: number) => number;
  /** A socket can't tell why it was turned away, and a request can. */
  onTurnedAway: () => void;
}

const answerMs = 10_000;

export const createLink = (parts: LinkParts, onEvent: (event: ServerEvent) => void): Link => {
  const state: Link['state'] = createStore<'idle' | 'open' | 'down'>(() => 'idle');
  let socket: WebSocket | undefined;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const after = (ms: number, next: () => void): void => {
    clearTimeout(timer);
    timer = setTimeout(next, ms);
  };

  const hangUp = (): void => {
    clearTimeout(timer);
    if (!socket) return;
    const unwanted = socket;
    socket = undefined;
    unwanted.onmessage = unwanted.onclose = null;
    // Android ignores `close` while a socket is connecting, and lets it open.
    unwanted.onopen = () => unwanted.close();
    unwanted.close();
  };

  const drop = (): void => {
    hangUp();
    after(parts.backoffMs(++failures), connect);
    state.setState('down');
  };

  const send = (event: ClientEvent): void => {
    if (state.getState() !== 'open') return;
    socket?.send(JSON.stringify(event));
    // A phone that changes network keeps a socket that looks open, and only silence gives it away.
    if (event.type === 'ping' || event.type === 'message.send') after(answerMs, drop);
  };
  const pingWhenQuiet = (): void => after(heartbeatMs, () => send({ type: 'ping' }));

  const connect = (): void => {
    socket = parts.openSocket();
    after(answerMs, drop);
    socket.onopen = () => {
      failures = 0;
      pingWhenQuiet();
      state.setState('open');
    };
    socket.onmessage = ({ data }) => {
      pingWhenQuiet();
      // An event from a newer server is passed over.
      const [, event] = attempt(() => serverEventSchema.parse(JSON.parse(data as string)));
      if (event) onEvent(event);
    };
    // A close follows every error.
    socket.onerror = noop;
    socket.onclose = ({ code }) => {
      if (code === accessEndedCode || state.getState() !== 'open') parts.onTurnedAway();
      drop();
    };
  };

  return {
    state,
    send,
    want: (wanted) => {
      if (wanted && !socket) connect();
      if (wanted) return;
      hangUp();
      failures = 0;
      state.setState('idle');
    },
  };
};

import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createApiClient } from '../../app/src/services/api/client.ts';
import { createMessenger } from '../../app/src/services/messages/messenger.ts';
import { openSqliteStore } from '../../app/src/services/storage/sqliteStore.ts';
import { socketUrl } from './chatSocket.ts';
import { nodeDatabase } from './nodeDatabase.ts';
import { testPhone } from './testPhone.ts';

/** The app's own messenger and SQLite outbox, with one conversation on screen. `route` picks a server for each call. */
export const chatPhone = async (route: () => string, token: string, conversationId: string) => {
  const phone = await testPhone({ url: route(), token, store: await openSqliteStore(nodeDatabase()) });
  const api = createApiClient({
    baseUrl: '',
    token: () => token,
    transport: (path, init) => fetch(route() + path, init),
  });
  let socket: WebSocket | undefined;
  const openSocket = () => (socket = new WebSocket(socketUrl(route(), token))) as never;

  const launch = () => {
    const messenger = createMessenger({
      api,
      account: phone.account(),
      openSocket,
      backoffMs: () => 20,
      onStale: noop,
    });
    const endings = [messenger.start(), messenger.threads.watch(conversationId)];
    return { ...messenger, quit: () => endings.forEach((end) => end()) };
  };
  let app = launch();
  onTestFinished(() => app.quit());

  return {
    phone,
    app: () => app,
    connect: (wanted = true) => app.link.want(wanted),
    cut: () => socket?.terminate(),
    say: (text: string, more = {}) => phone.account().outbox.add({ conversationId, text, ...more }),
    unsent: () => phone.account().outbox.unsent.getState(),
    shown: () => app.threads.byId.getState()[conversationId]?.messages,
    /** It comes back unconnected. */
    restart: async () => {
      app.quit();
      await phone.restart();
      app = launch();
    },
  };
};

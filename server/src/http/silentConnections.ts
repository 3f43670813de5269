import type { Socket } from 'node:net';
import type { App } from './app.ts';

/** Clients connect ahead of need. Node counts such a connection as busy, so it would hold up a shutdown for a minute. */
export const dropSilentConnectionsOnClose = (app: App): void => {
  const open = new Set<Socket>();
  app.server.on('connection', (socket) => open.add(socket.once('close', () => open.delete(socket))));
  app.addHook('preClose', (done) => {
    for (const socket of open) if (socket.bytesRead === 0) socket.destroy();
    done();
  });
};

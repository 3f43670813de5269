import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { expo } from '../../support/expoCli.ts';

const folder = fileURLToPath(new URL('../../../dev/.cache/web', import.meta.url));

export const exportWebApp = () => expo('dev', ['export', '--platform', 'web', '--output-dir', folder]);

/** Serves the last export on a free port. Any path gives the app, so deep links work. */
export const serveWebApp = async () => {
  const server = createServer(sirv(folder, { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => {
      server.close().closeAllConnections();
    },
  };
};

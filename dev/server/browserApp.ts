import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { retry } from 'es-toolkit';
import { SetupError } from '@pleat/server/settings';

/** Otherwise whatever holds the port would be taken for the app. */
const assertFree = async (port: number): Promise<void> => {
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch(() => {
    throw new SetupError(`Port ${port} is in use: stop what holds it, or set APP_PORT to another.`);
  });
  await once(probe.close(), 'close');
};

/** Runs Expo's dev server for the browser project until this process ends, and gives its address once it answers. */
export const startBrowserApp = async (port: number): Promise<string> => {
  await assertFree(port);
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--web', '--port', String(port)], {
    cwd: join(import.meta.dirname, '..'),
    // A browser build needs no Expo account or generated tsconfig, and the address to open is the one that we print.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', BROWSER: 'none' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => expo.kill());

  const url = `http://localhost:${port}`;
  await retry(() => fetch(`${url}/status`), {
    delay: 250,
    shouldRetry: () => expo.exitCode === null && expo.signalCode === null,
  }).catch(() => {
    throw new SetupError('Expo stopped before it could serve the app. Its reason is above.');
  });
  return url;
};

import { networkInterfaces } from 'node:os';
import { runUntilStopped } from '@pleat/server/lifecycle';
import { startBrowserApp } from './server/browserApp.ts';
import { type DevServer, startDevServer } from './server/devServer.ts';

const networkAddress = (): string =>
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'THIS_MACHINE';

const directions = (server: DevServer, appUrl: string): string => `
Pleat is running.

  App       ${appUrl}/?api=${server.url}
  API       ${server.url} (database ${server.database})
  Mailbox   ${server.mailPageUrl}

Sign in with any address. Its code is printed here and shown in the mailbox.

On a phone in the same network: restart with HOST=0.0.0.0, and in a second terminal run

  cd app && EXPO_PUBLIC_API_URL=http://${networkAddress()}:${new URL(server.url).port} npx expo start
`;

await runUntilStopped(async () => {
  const server = await startDevServer();
  const appUrl = await startBrowserApp(Number(process.env.APP_PORT || 8081));
  console.log(directions(server, appUrl));
  return server.stop;
});

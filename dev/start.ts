import { networkInterfaces } from 'node:os';
import { runUntilStopped } from '@pleat/server/lifecycle';
import { testLogins } from './seed/logins.ts';
import { seed } from './seed/seed.ts';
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

Sign in with any address, or with a test login. The code is printed here and shown in the mailbox.

${testLogins.map(({ email, displayName }) => `  ${email.padEnd(24)}${displayName}`).join('\n')}

On a phone in the same network: restart with HOST=0.0.0.0, and in a second terminal run

  cd app && EXPO_PUBLIC_API_URL=http://${networkAddress()}:${new URL(server.url).port} npx expo start
`;

await runUntilStopped(async () => {
  const server = await startDevServer();
  const [appUrl] = await Promise.all([startBrowserApp(Number(process.env.APP_PORT || 8081)), seed(server.context)]);
  console.log(directions(server, appUrl));
  return server.stop;
});

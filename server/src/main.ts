import { runUntilStopped } from './lifecycle.ts';
import { createServer } from './server.ts';
import { servicesFrom } from './services.ts';
import { loadEnvironment, readSettings } from './settings.ts';

await runUntilStopped(async () => {
  const server = await createServer(servicesFrom(readSettings(loadEnvironment())));
  await server.start();
  return server.stop;
});

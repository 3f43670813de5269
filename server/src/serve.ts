import { watchForCrashes } from './crashes/watch.ts';
import { allFeatures } from './features.ts';
import { createServer } from './server.ts';
import { servicesFrom } from './services.ts';
import type { Settings } from './settings.ts';

/** Makes this process the API, a worker or both, and gives the function that stops it. */
export const serve = async (settings: Settings, features = allFeatures): Promise<() => Promise<void>> => {
  const { log, flush } = await watchForCrashes(settings);
  const server = await createServer({ ...servicesFrom(settings), log }, features);
  await (settings.RUN_API ? server.start() : server.startWork());
  log.info({ api: settings.RUN_API, workers: settings.RUN_WORKERS }, 'Started');
  return async () => {
    log.info('Stopping');
    await server.stop();
    await flush();
    log.info('Stopped');
  };
};

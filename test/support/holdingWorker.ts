import { createServer } from '@pleat/server/server';
import { servicesFrom } from '@pleat/server/services';
import { readSettings } from '@pleat/server/settings';
import { scriptedAi } from './scriptedAi.ts';

// A worker process that tells its parent when it has taken a session, and never finishes it.
const features = scriptedAi(({ sessionId }) => process.send?.(sessionId));
const server = await createServer(servicesFrom(readSettings(process.env)), features);
process.on('disconnect', () => process.exit());
await server.start();

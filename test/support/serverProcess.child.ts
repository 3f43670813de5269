import { createServer } from '@pleat/server/server';
import { servicesFrom } from '@pleat/server/services';
import { readSettings } from '@pleat/server/settings';
import { cannedVision } from './cannedVision.ts';

const server = await createServer({ ...servicesFrom(readSettings(process.env)), vision: cannedVision() });
process.on('disconnect', () => process.exit());
process.on('message', () => process.send?.(Math.round(process.resourceUsage().maxRSS / 1024)));
process.send?.(await server.start());

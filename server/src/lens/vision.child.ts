import { availableParallelism } from 'node:os';
import sharp from 'sharp';
import { serve } from '../models/serve.ts';
import { drawPreview } from '../tryon/preview/drawPreview.ts';
import { findBody } from '../tryon/preview/findBody.ts';
import { openNetworks } from './networks/networks.ts';
import { cpuSessions } from './networks/session.ts';
import { see } from './see.ts';
import type { VisionTask } from './services.ts';

const [folder = ''] = process.argv.slice(2);

// No picture comes twice, so a cache would only hold memory.
sharp.cache(false);

let modelMs = 0;
const sessions = cpuSessions(Math.min(availableParallelism(), 4), (milliseconds) => {
  modelMs += milliseconds;
});

serve(
  openNetworks(folder, sessions).then((networks) => async (task: VisionTask) => {
    if ('findBody' in task) return findBody(networks, task.findBody);
    if ('drawPreview' in task) return drawPreview(task.drawPreview);
    return { ...(await see(networks, task.see)), usage: { modelMs, peakKilobytes: process.resourceUsage().maxRSS } };
  }),
);

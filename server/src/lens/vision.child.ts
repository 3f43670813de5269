import { availableParallelism } from 'node:os';
import sharp from 'sharp';
import { serve } from '../models/serve.ts';
import { openNetworks } from './networks/networks.ts';
import { cpuSessions } from './networks/session.ts';
import { see } from './see.ts';
import type { Sighting, VisionRequest } from './sighting.ts';

const [folder = ''] = process.argv.slice(2);

// No picture comes twice, so a cache would only hold memory.
sharp.cache(false);

let modelMs = 0;
const sessions = cpuSessions(Math.min(availableParallelism(), 4), (milliseconds) => {
  modelMs += milliseconds;
});

serve(
  openNetworks(folder, sessions).then((networks) => async (request: VisionRequest): Promise<Sighting> => ({
    ...(await see(networks, request)),
    usage: { modelMs, peakKilobytes: process.resourceUsage().maxRSS },
  })),
);

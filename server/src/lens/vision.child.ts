import { availableParallelism } from 'node:os';
import sharp from 'sharp';
import { serve } from '../models/serve.ts';
import { openNetworks } from './networks/networks.ts';
import { cpuSessions } from './networks/session.ts';
import { see } from './see.ts';
import type { VisionRequest } from './sighting.ts';

const [folder = ''] = process.argv.slice(2);

// No picture comes twice, so a cache would only hold memory.
sharp.cache(false);

serve(
  openNetworks(folder, cpuSessions(Math.min(availableParallelism(), 4))).then(
    (networks) => (request: VisionRequest) => see(networks, request),
  ),
);

import { type ModelSet, modelSet } from '../models/modelSet.ts';
import { runnableModels } from '../models/runnableModels.ts';
import { createRunner, type Runner } from '../models/runner.ts';
import type { ModelSettings } from '../models/settings.ts';
import { childEntry } from '../paths.ts';
import { lensFiles } from './networks/files.ts';
import type { Sighting, VisionRequest } from './sighting.ts';

/** While the networks read one photo, the next is decoded and the last one's pictures are encoded. */
export const photosAtOnce = 2;

export type Vision = ModelSet & Runner<VisionRequest, Sighting>;
export type LensServices = { vision: Vision };

export const lensServices = (settings: ModelSettings): LensServices => ({
  vision: runnableModels(
    modelSet(settings, lensFiles),
    createRunner({ file: childEntry('lens/vision'), args: [settings.MODEL_DIR], concurrency: photosAtOnce }),
  ),
});

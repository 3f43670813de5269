import { type ModelSet, modelSet } from '../models/modelSet.ts';
import { runnableModels } from '../models/runnableModels.ts';
import { createRunner, type Runner } from '../models/runner.ts';
import type { ModelSettings } from '../models/settings.ts';
import { childEntry } from '../paths.ts';
import type { Fitting, PreviewRequest } from '../tryon/preview/preview.ts';
import { lensFiles } from './networks/files.ts';
import type { Sighting, VisionRequest } from './sighting.ts';

/** While the networks read one photo, the next is decoded and the last one's pictures are encoded. */
export const photosAtOnce = 2;

/** The lens and the try-on preview share one child process, since they share its models. */
export type VisionTask = { see: VisionRequest } | { findBody: Buffer } | { drawPreview: PreviewRequest };

export type Vision = ModelSet & Runner<VisionRequest, Sighting> & Fitting;
export type LensServices = { vision: Vision };

export const lensServices = (settings: ModelSettings): LensServices => {
  const child = runnableModels<VisionTask, unknown>(
    modelSet(settings, lensFiles),
    createRunner({ file: childEntry('lens/vision'), args: [settings.MODEL_DIR], concurrency: photosAtOnce }),
  );
  const ask = <Output>(task: VisionTask, signal?: AbortSignal) => child.call(task, signal) as Promise<Output>;
  return {
    vision: {
      ...child,
      call: (see, signal) => ask({ see }, signal),
      findBody: (findBody, signal) => ask({ findBody }, signal),
      drawPreview: (drawPreview, signal) => ask({ drawPreview }, signal),
    },
  };
};

import { hasModelFiles, type ModelFile } from '@pleat/server/models/modelFile';
import { readModelSettings } from '@pleat/server/models/settings';

export const lacksWeights = (files: ModelFile[]): boolean => !hasModelFiles(readModelSettings().MODEL_DIR, files);

/** A test's title, with the reason when it is skipped for want of these files. */
export const needingWeights = (files: ModelFile[], title: string): string =>
  lacksWeights(files) ? `${title} (skipped: no model weights; run npm run models:fetch)` : title;

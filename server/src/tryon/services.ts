import type { Settings } from '../settings.ts';
import { type CutoutCache, cutoutCache } from './cutouts.ts';
import type { TryOnEngine } from './engine.ts';
import { connectImageEditor } from './photoReal/imageEditor.ts';
import { photoEngine } from './photoReal/photoEngine.ts';
import { previewEngine } from './previewEngine.ts';

export type TryOnServices = { tryOnEngine: TryOnEngine; tryOnCutouts: CutoutCache };

export const tryOnServices = (settings: Settings): TryOnServices => {
  const { TRYON_MODEL_URL: url, TRYON_MODEL_NAME: name, TRYON_MODEL_KEY: key } = settings;
  return {
    tryOnEngine: url ? photoEngine(connectImageEditor({ url, name, key })) : previewEngine,
    tryOnCutouts: cutoutCache(),
  };
};

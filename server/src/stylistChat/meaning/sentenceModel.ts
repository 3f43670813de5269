import { type ModelSet, modelSet } from '../../models/modelSet.ts';
import { createRunner } from '../../models/runner.ts';
import type { ModelSettings } from '../../models/settings.ts';
import { childEntry } from '../../paths.ts';
import type { Embed } from '../reader/read.ts';
import { meaningFiles } from './files.ts';

export type SentenceModel = Pick<ModelSet, 'prepare'> & { embed: Embed; stop: () => void };

const patienceMs = 15_000;

/** MiniLM in a process of its own, so that a message never waits behind a photo. */
export const createSentenceModel = (settings: ModelSettings): SentenceModel => {
  const { status, prepare } = modelSet(settings, meaningFiles);
  const { call, stop } = createRunner<string[], Float32Array[]>({
    file: childEntry('stylistChat/meaning/embed'),
    args: [settings.MODEL_DIR],
  });
  return {
    prepare,
    stop,
    embed: async (texts) => (status().state === 'ready' ? call(texts, AbortSignal.timeout(patienceMs)) : null),
  };
};

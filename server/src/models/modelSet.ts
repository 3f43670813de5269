import { setTimeout as sleep } from 'node:timers/promises';
import { noop, round, sumBy } from 'es-toolkit';
import type { Logger } from 'pino';
import type { CapabilityState } from '@pleat/core/api/health';
import { downloadModelFile } from './download.ts';
import { hasModelFiles, type ModelFile } from './modelFile.ts';
import type { ModelSettings } from './settings.ts';

export type ModelStatus = { state: CapabilityState; progress: number };

/** The files that one feature needs. */
export type ModelSet = {
  status: () => ModelStatus;
  /** Checks the files and downloads what is missing, trying again until they are there or the signal aborts. */
  prepare: (log: Logger, signal: AbortSignal) => Promise<void>;
};

export const downloadModelFiles = async (
  settings: ModelSettings,
  files: ModelFile[],
  onProgress: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<void> => {
  const total = sumBy(files, ({ bytes }) => bytes);
  let finished = 0;
  for (const file of files) {
    await downloadModelFile(settings, file, { signal, onBytes: (bytes) => onProgress((finished + bytes) / total) });
    finished += file.bytes;
  }
};

export const modelSet = (settings: ModelSettings, files: ModelFile[]): ModelSet => {
  const ready: ModelStatus = { state: 'ready', progress: 1 };
  let status: ModelStatus = hasModelFiles(settings.MODEL_DIR, files) ? ready : { state: 'loading', progress: 0 };
  const onProgress = (fraction: number): void => {
    status = { state: 'loading', progress: round(fraction, 3) };
  };

  const prepare = async (log: Logger, signal: AbortSignal, pauseMs = 2000): Promise<void> => {
    try {
      await downloadModelFiles(settings, files, onProgress, signal);
      status = ready;
    } catch (error) {
      if (signal.aborted) return;
      status = { ...status, state: 'unavailable' };
      log.warn({ err: error }, `Model files could not be downloaded into ${settings.MODEL_DIR}; trying again later`);
      await sleep(pauseMs, undefined, { signal }).then(
        () => prepare(log, signal, Math.min(pauseMs * 4, 900_000)),
        noop,
      );
    }
  };
  return { status: () => status, prepare };
};

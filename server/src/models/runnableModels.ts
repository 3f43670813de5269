import { childEntry } from '../paths.ts';
import type { ModelSet } from './modelSet.ts';
import { createRunner, type Runner, StartError } from './runner.ts';

/** A child that could not start, for want of memory perhaps, is tried again after this long. */
const restMs = 5 * 60_000;

/** Models that count as ready only while they can run, as having their files is not enough. */
export const runnableModels = <Input, Output>(
  models: ModelSet,
  runner: Runner<Input, Output>,
): ModelSet & Runner<Input, Output> => {
  let unavailableUntil = 0;

  const tryRuntime: ModelSet['prepare'] = async (log, signal) => {
    const trial = createRunner({ file: childEntry('models/trial') });
    try {
      await trial.call(undefined, signal);
    } catch (err) {
      if (signal.aborted) return;
      unavailableUntil = Infinity;
      log.error({ err }, 'ONNX Runtime does not load on this machine');
    } finally {
      trial.stop();
    }
  };

  return {
    status: () => (Date.now() < unavailableUntil ? { ...models.status(), state: 'unavailable' } : models.status()),
    prepare: async (log, signal) => {
      await Promise.all([models.prepare(log, signal), tryRuntime(log, signal)]);
    },
    call: (input, signal) =>
      runner.call(input, signal).catch((error: unknown) => {
        if (error instanceof StartError) unavailableUntil = Math.max(unavailableUntil, Date.now() + restMs);
        throw error;
      }),
    stop: runner.stop,
  };
};

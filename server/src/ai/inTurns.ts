import { setImmediate } from 'node:timers/promises';
import type { Steps } from '@pleat/core/steps';

const turnMs = 10;

/** Runs long work on the event loop without holding up other requests, and drops it once `signal` aborts. */
export const inTurns = async <Result>(steps: Steps<Result>, signal: AbortSignal): Promise<Result> => {
  for (;;) {
    const end = performance.now() + turnMs;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < end);
    await setImmediate(undefined, { signal });
  }
};

import { serve } from '@pleat/server/models/serve';

/** Answers with its process id, unless it is told to misbehave. */
serve(
  Promise.resolve((order: string) => {
    if (order === 'block') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60_000);
    if (order === 'crash') process.exit(1);
    if (order === 'throw') throw new Error('Bad input');
    return process.pid;
  }),
);

import { type ChildProcess, fork } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { debounce } from 'es-toolkit';
import pLimit from 'p-limit';

export type Question<Input> = { id: number; input: Input };
export type Answer<Output> = { id: number } & ({ output: Output } | { error: Error });

/** The child ended before it could take any input, so no input is to blame. */
export class StartError extends Error {}

export type Runner<Input, Output> = {
  /** If the signal aborts while the child works on this input, the child is killed; other calls start over. */
  call: (input: Input, signal?: AbortSignal) => Promise<Output>;
  stop: () => void;
};

export type RunnerOptions = {
  /** A module that calls `serve`. */
  file: string;
  args?: string[];
  /** How many inputs the child holds at once. */
  concurrency?: number;
  /** The child leaves after this long without work, and gives its memory back. */
  idleMs?: number;
};

type Call<Input, Output> = { input: Input; settle: (answer: Answer<Output>) => void };

/**
 * Runs work in a child process, started on first use. Inference blocks its event loop and can't be interrupted in a
 * thread, so only a process can be stopped at a deadline.
 */
export const createRunner = <Input, Output>(options: RunnerOptions): Runner<Input, Output> => {
  const { file, args = [], concurrency = 1, idleMs = 30 * 60_000 } = options;
  const limit = pLimit(concurrency);
  const running = new Map<number, Call<Input, Output>>();
  let child: ChildProcess | undefined;
  let isReady = false;
  let lastId = 0;

  const kill = (): void => {
    child?.kill('SIGKILL');
    child = undefined;
    isReady = false;
  };
  const killWhenIdle = debounce(kill, idleMs);

  const fail = (error: Error): void => {
    kill();
    for (const [id, { settle }] of running) settle({ id, error });
    killWhenIdle.cancel();
  };

  const start = (): ChildProcess => {
    const execArgv = file.endsWith('.ts') ? ['--import', 'tsx'] : [];
    const started = fork(file, args, { serialization: 'advanced', execArgv });
    // Models take every core they can get, so requests go first.
    if (started.pid) setPriority(started.pid, constants.priority.PRIORITY_LOW);
    const failIfCurrent = (error: Error): void => {
      if (child === started) fail(isReady ? error : new StartError(error.message));
    };
    const hear = (message: Answer<Output> | 'ready'): void => {
      if (child !== started) return;
      if (message !== 'ready') {
        running.get(message.id)?.settle(message);
        return;
      }
      isReady = true;
      for (const [id, { input }] of running) started.send({ id, input });
    };
    return started
      .on('message', hear)
      .on('error', failIfCurrent)
      .on('exit', (code, signal) => failIfCurrent(new Error(`${file} ended with ${String(signal ?? code)}`)));
  };

  const ask = (input: Input, signal?: AbortSignal): Promise<Output> =>
    new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      killWhenIdle.cancel();
      const id = ++lastId;
      const settle = (answer: Answer<Output>): void => {
        running.delete(id);
        signal?.removeEventListener('abort', abort);
        if (running.size === 0 && child) killWhenIdle();
        if ('output' in answer) resolve(answer.output);
        else reject(answer.error);
      };
      const abort = (): void => {
        // One that is still loading is left to finish, or on a slow machine no retry would ever get further.
        if (isReady) kill();
        settle({ id, error: signal?.reason as Error });
        // Calls that share the signal are about to abort too.
        queueMicrotask(() => {
          if (running.size > 0) child ??= start();
        });
      };
      running.set(id, { input, settle });
      signal?.addEventListener('abort', abort);
      child ??= start();
      if (isReady) child.send({ id, input });
    });

  return { call: (input, signal) => limit(ask, input, signal), stop: () => fail(new Error('The server is stopping')) };
};

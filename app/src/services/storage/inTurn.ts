import { Mutex } from 'es-toolkit';

export type InTurn = <T>(task: () => Promise<T> | T) => Promise<T>;

/** Runs tasks one at a time, in the order given. */
export const takeTurns = (): InTurn => {
  const mutex = new Mutex();
  return async (task) => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
};

import { useEffect, useRef } from 'react';

export interface Attempt {
  /** Ends the attempt before it, and gives the new one's signal. */
  begin: () => AbortSignal;
  abort: () => void;
}

/** Work of which one runs at a time, and which ends when the component goes. */
export const useAttempt = (): Attempt => {
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);
  return {
    begin: () => {
      running.current?.abort();
      running.current = new AbortController();
      return running.current.signal;
    },
    abort: () => running.current?.abort(),
  };
};

import type { AiKindName } from '@pleat/core/api/ai';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { z } from 'zod';
import { ApiError, unreachable } from '../services/api/ApiError.ts';
import { askAi, type AiUpdate } from '../services/api/askAi.ts';
import { useAccount } from './useAccount.ts';
import { useApi } from './useApi.ts';

interface AiState<Output> extends Partial<AiUpdate<Output>> {
  status: 'idle' | 'waiting' | 'done' | 'failed';
  output?: Output;
  error?: ApiError;
}

export interface AiRequest<Output> extends AiState<Output> {
  kind: AiKindName;
  /** Resolves with the answer, or with undefined if it failed or a later request took its place. */
  ask: (input: unknown) => Promise<Output | undefined>;
  retry: () => Promise<Output | undefined>;
  reset: () => void;
}

interface Attempt {
  input: unknown;
  sessionId?: string;
  controller: AbortController;
}

/** One request to the AI at a time. Draw its wait and its failures with `AiStatus`. */
export const useAiRequest = <Output>(kind: AiKindName, outputSchema: z.ZodType<Output>): AiRequest<Output> => {
  const api = useApi();
  const account = useAccount();
  const [state, setState] = useState<AiState<Output>>({ status: 'idle' });
  const latest = useRef<Attempt>(undefined);

  useEffect(() => () => latest.current?.controller.abort(), []);

  const run = useCallback(
    async (input: unknown, sessionId?: string): Promise<Output | undefined> => {
      latest.current?.controller.abort();
      const attempt: Attempt = { input, sessionId, controller: new AbortController() };
      const { signal } = attempt.controller;
      latest.current = attempt;
      setState({ status: 'waiting' });

      const show = (change: Partial<AiState<Output>>): void => {
        attempt.sessionId ??= change.sessionId;
        if (!signal.aborted) setState((shown) => ({ ...shown, ...change }));
      };

      try {
        // The server must first know of every edit, or it would style with a piece just marked dirty.
        if (!(await account.flush())) throw unreachable();
        const output = await askAi(api, { kind, input, output: outputSchema, sessionId, signal, onUpdate: show });
        show({ status: 'done', output });
        return signal.aborted ? undefined : output;
      } catch (error) {
        show({ status: 'failed', error: error instanceof ApiError ? error : undefined });
        return undefined;
      }
    },
    [account, api, kind, outputSchema],
  );

  const ask = useCallback((input: unknown) => run(input), [run]);
  const retry = useCallback(() => run(latest.current?.input, latest.current?.sessionId), [run]);
  const reset = useCallback(() => {
    latest.current?.controller.abort();
    setState({ status: 'idle' });
  }, []);

  return { ...state, kind, ask, retry, reset };
};

import { aiSessionSchema, type AiKindName, type AiProgress, type AiSession } from '@pleat/core/api/ai';
import { retry } from 'es-toolkit';
import type { z } from 'zod';
import { ApiError, isRefusal } from './ApiError.ts';
import type { ApiClient } from './client.ts';

export interface AiUpdate<Output> {
  sessionId: string;
  /** What the server has kept so far, for kinds that answer bit by bit. */
  partial?: Output;
  progress?: AiProgress;
}

export interface AiQuestion<Output> {
  kind: AiKindName;
  input: unknown;
  output: z.ZodType<Output>;
  /** An earlier try. It is picked up if it is running or done, so a lost connection never costs a second request. */
  sessionId?: string;
  signal?: AbortSignal;
  onUpdate?: (update: AiUpdate<Output>) => unknown;
}

const acceptedSchema = aiSessionSchema.pick({ id: true });

const waitSeconds = 15;

const begin = async (
  api: ApiClient,
  { kind, input, sessionId, signal }: Omit<AiQuestion<never>, 'output'>,
): Promise<string> => {
  if (sessionId === undefined) return (await api.post(`/ai/${kind}`, input, acceptedSchema, { signal })).id;
  const { status } = await api.get(`/ai/${sessionId}`, aiSessionSchema, { signal });
  if (status === 'failed') await api.post(`/ai/${sessionId}/retry`, undefined, acceptedSchema, { signal });
  return sessionId;
};

const failureOf = ({ error }: AiSession): ApiError => {
  const { code, message, ...details } = error ?? { code: 'bad_reply', message: 'The answer could not be read.' };
  return new ApiError(500, code, message, details);
};

/** Asks the AI and waits for its answer. A refusal, a lost connection and a failed session all throw an ApiError. */
export const askAi = async <Output>(api: ApiClient, question: AiQuestion<Output>): Promise<Output> => {
  const { output, signal, onUpdate } = question;
  const sessionId = await begin(api, question);
  await onUpdate?.({ sessionId });

  // The server holds each poll until the session ends or its progress passes `seen`.
  let seen = 0;
  const poll = (): Promise<AiSession> =>
    api.get(`/ai/${sessionId}`, aiSessionSchema, { query: { wait: waitSeconds, seen }, signal });

  for (;;) {
    const session = await retry(poll, { retries: 2, delay: 500, signal, shouldRetry: (error) => !isRefusal(error) });
    const answer = output.safeParse(session.output);
    if (session.status === 'done' && answer.success) return answer.data;
    await onUpdate?.({ sessionId, partial: answer.data, progress: session.progress });
    if (session.status !== 'pending') throw failureOf(session);
    seen = session.progress?.done ?? 0;
  }
};

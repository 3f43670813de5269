import type { z } from 'zod';
import type { AiKindName, AiProgress } from '@pleat/core/api/ai';
import type { Context } from '../context.ts';
import type { Tx } from '../db/database.ts';

/** Vision takes seconds and styling milliseconds, so each has workers of its own. */
export type AiQueue = 'styling' | 'vision';

export type AiRequest<Input> = { ownerId: string; input: Input };

export type AiRun<Input, Output> = AiRequest<Input> & {
  sessionId: string;
  /** Aborts at the session's deadline, and when the server stops. */
  signal: AbortSignal;
  /** On a retry, what the earlier attempt saved. */
  partial: Output | undefined;
  /** Keeps the work so far for the app and for a retry. Throws once the attempt has ended. */
  savePartial: (output: Output, progress?: AiProgress) => Promise<void>;
  /** The same, for work that has nothing to show until it is done. */
  saveProgress: (progress: AiProgress) => Promise<void>;
};

/** One `POST /ai/:kind`. An ApiError from any step reaches the member as it is. */
export type AiKind<Input = unknown, Output = unknown> = {
  name: AiKindName;
  queue: AiQueue;
  /** For a kind that needs the other queue for some inputs. */
  queueFor?(input: Input): AiQueue;
  input: z.ZodType<Input>;
  output: z.ZodType<Output>;
  /** Runs inside the request. Throwing refuses it before it counts against the daily limit. */
  admit?(context: Context, request: AiRequest<Input>): void | Promise<void>;
  run(context: Context, run: AiRun<Input, Output>): Promise<Output>;
  /** Lasting writes. They commit with the result, so a session that failed leaves none. */
  commit?(tx: Tx, result: AiRequest<Input> & { sessionId: string; output: Output }): Promise<void>;
};

/** Infers the steps' types from the two schemas. */
export const defineAiKind = <Input, Output>(kind: AiKind<Input, Output>): AiKind => kind as AiKind;

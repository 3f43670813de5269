import { once, retry } from 'es-toolkit';
import { z } from 'zod';
import { apiBaseOf, type ModelServer } from '../../models/modelServer.ts';

export type ModelQuestion<Answer> = { name: string; instructions: string; input: unknown; answer: z.ZodType<Answer> };

/** Asks for one JSON object, and throws unless it fits the schema. */
export type ChatModel = <Answer>(question: ModelQuestion<Answer>, signal: AbortSignal) => Promise<Answer>;

export const connectChatModel = ({ url, name, key }: ModelServer): ChatModel => {
  const connect = once(async () => {
    const { OpenAI } = await import('openai');
    const baseURL = apiBaseOf(url, '/chat/completions');
    // Every option is given, or the library would take it from the environment and send it along.
    const options = { baseURL, apiKey: key ?? 'none', organization: null, project: null, maxRetries: 0 };
    const isStarting = (error: unknown): boolean =>
      error instanceof OpenAI.APIConnectionError || (error instanceof OpenAI.APIError && error.status === 503);
    return { client: new OpenAI(options), isStarting };
  });

  return async (question, signal) => {
    const { client, isStarting } = await connect();
    const completion = await retry(
      () =>
        client.chat.completions.create(
          {
            model: name ?? '',
            temperature: 0.2,
            // eslint-disable-next-line @typescript-eslint/no-deprecated -- the name that self-hosted servers know
            max_tokens: 400,
            messages: [
              { role: 'system', content: question.instructions },
              { role: 'user', content: JSON.stringify(question.input) },
            ],
            response_format: {
              type: 'json_schema',
              json_schema: { name: question.name, schema: z.toJSONSchema(question.answer) },
            },
          },
          { signal },
        ),
      { retries: 2, delay: 500, signal, shouldRetry: isStarting },
    );
    return question.answer.parse(JSON.parse(completion.choices[0]?.message.content ?? ''));
  };
};

/** What may be logged of a failure: its message can quote the member. */
export const failureOf = (error: unknown): { cause: string; status?: unknown } =>
  error instanceof Error
    ? { cause: error.constructor.name, status: 'status' in error ? error.status : undefined }
    : { cause: typeof error };

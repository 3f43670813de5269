import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

/** A failed query's message quotes its parameters, and other errors carry requests, so only known parts are kept. */
const describeError = (error: unknown): unknown => {
  if (error instanceof DrizzleQueryError) return { query: error.query, cause: describeError(error.cause) };
  if (!(error instanceof Error)) return error;
  const { name, message, stack, cause } = error;
  return { type: name, message, code: 'code' in error ? error.code : undefined, stack, cause: describeError(cause) };
};

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino(
    {
      level,
      // At the trace level, the upload parser logs its options, and the request's headers are among them.
      serializers: { err: describeError, busboyOptions: () => undefined },
      // Queries hold socket tokens, coordinates and searches.
      redact: { paths: ['req.url', 'path'], censor: (url) => String(url).split('?')[0] },
    },
    destination,
  );

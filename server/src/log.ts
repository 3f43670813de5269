import { DrizzleQueryError } from 'drizzle-orm';
import { noop, pick } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { type DestinationStream, levels, type Logger, type LoggerOptions, pino } from 'pino';
import type { CrashReports } from './crashes/reports.ts';

/** A failed query's message quotes its parameters, and other errors carry requests, so only known parts are kept. */
const describeError = (error: unknown): unknown => {
  if (error instanceof DrizzleQueryError) return { query: error.query, cause: describeError(error.cause) };
  if (!(error instanceof Error)) return error;
  const { name, message, stack, cause } = error;
  return { type: name, message, code: 'code' in error ? error.code : undefined, stack, cause: describeError(cause) };
};

/** Queries hold socket tokens, coordinates and searches. */
const withoutQuery = (url: unknown): string | undefined => String(url).split('?')[0];

const describeRequest = ({ method, url, ip }: FastifyRequest): object => ({
  method,
  url: withoutQuery(url),
  remoteAddress: ip,
});

/** The fields of a log line that name a part of the program, and never a member or their data. */
const tagNames = ['route', 'job', 'kind'];

/** Reports each `log.error({ err }, summary)`, and the same for `fatal`. */
const reportingTo = (report: CrashReports['report']): LoggerOptions['hooks'] => ({
  logMethod(line, write, level) {
    const [fields, summary] = line as unknown[];
    const isFault = ['error', 'fatal'].includes(levels.labels[level] ?? '');
    if (isFault && fields instanceof Object && 'err' in fields) {
      const { err } = fields;
      // Libraries log an error under its own message.
      const isOurs =
        typeof summary === 'string' && !(err instanceof Error && err.message && summary.includes(err.message));
      report(err, isOurs ? summary : 'A library failed', pick(fields as Record<string, string>, tagNames));
    }
    write.apply(this, line);
  },
});

export const createLog = (level: string, destination?: DestinationStream, report?: CrashReports['report']): Logger => {
  // A silent logger calls no hook.
  if (report && level === 'silent') return createLog('error', { write: noop }, report);
  return pino(
    {
      level,
      ...(report && { hooks: reportingTo(report) }),
      // At the trace level, the upload parser logs its options, and the request's headers are among them.
      serializers: { err: describeError, req: describeRequest, path: withoutQuery, busboyOptions: () => undefined },
    },
    destination,
  );
};

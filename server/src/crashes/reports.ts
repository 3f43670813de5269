import { LRUCache } from 'lru-cache';
import { reportable } from '@pleat/core/crashes';

export type CrashReports = {
  /** `summary` and `tags` must be the program's own words. */
  report: (error: unknown, summary: string, tags: Record<string, string>) => void;
  /** Waits a moment for the reports that are on their way. */
  flush: () => Promise<unknown>;
};

const flushMs = 2000;
/** In an outage every request fails alike, and would use up a month's quota. */
const repeatAfterMs = 60_000;

export const startCrashReports = async (dsn: string): Promise<CrashReports> => {
  const sentry = await import('@sentry/node');
  // The default integrations are what gathers requests, queries, console lines and local variables.
  sentry.initWithoutDefaultIntegrations({ dsn, sendClientReports: false });
  const recent = new LRUCache<string, true>({ max: 500, ttl: repeatAfterMs });
  return {
    report: (error, summary, tags) => {
      const report = reportable(error, summary);
      const key = JSON.stringify([report.stack, tags]);
      if (recent.has(key)) return;
      recent.set(key, true);
      sentry.captureException(report, { tags });
    },
    flush: () => sentry.flush(flushMs),
  };
};

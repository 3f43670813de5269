import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import type { TestServer } from './testServer.ts';

/** Resolves once no job is due or running. */
export const jobsDone = ({ db }: TestServer) =>
  vi.waitUntil(async () => (await db.$count(sql`graphile_worker.jobs`, sql`run_at <= now()`)) === 0, {
    timeout: 20_000,
    interval: 10,
  });

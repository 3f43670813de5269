import { type Pull, pullSchema } from '@pleat/core/api/sync';
import { type Change, registry } from '@pleat/core/sync/registry';
import { headersFor, type Seen } from '@pleat/core/sync/seen';
import { z } from 'zod';
import type { ApiClient } from '../api/client.ts';
import type { Ledger } from './ledger.ts';

interface PullParts {
  api: ApiClient;
  ledger: Ledger;
  signal: AbortSignal;
}

/** A newer server may send types that this app has never heard of. */
const pageSchema = z
  .looseObject({ items: z.array(z.looseObject({ type: z.string() })) })
  .transform((page): unknown => ({ ...page, items: page.items.filter(({ type }) => type in registry) }))
  .pipe(pullSchema);

/** A full page is about a megabyte, which takes a while on a poor connection. */
const pageTimeoutMs = 60_000;

export const fetchPage = ({ api, signal }: Omit<PullParts, 'ledger'>, since: number, seen: Seen): Promise<Pull> =>
  api.get('/sync', pageSchema, { query: { since }, headers: headersFor(seen), signal, timeoutMs: pageTimeoutMs });

/** Brings in every row that has changed since the last pull. Each page is kept as it arrives. */
export const pull = async ({ api, ledger, signal }: PullParts, onRows: (rows: Change[]) => void): Promise<void> => {
  for (let hasMore = true; hasMore;) {
    const page = await fetchPage({ api, signal }, ledger.version(), ledger.seen());
    await ledger.takePage(page);
    onRows(page.items);
    ({ hasMore } = page);
  }
};

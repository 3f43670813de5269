import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { importFeed, type ImportOptions } from '@pleat/server/catalog/importFeed';
import type { Listing } from '@pleat/server/catalog/store';

export const shop = { currency: 'USD', storeUrl: 'https://shop.example' };

/** A file that lasts until the test ends. */
export const feedFile = (content: string | Buffer) => {
  const path = join(tmpdir(), `pleat-feed-${randomUUID()}`);
  writeFileSync(path, content);
  onTestFinished(() => rmSync(path));
  return path;
};

/** What an import of this content would store, in order of title. */
export const listingsOf = async (content: string | Buffer, options: ImportOptions = shop) => {
  let listings: Listing[] = [];
  const outcome = await importFeed(feedFile(content), {
    ...options,
    store: (given) => {
      listings = [...given].sort((a, b) => a.title.localeCompare(b.title));
      return Promise.resolve({ written: listings.length, withdrawn: 0 });
    },
  });
  const skipped = Object.fromEntries([...outcome.skipped].map(([reason, { count }]) => [reason, count]));
  return { listings, outcome, skipped, prices: listings.map(({ price }) => price) };
};

/** A Google Merchant table with a row for each item. */
export const googleTable = (items: Record<string, string>[], host = 'shop.example') => {
  const rows = items.map((item, index): Record<string, string> => {
    const id = item.id ?? String(index);
    const addresses = { link: `https://${host}/p/${id}`, image_link: `https://${host}/${id}.jpg` };
    return { id, title: `Shirt ${id}`, price: '10.00 USD', ...addresses, ...item };
  });
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return [columns, ...rows.map((row) => columns.map((column) => row[column]))]
    .map((cells) => `${cells.join('\t')}\n`)
    .join('');
};

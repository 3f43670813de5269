import { totalOf } from '@pleat/core/money/total';
import { combineFacts, type Draft } from './drafts.ts';
import { judge, type Naming, type SkipReason, skipReasons } from './listing.ts';
import { readFeed, type ReadOptions } from './readFeed.ts';
import { FeedError } from './reading/feedError.ts';
import type { Changes, Listing } from './store.ts';

/** How many products were skipped for one reason, and the first of them. */
export type Skipped = { count: number; line: number; title: string };

export type Outcome = {
  format: string;
  products: number;
  /** Published, with a variant in stock, whether clothing or not. */
  inStock: number;
  imported: number;
  /** By currency, over every product's cheapest variant. */
  lowestPriceSums: Map<string, string>;
  skipped: Map<SkipReason, Skipped>;
  changes?: Changes;
};

export type ImportOptions = ReadOptions &
  Naming & {
    onSorted?: (fraction: number) => void;
    /** Left out in a dry run. `sources` is complete once the listings have been taken. */
    store?: (listings: Iterable<Listing>, sources: Iterable<string>) => Promise<Changes>;
  };

const defects: SkipReason[] = ['noCurrency', 'noLink', 'noImage', 'badPrice', 'badAvailability', 'noPrice', 'noTitle'];

/** A store may have sold out, or sell no clothes. But if its clothes are mostly unreadable and none is left, the file is at fault. */
export const refusalOf = ({ imported, skipped }: Outcome): FeedError | null => {
  if (imported > 0) return null;
  const offSale = (skipped.get('soldOut')?.count ?? 0) + (skipped.get('unpublished')?.count ?? 0);
  for (const reason of defects) {
    const { count = 0, line } = skipped.get(reason) ?? {};
    if (count > offSale) return new FeedError(`No product can be imported: ${skipReasons[reason]}.`, line);
  }
  return null;
};

export const importFeed = async (path: string, options: ImportOptions): Promise<Outcome> => {
  const { format, grouping } = await readFeed(path, options);
  const outcome: Outcome = {
    format,
    products: 0,
    inStock: 0,
    imported: 0,
    lowestPriceSums: new Map(),
    skipped: new Map(),
  };
  const { lowestPriceSums: sums, skipped } = outcome;
  const sources = new Set<string>();

  const sort = ({ key, line, shared, offer, lowest, inStock }: Draft): Listing | null => {
    if (!offer) return null;
    outcome.products++;
    if (inStock && !shared?.unpublished) outcome.inStock++;
    if (lowest) sums.set(lowest.currency, totalOf([sums.get(lowest.currency) ?? '0', lowest.amount]));
    const verdict = judge(key, { ...offer, facts: combineFacts(offer.facts, shared) }, options);
    if ('listing' in verdict) {
      outcome.imported++;
      return verdict.listing;
    }
    if (verdict.source) sources.add(verdict.source);
    const before = skipped.get(verdict.skip);
    const first = before && before.line < line ? before : { line, title: verdict.title };
    skipped.set(verdict.skip, { ...first, count: (before?.count ?? 0) + 1 });
    return null;
  };

  function* listings(): Generator<Listing> {
    for (const draft of grouping.merged(options.onSorted)) {
      const listing = sort(draft);
      if (listing) yield listing;
    }
    const refusal = refusalOf(outcome);
    if (refusal) throw refusal;
  }

  try {
    if (options.store) outcome.changes = await options.store(listings(), sources);
    else for (const draft of grouping.merged(options.onSorted)) sort(draft);
  } finally {
    grouping.close();
  }
  if (outcome.products === 0) throw new FeedError(`The file was read as ${format}, and lists no products.`);
  return outcome;
};

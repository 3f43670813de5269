import { draftOf } from './drafts.ts';
import { awin } from './formats/awin.ts';
import { google } from './formats/google.ts';
import { shopify } from './formats/shopify.ts';
import { woocommerce } from './formats/woocommerce.ts';
import { type Grouping, openGrouping } from './grouping.ts';
import { createPriceReader, type PriceOptions } from './prices.ts';
import { FeedError } from './reading/feedError.ts';
import type { Row } from './reading/row.ts';
import { findHeader, readTable } from './reading/table.ts';
import { textOf, type TextOptions } from './reading/text.ts';
import { readXml } from './reading/xml.ts';

export type ReadOptions = TextOptions & PriceOptions & { storeUrl?: string; now?: Date };

const firstPiece = async (path: string, { encoding }: TextOptions): Promise<string> => {
  for await (const piece of textOf(path, { encoding })) if (piece.trim()) return piece;
  throw new FeedError('The file is empty.');
};

/** Reads a whole file, so any fault in it shows before the first product is stored. The caller closes the grouping. */
export const readFeed = async (path: string, options: ReadOptions): Promise<{ format: string; grouping: Grouping }> => {
  const opening = await firstPiece(path, options);
  if (/^\s*<(!doctype )?html/i.test(opening)) throw new FeedError('This is a web page. Did the download fail?');
  const header = /^\s*</.test(opening) ? null : findHeader(opening, [shopify, woocommerce, google, awin]);
  const format = header?.layout ?? google;
  const setting = { storeUrl: options.storeUrl, now: options.now ?? new Date() };
  const prices = createPriceReader(options);
  const grouping = openGrouping();

  const take = (row: Row): void => {
    for (const part of format.read(row, setting)) {
      // Rows that name no product are not variants of one another.
      part.key ||= `line ${row.line}`;
      grouping.add(draftOf(part, row.line, prices));
    }
  };

  const text = textOf(path, options);
  const decimalMark = await (header ? readTable(text, header, take) : readXml(text, take))
    .then(prices.settle)
    .catch((error: unknown) => {
      grouping.close();
      throw error;
    });
  if (!decimalMark) return { format: format.name, grouping };
  grouping.close();
  return readFeed(path, { ...options, decimalMark });
};

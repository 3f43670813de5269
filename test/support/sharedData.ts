import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** A path in the public data sets that tests and benchmarks read from beside the repository. */
export const sharedData = (path = ''): string =>
  fileURLToPath(new URL(`../../../shared/data/${path}`, import.meta.url));

export const lacksSharedData = !existsSync(sharedData());

/** A test's title, with the reason when it is skipped for want of that data. */
export const needingSharedData = (title: string): string =>
  lacksSharedData ? `${title} (skipped: the public data sets are not in ../shared/data)` : title;

import type { Pull } from '@pleat/core/api/sync';
import { lostWrites } from '@pleat/core/sync/lostWrites';
import { type LostPhotoParts, recoverPhotos } from '../photos/lostPhotos.ts';
import { createLayer } from './layer.ts';
import type { Ledger } from './ledger.ts';
import { fetchPage } from './pull.ts';

interface RecoveryParts extends LostPhotoParts {
  ledger: Ledger;
  newId: () => string;
  /** The pictures of pieces that wait for review. */
  proposed: string[];
}

/**
 * The server has gone back to a backup. Takes its rows as they are now, and queues what they lack ahead of the waiting
 * edits. Nothing changes until the last step, so an interrupted recovery starts over.
 */
export const recover = async (parts: RecoveryParts): Promise<void> => {
  const { ledger, newId, proposed } = parts;
  const reader = newId();
  const rows = createLayer();
  let page: Pull | undefined;
  do {
    const since: number = page?.version ?? 0;
    page = await fetchPage(parts, since, { reader, version: since });
    page.items.forEach(rows.put);
  } while (page.hasMore);
  const checkpoint = ledger.checkpointAt(page, { reader, version: 0 });

  await ledger.refresh();
  const lost = lostWrites(ledger.replica.serverRows(), rows.get, newId);
  const writes = [...lost, ...ledger.entries()].map(({ write }) => write);
  await ledger.startOver({
    rows: rows.changes(),
    checkpoint,
    lost,
    mend: await recoverPhotos(parts, writes, proposed),
  });
};

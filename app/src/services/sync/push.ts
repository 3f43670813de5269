import { headersFor } from '@pleat/core/sync/seen';
import { requestFor, type Write } from '@pleat/core/sync/write';
import { noop, pick } from 'es-toolkit';
import { z } from 'zod';
import type { ApiClient } from '../api/client.ts';
import type { KeptPhotos } from '../photos/keptPhotos.ts';
import { localPhotosOf, withMediaUrls } from '../photos/mediaFields.ts';
import { withoutDeletedPhoto } from '../photos/tryOnPhoto.ts';
import type { QueueEntry } from '../storage/LocalStore.ts';
import { followDependants } from './dependants.ts';
import { isFinalRefusal } from './failures.ts';
import type { Ledger } from './ledger.ts';
import { isWaiting } from './queue.ts';

export interface PushParts {
  api: ApiClient;
  ledger: Ledger;
  photos: KeptPhotos;
  signal: AbortSignal;
  report: (error: unknown) => void;
}

/** Writes go one at a time, and the photos of this many later ones travel meanwhile. */
const uploadsAhead = 2;

/** The next pull brings the result. This only tells the server's answer from a proxy's. */
const receipt = z.object({ id: z.string() });

/** A field that rides along untouched takes the server's value, so one refused value does not sink later edits. */
const withServerValues = ({ replica }: Ledger, write: Write): Write => {
  const row: Record<string, unknown> | undefined = replica.onServer(write.type, write.id);
  if (!row || !write.fields) return write;
  return { ...write, fields: { ...write.fields, ...pick(row, write.untouched ?? []) } } as Write;
};

const send = async ({ api, ledger, photos, signal }: PushParts, write: Write): Promise<void> => {
  await Promise.all(localPhotosOf(write).map(photos.upload));
  const fields = write.fields && withMediaUrls(write.type, write.fields, photos.uploadedUrl);
  const { method, url, body } = requestFor({ ...write, fields } as Write);
  const options = { headers: headersFor(ledger.seen()), signal };
  await (method === 'PUT' ? api.put(url, body, receipt, options) : api.delete(url, options));
};

/** The entry as the server's answer leaves it. Throws if it is to be sent again later. */
const deliver = async (parts: PushParts, entry: QueueEntry, write: Write): Promise<QueueEntry> => {
  try {
    await send(parts, write);
    return { ...entry, sent: true };
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    parts.report(error);
    return { ...entry, refusal: { id: entry.position, code: error.code, message: error.message } };
  }
};

/** Sends the waiting writes in order. It stops sending at the first failure that is no refusal, and throws that. */
export const push = async (parts: PushParts): Promise<void> => {
  const { ledger, photos } = parts;
  const entries = ledger.entries();
  const dependants = followDependants(ledger.replica.onServer);
  const failures: unknown[] = [];

  const toSend = ({ write }: QueueEntry): Write => withoutDeletedPhoto(withServerValues(ledger, write), photos);

  const settle = async (entry: QueueEntry, index: number): Promise<QueueEntry> => {
    const write = toSend(entry);
    const refusal = dependants.refusalFor({ ...entry, write });
    if (refusal) return { ...entry, refusal };
    // The rest of the queue is still walked, so that a refused write takes all of its dependants along.
    if (failures.length > 0) return entry;
    for (const next of entries.slice(index, index + 1 + uploadsAhead).filter(isWaiting)) {
      for (const address of localPhotosOf(toSend(next))) photos.upload(address).catch(noop);
    }
    return deliver(parts, entry, write).catch((error: unknown) => {
      failures.push(error);
      return entry;
    });
  };

  for (const [index, entry] of entries.entries()) {
    const settled = isWaiting(entry) ? await settle(entry, index) : entry;
    if (settled !== entry) await ledger.mark([settled]);
    dependants.note(settled);
  }
  if (failures.length > 0) throw failures[0];
};

import type { Change } from '@pleat/core/sync/registry';
import { attemptAsync, once } from 'es-toolkit';
import type { ApiClient } from '../api/client.ts';
import type { Device } from '../device/Device.ts';
import { isLocalPhoto } from '../device/localPhoto.ts';
import { createCutouts, type Cutouts } from '../lens/cutouts.ts';
import { createImports, type Imports } from '../lens/imports.ts';
import { createOutbox, type Outbox } from '../messages/outbox.ts';
import { createKeptPhotos, type KeptPhotos } from '../photos/keptPhotos.ts';
import { liveMediaUrls, localPhotosOf, mediaUrlsOf, withMediaUrls } from '../photos/mediaFields.ts';
import { sortPhotos } from '../photos/spentPhotos.ts';
import { createThumbnails } from '../photos/thumbnails.ts';
import { onTryOnPhotoGone } from '../photos/tryOnPhoto.ts';
import type { LocalStore } from '../storage/LocalStore.ts';
import type { Edit } from './drafts.ts';
import { isNetworkFailure, needsSession, wentBack, withoutContent } from './failures.ts';
import { createLedger } from './ledger.ts';
import { pull } from './pull.ts';
import { push } from './push.ts';
import { recover } from './recover.ts';
import type { LiveRecords } from './replica.ts';
import { createScheduler } from './scheduler.ts';
import { loadInKnownShape } from './shape.ts';
import { createSyncStatus, type SyncStatusStore, unsentCount } from './status.ts';

/** One member's data on this phone, and the engine that keeps it equal with the server's. */
export interface Account {
  records: LiveRecords;
  status: SyncStatusStore;
  photos: KeptPhotos;
  imports: Imports;
  cutouts: Cutouts;
  outbox: Outbox;
  replies: LocalStore['replies'];
  /** How many edits, messages and unreviewed pieces exist only on this phone. */
  unsentCount: () => number;
  /** Resolves once the edits are saved on the phone and visible in `records`. Saves all of them or none. */
  edit: (edits: Edit[]) => Promise<void>;
  retry: (refusalId: number) => Promise<void>;
  discard: (refusalId: number) => Promise<void>;
  startSyncing: () => void;
  /** The connection is back or the app is in front, so whatever waits is tried at once. */
  wake: () => void;
  /** Sends the queue and pulls, and tells whether that went through. */
  syncNow: () => Promise<boolean>;
  /** Sends what waits, if anything, and tells whether the server now has it all. */
  flush: () => Promise<boolean>;
  /** Resolves once nothing more will be written, so that the store can be closed. */
  stop: () => Promise<void>;
}

export interface AccountParts {
  store: LocalStore;
  api: ApiClient;
  device: Pick<Device, 'photos' | 'newId' | 'reportError'> & {
    images: Pick<Device['images'], 'load' | 'prefetch' | 'keepOnly' | 'forget'>;
  };
  phoneTime: () => number;
  isAwake: () => boolean;
}

export const loadAccount = async ({ store, api, device, phoneTime, isAwake }: AccountParts): Promise<Account> => {
  const stored = await loadInKnownShape(store);
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const report = (error: unknown): void => device.reportError(withoutContent(error), { area: 'sync' });

  const status = createSyncStatus();
  const ledger = createLedger({ store, stored, status, newId: device.newId, phoneTime });
  const { spent, needed } = sortPhotos(stored, phoneTime());
  const photos = createKeptPhotos({ store, stored: needed, files: device.photos, api, signal, phoneTime });
  const sweep = Promise.all(spent.map((address) => device.photos.remove(address)))
    .then(() => store.commit({ dropPhotos: spent }))
    .catch(report);

  const outbox = createOutbox(store, stored.outbox, device.newId);

  const thumbnails = createThumbnails(async (url) => {
    await device.images.prefetch(api.image(url, 'thumb'));
    if (!signal.aborted) await photos.markReplaced(url);
  }, signal);
  const wantThumbnails = (rows: Change[]): void => thumbnails.want(liveMediaUrls(rows));
  const proposedUrls = (): string[] =>
    imports.state.getState().proposals.flatMap(({ fields }) => mediaUrlsOf('piece', fields));
  /** Fetches what an earlier run did not get to, and lets go of the pictures of deleted records. */
  const reviewThumbnails = once(() => {
    const onServer = liveMediaUrls(ledger.replica.serverRows());
    const queued = ledger.entries().flatMap(({ write }) => mediaUrlsOf(write.type, write.fields ?? {}));
    thumbnails.want(onServer);
    device.images
      .keepOnly([...onServer, ...queued, ...proposedUrls()].map((url) => api.image(url, 'thumb')))
      .catch(report);
  });

  const forgetPhoto = async (url: string): Promise<void> => {
    const address = photos.localCopy(url) ?? url;
    // The member may still retry an edit that the server refused.
    if (ledger.entries().some(({ write, refusal }) => refusal && localPhotosOf(write).includes(address))) return;
    const thumbnail = api.image(photos.uploadedUrl(url) ?? url, 'thumb');
    if (isLocalPhoto(address)) await photos.drop(address);
    await device.images.forget(thumbnail);
  };
  let forgetting: Promise<unknown> = sweep;
  onTryOnPhotoGone(ledger.replica, photos, (url) => {
    forgetting = Promise.all([forgetting, forgetPhoto(url).catch(report)]);
  });

  const exchange = async (): Promise<void> => {
    const [failure] = await attemptAsync<unknown, Error>(() => push({ api, ledger, photos, signal, report }));
    // A write that the server keeps failing on must not hold back what other phones have done.
    if (!isNetworkFailure(failure) && !needsSession(failure)) await pull({ api, ledger, signal }, wantThumbnails);
    if (failure) throw failure;
  };

  const afterRestore = async (error: unknown): Promise<void> => {
    if (!wentBack(error)) throw error;
    await recover({
      api,
      ledger,
      photos,
      signal,
      images: device.images,
      newId: device.newId,
      proposed: proposedUrls(),
    });
    wantThumbnails(ledger.replica.serverRows());
    await exchange();
  };

  const round = async (): Promise<void> => {
    try {
      await exchange().catch(afterRestore);
    } catch (error) {
      const expected = isNetworkFailure(error) || needsSession(error);
      // One report for each outage, not for each retry.
      if (!expected && !status.getState().unreachable) report(error);
      await ledger.refresh();
      status.setState({ unreachable: !needsSession(error) });
      throw error;
    }
    status.setState({ unreachable: false });
    reviewThumbnails();
    void thumbnails.fetchWanted();
  };
  const scheduler = createScheduler({ round, isAwake });

  /** A form that was opened before the upload still holds the local address, which is no change of picture. */
  const withCurrentPhotos = (edit: Edit): Edit => {
    if (edit.action === 'remove') return edit;
    const held = mediaUrlsOf(edit.type, ledger.replica.find(edit.type, edit.id) ?? {});
    const current = (address: string): string | undefined => held.find((url) => photos.localCopy(url) === address);
    return { ...edit, fields: withMediaUrls(edit.type, edit.fields, current) } as Edit;
  };

  const edit = (edits: Edit[]): Promise<void> => ledger.edit(edits.map(withCurrentPhotos)).then(scheduler.nudge);
  // The app may have been closed between saving a piece and forgetting its proposal.
  const unreviewed = stored.proposals.filter(({ id }) => !ledger.replica.draft().get('piece', id));
  const { newId } = device;
  const imports = createImports({ store, stored: unreviewed, api, photos, thumbnails, edit, newId, isAwake, signal });

  return {
    records: ledger.replica,
    status,
    photos,
    imports,
    cutouts: createCutouts({ api, records: ledger.replica, edit, signal }),
    outbox,
    replies: store.replies,
    unsentCount: () =>
      unsentCount(status.getState()) + imports.state.getState().proposals.length + outbox.unsent.getState().length,
    edit,
    retry: async (refusalId) => {
      await ledger.retry(refusalId);
      await scheduler.syncNow();
    },
    discard: ledger.discard,
    startSyncing: () => {
      scheduler.start();
      imports.reading.start();
    },
    wake: () => void Promise.all([scheduler.syncNow(), imports.reading.syncNow()]),
    syncNow: scheduler.syncNow,
    flush: async () => status.getState().pending === 0 || scheduler.syncNow(),
    stop: async () => {
      // The API client outlives the account, and must not carry this queue under the next member's token.
      lifetime.abort();
      await Promise.all([scheduler.stop(), imports.reading.stop(), forgetting, ledger.refresh()]);
    },
  };
};

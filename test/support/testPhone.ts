import { randomUUID } from 'node:crypto';
import type { MediaPurpose } from '@pleat/core/api/media';
import type { FieldsOf, SyncedType } from '@pleat/core/sync/registry';
import { createApiClient } from '../../app/src/services/api/client.ts';
import type { Transport } from '../../app/src/services/api/sendForm.ts';
import { localPhotoAddress } from '../../app/src/services/device/localPhoto.ts';
import type { LocalStore } from '../../app/src/services/storage/LocalStore.ts';
import { type AccountParts, loadAccount } from '../../app/src/services/sync/account.ts';
import { memoryStore } from './memoryStore.ts';

/** What becomes of a request: it gets through, it or its reply is lost, or it is answered without the server. */
export type Fate = 'delivered' | 'lost' | 'replyLost' | Response;

export const failure = (status: number, code: string, message = code): Response =>
  Response.json({ code, message }, { status });

type PhoneOptions = { url: string; token: string; store?: LocalStore; skewMs?: number };

/** The app's own sync engine, with a network, a clock and files that a test can bend. It syncs only when told to. */
export const testPhone = async ({ url: baseUrl, token, store = memoryStore(), skewMs = 0 }: PhoneOptions) => {
  const world = {
    token,
    skewMs,
    network: (() => 'delivered') as (request: string) => Fate | Promise<Fate>,
    requests: [] as string[],
    reports: [] as unknown[],
    files: new Map<string, Blob>(),
    cachedImages: new Set<string>(),
  };

  const transport = async (...[url, init]: Parameters<Transport>): Promise<Response> => {
    const request = `${init.method} ${url.slice(baseUrl.length)}`;
    world.requests.push(request);
    const fate = await world.network(request);
    if (fate instanceof Response) return fate;
    if (fate === 'delivered') return fetch(url, init);
    if (fate === 'replyLost') await (await fetch(url, init)).text();
    throw new Error('Network request failed');
  };

  const imageFiles = new Map<string, string>();
  const parts: AccountParts = {
    store,
    api: createApiClient({ baseUrl, token: () => world.token, transport }),
    phoneTime: () => Date.now() + world.skewMs,
    isAwake: () => true,
    device: {
      newId: randomUUID,
      reportError: (error) => void world.reports.push(error),
      photos: {
        keep: async (uri) => {
          const address = localPhotoAddress(randomUUID());
          world.files.set(address, await (await fetch(uri)).blob());
          return address;
        },
        read: async (address) => address,
        formPart: async (address) => world.files.get(address) ?? Promise.reject(new Error('No such file')),
        remove: async (address) => void world.files.delete(address),
      },
      images: {
        load: async ({ uri }) => ({ uri: (world.cachedImages.has(uri) && imageFiles.get(uri)) || 'missing:' }),
        keepOnly: async (images) => {
          world.cachedImages = new Set(images.map(({ uri }) => uri).filter((uri) => world.cachedImages.has(uri)));
        },
        forget: async ({ uri }) => void world.cachedImages.delete(uri),
        prefetch: async ({ uri, headers = {} }) => {
          if (world.cachedImages.has(uri)) return;
          const reply = await transport(uri, { method: 'GET', headers, signal: new AbortController().signal });
          const bytes = Buffer.from(await reply.arrayBuffer());
          if (reply.status !== 200) throw new Error('No image');
          imageFiles.set(uri, `data:image/webp;base64,${bytes.toString('base64')}`);
          world.cachedImages.add(uri);
        },
      },
    },
  };

  let account = await loadAccount(parts);
  return Object.assign(world, {
    account: () => account,
    status: () => account.status.getState(),
    sync: () => account.syncNow(),
    find: <T extends SyncedType>(type: T, id: string) => account.records.find(type, id),
    list: <T extends SyncedType>(type: T) => account.records.list(type),
    create: async <T extends SyncedType>(type: T, fields: Partial<FieldsOf<T>>): Promise<string> => {
      const id = randomUUID();
      await account.edit([{ action: 'create', type, id, fields }]);
      return id;
    },
    update: <T extends SyncedType>(type: T, id: string, fields: Partial<FieldsOf<T>>) =>
      account.edit([{ action: 'update', type, id, fields }]),
    remove: (type: SyncedType, id: string) => account.edit([{ action: 'remove', type, id }]),
    keepPhoto: (bytes: Buffer, purpose?: MediaPurpose) =>
      account.photos.keep(`data:image/jpeg;base64,${bytes.toString('base64')}`, purpose),
    goOffline: () => void (world.network = () => 'lost'),
    goOnline: () => void (world.network = () => 'delivered'),
    restart: async () => {
      await account.stop();
      account = await loadAccount(parts);
    },
  });
};
export type TestPhone = Awaited<ReturnType<typeof testPhone>>;

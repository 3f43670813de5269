export interface BlobStore {
  put: (key: string, blob: Blob) => Promise<void>;
  has: (key: string) => Promise<boolean>;
  keys: () => Promise<string[]>;
  get: (key: string) => Promise<Blob>;
  /** An object URL, made once per key. */
  uriOf: (key: string) => Promise<string>;
  knownUriOf: (key: string) => string | undefined;
  remove: (key: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** Stands in for a folder of files, in the browser's cache storage, which survives reloads. */
export const createBlobStore = (name: string): BlobStore => {
  const uris = new Map<string, string>();
  const pathOf = (key: string): string => `/${encodeURIComponent(key)}`;
  const find = (key: string): Promise<Response | undefined> => caches.match(pathOf(key), { cacheName: name });

  const get = async (key: string): Promise<Blob> => {
    const stored = await find(key);
    if (!stored) throw new Error(`${key} is not stored in this browser`);
    return stored.blob();
  };

  return {
    get,
    put: async (key, blob) => (await caches.open(name)).put(pathOf(key), new Response(blob)),
    has: async (key) => (await find(key)) !== undefined,
    keys: async () => {
      const requests = await (await caches.open(name)).keys();
      return requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
    },
    uriOf: async (key) => {
      const blob = await get(key);
      // Looked up after the wait, so that two calls at once agree.
      const uri = uris.get(key) ?? URL.createObjectURL(blob);
      uris.set(key, uri);
      return uri;
    },
    knownUriOf: (key) => uris.get(key),
    remove: async (key) => {
      uris.delete(key);
      await (await caches.open(name)).delete(pathOf(key));
    },
    clear: async () => {
      uris.forEach((uri) => URL.revokeObjectURL(uri));
      uris.clear();
      await caches.delete(name);
    },
  };
};

/** Downloads the thumbnails of records in the background, so that they show offline. */
export interface Thumbnails {
  want: (urls: string[]) => void;
  /** Resolves when there are none left, or the connection has failed. Those left are tried at the next call. */
  fetchWanted: () => Promise<void>;
}

/** Few enough to leave the connection to the pictures on screen. */
const downloadsAtOnce = 3;

export const createThumbnails = (prefetch: (url: string) => Promise<void>, signal: AbortSignal): Thumbnails => {
  const wanted = new Set<string>();
  let running: Promise<unknown> | undefined;

  const fetchAll = async (): Promise<void> => {
    const failed: string[] = [];
    let failuresInARow = 0;
    const work = async (): Promise<void> => {
      for (const url of wanted) {
        if (signal.aborted || failuresInARow > downloadsAtOnce) return;
        wanted.delete(url);
        try {
          await prefetch(url);
          failuresInARow = 0;
        } catch {
          failuresInARow++;
          failed.push(url);
        }
      }
    };
    await Promise.all(Array.from({ length: downloadsAtOnce }, work));
    for (const url of failed) wanted.add(url);
  };

  return {
    want: (urls) => urls.forEach((url) => wanted.add(url)),
    fetchWanted: async () => {
      await (running ??= fetchAll().finally(() => (running = undefined)));
    },
  };
};

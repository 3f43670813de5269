import type { Archives, PickedArchive } from '@pleat/app/src/services/device/Archives.ts';

const asPicked = (file: File): PickedArchive => ({
  bytes: file.size,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});

let latestUri = '';

export const browserArchives: Archives = {
  download: async ({ url, headers, name, signal, onProgress }) => {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`The export answered ${response.status}`);
    let bytes = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform: (chunk, next) => {
        onProgress((bytes += chunk.length));
        next.enqueue(chunk);
      },
    });
    const zip = await new Response(response.body?.pipeThrough(counter)).blob();
    URL.revokeObjectURL(latestUri);
    const href = (latestUri = URL.createObjectURL(zip));
    // A browser has neither a folder picker nor a share sheet, so both download the file.
    const share = (): Promise<void> => {
      Object.assign(document.createElement('a'), { href, download: name }).click();
      return Promise.resolve();
    };
    return { name, bytes, share, save: () => share().then(() => true) };
  },
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.zip' });
      input.onchange = input.oncancel = () => resolve(input.files?.[0] ? asPicked(input.files[0]) : null);
      input.click();
    }),
  clear: () => {
    URL.revokeObjectURL(latestUri);
    return Promise.resolve();
  },
};

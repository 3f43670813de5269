export interface Reply {
  status: number;
  text: () => Promise<string>;
}

export interface Outgoing {
  method: string;
  headers: Record<string, string>;
  body?: string | FormData | Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
}

export type Transport = (url: string, request: Outgoing, onProgress?: (fraction: number) => void) => Promise<Reply>;

/** Uploads go through XMLHttpRequest: fetch reports no progress, and Expo's refuses React Native's file parts. */
export const sendForm: Transport = (url, { method, headers, body, signal }, onProgress) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(total > 0 ? Math.min(loaded / total, 1) : 0);
    request.onload = () => resolve({ status: request.status, text: () => Promise.resolve(request.responseText) });
    request.onerror = request.onabort = request.ontimeout = () => reject(new Error('The upload was interrupted'));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });

import { errorSchema } from '@pleat/core/api/errors';
import { storedImageSchema, type MediaSize, type StoredImage } from '@pleat/core/api/media';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { ImageSource } from '../device/Device.ts';
import { ApiError, unreachable } from './ApiError.ts';
import { type Outgoing, sendForm, type Transport } from './sendForm.ts';

export interface CallOptions {
  query?: Record<string, string | number | boolean | null | undefined>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface UploadOptions extends CallOptions {
  onProgress?: (fraction: number) => void;
}

/** The schema of a reply whose body does not matter. */
export const noReply = z.unknown().transform((): void => undefined);

type CallWithBody = <T>(path: string, body: unknown, reply: z.ZodType<T>, options?: CallOptions) => Promise<T>;

export interface ApiClient {
  get: <T>(path: string, reply: z.ZodType<T>, options?: CallOptions) => Promise<T>;
  post: CallWithBody;
  put: CallWithBody;
  putBytes: <T>(path: string, bytes: Uint8Array<ArrayBuffer>, reply: z.ZodType<T>, options?: CallOptions) => Promise<T>;
  delete: (path: string, options?: CallOptions) => Promise<void>;
  upload: (file: Blob, options?: UploadOptions) => Promise<StoredImage>;
  /** Where an image is and how to ask for it. Only Pleat's own server is sent the token. */
  image: (url: string, size: MediaSize) => ImageSource;
}

export interface ApiSettings {
  baseUrl: string;
  token: () => string | undefined;
  /** Told of each refusal, with the token that the refused call carried. */
  onRefusal?: (error: ApiError, token: string | undefined) => void;
  /** Carries every call, uploads included, in place of the platform's own. */
  transport?: Transport;
}

const defaultTimeoutMs = 20_000;

const contentType = (body: Outgoing['body']): Record<string, string> => {
  if (typeof body === 'string') return { 'Content-Type': 'application/json' };
  return body instanceof Uint8Array ? { 'Content-Type': 'application/octet-stream' } : {};
};

const queryString = (query: CallOptions['query'] = {}): string => {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
};

/**
 * A hotel's login page or a proxy may answer in the server's place, with any status. Only a body in Pleat's own
 * format counts as a refusal, since a refusal ends a session or takes an edit out of the queue.
 */
const readReply = <T>(status: number, text: string, schema: z.ZodType<T>): T | ApiError => {
  const [notJson, body] = attempt((): unknown => (text === '' ? undefined : JSON.parse(text)));
  if (status < 300 && !notJson) {
    const reply = schema.safeParse(body);
    if (reply.success) return reply.data;
    return new ApiError(502, 'bad_reply', 'The server sent an unexpected answer.', { issues: reply.error.issues });
  }
  const refusal = errorSchema.safeParse(body);
  if (!refusal.success) {
    // A proxy's own size limit refuses the same request every time.
    if (status === 413) return new ApiError(status, 'too_large', 'This is too large for the server.');
    return unreachable();
  }
  const { code, message, ...details } = refusal.data;
  return new ApiError(status, code, message, details);
};

export const createApiClient = ({ baseUrl, token, onRefusal, transport }: ApiSettings): ApiClient => {
  const authorization = (bearer = token()): Record<string, string> =>
    bearer === undefined ? {} : { Authorization: `Bearer ${bearer}` };

  const call = async <T>(
    method: string,
    path: string,
    body: Outgoing['body'],
    schema: z.ZodType<T>,
    { query, headers, signal, timeoutMs = defaultTimeoutMs, onProgress }: UploadOptions = {},
  ): Promise<T> => {
    const cancelled = (): ApiError => new ApiError(0, 'cancelled', 'The request was cancelled.');
    if (signal?.aborted) throw cancelled();
    const bearer = token();
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);

    const send: Transport = transport ?? (body instanceof FormData ? sendForm : (url, init) => fetch(url, init));
    let result: T | ApiError;
    try {
      const reply = await send(
        baseUrl + path + queryString(query),
        {
          method,
          body,
          headers: { ...contentType(body), ...authorization(bearer), ...headers },
          signal: controller.signal,
        },
        (fraction) => {
          // A slow upload may take as long as it needs, while it keeps moving.
          clearTimeout(timer);
          timer = setTimeout(abort, timeoutMs);
          onProgress?.(fraction);
        },
      );
      result = readReply(reply.status, await reply.text(), schema);
    } catch {
      if (signal?.aborted) throw cancelled();
      throw controller.signal.aborted
        ? new ApiError(0, 'timeout', 'The server took too long to answer.')
        : unreachable();
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }

    if (!(result instanceof ApiError)) return result;
    if (result.kind === 'refused') onRefusal?.(result, bearer);
    throw result;
  };

  return {
    get: (path, reply, options) => call('GET', path, undefined, reply, options),
    post: (path, body, reply, options) => call('POST', path, JSON.stringify(body), reply, options),
    put: (path, body, reply, options) => call('PUT', path, JSON.stringify(body), reply, options),
    putBytes: (path, bytes, reply, options) => call('PUT', path, bytes, reply, options),
    delete: (path, options) => call('DELETE', path, undefined, noReply, options),
    upload: (file, options) => {
      const form = new FormData();
      form.append('file', file);
      return call('POST', '/media', form, storedImageSchema, { timeoutMs: 60_000, ...options });
    },
    image: (url, size) => {
      const uri = url.startsWith('/') ? baseUrl + url : url;
      if (!uri.startsWith(`${baseUrl}/`)) return { uri };
      return { uri: size === 'thumb' ? `${uri}?size=thumb` : uri, headers: authorization() };
    },
  };
};

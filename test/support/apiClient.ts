import sharp from 'sharp';
import type { AiSession } from '@pleat/core/api/ai';
import type { MediaPurpose } from '@pleat/core/api/media';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- A test's assertions are what check a reply's shape.
type Json = any;

export type Reply<Body = Json> = { status: number; headers: Headers; body: Body };
type ExtraHeaders = Record<string, string>;

export const plainPhoto = (background = '#3b5b92', width = 60, height = 80): Promise<Buffer> =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

const expecting = <Body>(status: number, reply: Reply<Body>): Body => {
  if (reply.status !== status)
    throw new Error(`Expected ${status}, got ${reply.status}: ${JSON.stringify(reply.body)}`);
  return reply.body;
};

/** Calls a server over HTTP. A reply's body is parsed JSON, or else its bytes. */
export const apiClient = (baseUrl: string, token?: string) => {
  const send = async <Body = Json>(
    method: string,
    path: string,
    body?: unknown,
    more?: ExtraHeaders,
  ): Promise<Reply<Body>> => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...more,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && headers.get('content-type')?.includes('json');
    return { status, headers, body: hasJson ? JSON.parse(bytes.toString()) : (bytes as Body) };
  };

  const upload = (bytes: Buffer, purpose?: MediaPurpose) => {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(bytes)]), 'photo');
    return send('POST', purpose ? `/media?purpose=${purpose}` : '/media', form);
  };

  const finished = async <Output = Json>(sessionId: string): Promise<AiSession<Output>> => {
    for (;;) {
      const session = expecting(200, await send<AiSession<Output>>('GET', `/ai/${sessionId}?wait=25`));
      if (session.status !== 'pending') return session;
    }
  };

  return {
    send,
    get: <Body = Json>(path: string, headers?: ExtraHeaders) => send<Body>('GET', path, undefined, headers),
    post: <Body = Json>(path: string, body?: unknown, headers?: ExtraHeaders) =>
      send<Body>('POST', path, body, headers),
    put: <Body = Json>(path: string, body?: unknown, headers?: ExtraHeaders) => send<Body>('PUT', path, body, headers),
    delete: <Body = Json>(path: string, headers?: ExtraHeaders) => send<Body>('DELETE', path, undefined, headers),
    upload,
    /** Uploads the photo, or a plain one, and gives its URL. */
    uploadPhoto: async (bytes?: Buffer, purpose?: MediaPurpose): Promise<string> =>
      expecting(200, await upload(bytes ?? (await plainPhoto()), purpose)).url,
    finished,
    /** Asks the AI, and waits until the session is done or has failed. */
    ai: async <Output = Json>(kind: string, input: unknown) =>
      finished<Output>(expecting(202, await send('POST', `/ai/${kind}`, input)).id),
  };
};
export type ApiClient = ReturnType<typeof apiClient>;

import { afterEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createApiClient, noReply } from './client.ts';

const baseUrl = 'https://pleat.test';
const clientWith = (transport, onRefusal?) => createApiClient({ baseUrl, token: () => 'secret', transport, onRefusal });
const answering = (status, text) => vi.fn(async () => ({ status, text: async () => text }));
const untilAborted = (signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

afterEach(() => vi.useRealTimers());

test('a call encodes its query, and names a content type only when it has a body', async () => {
  const transport = answering(204, '');
  await clientWith(transport).delete('/pieces/1', { query: { updatedAt: '10:00+02:00', cursor: undefined } });
  const [url, { headers }] = transport.mock.calls[0];
  expect(url).toBe(`${baseUrl}/pieces/1?updatedAt=10%3A00%2B02%3A00`);
  expect(headers).toEqual({ Authorization: 'Bearer secret' });
});

test("a refusal carries the server's code, message and details", async () => {
  const onRefusal = vi.fn();
  const body = JSON.stringify({ code: 'missing_categories', message: 'Add shoes.', missing: ['shoes'] });
  const error = await clientWith(answering(422, body), onRefusal)
    .get('/', noReply)
    .catch((thrown) => thrown);
  expect(error).toMatchObject({ kind: 'refused', status: 422, message: 'Add shoes.', details: { missing: ['shoes'] } });
  expect(onRefusal).toHaveBeenCalledWith(error, 'secret');
});

test.each([200, 401, 403, 404, 502])(
  'a page that answers %i in place of the server is a lost connection',
  async (status) => {
    const onRefusal = vi.fn();
    const api = clientWith(answering(status, '<html>Accept our terms to use the Wi-Fi</html>'), onRefusal);
    await expect(api.delete('/pieces/1')).rejects.toMatchObject({ kind: 'network' });
    expect(onRefusal).not.toHaveBeenCalled();
  },
);

test('a reply of the wrong shape is a server fault', async () => {
  const reply = clientWith(answering(200, '{"id":1}')).get('/', z.object({ id: z.string() }));
  await expect(reply).rejects.toMatchObject({ kind: 'server', code: 'bad_reply' });
});

test('a call that is cancelled is told apart from one that times out', async () => {
  const api = clientWith((_url, { signal }) => untilAborted(signal));
  await expect(api.get('/', noReply, { timeoutMs: 1 })).rejects.toMatchObject({ code: 'timeout' });
  await expect(api.get('/', noReply, { signal: AbortSignal.timeout(1) })).rejects.toMatchObject({ code: 'cancelled' });
});

test('an upload times out only once it stops moving', async () => {
  vi.useFakeTimers();
  const transport = vi.fn((_url, { signal }) => untilAborted(signal));
  const onFailure = vi.fn();
  clientWith(transport)
    .upload(new Blob(['pixels']))
    .catch(onFailure);
  const reportProgress = transport.mock.calls[0][2];

  for (const fraction of [0.2, 0.4, 0.6]) {
    await vi.advanceTimersByTimeAsync(50_000);
    reportProgress(fraction);
  }
  expect(onFailure).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test("only images on Pleat's own server are sent the token", () => {
  const api = clientWith(undefined);
  expect(api.image('/media/1', 'thumb')).toEqual({
    uri: `${baseUrl}/media/1?size=thumb`,
    headers: { Authorization: 'Bearer secret' },
  });
  for (const uri of [
    'https://shop.test/a.jpg',
    `${baseUrl}.shop.test/a.jpg`,
    `${baseUrl}@shop.test/a.jpg`,
    'file:///a.jpg',
  ]) {
    expect(api.image(uri, 'thumb')).toEqual({ uri });
  }
});

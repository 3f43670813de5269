import { afterAll, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { scriptedAi } from '../../../../test/support/scriptedAi.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';
import { askAi } from './askAi.ts';
import { createApiClient } from './client.ts';

const onHold = vi.fn();
const server = await startTestServer({ features: scriptedAi(onHold), env: { LOG_LEVEL: 'silent' } });
afterAll(server.stop);

const output = z.object({ words: z.array(z.string()) });

const newAsker = async (transport = fetch) => {
  const member = await server.signIn();
  const api = createApiClient({ baseUrl: server.url, token: () => member.token, transport });
  const updates = [];
  const ask = (act) =>
    askAi(api, {
      kind: 'lens',
      input: { act },
      output,
      sessionId: updates[0]?.sessionId,
      onUpdate: (update) => updates.push(update),
    });
  return { ask, updates, used: async () => (await member.get('/ai/usage')).body.used };
};

test('part of an answer is shown before the whole', async () => {
  const { ask, updates } = await newAsker();
  onHold.mockImplementationOnce(async (run) => {
    await run.savePartial({ words: ['one'] }, { done: 1, total: 2 });
    await vi.waitUntil(() => updates.length > 1, 10_000);
    run.answer({ words: ['one', 'two'] });
  });
  expect(await ask('hold')).toEqual({ words: ['one', 'two'] });
  expect(updates.slice(1)).toMatchObject([{ partial: { words: ['one'] }, progress: { done: 1, total: 2 } }]);
});

test('a refusal keeps its details', async () => {
  const { ask } = await newAsker();
  await expect(ask('refuse')).rejects.toMatchObject({ code: 'missing_categories', details: { missing: ['shoes'] } });
});

test('a failed session is run again by a retry', async () => {
  const { ask, used } = await newAsker();
  onHold.mockImplementationOnce((run) => run.answer({})).mockImplementationOnce((run) => run.answer({ words: [] }));
  await expect(ask('hold')).rejects.toMatchObject({ kind: 'server' });
  expect(await ask('hold')).toEqual({ words: [] });
  expect(await used()).toBe(1);
});

test('a retry after a lost connection collects the answer without spending a second request', async () => {
  let pollsLost = true;
  const { ask, used } = await newAsker((url, request) =>
    pollsLost && request.method === 'GET'
      ? Promise.reject(new TypeError('Network request failed'))
      : fetch(url, request),
  );
  await expect(ask('answer')).rejects.toMatchObject({ kind: 'network' });
  pollsLost = false;
  expect(await ask('answer')).toEqual({ words: ['hello'] });
  expect(await used()).toBe(1);
});

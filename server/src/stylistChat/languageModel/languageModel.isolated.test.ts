import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { chatMember } from '../../../../test/support/chatCloset.ts';
import { startChatModelServer, type Script } from '../../../../test/support/chatModelServer.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';
import '../converse.ts';

// Seven seconds stand for the real 45.
vi.mock('@pleat/core/limits', async (original) => ({
  limits: { ...(await original<{ limits: object }>()).limits, aiDeadlineSeconds: 7 },
}));

const model = await startChatModelServer();
const sentenceModel = { prepare: async () => {}, embed: () => Promise.reject(new Error('No runtime')), stop: () => {} };
const env = { CHAT_MODEL_URL: model.url, CHAT_MODEL_NAME: 'small', CHAT_MODEL_KEY: 'test-key' };
const server = await startTestServer({ env, services: { sentenceModel } });
afterAll(() => Promise.all([server.stop(), model.stop()]));

const blank = {
  day: null,
  place: null,
  weather: [],
  nudge: null,
  include: [],
  exclude: [],
  keep: [],
  swap: null,
  takesOff: false,
};
const party = { ...blank, goal: 'outfit', occasion: 'party', include: ['red dress'] };
const wording = { reply: 'Your red dress will carry the evening.' };

const ask = async (text: string, script: Partial<Script>) => {
  model.scripts.set(text, { reading: [{ content: party }], reply: [], ...script });
  return (await chatMember(server)).say(text);
};

test('the model reads the request and words the reply, once it has loaded', async () => {
  const text = 'Ich gehe auf eine Feier';
  const reply = await ask(text, { reading: [{ status: 503 }, { content: party }], reply: [{ content: wording }] });
  expect(reply).toMatchObject({ text: expect.stringContaining(wording.reply), understood: { occasion: 'party' } });
  expect(reply.names).toContain('Red dress');
  expect(model.requests).toContainEqual({ authorization: 'Bearer test-key', model: 'small', message: text });
});

describe('bad model output is never shown as a look', () => {
  test.each([
    ['an empty reply', { content: '' }],
    ['half a JSON object', { content: '{"goal": "outfit", "occasion": "par' }],
    ['an unknown id', { content: { ...party, include: ['3f1c0a52-7d0e-4b8e-9c55-0d6f2f1f9a10'] } }],
    ['an unknown occasion', { content: { ...party, occasion: 'coronation' } }],
    ['a server error', { status: 500 }],
  ])('after %s, the built-in reader answers', async (fault, answer) => {
    const reply = await ask(`what should I wear to the office? ${fault.length}`, { reading: [answer] });
    expect(reply.understood).toMatchObject({ occasion: 'work', include: [] });
    expect(reply.names).not.toContain(undefined);
  });

  test('two bottoms become one', async () => {
    const include = ['blue jeans', 'black skirt'];
    const { names, text } = await ask('two bottoms', { reading: [{ content: { ...party, include } }] });
    expect(names.filter((name) => ['Blue jeans', 'Black skirt'].includes(name))).toEqual(['Blue jeans']);
    expect(text).toContain('Left out your black skirt');
  });

  test('a wording that invents a piece is dropped, and an image in one is only text', async () => {
    const invented = await ask('invent', { reply: [{ content: { reply: 'Wear your red dress with gold sandals.' } }] });
    expect(invented.text).toContain('Here’s a look for a party.');
    const image = await ask('image', { reply: [{ content: { reply: 'Enjoy ![it](http://127.0.0.1/a.png)' } }] });
    expect(image.text).toContain('!\\[it\\]');
  });
});

describe.concurrent('a slow model', () => {
  test('is shown if it answers before the deadline, though no time is left for a second answer', async () => {
    const afterMs = 4000;
    const reply = await ask('slow', { reading: [{ content: party, afterMs }], reply: [{ content: wording, afterMs }] });
    expect(reply.names).toContain('Red dress');
  }, 20_000);

  test('fails if it answers after the deadline, and nothing appears later', async () => {
    const ana = await chatMember(server);
    model.scripts.set('late', { reading: [{ content: party, afterMs: 7200 }], reply: [] });
    await expect(ana.say('late')).rejects.toThrow('took longer');
    await sleep(1000);
    expect((await ana.read('/stylist/threads')).items).toEqual([]);
    expect((await ana.read('/sessions')).items).toMatchObject([{ status: 'failed' }]);
    expect((await ana.read('/ai/usage')).used).toBe(0);
  }, 20_000);
});

import { range } from 'es-toolkit';
import { afterAll, expect, test, vi } from 'vitest';
import { plainPhoto } from '../../../../test/support/apiClient.ts';
import { chatPair } from '../../../../test/support/chatMembers.ts';
import { chatPhone } from '../../../../test/support/chatPhone.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';
import { itemsOf } from '../../../../test/support/wardrobe.ts';

const server = await startTestServer();
afterAll(server.stop);
const eventually = (check) => vi.waitFor(check, 20_000);

const setUp = async () => {
  const pair = await chatPair(server);
  return { ...pair, chat: await chatPhone(() => server.url, pair.ana.token, pair.id) };
};

test('text, a photo and an outfit made offline survive a restart and arrive in order', async () => {
  const { ana, ben, chat } = await setUp();
  const { phone } = chat;
  const outfitId = await phone.create('outfit', {
    name: 'New',
    items: itemsOf([await phone.create('piece', ana.shirt as never)]),
  });
  await chat.say('', { photo: await phone.keepPhoto(await plainPhoto()) });
  await chat.say('', { look: { id: outfitId, name: 'New' } });
  await chat.say('Which one?');
  await chat.restart();
  expect(phone.account().unsentCount()).toBe(5);

  chat.connect();
  await ben.hears({ seq: 3 });
  expect(ben.heard).toMatchObject([
    { imageUrl: expect.any(String) },
    { look: { name: 'New' } },
    { text: 'Which one?' },
  ]);
  await eventually(() => expect(phone.account().unsentCount()).toBe(0));
});

test('a refused message keeps its text and reason, holds nothing back, and can be sent again', async () => {
  const { ana, ben, chat } = await setUp();
  await ben.put(`/blocks/${ana.id}`);
  chat.connect();
  await chat.say('Refused');
  await eventually(() =>
    expect(chat.unsent()).toMatchObject([{ text: 'Refused', refusal: 'You cannot message this member.' }]),
  );

  await ben.delete(`/blocks/${ana.id}`);
  await chat.restart();
  chat.connect();
  await chat.say('Later');
  await chat.phone.account().outbox.retry(String(chat.unsent()[0]?.clientId));
  await eventually(() => expect(chat.shown()).toMatchObject([{ text: 'Later' }, { text: 'Refused' }]));
});

test('a thread catches up on more than a page, and after a restart pages back to the start', async () => {
  const { ben, id, chat } = await setUp();
  const seqs = () => chat.shown()?.map(({ seq }) => seq);
  await ben.say(id, { text: 'First' });
  chat.connect();
  await eventually(() => expect(seqs()).toEqual([1]));
  chat.connect(false);
  range(209).forEach(() => ben.emit({ type: 'message.send', conversationId: id, text: 'More' }));
  await ben.hears({ seq: 210 });
  chat.connect();
  await eventually(() => expect(seqs()).toEqual(range(1, 211)));

  await chat.restart();
  await eventually(() => expect(seqs()).toEqual(range(171, 211)));
  await Promise.all(range(6).map(() => chat.app().threads.loadEarlier(id)));
  expect(seqs()).toEqual(range(1, 211));
});

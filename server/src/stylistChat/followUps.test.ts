import { randomUUID } from 'node:crypto';
import { intersection } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { chatMember } from '../../../test/support/chatCloset.ts';
import { startTestServer } from '../../../test/support/testServer.ts';

const sentenceModel = { prepare: async () => {}, embed: async () => null, stop: () => {} };
const server = await startTestServer({ services: { sentenceModel } });
afterAll(server.stop);

const shoes = ['White sneakers', 'Brown loafers', 'Black ankle boots'];

test('a kept piece stays while the rest changes, and earlier looks can be brought back and planned', async () => {
  const ana = await chatMember(server);
  const first = await ana.say('what should I wear to work');
  const second = await ana.say('keep the shoes but change everything else');
  expect(intersection(second.names, shoes)).toEqual(intersection(first.names, shoes));
  expect(second.names).not.toEqual(first.names);

  await ana.say('another look');
  expect((await ana.say('undo')).names).toEqual(second.names);
  expect((await ana.say('go back to the first one')).names).toEqual(first.names);
  expect(await ana.say('plan it for 5 March 2099')).toMatchObject({
    names: first.names,
    understood: { occasion: 'work', date: '2099-03-05' },
  });
});

test('one message can swap two pieces', async () => {
  const ana = await chatMember(server);
  await ana.say('brunch in my black tee, blue jeans and white sneakers, on a hot day');
  const { names } = await ana.say('change the shoes and the top');
  expect(intersection(names, ['Black tee', 'Blue jeans', 'White sneakers'])).toEqual(['Blue jeans']);
});

test('“not a dress” rules out every dress', async () => {
  const ana = await chatMember(server);
  await ana.savePiece({ name: 'Green dress', category: 'dress' });
  await ana.say('a party, in my red dress');
  expect(
    intersection((await ana.say('not a dress')).names, ['Blue jeans', 'Grey trousers', 'Black skirt']),
  ).toHaveLength(1);
});

test('a planned day is answered from the calendar, and a week with the way to its screen', async () => {
  const ana = await chatMember(server);
  const names = ['Red dress', 'White sneakers'];
  await ana.savePlan({ date: '2099-03-05', outfitId: (await ana.saveOutfit(names.map(ana.piece))).id });
  expect((await ana.say('what am I wearing on 5 March 2099?')).names).toEqual(names);
  expect(await ana.say('style my week')).toMatchObject({ link: 'week', names: undefined });
  expect(await ana.say('a party outfit, my budget is 100')).toMatchObject({ link: 'shop', names: undefined });
});

test('a day of a trip is dressed from the suitcase, and the day after from the closet', async () => {
  const ana = await chatMember(server);
  const tripId = randomUUID();
  const days = { startDate: '2099-03-05', endDate: '2099-03-05' };
  await ana.write(`/trips/${tripId}`, { name: 'Away', destination: 'Bali', lat: -8, lon: 115, ...days });
  const names = ['Black tee', 'Black skirt', 'White sneakers'];
  for (const label of names) {
    await ana.write(`/trips/${tripId}/packing/${randomUUID()}`, {
      tripId,
      label,
      pieceId: ana.piece(label).id,
      packed: true,
      manual: true,
    });
  }

  expect(await ana.say('office on 5 March 2099')).toMatchObject({ names, understood: { place: { name: 'Bali' } } });
  const { understood } = await ana.say('office on 6 March 2099');
  expect([understood.place, understood.packedIds]).toEqual([null, undefined]);
});

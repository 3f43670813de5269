import { difference } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { addDays } from '@pleat/core/dates';
import { chatMember } from '../../../test/support/chatCloset.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { placeNames, places } from '../places/tables.ts';

const dayAt = (offsetHours) => new Date(Date.now() + offsetHours * 3_600_000).toISOString().slice(0, 10);

// Every test here reads by words alone, as a server without the weights does.
const sentenceModel = { prepare: async () => {}, embed: async () => null, stop: () => {} };
const weather = {
  credit: { name: 'Test weather', url: null },
  days: async ({ lat }) =>
    new Map([
      ['2099-03-05', { high: lat > 55 ? 2 : 28, low: 1, rainChance: 0 }],
      ['2099-03-06', { high: 6, low: 1, rainChance: 10 }],
    ]),
};
const server = await startTestServer({ services: { sentenceModel, weather } });
afterAll(server.stop);

describe('looks', () => {
  test('a request gets a look with the wanted pieces, and ticks the checklist', async () => {
    const ana = await chatMember(server);
    const reply = await ana.say('ofice day, with Old Faithful and no jeans or loafers');
    expect(reply.understood).toMatchObject({ occasion: 'work', include: [{ words: 'old faithful' }] });
    expect(reply.names).toContain('Old Faithful');
    expect(difference(reply.names, ['Blue jeans', 'Brown loafers'])).toEqual(reply.names);
    expect((await ana.read(`/profile/${ana.user.id}`)).onboardingSteps).toContain('chat');
  });

  test('a follow-up adds to the request, and another occasion starts afresh', async () => {
    const ana = await chatMember(server);
    expect((await ana.say('what should I wear, no boots')).text).toContain('something in particular?');
    expect((await ana.say('For work')).understood).toMatchObject({ occasion: 'work', exclude: [{ words: 'boots' }] });
    expect((await ana.say('style my Harbour shirt')).names).toContain('Blue shirt');
    expect((await ana.say('and for a party?')).understood).toMatchObject({
      occasion: 'party',
      include: [],
      exclude: [],
    });
  });

  test('Swap piece changes one piece, typed or tapped, and never goes straight back', async () => {
    const ana = await chatMember(server);
    const first = await ana.say('brunch in my white sneakers');
    const second = await ana.say('swpa the shoes');
    const [shoes] = difference(second.look.pieceIds, first.look.pieceIds);
    const third = await ana.say('Swap', { type: 'swap', pieceId: shoes });
    expect(difference(first.names, second.names)).toEqual(['White sneakers']);
    expect(difference(first.names, third.names)).toEqual(['White sneakers']);
    expect(difference([...second.names, ...third.names], first.names).sort()).toEqual([
      'Black ankle boots',
      'Brown loafers',
    ]);
  });

  test('a swap on an earlier card starts from that card', async () => {
    const ana = await chatMember(server);
    const first = await ana.say('brunch in my white sneakers');
    await ana.say('a party in my red dress');
    const swapped = await ana.say('Swap', {
      type: 'swap',
      turnId: first.turnId,
      pieceId: ana.piece('White sneakers').id,
    });
    expect(difference(first.names, swapped.names)).toEqual(['White sneakers']);
    expect(swapped.understood.occasion).toBe('casual');
  });

  test('jeans in place of a dress bring a top, and the shoes stay', async () => {
    const ana = await chatMember(server);
    await ana.say('a date, with my red dress and black boots');
    const { names } = await ana.say('blue jeans instead');
    expect(names).toEqual(expect.arrayContaining(['Blue jeans', 'Black ankle boots']));
    expect(names).not.toContain('Red dress');
    expect(names.some((name) => ana.piece(name).category === 'top')).toBe(true);
  });

  test('a piece can be taken off and added again while the rest stays', async () => {
    const ana = await chatMember(server);
    const { names } = await ana.say('errands in my camel coat');
    expect((await ana.say('lose the coat')).names).toEqual(difference(names, ['Camel coat']));
    expect((await ana.say('add a coat')).names).toEqual(names);
  });

  test('all black is black from head to toe', async () => {
    const { names } = await (await chatMember(server)).say('all black for a party');
    expect(names).toEqual(expect.arrayContaining(['Black tee', 'Black skirt', 'Black ankle boots']));
  });

  test('Another look never repeats one, typed or tapped', async () => {
    const ana = await chatMember(server);
    const looks = [
      await ana.say('something casual'),
      await ana.say('try again'),
      await ana.say('More', { type: 'another' }),
    ];
    expect(new Set(looks.map(({ names }) => names.toSorted().join())).size).toBe(3);
  });

  test('a dirty piece is in no look, even when asked for or kept through a swap', async () => {
    const ana = await chatMember(server);
    await ana.say('brunch in my blue jeans and white sneakers');
    await ana.savePiece({ id: ana.piece('Blue jeans').id, name: 'Blue jeans', category: 'bottom', laundry: 'dirty' });
    for (const text of ['change the shoes', 'style my blue jeans']) {
      const reply = await ana.say(text);
      expect(reply.names).not.toContain('Blue jeans');
      expect(reply.text).toContain('laundry');
    }
  });

  test('says what it lacks, and asks what it does not know', async () => {
    const ana = await chatMember(server);
    expect((await ana.say('style my purple cardigan')).text).toContain('couldn’t find “purple cardigan”');
    expect(await ana.say('Swap a piece')).toMatchObject({ text: 'Which piece should I swap?', names: undefined });
    expect((await ana.say('a wedding on 3/4')).text).toContain('Which month');
    const ben = await chatMember(server, { pieces: [{ name: 'Shirt', category: 'top' }] });
    expect((await ben.say('dress me for work')).lack.missing).toEqual(['bottom', 'dress', 'shoes']);
  });

  test.each([
    ['Pacific/Kiritimati', 14],
    ['Pacific/Pago_Pago', -11],
  ])('tomorrow is the member’s own in %s', async (timeZone, offset) => {
    const ana = await chatMember(server, { timeZone });
    const before = dayAt(offset);
    const { understood } = await ana.say('office tomorrow');
    expect([before, dayAt(offset)]).toContain(addDays(understood.date, -1));
  });

  test('dresses for the forecast of the day and place that were named', async () => {
    const oslo = { id: 1, name: 'Oslo', countryCode: 'NO', lat: 59.9, lon: 10.7, timeZone: 'Europe/Oslo' };
    await server.db.insert(places).values(oslo);
    await server.db.insert(placeNames).values({ placeId: 1, name: 'oslo', weight: 1 });
    const ana = await chatMember(server);
    await ana.saveProfile({ homeCity: 'Lisbon', lat: 38.7, lon: -9.1 });
    expect((await ana.say('office on 5 March 2099')).names).not.toContain('Camel coat');
    const away = await ana.say('what do I wear in Oslo');
    expect(away.understood).toMatchObject({ occasion: 'work', place: { name: 'Oslo, Norway' }, forecast: { high: 2 } });
    expect(away.names).toContain('Camel coat');
    expect((await ana.say('a date on 6 March 2099')).understood).toMatchObject({ place: null, forecast: { high: 6 } });
  });
});

test('answers questions about the closet, and never adds two currencies', async () => {
  const ana = await chatMember(server);
  const pieceIds = [ana.piece('Blue jeans').id];
  for (const date of ['2025-01-01', '2025-01-02', '2025-01-03']) await ana.savePlan({ date, status: 'worn', pieceIds });
  for (const [question, answer] of [
    ['how many shirts do I have?', '**2 pieces** matching “shirts”'],
    ['what’s dirty?', '**Blue jeans**: dirty'],
    ['what do I wear most?', '**Blue jeans**: 3 wears'],
    ['What have I never worn?', '**11 pieces** never worn'],
    ['when did I last wear my jeans', 'last on 3 January 2025'],
    ['cost per wear of my jeans', '€33.33'],
    ['how much is my closet worth', '**€140.00** for 2 pieces'],
  ] as const) {
    expect((await ana.say(question)).text).toContain(answer);
  }
});

describe('threads', () => {
  test('are listed and read by their owner alone', async () => {
    const [ana, ben] = [await chatMember(server), await server.signIn()];
    const { threadId, look } = await ana.say('something casual');
    await ana.say('thanks');
    const path = `/stylist/threads/${threadId}`;
    expect((await ana.read('/stylist/threads')).items).toMatchObject([
      { title: 'something casual', pieceIds: look.pieceIds },
    ]);
    expect((await ana.read(path)).items).toMatchObject([
      { role: 'assistant' },
      { text: 'thanks' },
      { look },
      { role: 'user' },
    ]);

    const tries = [await ben.get(path), await ben.delete(path), await ben.post('/ai/chat', { text: 'hi', threadId })];
    expect(tries.map(({ status }) => status)).toEqual([404, 403, 403]);
    expect((await ben.get('/stylist/threads')).body.items).toEqual([]);
  });

  test('a long one is read in pages, with nothing lost', async () => {
    const ana = await chatMember(server, { pieces: [] });
    let threadId;
    for (let count = 1; count <= 21; count++) ({ threadId } = await ana.say(`hello ${count}`));
    const first = await ana.read(`/stylist/threads/${threadId}`);
    const rest = await ana.read(`/stylist/threads/${threadId}?cursor=${first.nextCursor}`);
    expect(first.items).toHaveLength(40);
    expect(rest).toMatchObject({ items: [{ role: 'assistant' }, { text: 'hello 1' }], nextCursor: null });
  });

  test('deleting one erases its words everywhere, and gives no requests back', async () => {
    const ana = await chatMember(server);
    const { threadId } = await ana.say('a secret interview');
    expect((await ana.delete(`/stylist/threads/${threadId}`)).status).toBe(204);
    expect((await ana.get(`/stylist/threads/${threadId}`)).status).toBe(404);
    expect(JSON.stringify(await ana.read('/sessions'))).not.toContain('interview');
    expect((await ana.read('/ai/usage')).used).toBe(1);
  });

  test.each([[' '], ['a'.repeat(4001)], ['a\0b']])('an unusable message is refused (%#)', async (text) => {
    const ben = await server.signIn();
    expect((await ben.post('/ai/chat', { text })).status).toBe(422);
  });
});

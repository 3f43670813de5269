import { setTimeout as pause } from 'node:timers/promises';
import { inspect } from 'node:util';
import { describe, expect, it, vi } from 'vitest';
import { phoneSuite } from '../../../../test/support/phoneSuite.ts';
import { itemsOf } from '../../../../test/support/wardrobe.ts';
import { failure } from '../../../../test/support/testPhone.ts';

const newMember = phoneSuite();
const day = 24 * 3_600_000;
const onWrites = (answer) => (request) => (request.startsWith('PUT') ? answer() : 'delivered');

describe('the queue', () => {
  it('syncs all 10 queued edits after the session expires and the member signs in again', async () => {
    const { server, phone, member, shirt } = await newMember();
    const names = Array.from({ length: 10 }, (_, index) => `Shirt ${index}`);
    for (const name of names) await phone.create('piece', { ...shirt, name });
    await member.post('/auth/sign-out');

    expect(await phone.sync()).toBe(false);
    expect(phone.status()).toMatchObject({ pending: 10, notSaved: [] });

    const again = await server.signIn({ email: member.user.email });
    phone.token = again.token;
    await phone.restart();
    expect(await phone.sync()).toBe(true);
    expect((await again.get('/pieces')).body.items.map(({ name }) => name).sort()).toEqual(names);
  });

  it.each([
    ['a 429', () => failure(429, 'rate_limited')],
    ['a 500', () => failure(500, 'internal')],
    ['a suspension', () => failure(403, 'suspended')],
    ["a hotel's login page", () => new Response('<html>', { status: 403 })],
    ["a hotel's welcome page", () => new Response('<html>')],
    ["a proxy's empty answer", () => new Response('')],
    ['a lost reply', () => 'replyLost'],
  ])('keeps a write through %s', async (_name, answer) => {
    const { phone, member, shirt } = await newMember();
    const id = await phone.create('piece', shirt);
    phone.network = onWrites(answer);
    expect(await phone.sync()).toBe(false);
    expect(phone.status()).toMatchObject({ pending: 1, notSaved: [] });
    expect(phone.find('piece', id)).toBeDefined();

    phone.goOnline();
    await phone.restart();
    await phone.sync();
    expect((await member.get('/pieces')).body.items).toEqual([phone.find('piece', id)]);
  });

  it('sends by itself once started', async () => {
    const { phone, member, shirt } = await newMember();
    phone.account().startSyncing();
    await phone.sync();
    const id = await phone.create('piece', shirt);
    await vi.waitFor(async () => expect((await member.get(`/pieces/${id}`)).status).toBe(200), 10_000);
  });

  it('keeps an edit that is made while a pull is on its way', async () => {
    const { phone, shirt } = await newMember();
    const id = await phone.create('piece', shirt);
    phone.network = async (request) => {
      if (request.startsWith('GET /sync')) await phone.update('piece', id, { name: 'Renamed' });
      return 'delivered';
    };
    await phone.sync();
    expect(phone.find('piece', id).name).toBe('Renamed');
    expect(phone.status().pending).toBe(1);
  });

  it("sends nothing more once stopped, so no edit travels under the next member's token", async () => {
    const { phone, shirt } = await newMember();
    await phone.create('piece', shirt);
    await phone.create('piece', shirt);
    phone.requests.length = 0;
    phone.network = () => {
      void phone.account().stop();
      return 'delivered';
    };
    await phone.sync();
    expect(phone.requests).toHaveLength(1);
  });

  it('reports an outage once, and without what the member typed', async () => {
    const { phone, shirt } = await newMember();
    await phone.create('piece', { ...shirt, name: 'Secret gift' });
    phone.network = onWrites(() => failure(500, 'internal', 'Could not save Secret gift'));
    await phone.sync();
    await phone.sync();
    expect(phone.reports).toMatchObject([{ message: 'Sync failed: 500 internal' }]);
    expect(inspect(phone.reports)).not.toContain('Secret');
  });
});

describe('pulls', () => {
  it("bring another phone's edits while the server fails on this one's", async () => {
    const { phone, newPhone, shirt } = await newMember();
    const other = await newPhone();
    await other.create('piece', shirt);
    await other.sync();
    await phone.create('piece', shirt);
    phone.network = onWrites(() => failure(500, 'internal'));
    await phone.sync();
    expect(phone.list('piece')).toHaveLength(2);
  });

  it('go on from the last page that arrived, and pass over types from a newer server', async () => {
    const { phone } = await newMember();
    const page = { items: [{ type: 'hat', record: {} }], version: 500, hasMore: true, serverTime: new Date() };
    phone.network = (request) => (request.endsWith('since=500') ? 'lost' : Response.json(page));
    await phone.sync();
    await phone.restart();
    phone.requests.length = 0;
    await phone.sync();
    expect(phone.requests).toEqual(['GET /sync?since=500']);
  });
});

describe('two phones', () => {
  it('let the later edit win, though one clock is a day fast and the other a day slow', async () => {
    const { newPhone, shirt } = await newMember();
    const fast = await newPhone({ skewMs: day });
    const id = await fast.create('piece', shirt);
    await fast.sync();
    const before = Date.now();
    const slow = await newPhone({ skewMs: -day });
    const clockError = Date.now() - before;

    await fast.update('piece', id, { name: 'Earlier' });
    await pause(clockError + 10);
    await slow.update('piece', id, { name: 'Later' });
    await slow.sync();
    await fast.sync();
    expect(fast.find('piece', id).name).toBe('Later');
  });

  it('keep the order of edits when a clock is set forward and back, and then return to true stamps', async () => {
    const { phone, shirt } = await newMember();
    const id = await phone.create('piece', shirt);
    phone.skewMs = 365 * day;
    await phone.update('piece', id, { name: 'First' });
    phone.skewMs = -365 * day;
    await phone.update('piece', id, { name: 'Second' });
    await phone.sync();
    expect(phone.find('piece', id).name).toBe('Second');

    await phone.update('piece', id, { name: 'Third' });
    expect(Math.abs(Date.parse(phone.find('piece', id).updatedAt) - Date.now())).toBeLessThan(60_000);
  });

  it('leave a look private when a stale phone renames it', async () => {
    const { phone, newPhone, shirt } = await newMember();
    const items = itemsOf([await phone.create('piece', shirt)]);
    const id = await phone.create('outfit', { name: 'Look', items, visibility: 'public' });
    await phone.sync();
    const stale = await newPhone();
    await phone.update('outfit', id, { visibility: 'private' });
    await phone.sync();

    await stale.update('outfit', id, { ...stale.find('outfit', id), name: 'Renamed' });
    await stale.sync();
    expect(stale.find('outfit', id)).toMatchObject({ name: 'Renamed', visibility: 'private' });
  });
});

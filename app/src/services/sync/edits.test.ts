import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { memoryStore } from '../../../../test/support/memoryStore.ts';
import { phoneSuite } from '../../../../test/support/phoneSuite.ts';
import { itemsOf } from '../../../../test/support/wardrobe.ts';

const newMember = phoneSuite();

it('counts a wear and dirties the top offline, across a restart, just as the server then does', async () => {
  const { phone, member, shirt } = await newMember();
  phone.goOffline();
  const pieceId = await phone.create('piece', shirt);
  const outfitId = await phone.create('outfit', { name: 'Monday', items: itemsOf([pieceId]) });
  const entryId = await phone.create('plan', { date: '2026-03-10', occasion: 'work', status: 'planned', outfitId });
  await phone.update('plan', entryId, { status: 'worn' });
  await phone.restart();

  const worn = { wearCount: 1, lastWornOn: '2026-03-10', laundry: 'dirty' };
  expect(phone.find('piece', pieceId)).toMatchObject(worn);
  expect(phone.status().pending).toBe(4);

  phone.goOnline();
  await phone.sync();
  expect((await member.get(`/pieces/${pieceId}`)).body).toMatchObject(worn);
  expect(phone.status().pending).toBe(0);
});

it('shows a batch in one step, and draws nothing again when the server confirms it', async () => {
  const { phone, shirt } = await newMember();
  const ids = await Promise.all(Array.from({ length: 41 }, () => phone.create('piece', shirt)));
  await phone.sync();
  const [bystander, ...chosen] = ids;
  const untouched = phone.find('piece', bystander);
  const listener = vi.fn();
  phone.account().records.subscribe(listener);

  const fields = { seasons: ['winter'] };
  await phone.account().edit(chosen.map((id) => ({ action: 'update', type: 'piece', id, fields })));
  expect(listener).toHaveBeenCalledOnce();
  const shown = phone.list('piece');
  expect(shown.filter(({ seasons }) => seasons.includes('winter'))).toHaveLength(40);
  expect(phone.find('piece', bystander)).toBe(untouched);

  await phone.sync();
  expect(phone.list('piece')).toBe(shown);
});

it('saves none of a batch that holds an invalid edit', async () => {
  const { phone, shirt } = await newMember();
  const create = (fields) => ({ action: 'create', type: 'piece', id: randomUUID(), fields });
  for (const bad of [{ name: ' ' }, { imageUrl: undefined }, { price: '10.50', currency: 'JPY' }]) {
    const edits = [create(shirt), create({ ...shirt, ...bad })];
    await expect(phone.account().edit(edits)).rejects.toMatchObject({ name: 'InvalidEdit' });
  }
  expect(phone.list('piece')).toEqual([]);
  expect(phone.status().pending).toBe(0);
});

it('does not show an edit that storage failed to save', async () => {
  const { newPhone, shirt } = await newMember();
  const store = memoryStore();
  const phone = await newPhone({ store });
  vi.spyOn(store, 'commit').mockRejectedValueOnce(new Error('disk full'));

  await expect(phone.create('piece', shirt)).rejects.toThrow('disk full');
  expect(phone.list('piece')).toEqual([]);
  await phone.create('piece', shirt);
  expect(phone.list('piece')).toHaveLength(1);
});

it('queues nothing for an edit that changes nothing, and undoes a deletion with an empty one', async () => {
  const { phone, member, shirt } = await newMember();
  const id = await phone.create('piece', { ...shirt, brand: 'Acme' });
  await phone.sync();
  await phone.update('piece', id, { name: ' Shirt ' });
  expect(phone.status().pending).toBe(0);

  await phone.remove('piece', id);
  await phone.sync();
  expect(phone.find('piece', id)).toBeUndefined();
  await phone.update('piece', id, {});
  await phone.sync();
  expect((await member.get(`/pieces/${id}`)).body).toMatchObject({ brand: 'Acme', deletedAt: null });
});

it('fills in new fields and pulls everything again after an app update', async () => {
  const { newPhone, shirt } = await newMember();
  const store = memoryStore();
  const phone = await newPhone({ store });
  const id = await phone.create('piece', { ...shirt, tags: ['linen'] });
  await phone.sync();
  await store.commit({
    rows: [{ type: 'piece', record: { ...phone.find('piece', id), tags: undefined } }],
    checkpoint: { ...(await store.load()).checkpoint, shape: 'before tags' },
  });

  await phone.restart();
  expect(phone.find('piece', id).tags).toEqual([]);
  await phone.sync();
  expect(phone.find('piece', id).tags).toEqual(['linen']);
});

import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { phoneSuite } from '../../../../test/support/phoneSuite.ts';
import { itemsOf } from '../../../../test/support/wardrobe.ts';
import { failure } from '../../../../test/support/testPhone.ts';

const newMember = phoneSuite();
const typesIn = ({ entries }) => entries.map(({ write }) => write.type);

/** A piece that the server turns down, three edits that need it, and one that does not. */
const withRefusedPiece = async (afterRefusal = 'delivered') => {
  const { phone, member, shirt } = await newMember();
  const pieceId = await phone.create('piece', { ...shirt, notes: 'From Lisbon' });
  const otherId = await phone.create('piece', { ...shirt, name: 'Other' });
  await phone.update('piece', pieceId, { favorite: true });
  const outfitId = await phone.create('outfit', { name: 'Look', items: itemsOf([pieceId, otherId]) });
  await phone.create('plan', { date: '2026-03-10', occasion: 'work', status: 'planned', outfitId });
  phone.network = (request) => (request.includes(pieceId) ? failure(422, 'limit', 'Closet is full.') : afterRefusal);
  await phone.sync();
  return { phone, member, pieceId, otherId };
};

it('moves a refused write and its dependants to Not saved, undoes them, and sends the rest', async () => {
  const { phone, member, otherId } = await withRefusedPiece();
  const check = () => {
    const { notSaved, pending } = phone.status();
    expect(notSaved).toMatchObject([{ code: 'limit', message: 'Closet is full.' }]);
    expect(typesIn(notSaved[0])).toEqual(['piece', 'piece', 'outfit', 'plan']);
    expect(notSaved[0].entries[0].write.fields.notes).toBe('From Lisbon');
    expect(pending).toBe(0);
    expect([...phone.list('piece'), ...phone.list('outfit'), ...phone.list('plan')]).toMatchObject([{ id: otherId }]);
  };
  check();
  await phone.restart();
  check();
  expect((await member.get('/pieces')).body.items).toMatchObject([{ id: otherId }]);
});

it('takes the dependants along even if the connection drops right after the refusal', async () => {
  const { phone } = await withRefusedPiece('lost');
  expect(phone.status().notSaved.map(typesIn)).toEqual([['piece', 'piece', 'outfit', 'plan']]);
  expect(phone.status().pending).toBe(1);
  expect(phone.list('outfit')).toEqual([]);
});

it('keeps everything when a retry is refused, and saves everything when one is taken', async () => {
  const { phone, member, pieceId } = await withRefusedPiece();
  const { notSaved } = phone.status();
  await phone.account().retry(notSaved[0].id);
  expect(phone.status().notSaved).toEqual(notSaved);

  phone.goOnline();
  await phone.account().retry(notSaved[0].id);
  expect(phone.status()).toMatchObject({ notSaved: [], pending: 0 });
  expect((await member.get(`/pieces/${pieceId}`)).body).toMatchObject({ notes: 'From Lisbon', favorite: true });
  expect((await member.get('/plan')).body.items).toHaveLength(1);
});

it('forgets a discarded write and its dependants', async () => {
  const { phone } = await withRefusedPiece();
  await phone.account().discard(phone.status().notSaved[0].id);
  await phone.restart();
  expect(phone.status()).toMatchObject({ notSaved: [], pending: 0 });
  expect(phone.list('piece')).toHaveLength(1);
});

it("gives the server's reason, and saves a later edit of the same record", async () => {
  const { phone, shirt } = await newMember();
  const id = await phone.create('piece', shirt);
  await phone.update('piece', id, { imageUrl: `/media/${randomUUID()}` });
  await phone.update('piece', id, { name: 'Renamed' });
  await phone.sync();

  expect(phone.status().notSaved).toMatchObject([{ message: expect.stringContaining('photo') }]);
  expect(phone.find('piece', id)).toMatchObject({ name: 'Renamed', imageUrl: shirt.imageUrl });
});

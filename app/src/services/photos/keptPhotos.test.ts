import { expect, it, vi } from 'vitest';
import { plainPhoto } from '../../../../test/support/apiClient.ts';
import { phoneSuite } from '../../../../test/support/phoneSuite.ts';

const newMember = phoneSuite();
const day = 24 * 3_600_000;
const uploads = (phone) => phone.requests.filter((request) => request.startsWith('POST /media'));

const withOfflinePiece = async (bytes?) => {
  const { phone, shirt, ...rest } = await newMember();
  const address = await phone.keepPhoto(bytes ?? (await plainPhoto()));
  const id = await phone.create('piece', { ...shirt, imageUrl: address });
  return { phone, shirt, address, id, ...rest };
};

it('uploads a photo taken offline ahead of its record, and keeps a picture at hand throughout', async () => {
  const { server, phone, member, address, id } = await withOfflinePiece();
  await phone.update('piece', id, { name: 'Renamed' });
  await phone.restart();
  expect(phone.find('piece', id).imageUrl).toBe(address);

  await phone.sync();
  const { imageUrl } = phone.find('piece', id);
  expect((await member.get(imageUrl)).status).toBe(200);
  expect(uploads(phone)).toHaveLength(1);
  expect(phone.account().photos.localCopy(imageUrl)).toBe(address);

  await vi.waitFor(() => expect(phone.cachedImages).toContain(`${server.url}${imageUrl}?size=thumb`), 10_000);
  expect(phone.files.has(address)).toBe(true);
  await phone.restart();
  expect(phone.files.has(address)).toBe(false);
});

it("keeps the phone's copy for as long as the thumbnail has not arrived", async () => {
  const { phone, address, id } = await withOfflinePiece();
  phone.network = (request) => (request.startsWith('GET /media') ? 'lost' : 'delivered');
  await phone.sync();
  await phone.restart();
  expect(phone.account().photos.localCopy(phone.find('piece', id).imageUrl)).toBe(address);
  expect(phone.files.has(address)).toBe(true);
});

it('marks a failed upload, and does not repeat one that went through', async () => {
  const { phone, address } = await withOfflinePiece();
  phone.goOffline();
  await phone.sync();
  expect(phone.account().photos.transfers.getState()).toEqual({ [address]: 'failed' });

  phone.requests.length = 0;
  phone.network = (request) => (request.startsWith('PUT') ? 'lost' : 'delivered');
  await phone.sync();
  await phone.restart();
  phone.goOnline();
  expect(await phone.sync()).toBe(true);
  expect(uploads(phone)).toHaveLength(1);
});

it('keeps a queued photo for months, uploads it again in case it was swept, and drops an unused one', async () => {
  const { phone, address } = await withOfflinePiece();
  await phone.keepPhoto(await plainPhoto());
  phone.network = (request) => (request.startsWith('PUT') ? 'lost' : 'delivered');
  await phone.sync();

  phone.skewMs = 90 * day;
  await phone.restart();
  expect([...phone.files.keys()]).toEqual([address]);
  phone.goOnline();
  await phone.sync();
  expect(uploads(phone)).toHaveLength(2);
});

it('sees no change when a form that was opened before the upload saves the local address', async () => {
  const { phone, address, id } = await withOfflinePiece();
  await phone.sync();
  await phone.update('piece', id, { imageUrl: address });
  expect(phone.status().pending).toBe(0);
});

it('uploads a try-on photo as one', async () => {
  const { phone, member } = await newMember();
  await phone.update('profile', member.user.id, { tryOnPhotoUrl: await phone.keepPhoto(await plainPhoto(), 'tryon') });
  await phone.sync();
  expect(uploads(phone)).toEqual(['POST /media?purpose=tryon']);
  expect(phone.find('profile', member.user.id).tryOnPhotoUrl).toMatch(/^\/media\//);
});

it('lists a piece whose photo is no image, or is gone, as not saved, and sends the rest', async () => {
  const { phone, shirt } = await withOfflinePiece(Buffer.from('not an image'));
  const gone = await phone.keepPhoto(await plainPhoto());
  await phone.create('piece', { ...shirt, imageUrl: gone });
  phone.files.delete(gone);
  const id = await phone.create('piece', shirt);

  expect(await phone.sync()).toBe(true);
  expect(phone.status().notSaved).toMatchObject([{}, { code: 'photo_missing' }]);
  expect(phone.list('piece')).toMatchObject([{ id }]);
});

it("caches the thumbnails of another phone's pieces, until they are deleted", async () => {
  const { server, phone, newPhone, shirt } = await newMember();
  const id = await phone.create('piece', shirt);
  await phone.sync();
  const other = await newPhone();
  await vi.waitFor(
    () => expect([...other.cachedImages]).toEqual([`${server.url}${shirt.imageUrl}?size=thumb`]),
    10_000,
  );

  await other.remove('piece', id);
  await other.restart();
  await other.sync();
  expect(other.cachedImages.size).toBe(0);
});

it.each(['here, offline', 'elsewhere'])('lets go at once of a try-on photo that is deleted %s', async (where) => {
  const { phone, member } = await newMember();
  await phone.sync();
  await phone.update('profile', member.user.id, { tryOnPhotoUrl: await phone.keepPhoto(await plainPhoto(), 'tryon') });
  await phone.sync();
  await vi.waitFor(() => expect([phone.files.size, phone.cachedImages.size]).toEqual([1, 1]), 10_000);

  if (where === 'elsewhere') {
    await member.delete(phone.find('profile', member.user.id).tryOnPhotoUrl);
    await phone.sync();
  } else {
    phone.goOffline();
    await phone.update('profile', member.user.id, { tryOnPhotoUrl: null });
  }
  await vi.waitFor(() => expect([phone.files.size, phone.cachedImages.size]).toEqual([0, 0]));
});

it('never uploads a try-on photo that was replaced before the phone came online', async () => {
  const { phone, member } = await newMember();
  await phone.sync();
  for (const color of ['#111111', '#222222']) {
    const tryOnPhotoUrl = await phone.keepPhoto(await plainPhoto(color), 'tryon');
    await phone.update('profile', member.user.id, { tryOnPhotoUrl });
  }
  await phone.restart();
  expect(phone.files.size).toBe(1);
  await phone.sync();
  expect(uploads(phone)).toHaveLength(1);
  expect(phone.status().notSaved).toEqual([]);
  expect((await member.get(phone.find('profile', member.user.id).tryOnPhotoUrl)).status).toBe(200);
});

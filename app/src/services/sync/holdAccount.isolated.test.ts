import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { afterAll, expect, it, vi } from 'vitest';
import { nodeDatabase } from '../../../../test/support/nodeDatabase.ts';
import { itemsOf } from '../../../../test/support/wardrobe.ts';
import { ApiError } from '../api/ApiError.ts';
import { createServices } from '../services.ts';
import { holdAccount } from './holdAccount.ts';

const folder = mkdtempSync(join(tmpdir(), 'pleat-phone-'));
afterAll(() => rmSync(folder, { recursive: true }));

const transport = vi.fn(() => Promise.reject(new Error('Offline')));
vi.stubGlobal('fetch', transport);
const device = {
  apiUrl: '',
  vault: { write: async () => {} },
  reportError: vi.fn(),
  openDatabase: async (name) => nodeDatabase(join(folder, name)),
  deleteDatabase: async (name) => rmSync(join(folder, name)),
  newId: randomUUID,
  photos: { keep: async () => `local:${randomUUID()}`, remove: vi.fn() },
  images: { clear: vi.fn() },
  archives: { clear: vi.fn() },
};

const services = createServices(device);
const { signIn, signOut, noteRefusal } = services.session.getState();
const expire = () => noteRefusal(new ApiError(401, 'unauthorized', ''), 'token');
const suspend = () => noteRefusal(new ApiError(403, 'suspended', ''), 'token');

/** Signs the member in, and holds their account for `work`. */
const visit = async (id, work) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await signIn('token', {
    id,
    displayName: 'Member',
    email: null,
    role: 'member',
    createdAt: new Date().toISOString(),
  });
  await holdAccount(services, id, (account) => release(work(account)), released);
  return released;
};

/** Opening another account waits for whatever is being cleared. */
const isOnPhone = async (id) => {
  await holdAccount(services, 'other', () => {}, Promise.resolve());
  return existsSync(join(folder, `pleat-${id}.db`));
};

const addPiece = async (account) => {
  const fields = { name: 'Shirt', category: 'top', imageUrl: await account.photos.keep('picked') };
  await account.edit([{ action: 'create', type: 'piece', id: randomUUID(), fields }]);
  return fields.imageUrl;
};
const pieces = (account) => account.records.list('piece');

it.each([
  ['sign out', signOut],
  ['sign out while suspended', () => (suspend(), signOut())],
  ['are replaced after their session expired', () => (expire(), visit(randomUUID(), pieces))],
])("takes a member's data off the phone when they %s with nothing unsent", async (_how, leave) => {
  const id = randomUUID();
  const address = await visit(id, (account) => account.photos.keep('picked'));
  device.images.clear.mockClear();
  await leave();
  expect(await isOnPhone(id)).toBe(false);
  expect(device.photos.remove).toHaveBeenCalledWith(address);
  expect(device.images.clear).toHaveBeenCalled();
});

it.each([expire, suspend])('keeps the database when the session has only been refused', async (refuse) => {
  const id = randomUUID();
  await visit(id, pieces);
  refuse();
  expect(await isOnPhone(id)).toBe(true);
});

it('keeps unsent edits through a sign-out, for that member alone', async () => {
  const id = randomUUID();
  const address = await visit(id, addPiece);
  await signOut();
  expect(await visit(randomUUID(), pieces)).toEqual([]);
  expect(device.photos.remove).not.toHaveBeenCalledWith(address);
  expect(await visit(id, pieces)).toMatchObject([{ imageUrl: address }]);
});

it('forgets a deleted account, unsent edits and all', async () => {
  const id = randomUUID();
  const address = await visit(id, addPiece);
  noteRefusal(new ApiError(401, 'account_deleted', ''), 'token');
  expect(await isOnPhone(id)).toBe(false);
  expect(device.photos.remove).toHaveBeenCalledWith(address);
  expect(services.session.getState()).toMatchObject({ status: 'deleted', user: undefined, unerased: [] });
});

it('goes on forgetting a deleted account at the next start', async () => {
  const id = randomUUID();
  await visit(id, addPiece);
  const vault = { ...device.vault, read: async () => JSON.stringify({ status: 'deleted', unerased: [id] }) };
  await createServices({ ...device, vault })
    .session.getState()
    .restore();
  expect(await isOnPhone(id)).toBe(false);
});

it('offers a wardrobe to the same address alone, again after a restart, and with its looks private', async () => {
  const member = (email) => ({
    id: randomUUID(),
    displayName: 'Member',
    email,
    role: 'member',
    createdAt: new Date().toISOString(),
  });
  const signInOver = async (email) => {
    const [earlier, next] = [member('ana@pleat.test'), member(email)];
    await visit(earlier.id, async (account) => {
      await addPiece(account);
      const fields = { name: 'Look', items: itemsOf([pieces(account)[0].id]), visibility: 'public' };
      await account.edit([{ action: 'create', type: 'outfit', id: randomUUID(), fields }]);
    });
    let secret = JSON.stringify({ status: 'expired', user: earlier });
    const vault = { read: async () => secret, write: async (saved) => (secret = saved) };
    const start = async (startsAfresh) => {
      const { session } = createServices({ ...device, vault }, startsAfresh);
      await session.getState().restore();
      return session.getState();
    };
    await (await start(() => Promise.reject(new Error('Closed')))).signIn('token', next);
    await start(async () => false);
    return visit(next.id, (account) => account.records.list('outfit'));
  };
  expect(await signInOver('ben@pleat.test')).toEqual([]);
  expect(await signInOver('ana@pleat.test')).toMatchObject([{ name: 'Look', visibility: 'private' }]);
});

it('syncs at start, on reconnecting and on coming to the front', async () => {
  transport.mockClear();
  const pulls = (count) => vi.waitFor(() => expect(transport).toHaveBeenCalledTimes(count), 10_000);
  await visit(randomUUID(), async () => {
    await pulls(1);
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    await pulls(2);
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await pulls(3);
  });
});

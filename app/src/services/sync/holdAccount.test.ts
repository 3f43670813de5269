import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { afterAll, expect, it, vi } from 'vitest';
import { nodeDatabase } from '../../../../test/support/nodeDatabase.ts';
import { createApiClient } from '../api/client.ts';
import { holdAccount } from './holdAccount.ts';

const folder = mkdtempSync(join(tmpdir(), 'pleat-phone-'));
afterAll(() => rmSync(folder, { recursive: true }));

const transport = vi.fn(() => Promise.reject(new Error('Offline')));
const api = createApiClient({ baseUrl: '', token: () => 'token', transport });
const device = {
  openDatabase: async (name) => nodeDatabase(join(folder, name)),
  deleteDatabase: async (name) => rmSync(join(folder, name)),
  newId: randomUUID,
  photos: { keep: async () => `local:${randomUUID()}`, remove: vi.fn() },
  images: { clear: vi.fn() },
};

/** Opens the account for `work`, and lets go of it with the session in the given state. */
const visit = async (userId, status, work) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const services = { device, api, session: { getState: () => ({ status }) } };
  await holdAccount(services, userId, (account) => release(work(account)), released);
  return released;
};

const addPiece = async (account) => {
  const fields = { name: 'Shirt', category: 'top', imageUrl: await account.photos.keep('picked') };
  await account.edit([{ action: 'create', type: 'piece', id: randomUUID(), fields }]);
  return fields.imageUrl;
};
const pieces = (account) => account.records.list('piece');

it("takes a member's data off the phone when they sign out with nothing unsent", async () => {
  const address = await visit('ana', 'signedOut', (account) => account.photos.keep('picked'));
  expect(existsSync(join(folder, 'pleat-ana.db'))).toBe(false);
  expect(device.photos.remove).toHaveBeenCalledWith(address);
  expect(device.images.clear).toHaveBeenCalled();
});

it('keeps the database when the session has only expired', async () => {
  await visit('ben', 'expired', pieces);
  expect(existsSync(join(folder, 'pleat-ben.db'))).toBe(true);
});

it('keeps unsent edits through a sign-out, for that member alone', async () => {
  const address = await visit('cleo', 'signedOut', addPiece);
  expect(device.photos.remove).not.toHaveBeenCalledWith(address);
  expect(await visit('dan', 'signedOut', pieces)).toEqual([]);
  expect(await visit('cleo', 'signedIn', pieces)).toMatchObject([{ imageUrl: address }]);
});

it('syncs at start, on reconnecting and on coming to the front', async () => {
  transport.mockClear();
  const pulls = (count) => vi.waitFor(() => expect(transport).toHaveBeenCalledTimes(count), 10_000);
  await visit('eve', 'signedIn', async () => {
    await pulls(1);
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    await pulls(2);
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await pulls(3);
  });
});

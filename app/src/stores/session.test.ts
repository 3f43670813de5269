import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { ApiError } from '../services/api/ApiError.ts';
import { createSessionStore } from './session.ts';

const user = {
  id: randomUUID(),
  role: 'member',
  email: 'a@pleat.test',
  displayName: 'Member',
  createdAt: '2026-01-01T00:00:00Z',
};
const unauthorized = new ApiError(401, 'unauthorized', 'Sign in.');

const newPhone = (secret = null) => {
  const device = { vault: { read: async () => secret, write: async (next) => (secret = next) }, reportError: vi.fn() };
  const start = async () => {
    const store = createSessionStore(device);
    await store.getState().restore();
    return store.getState;
  };
  return { start, reportError: device.reportError };
};

test('a 401 drops the token and remembers the member, across a restart', async () => {
  const phone = newPhone();
  const session = await phone.start();
  await session().signIn('first', user);
  expect((await phone.start())()).toMatchObject({ status: 'signedIn', token: 'first', user });

  session().noteRefusal(unauthorized, 'first');
  const restarted = (await phone.start())();
  expect(restarted).toMatchObject({ status: 'expired', user });
  expect(restarted.token).toBeUndefined();
});

test("neither a late 401 for an earlier session nor a record's 403 ends this one", async () => {
  const session = await newPhone().start();
  await session().signIn('second', user);
  session().noteRefusal(unauthorized, 'first');
  session().noteRefusal(new ApiError(403, 'forbidden', 'Not yours.'), 'second');
  expect(session().status).toBe('signedIn');
});

test('an unreadable vault leads to sign-in', async () => {
  const phone = newPhone('{"status":');
  expect((await phone.start())()).toMatchObject({ status: 'signedOut', restored: true });
  expect(phone.reportError).toHaveBeenCalledOnce();
});

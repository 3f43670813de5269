import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { loginCodes, sessions, users } from '@pleat/server/auth/tables';
import { addSamplePieces } from '../../dev/seed/fillAccount.ts';
import { womenswear } from '../../dev/seed/womenswear.ts';
import { expect, test } from './harness/fixtures.ts';

const newAddress = () => `${randomUUID()}@pleat.test`;
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const closetTab = (page: Page) => page.getByRole('tab', { name: 'Closet' });
const enterCode = (page: Page, code: string) => page.getByLabel('Sign-in code').fill(code);

const askForCode = async (page: Page, email: string) => {
  await page.getByLabel('Email').fill(email);
  await button(page, 'Send me a code').click();
};

test.describe('in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('an address typed loosely and a code pasted with a space sign a new member in', async ({
    page,
    phone,
    server,
  }) => {
    const email = newAddress();
    await page.goto('/');
    await askForCode(page, 'ana@example');
    await expect(page.getByRole('alert')).toContainText('Enter an email address');

    await askForCode(page, ` ${email.toUpperCase()} `);
    const code = await server.mailbox.codeFor(email);
    await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
    await expect(closetTab(page)).toBeVisible();

    const { items } = (await (await server.signIn({ email })).get('/sync?since=0')).body;
    expect(items[0].record).toMatchObject({ timeZone: 'America/Chicago', temperatureUnit: 'F' });

    await phone.goOffline();
    await phone.restart();
    await expect(closetTab(page)).toBeVisible();
  });
});

test('wrong, reused and expired codes are refused, and a new one works', async ({ page, server }) => {
  const email = newAddress();
  const resend = async () => {
    await button(page, 'Send a new code').click();
    await expect(page.getByRole('alert')).toContainText('A new code is on its way');
    return server.mailbox.codeFor(email);
  };
  await page.goto('/');
  await askForCode(page, email);
  const code = await server.mailbox.codeFor(email);

  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await expect(page.getByLabel('Sign-in code')).toHaveValue('');

  await server.nobody.post('/auth/verify', { email, code });
  await enterCode(page, code);
  await expect(page.getByRole('alert')).toContainText('already used');

  const stale = await resend();
  await server.db
    .update(loginCodes)
    .set({ expiresAt: new Date(0) })
    .where(eq(loginCodes.address, email));
  await enterCode(page, stale);
  await expect(page.getByRole('alert')).toContainText('expired');

  await enterCode(page, await resend());
  await expect(closetTab(page)).toBeVisible();
});

test('each step offers a retry when the server is unreachable, and the link then opens', async ({
  page,
  phone,
  server,
}) => {
  const email = newAddress();
  const failsThenRetries = async (step: () => Promise<void>) => {
    await phone.goOffline();
    await step();
    await expect(page.getByRole('alert')).toContainText('can’t be reached');
    await phone.goOnline();
    await button(page, 'Try again').click();
  };
  await page.goto('/laundry');

  await failsThenRetries(() => askForCode(page, email));
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await failsThenRetries(async () => enterCode(page, await server.mailbox.codeFor(email)));
  await expect(page.getByRole('heading', { name: 'Laundry' }).first()).toBeVisible();
});

test('an edit queued when the session ends is saved after signing in again', async ({
  page,
  phone,
  member,
  server,
}) => {
  const [piece] = await addSamplePieces(server.context, member.user.id, womenswear.slice(0, 1));
  await page.goto(`/pieces/${piece.id}`);
  const dirty = page.getByText('Dirty', { exact: true });
  await expect(dirty).toBeVisible();
  await phone.goOffline();
  await dirty.click();
  await server.db.delete(sessions).where(eq(sessions.userId, member.user.id));
  await phone.goOnline();

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await phone.restart();
  await expect(page.getByLabel('Email')).toHaveValue(member.user.email);
  await button(page, 'Send me a code').click();
  await enterCode(page, await server.mailbox.codeFor(member.user.email));

  const elsewhere = await server.signIn({ email: member.user.email });
  await expect.poll(async () => (await elsewhere.get(`/pieces/${piece.id}`)).body.laundry).toBe('dirty');
});

test('a suspended member sees a notice, and signing out offline revokes the session later', async ({
  page,
  phone,
  member,
  server,
}) => {
  const suspend = (suspended: boolean) =>
    server.db.update(users).set({ suspended }).where(eq(users.id, member.user.id));
  const notice = page.getByRole('heading', { name: 'Your account is suspended' });
  await suspend(true);
  await page.goto('/');
  await expect(notice).toBeVisible();

  await suspend(false);
  await button(page, 'Check again').click();
  await expect(closetTab(page)).toBeVisible();

  await suspend(true);
  await phone.restart();
  await expect(notice).toBeVisible();
  await phone.goOffline();
  await button(page, 'Sign out').click();
  await phone.restart();
  expect((await member.get('/me')).status).toBe(403);
  await phone.goOnline();
  await expect.poll(async () => (await member.get('/me')).status).toBe(401);

  await askForCode(page, member.user.email);
  await enterCode(page, await server.mailbox.codeFor(member.user.email));
  await expect(notice).toBeVisible();
});

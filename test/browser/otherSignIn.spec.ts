import { startIssuer } from '../../dev/server/issuer.ts';
import { startPushReceiver } from '../../dev/server/pushReceiver.ts';
import { startSmsGateway } from '../../dev/server/smsGateway.ts';
import { notify } from '@pleat/server/push/notify';
import { devices } from '@pleat/server/push/tables';
import { button } from './harness/closet.ts';
import { expect, test as base } from './harness/fixtures.ts';

const texts = [];
const pushes = [];

const test = base.extend({
  serverOptions: [
    async ({ serverOptions }, provide) => {
      const gateway = await startSmsGateway((sms) => texts.push(sms));
      const issuer = await startIssuer();
      const receiver = await startPushReceiver((push) => pushes.push(push));
      const env = { SMS_URL: gateway.url, OIDC_PROVIDERS: JSON.stringify([issuer.provider]) };
      await provide({ ...serverOptions, env, services: { push: { android: receiver.sender } } });
      await Promise.all([gateway.stop(), issuer.stop(), receiver.stop()]);
    },
    { scope: 'worker' },
  ],
});

base('only the methods that are set up are shown', async ({ page }) => {
  await Promise.all([page.waitForResponse('**/auth/methods'), page.goto('/')]);
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect(button(page, /^Continue with/)).toHaveCount(0);
});

test('a texted code signs a new member in', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Continue with phone').click();
  await page.getByLabel('Phone number').fill('+31 6 1234 5678');
  await button(page, 'Send me a code').click();
  await expect(page.getByText('Check your messages')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(texts.at(-1).text.slice(0, 6));
  await expect(page.getByRole('tab', { name: 'Closet' })).toBeVisible();
});

test('a provider signs a new member in', async ({ page }) => {
  await page.goto('/settings');
  await button(page, 'Continue with Sample ID').click();
  await expect(page.getByText('social@pleat.test')).toBeVisible();
});

test('turning the reminder on registers the phone, a tap opens its screen, and signing out removes it', async ({
  page,
  member,
  server,
}) => {
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Evening reminder' }).click();
  await expect(page.getByRole('switch', { name: 'Evening reminder' })).toBeChecked();
  await expect.poll(() => server.db.$count(devices)).toBe(1);

  await notify(server.db, [member.user.id], { title: 'Pleat', body: 'Wash day', path: '/laundry' });
  await expect.poll(() => pushes).toHaveLength(1);
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('notificationtap', { detail })), pushes[0].data.path);
  await expect(page.getByRole('heading', { name: 'Laundry' })).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect.poll(() => server.db.$count(devices)).toBe(0);
});

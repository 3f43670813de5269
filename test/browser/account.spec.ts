import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button, givePieces, tile } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';

const storedImages = (page: Page) => page.evaluate(async () => (await (await caches.open('images')).keys()).length);

const chooseZip = async (page: Page, buffer: Buffer) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a zip').click()]);
  await chooser.setFiles({ name: 'pleat.zip', mimeType: 'application/zip', buffer });
};

test('a member exports, deletes the account from both phones, and imports into a new one', async ({
  page,
  member,
  server,
  openPhone,
}) => {
  await givePieces(member, [{ name: 'Camel coat' }, { name: 'Linen shirt' }]);
  const { page: second } = await openPhone(await server.signIn({ email: member.user.email }));
  await Promise.all([page.goto('/settings'), second.goto('/closet')]);
  await expect.poll(() => storedImages(second)).toBeGreaterThan(0);

  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await button(page, 'Export my data first').click();
  await page.getByLabel('Type DELETE to confirm').fill('delete ');
  await button(page, 'Delete my account').click();
  await page.getByRole('dialog', { name: 'Your export isn’t saved' }).getByRole('button', { name: 'Cancel' }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save').click()]);
  const zip = await readFile(await download.path());
  await button(page, 'Delete my account').click();
  for (const phone of [page, second]) await expect(phone.getByText('Your account has been deleted')).toBeVisible();
  await expect.poll(() => storedImages(second)).toBe(0);

  await page.getByLabel('Email', { exact: true }).fill(member.user.email);
  await button(page, 'Send me a code').click();
  await page.getByLabel('Sign-in code').fill(await server.mailbox.codeFor(member.user.email));
  await expect(page.getByLabel('Sign-in code')).toBeHidden();
  await page.goto('/settings/import');
  await chooseZip(page, zip.subarray(0, -100));
  await expect(page.getByText(/cut short.*Nothing was added/)).toBeVisible();
  await chooseZip(page, zip);
  await expect(page.getByRole('group', { name: 'Pieces: 2' })).toBeVisible();
  await button(page, 'Open my closet').click();
  await expect(tile(page, 'Camel coat')).toBeVisible();
});

import { expect, test } from './harness/fixtures.ts';

test.use({ viewport: { width: 1280, height: 900 } });

test('a wide window shows the app at phone width, and its address follows the screen', async ({
  page,
  phone,
  server,
}) => {
  await phone.signInAs(await server.signIn());
  await page.goto('/laundry');
  const app = page.getByTitle('Pleat').contentFrame();
  await expect(app.getByRole('heading', { name: 'Laundry' }).first()).toBeVisible();
  expect(await app.locator('body').boundingBox()).toMatchObject({ width: 390, height: 844 });

  await app.getByRole('button', { name: 'Back' }).click();
  await app.getByRole('tab', { name: 'Closet' }).click();
  await expect(page).toHaveURL(/\/closet$/);
});

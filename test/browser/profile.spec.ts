import { randomUUID } from 'node:crypto';
import { drawGarment } from '../../dev/garments/drawGarment.ts';
import { button, givePieces } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';

const storedProfile = async (member) => (await member.get(`/profile/${member.user.id}`)).body;

test('insights give cost per wear in each currency, offline, and never a mixed total', async ({
  page,
  member,
  phone,
}) => {
  const [coat] = await givePieces(member, [
    { name: 'Coat', price: '100.00', currency: 'EUR' },
    { name: 'Geta', price: '5000', currency: 'JPY' },
    { name: 'Gift' },
  ]);
  for (const date of ['2026-01-01', '2026-01-02', '2026-01-03']) {
    await member.put(`/plan/${randomUUID()}`, {
      date,
      occasion: 'work',
      status: 'worn',
      pieceIds: [coat.id],
      updatedAt: new Date().toISOString(),
    });
  }
  await page.goto('/profile');
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText('Added 3 pieces')).toBeVisible();

  await phone.goOffline();
  await phone.restart();
  await expect(page.getByRole('group', { name: 'Cost per wear (EUR)' })).toContainText(
    /1 priced piece, €100\.00.*Coat€33\.33$/,
  );
  await expect(page.getByRole('group', { name: 'Cost per wear (JPY)' })).toContainText(/Geta¥5,000$/);
  await expect(page.getByRole('group', { name: 'Never worn' }).getByRole('link')).toHaveCount(2);
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText('Added 3 pieces')).toBeVisible();
});

test('the style profile, settings and the phone’s time zone reach the server after time offline', async ({
  page,
  member,
  phone,
}) => {
  const before = { homeCity: 'Apia', lat: -13.8, lon: -171.8, timeZone: 'Pacific/Apia' };
  const saved = await member.put(`/profile/${member.user.id}`, { ...before, updatedAt: new Date().toISOString() });
  expect(saved.body).toMatchObject(before);
  await page.goto('/settings');
  await page.getByRole('textbox', { name: 'Name' }).fill('Knitwear fan');
  await phone.goOffline();
  await button(page, 'Save name').click();
  await button(page, /^Temperature/).click();
  await page.getByRole('radio', { name: 'Fahrenheit' }).click();
  await expect(button(page, 'Temperature: Fahrenheit (°F)')).toBeVisible();

  await phone.restart('/profile/style');
  await page.getByRole('checkbox', { name: 'Minimal' }).click();
  await page.getByRole('textbox', { name: 'Goals' }).fill('Wear more colour');
  await button(page, 'Home city: Apia').click();
  await button(page, 'Clear').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await phone.goOnline();
  await expect
    .poll(() => storedProfile(member))
    .toMatchObject({
      displayName: 'Knitwear fan',
      temperatureUnit: 'F',
      styleTags: ['minimal'],
      goals: 'Wear more colour',
      homeCity: null,
      lat: null,
      timeZone: await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone),
    });
});

test('deleting the try-on photo removes it from the server', async ({ page, member, phone }) => {
  await page.goto('/profile/style');
  const buffer = await drawGarment({ subcategory: 'coat', colors: ['tan'] });
  await button(page, 'Add a photo').click();
  await phone.choosePhotos(page.getByRole('button', { name: 'Choose from gallery' }), [
    { name: 'me.png', mimeType: 'image/png', buffer },
  ]);
  await expect.poll(() => storedProfile(member)).toMatchObject({ tryOnPhotoUrl: expect.stringMatching(/^\/media\//) });
  const { tryOnPhotoUrl } = await storedProfile(member);
  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await expect.poll(async () => (await member.get(tryOnPhotoUrl)).status).toBe(404);
});

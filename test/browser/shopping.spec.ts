import { storeListings } from '@pleat/server/catalog/store';
import { sampleListings, seedCatalog, withSamplePictures } from '../../dev/seed/catalog.ts';
import { button } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';

test.use({
  serverOptions: { services: { downloadPicture: withSamplePictures((url) => Promise.reject(new Error(url))) } },
});

const cents = (price: string) => Number(price.replace(/\D/g, ''));

test('Acceptance 8: with a budget of 100, every set totals 100 or less', async ({ page, member, server }) => {
  await page.goto('/shopping');
  await expect(page.getByText('No catalogue yet')).toBeVisible();
  await seedCatalog(server.db);
  await page.reload();

  await page.getByLabel('Budget in USD').fill('20,50');
  await button(page, 'Find sets').click();
  await expect(page.getByText('Nothing fits $20.50. The cheapest set costs $44.90.')).toBeVisible();

  await page.getByLabel('Budget in USD').fill('100');
  await button(page, 'Find sets').click();
  const sets = page.getByRole('group', { name: /^Set \d$/ });
  await expect(sets).toHaveCount(3);
  for (const set of await sets.all()) {
    const prices = await set.getByText(/^\$[\d.]+$/).allTextContents();
    const total = prices.reduce((sum, price) => sum + cents(price), 0);
    expect(prices.length).toBeGreaterThan(1);
    expect(total).toBeLessThanOrEqual(10_000);
    await expect(set.getByText(`$${(total / 100).toFixed(2)} of $100.00`)).toBeVisible();
  }

  await button(page, /^Add .* to favourites$/).click();
  await expect.poll(async () => (await member.get('/shop/favorites')).body.items).toHaveLength(1);
  await storeListings(
    server.db,
    sampleListings.map((listing) => ({ ...listing, price: '9.00' })),
  );
  await page.reload();
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expect(page.getByText('$9.00')).toBeVisible();
  await expect(page.getByText(/when you saved it/)).toBeVisible();
});

import { button, givePieces, tile } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';

const tops = ['White sweater', 'Navy sweater', 'Grey sweater', 'Red sweater'].map((name) => ({ name }));
const closet = [
  ...tops,
  ...['Blue jeans', 'Black jeans', 'Beige chinos'].map((name) => ({ name, category: 'bottom' })),
  ...['White sneakers', 'Black ankle boots'].map((name) => ({ name, category: 'shoes' })),
];

const askForLooks = async (page) => {
  await page.getByRole('radio', { name: 'Mild' }).click();
  await button(page, 'Get looks').click();
};

test('Acceptance 3: with only tops, the message names the missing bottom or dress, and shoes', async ({
  page,
  member,
}) => {
  await givePieces(member, tops);
  await page.goto('/ai-outfit');
  await askForLooks(page);
  await expect(page.getByText(/bottom.*dress.*shoes/)).toBeVisible();
});

test('Acceptance 4: a piece marked dirty appears in no look', async ({ page, member }) => {
  const [dirty] = await givePieces(member, closet);
  await page.goto(`/pieces/${dirty.id}`);
  await page.getByRole('radio', { name: 'Dirty' }).click();
  await expect(page.getByRole('radio', { name: 'Dirty' })).toBeChecked();
  await page.goto(`/ai-outfit?pieceId=${dirty.id}`);
  await askForLooks(page);
  for (const name of ['Look 1', 'Look 2', 'Look 3']) {
    await page.getByRole('radio', { name }).click();
    await expect(tile(page, 'sweater')).toHaveCount(1);
    await expect(tile(page, dirty.name)).toHaveCount(0);
  }
});

test('Acceptance 11: the 31st AI request is refused with the reset time', async ({ page, member }) => {
  await givePieces(member, closet);
  for (let used = 0; used < 29; used++) await member.ai('outfit', { occasion: 'casual', date: '2027-04-05' });
  await page.goto('/ai-outfit');
  await askForLooks(page);
  await button(page, 'Regenerate').click();
  await expect(page.getByText(/today’s 30 AI requests\. They reset at \d/)).toBeInViewport();
});

test('a look with a swapped piece is saved once, however often it is saved and planned', async ({ page, member }) => {
  await givePieces(member, closet);
  await page.goto('/ai-outfit');
  await askForLooks(page);
  await tile(page, 'sweater').click();
  const replacement = page.getByRole('dialog').getByRole('link').first();
  const name = await replacement.getAttribute('aria-label');
  await replacement.click();
  await button(page, 'Save').click();
  await button(page, 'Plan').click();
  await page.getByRole('radio', { name: 'Today' }).click();

  await expect.poll(async () => (await member.get('/plan')).body.items).toMatchObject([{ status: 'planned' }]);
  expect((await member.get('/outfits')).body.items).toMatchObject([
    { source: 'ai', name: expect.stringContaining(name) },
  ]);
});

import { randomUUID } from 'node:crypto';
import { arrange } from '@pleat/core/canvas/layouts';
import { range } from 'es-toolkit';
import { drawGarment } from '../../dev/garments/drawGarment.ts';
import { button, givePieces, storedPieces, tile } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';

test('Acceptance 10: in airplane mode the closet shows cached pieces, and edits sync afterwards', async ({
  page,
  member,
  phone,
}) => {
  await givePieces(member, [{ name: 'Linen shirt' }]);
  await page.goto('/closet');
  const picture = tile(page, 'Linen shirt').locator('img');
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0);

  await phone.goOffline();
  await phone.restart('/closet');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
  await tile(page, 'Linen shirt').click();
  await page.getByRole('radio', { name: 'Dirty' }).click();

  await phone.goOnline();
  await expect.poll(() => storedPieces(member)).toMatchObject([{ laundry: 'dirty' }]);
});

test('a piece added offline, with the camera denied, survives a restart and reaches the server', async ({
  page,
  member,
  phone,
}) => {
  await page.goto('/closet');
  await button(page, 'Add your first piece').click();
  await phone.goOffline();
  await phone.denyCamera();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'may not use the camera' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take a photo' })).toHaveCount(0);

  const buffer = await drawGarment({ subcategory: 'jeans', colors: ['blue'] });
  await phone.choosePhotos(page.getByRole('button', { name: 'Choose from gallery' }), [
    { name: 'jeans.png', mimeType: 'image/png', buffer },
  ]);
  await page.getByRole('textbox', { name: 'Name' }).fill('Old faithfuls');
  await button(page, 'Add to closet').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Choose a category' })).toBeVisible();
  await button(page, /^Category/).click();
  await page.getByRole('radio', { name: 'Bottom' }).click();
  await page.getByRole('radio', { name: 'Jeans' }).click();
  await button(page, 'Add to closet').click();
  await expect(page.getByRole('tab', { name: 'Bottoms 1' })).toBeVisible();

  await phone.restart('/closet');
  await expect(tile(page, 'Old faithfuls')).toBeVisible();
  await phone.goOnline();
  await expect
    .poll(() => storedPieces(member))
    .toMatchObject([{ subcategory: 'jeans', imageUrl: expect.stringMatching(/^\/media\//) }]);
});

test('a typed price is stored exactly, an ambiguous one is asked about, and leaving asks first', async ({
  page,
  member,
}) => {
  const [piece] = await givePieces(member, [{ name: 'Coat' }]);
  await page.goto(`/pieces/${piece.id}`);
  const price = page.getByRole('textbox', { name: 'Price' });
  await price.fill('1,299');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Is that 1299 or 1.30?' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await price.fill('1 299,00');
  await button(page, 'Add to favourites').click();
  await button(page, 'Add tag').click();
  await page.getByRole('textbox', { name: 'New tag' }).fill('gift');
  await button(page, 'Save').click();
  await expect.poll(() => storedPieces(member)).toMatchObject([{ price: '1299.00', favorite: true, tags: ['gift'] }]);
  await expect(button(page, 'Save')).toBeHidden();
});

test('deleting a piece asks first, and flags its outfits incomplete', async ({ page, member }) => {
  const pieces = await givePieces(member, [{ name: 'Tee' }, { name: 'Jeans', category: 'bottom' }]);
  const outfit = `/outfits/${randomUUID()}`;
  await member.put(outfit, { name: 'Weekend', items: arrange(pieces), updatedAt: new Date().toISOString() });
  await page.goto('/closet');
  await tile(page, 'Tee').click();
  await button(page, 'Delete piece').click();
  await expect(page.getByText('1 outfit will be marked incomplete')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByRole('tab', { name: 'All 1' })).toBeVisible();
  await expect.poll(async () => (await member.get(outfit)).body.incomplete).toBe(true);
});

test('winter is set on 40 selected pieces in one action, and nothing else changes', async ({ page, member }) => {
  const fields = { colors: ['red'], tags: ['gift'], price: '10.00' };
  await givePieces(
    member,
    range(40).map((number) => ({ name: `Top ${number}`, ...fields })),
  );
  await page.goto('/closet');
  await tile(page, 'Top 39').click({ delay: 900 });
  await button(page, 'Select all').click();
  await button(page, 'Seasons').click();
  await page.getByRole('checkbox', { name: 'Winter' }).click();
  await button(page, 'Apply to 40 pieces').click();
  await expect
    .poll(() => storedPieces(member))
    .toMatchObject(range(40).map(() => ({ ...fields, seasons: ['winter'] })));
});

test('filters and search narrow the grid, and an archived piece leaves it', async ({ page, member }) => {
  await givePieces(member, [
    { name: 'Breton', colors: ['black', 'white'] },
    { name: 'Écru knit', colors: ['cream'] },
  ]);
  await page.goto('/closet');
  await button(page, 'Filter and sort').click();
  await page.getByRole('checkbox', { name: 'Black' }).click();
  await page.getByRole('checkbox', { name: 'White' }).click();
  await expect(button(page, 'Show 1 piece')).toBeVisible();
  await button(page, 'Clear filters').click();
  await button(page, 'Show 2 pieces').click();

  await button(page, 'Search your closet').click();
  await page.getByRole('searchbox').fill('ecru');
  await expect(tile(page, 'Breton')).toBeHidden();
  await tile(page, 'Écru knit').click();
  await button(page, 'Archive').click();
  await button(page, 'Back').click();
  await expect(page.getByText('No pieces here')).toBeVisible();
});

test('a whole load goes into the wash, then comes out clean, in one tap each', async ({ page, member }) => {
  await givePieces(
    member,
    range(3).map((number) => ({ name: `Tee ${number}`, laundry: 'dirty' })),
  );
  await page.goto('/laundry');
  await button(page, 'Wash 3 pieces').click();
  await button(page, 'Mark 3 pieces clean').click();
  await expect.poll(() => storedPieces(member)).toMatchObject(range(3).map(() => ({ laundry: 'clean' })));
});

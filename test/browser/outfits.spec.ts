import { button, givePieces, tile } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';
import { colorAt, giveOutfit, givePrimaryColors, saveCanvas, storedOutfits } from './harness/outfits.ts';

test('the copy of a public outfit is private, and changing its shoes leaves the original alone', async ({
  page,
  member,
}) => {
  const [shirt, jeans, boots] = await givePrimaryColors(member);
  const [loafers] = await givePieces(member, [{ name: 'Loafers', category: 'shoes' }]);
  const original = await giveOutfit(member, [shirt, jeans, boots], { name: 'Friday', visibility: 'public' });
  await page.goto(`/outfits/${original.id}`);
  await button(page, 'Duplicate').click();
  await expect(page.getByRole('heading', { name: 'Friday (copy)' })).toBeVisible();
  await button(page, 'Edit on the canvas').click();
  await button(page, 'Add pieces').click();
  for (const { name } of [boots, loafers]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
  await saveCanvas(page);

  await expect
    .poll(async () => (await storedOutfits(member)).find(({ id }) => id !== original.id))
    .toMatchObject({ visibility: 'private', items: [shirt, jeans, loafers].map(({ id }) => ({ pieceId: id })) });
  expect((await member.get(`/outfits/${original.id}`)).body).toEqual({ ...original, visibility: 'public' });
});

test('an outfit that lost a piece is badged, and a replacement takes the same place', async ({ page, member }) => {
  const pieces = await givePrimaryColors(member);
  const [loafers] = await givePieces(member, [{ name: 'Loafers', category: 'shoes' }]);
  const { items } = await giveOutfit(member, pieces, { name: 'Friday' });
  await member.delete(`/pieces/${pieces[2].id}`);
  await page.goto('/outfits');
  await tile(page, 'Friday, Incomplete').click();
  await button(page, 'Replace').click();
  await tile(page, 'Loafers').click();

  await expect
    .poll(() => storedOutfits(member))
    .toMatchObject([{ incomplete: false, items: [items[0], items[1], { ...items[2], pieceId: loafers.id }] }]);
});

test('an outfit is reached from its piece, renamed, tagged and shared as an image', async ({ page, member }) => {
  const pieces = await givePrimaryColors(member);
  const { items } = await giveOutfit(member, pieces, { name: 'Friday' });
  await page.goto(`/pieces/${pieces[0].id}`);
  await tile(page, 'Friday').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' ');
  await expect(page.getByText('Give the outfit a name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Saturday');
  await button(page, 'Add tag').click();
  await page.getByRole('textbox', { name: 'New tag' }).fill('bright');
  await button(page, 'Save').click();
  await expect.poll(() => storedOutfits(member)).toMatchObject([{ name: 'Saturday', tags: ['bright'] }]);

  const [shared] = await Promise.all([page.waitForEvent('download'), button(page, 'Share image').click()]);
  const picture = await shared.path();
  expect(await Promise.all(items.map((place) => colorAt(picture, place)))).toEqual(['red', 'blue', 'green']);
});

test('outfits are found by tag and by piece, and deleting them leaves a planned day its pieces', async ({
  page,
  member,
}) => {
  const [shirt, jeans, boots] = await givePrimaryColors(member);
  await giveOutfit(member, [shirt, jeans], { name: 'Café', tags: ['weekend'] });
  await giveOutfit(member, [shirt, boots], { name: 'Hike', tags: ['weekend'] });
  await giveOutfit(member, [jeans], { name: 'Office' });
  await page.goto('/outfits');
  await button(page, 'Search outfits').click();
  await page.getByRole('searchbox').fill('JEANS cafe');
  await expect(page.getByRole('link')).toHaveCount(1);
  await tile(page, 'Café').click();
  await button(page, 'Plan for a day').click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await button(page, 'Back').click();
  await button(page, 'Close search').click();

  await page.getByRole('checkbox', { name: 'weekend (2)' }).click();
  await tile(page, 'Hike').hover();
  await page.mouse.down();
  await button(page, 'Select all').waitFor();
  await page.mouse.up();
  for (const name of ['Select all', 'Delete 2 outfits', 'Delete']) await button(page, name).click();

  await expect.poll(() => storedOutfits(member)).toMatchObject([{ name: 'Office' }]);
  expect((await member.get('/plan')).body.items).toMatchObject([{ outfitId: null, pieceIds: [shirt.id, jeans.id] }]);
});

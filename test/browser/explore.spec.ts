import sharp from 'sharp';
import { author } from '../support/community.ts';
import { button, givePieces, tile } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';

test('Acceptance 9: a public outfit appears in another account’s Latest, and goes when it is made private', async ({
  page,
  member,
  server,
  openPhone,
}) => {
  const owner = await author(server, { displayName: 'linen.season' });
  const { id } = await owner.saveOutfit([owner.piece], { name: 'Harbour walk' });
  const { page: theirs } = await openPhone(owner);
  await page.goto('/explore');
  await theirs.goto(`/outfits/${id}`);

  await button(theirs, /Only you can see it/).click();
  await expect(theirs.getByRole('group', { name: 'What others will see' })).toContainText('linen.season');
  expect((await member.get(`/explore/${id}`)).status).toBe(404);
  await button(theirs, 'Publish').click();
  await expect(button(theirs, /Every member can see it/)).toBeVisible();

  await button(page, 'Refresh').click();
  await expect(tile(page, 'Harbour walk linen.season')).toBeVisible();
  const { coverUrl } = (await member.get(`/explore/${id}`)).body;
  expect((await member.get(coverUrl)).status).toBe(200);
  await button(page, 'Save Harbour walk').click();

  await button(theirs, /Every member can see it/).click();
  await button(theirs, 'Make private').click();
  await expect(theirs.getByText('This outfit is private again')).toBeVisible();

  await button(page, 'Refresh').click();
  await expect(tile(page, 'Harbour walk')).toHaveCount(0);
  expect((await member.get(coverUrl)).status).toBe(404);
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByText('No longer available')).toBeVisible();
  await button(page, 'Remove').click();
  await expect(page.getByText('No saved looks')).toBeVisible();
});

test('a look published from the canvas while offline reaches the feed under its style', async ({
  page,
  member,
  phone,
}) => {
  await givePieces(member, [{ name: 'Red shirt' }]);
  await page.goto('/canvas');
  await button(page, /^Add/).click();
  await page.getByRole('dialog').getByLabel('Red shirt').click();
  await button(page, 'Close').click();
  await phone.goOffline();
  await button(page, /^Save/).click();
  await page.getByRole('switch', { name: 'Show in Explore' }).click();
  await page.getByRole('checkbox', { name: 'Edgy' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('It appears in Explore once this phone has synced.')).toBeVisible();

  await phone.restart('/explore');
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await phone.goOnline();
  await page.getByRole('checkbox', { name: 'Edgy' }).click();
  await expect(tile(page, 'Red shirt')).toBeVisible();
  await button(page, 'All wear').click();
  await page.getByRole('radio', { name: 'Womenswear' }).click();
  await expect(page.getByText('No looks like that yet')).toBeVisible();
});

test('a member finds an author, follows them, shares, sends and recreates a look, then blocks and unblocks', async ({
  page,
  member,
  server,
}) => {
  const owner = await author(server, { displayName: 'slow.denim' });
  const worn = [
    await owner.savePiece({ name: 'Cream shirt' }),
    await owner.savePiece({ name: 'Beige trench coat', category: 'outerwear' }),
  ];
  await owner.publish({ name: 'Drizzle' }, worn);
  await givePieces(member, [
    { name: 'White shirt' },
    { name: 'Black hoodie' },
    { name: 'Blue jeans', category: 'bottom' },
    { name: 'Brown loafers', category: 'shoes' },
  ]);

  await page.goto('/explore');
  await button(page, 'Find members').click();
  await page.getByRole('searchbox').fill('denim');
  await page.getByRole('link', { name: 'slow.denim', exact: true }).click();
  await button(page, 'Follow slow.denim').click();
  await expect(button(page, '1 Followers')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Following' }).click();
  await tile(page, 'Drizzle').click();

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Share/).click()]);
  expect((await sharp(await download.path()).metadata()).format).toBe('png');

  await button(page, 'Send in chat').click();
  await button(page, 'Search all members').click();
  await page.getByRole('searchbox').fill('denim');
  await page.getByRole('dialog').getByRole('link', { name: 'slow.denim' }).click();
  await button(page, 'Send').click();
  await expect
    .poll(async () => (await owner.read('/conversations')).items)
    .toMatchObject([{ unread: 1, lastMessage: { look: { name: 'Drizzle' } } }]);
  await button(page, 'Back').click();

  await button(page, 'Recreate from my closet').click();
  await expect(page.getByRole('listitem')).toContainText([
    /Cream shirt.*White shirt.*Match/,
    /Beige trench coat.*Missing/,
  ]);
  await button(page, 'Save to my outfits').click();
  await expect
    .poll(async () => (await member.get('/outfits')).body.items)
    .toMatchObject([{ name: 'White shirt + Blue jeans', visibility: 'private' }]);

  await button(page, 'Back').click();
  await button(page, 'More').click();
  await button(page, /Block slow.denim/).click();
  await button(page, 'Block').click();
  await expect(page.getByText('Nothing from members you follow')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Blocked members').click();
  await button(page, 'Unblock slow.denim').click();
  await expect(page.getByText('You have blocked nobody')).toBeVisible();
});

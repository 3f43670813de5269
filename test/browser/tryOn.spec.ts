import { addSamplePieces } from '../../dev/seed/fillAccount.ts';
import { womenswear } from '../../dev/seed/womenswear.ts';
import { plainPhoto } from '../support/apiClient.ts';
import { button } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';
import { giveOutfit } from './harness/outfits.ts';

test('an outfit is tried on and saved, and the result goes with the photo', async ({ page, member, phone, server }) => {
  const pieces = await addSamplePieces(server.context, member.user.id, womenswear.slice(0, 1));
  const outfit = await giveOutfit(member, pieces, { name: 'Friday' });
  await page.goto(`/outfits/${outfit.id}`);

  await button(page, 'Try on').click();
  await expect(button(page, 'Preview on me')).toBeDisabled();
  await button(page, 'Add a photo').click();
  const buffer = await plainPhoto('#808080', 300, 400);
  await phone.choosePhotos(page.getByRole('button', { name: 'Choose from gallery' }), [
    { name: 'me.jpg', mimeType: 'image/jpeg', buffer },
  ]);
  await button(page, 'Preview on me').click();
  await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible();
  await button(page, 'Save to outfit').click();
  await expect(button(page, 'Remove from outfit')).toBeVisible();
  const [{ imageUrl }] = (await member.get(`/try-ons?outfitId=${outfit.id}`)).body.items;

  await button(page, 'Back').click();
  await expect(page.getByRole('group', { name: 'Recently tried' }).getByRole('link')).toHaveCount(1);
  await button(page, 'Back').click();
  await expect(page.getByRole('group', { name: 'On you' }).getByRole('link')).toHaveCount(1);

  await button(page, 'Try on').click();
  await phone.goOffline();
  await button(page, 'Change try-on photo').click();
  await page.getByRole('button', { name: 'Delete photo' }).click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('group', { name: 'Recently tried' })).toBeHidden();
  await phone.goOnline();
  await expect.poll(async () => (await member.get(imageUrl)).status).toBe(404);
});

import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import { plainPhoto } from '../support/apiClient.ts';
import type { TestMember } from '../support/testServer.ts';
import { expect, test } from './harness/fixtures.ts';

const addShirt = async (member: TestMember): Promise<string> => {
  const path = `/pieces/${randomUUID()}`;
  await member.put(path, {
    name: 'Shirt',
    category: 'top',
    imageUrl: await member.uploadPhoto(),
    updatedAt: new Date(),
  });
  return path;
};

const widthsIn = (place: Locator) =>
  place.locator('img').evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth));

test('a photo taken offline survives a restart, uploads without blanking, and shows offline afterwards', async ({
  page,
  phone,
  member,
}) => {
  const path = await addShirt(member);
  await page.goto(path);
  await page.getByRole('button', { name: 'Change photo' }).click();
  await phone.goOffline();
  const photo = { name: 'new.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto('#a33', 123, 160) };
  await phone.choosePhotos(page.getByRole('button', { name: 'Choose from gallery' }), photo);
  await expect(page.getByRole('alert').filter({ hasText: '1 change is waiting' })).toBeVisible();

  await phone.restart('/closet');
  const tile = page.getByRole('link', { name: 'Shirt' });
  await expect.poll(() => widthsIn(tile)).toEqual([123]);
  const picture = await tile.locator('img').elementHandle();
  const source = await picture.getAttribute('src');

  const thumbnail = page.waitForResponse(/size=thumb/);
  await phone.goOnline();
  await thumbnail;
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await picture.evaluate((image) => image.isConnected && image.getAttribute('src'))).toBe(source);

  await phone.goOffline();
  await phone.restart();
  await expect.poll(() => widthsIn(tile)).toEqual([123]);
  await expect(page.getByRole('alert')).not.toContainText('waiting');
});

test('a refused edit is undone, kept under Not saved with its reason, and saved by a retry', async ({
  page,
  phone,
  member,
  server,
}) => {
  const path = await addShirt(member);
  await page.route(server.url + path, (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid', message: 'The server said no.' } }),
  );
  await page.goto(path);
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await expect(page.getByRole('button', { name: 'Review' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add to favourites' })).toBeVisible();

  await phone.restart();
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('The server said no.')).toBeVisible();
  await expect(page.getByText('Piece edited')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing to review' })).toBeVisible();
  await expect.poll(async () => (await member.get(path)).body.favorite).toBe(true);
});

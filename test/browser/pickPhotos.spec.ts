import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from './harness/fixtures.ts';

const canvas = (alpha: number) =>
  sharp({ create: { width: 2000, height: 1000, channels: 4, background: { r: 200, g: 40, b: 40, alpha } } });

const shownPhoto = async (page: Page) => {
  const bytes = await page
    .getByAltText('The new piece')
    .evaluate(async ({ src }: HTMLImageElement) => new Uint8Array(await (await fetch(src)).arrayBuffer()));
  return sharp(bytes);
};

test('chosen photos are scaled and turned upright, and keep their transparency', async ({ page, phone, server }) => {
  await phone.signInAs(await server.signIn());
  await page.goto('/add');
  const gallery = page.getByRole('button', { name: /gallery/i });
  await expect(gallery).toBeVisible();
  // Offline, what is shown can only be the phone's own work.
  await phone.goOffline();
  await expect(page.getByRole('alert').filter({ hasText: 'offline' }).first()).toBeVisible();
  await phone.choosePhotos(gallery, [
    {
      name: 'sideways.jpg',
      mimeType: 'image/jpeg',
      buffer: await canvas(1).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    },
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no image') },
    { name: 'cutout.png', mimeType: 'image/png', buffer: await canvas(0.5).png().toBuffer() },
  ]);

  expect(await (await shownPhoto(page)).metadata()).toMatchObject({ format: 'jpeg', width: 800, height: 1600 });

  await page.getByRole('button', { name: 'Skip this photo' }).click();
  const cutout = await shownPhoto(page);
  expect(await cutout.metadata()).toMatchObject({ format: 'png', width: 1600, height: 800 });
  expect((await cutout.stats()).isOpaque).toBe(false);
});

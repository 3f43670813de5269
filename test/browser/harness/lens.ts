import { expect } from '@playwright/test';
import { button } from './closet.ts';
import type { Phone } from './phone.ts';

export const importPhotos = async (phone: Phone, photos: Buffer[]) => {
  await phone.page.goto('/add');
  const files = photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer }));
  await phone.choosePhotos(phone.page.getByRole('button', { name: 'Choose from gallery' }), files);
};

/** Confirms both proposals of a photo that holds a top and a bottom, and finds each under its category's tab. */
export const confirmTopAndBottom = async ({ page }: Phone) => {
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2, { timeout: 150_000 });
  const nameOf = (category: string) =>
    page
      .getByRole('group')
      .filter({ has: page.getByText(new RegExp(`^${category}`)) })
      .getAttribute('aria-label');
  const names = { 'Tops 1': await nameOf('Top'), 'Bottoms 1': await nameOf('Bottom') };
  await button(page, 'Add 2 pieces').click();
  for (const [tab, name] of Object.entries(names)) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('link')).toHaveAccessibleName(name!);
  }
};

import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { arrange, type Placeable } from '@pleat/core/canvas/layouts';
import sharp from 'sharp';
import { plainPhoto } from '../../support/apiClient.ts';
import type { TestMember } from '../../support/testServer.ts';
import { button, givePieces } from './closet.ts';

export const giveOutfit = async (member: TestMember, pieces: Placeable[], fields: Record<string, unknown>) =>
  (
    await member.put(`/outfits/${randomUUID()}`, {
      items: arrange(pieces),
      updatedAt: new Date().toISOString(),
      ...fields,
    })
  ).body;

export const storedOutfits = async (member: TestMember) => (await member.get('/outfits')).body.items;

/** A look whose pieces can be told apart in a picture by `colorAt`. */
export const givePrimaryColors = async (member: TestMember) => {
  const photo = async (color: string) => member.uploadPhoto(await plainPhoto(color));
  return givePieces(member, [
    { name: 'Red shirt', imageUrl: await photo('#ff0000') },
    { name: 'Blue jeans', category: 'bottom', imageUrl: await photo('#0000ff') },
    { name: 'Green boots', category: 'shoes', imageUrl: await photo('#00ff00') },
  ]);
};

export const colorAt = async (picture: Buffer | string, { x, y }: { x: number; y: number }) => {
  const { data, info } = await sharp(picture)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  const lit = ['red', 'green', 'blue'].filter((_, channel) => data.readUInt8(at + channel) > 128);
  return lit.length === 1 ? lit[0] : 'none';
};

export const board = (page: Page) => page.getByRole('group', { name: 'Board' });

export const onBoard = (page: Page, name?: string) =>
  board(page).locator(name ? `[aria-label="${name}"]` : '[role=img]');

export const boxOf = async (locator: Locator) => {
  const box = await locator.boundingBox();
  if (!box) throw new Error('The element is not drawn');
  return { ...box, centerX: box.x + box.width / 2, centerY: box.y + box.height / 2 };
};

export const saveCanvas = async (page: Page) => {
  await button(page, 'Save outfit').click();
  await button(page, 'Save').click();
  await button(page, 'Edit on the canvas').waitFor();
};

import type { Page } from '@playwright/test';
import { difference } from 'es-toolkit';
import { chatMember, chatPieces } from '../support/chatCloset.ts';
import { button } from './harness/closet.ts';
import { expect, test as base } from './harness/fixtures.ts';

const oddName = '**Lucky** ![cap](http://127.0.0.1/a.png)';

const test = base.extend<{ ana: Awaited<ReturnType<typeof chatMember>> }>({
  ana: [
    async ({ server, phone, page }, provide) => {
      const timeZone = await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
      const pieces = [...chatPieces, { name: oddName, category: 'accessory', laundry: 'dirty' }];
      const ana = await chatMember(server, { pieces, timeZone });
      await phone.signInAs(ana);
      await page.goto('/stylist');
      await provide(ana);
    },
    { auto: true },
  ],
});

const composer = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const looks = (page: Page) => page.getByRole('group', { name: 'Suggested look' });

const send = async (page: Page, text: string) => {
  await composer(page).fill(text);
  await button(page, 'Send').click();
};

const piecesOfLook = async (page: Page, number: number) => {
  await expect(looks(page)).toHaveCount(number);
  return looks(page).last().getByRole('listitem').allInnerTexts();
};

test('a member asks for a look, swaps a piece, gets another, and saves and plans it', async ({ page, ana }) => {
  await send(page, 'brunch tomorow in my white sneakers, no dress');
  const first = await piecesOfLook(page, 1);
  const understood = page.getByRole('group', { name: 'What the stylist understood' });
  await expect(understood).toContainText(/Casual.*Tomorrow.*With white sneakers.*No dress/);

  await button(page, 'Swap piece').click();
  await button(page, 'White sneakers').click();
  const swapped = await piecesOfLook(page, 2);
  expect(difference(first, swapped)).toEqual(['White sneakers']);

  await button(page, 'Another look').click();
  expect(await piecesOfLook(page, 3)).not.toEqual(swapped);
  await expect(page.getByText('Here’s another look')).toBeInViewport();

  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeDisabled();
  await button(page, 'Plan').click();
  await page.getByRole('radio', { checked: true }).click();
  await expect.poll(async () => (await ana.read('/plan')).items).toMatchObject([{ occasion: 'casual' }]);
  expect((await ana.read('/outfits')).items).toMatchObject([{ source: 'chat' }]);
});

test('a thread is kept, shows piece names as text, and can be deleted', async ({ page, phone }) => {
  await button(page, 'What’s dirty?').click();
  await expect(page.getByText(`${oddName}: dirty`)).toBeVisible();

  await phone.restart('/stylist');
  await button(page, 'Past chats').click();
  await page.getByRole('button', { name: /^What’s dirty\? Today/ }).click();
  await expect(page.getByText(`${oddName}: dirty`)).toBeVisible();

  await button(page, 'Past chats').click();
  await button(page, 'Delete chat: What’s dirty?').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No chats yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Where are you going?')).toBeVisible();
});

test('Acceptance 10: offline, the AI chat shows a banner and keeps what was typed', async ({ page, phone }) => {
  await composer(page).fill('something for work');
  await phone.goOffline();
  await expect(page.getByRole('alert')).toContainText('You’re offline. The stylist needs a connection.');
  await expect(button(page, 'Send')).toBeDisabled();

  await phone.goOnline();
  await button(page, 'Send').click();
  await expect(looks(page)).toHaveCount(1);
});

test('a message that fails or is over the limit stays in the composer', async ({ page, ana }) => {
  await page.route('**/ai/chat', (route) => route.abort(), { times: 1 });
  await send(page, 'something for work');
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(composer(page)).toHaveValue('something for work');
  await button(page, 'Try again').click();
  await expect(looks(page)).toHaveCount(1);
  await expect(composer(page)).toHaveValue('');

  for (let count = 1; count < 30; count++) await ana.post('/ai/chat', { text: 'hello' });
  await send(page, 'one more');
  await expect(page.getByRole('alert')).toContainText('You’ve used today’s 30 AI requests. They reset at');
  await expect(composer(page)).toHaveValue('one more');
});

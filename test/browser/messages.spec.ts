import type { Page } from '@playwright/test';
import { sendMessage } from '@pleat/server/messages/send';
import { plainPhoto } from '../support/apiClient.ts';
import { directChat } from '../support/chatMembers.ts';
import { wardrobeClient } from '../support/wardrobeClient.ts';
import { button } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';

const field = (page: Page) => page.getByPlaceholder('Write a message');
const said = (page: Page, text: string | RegExp) => page.getByRole('log').getByText(text, { exact: true });
const say = async (page: Page, text: string) => {
  await field(page).fill(text);
  await button(page, 'Send').click();
};

test('two members hold a live conversation, until one blocks the other', async ({
  page: ana,
  phone,
  server,
  openPhone,
}) => {
  const anaMember = await wardrobeClient(server, { displayName: 'Ana Writer' });
  await anaMember.saveOutfit([await anaMember.savePiece()], { name: 'Friday' });
  await phone.signInAs(anaMember);
  const benMember = await wardrobeClient(server, { displayName: 'Ben Reader' });
  await benMember.saveProfile({ checklistDismissed: true });
  const { page: ben } = await openPhone(benMember);
  await Promise.all([ana.goto('/messages'), ben.goto('/')]);

  await button(ana, 'Find a member').click();
  await ana.getByRole('dialog').locator('input').fill('Ben Read');
  await ana.getByRole('link', { name: 'Ben Reader' }).click();
  await say(ana, 'Loafers or boots?');
  await expect(said(ana, /· Sent$/)).toBeVisible();

  await button(ben, 'Messages, 1 unread').click();
  await button(ben, /Ana Writer.*Loafers or boots/).click();
  await expect(said(ana, /· Read$/)).toBeVisible();
  await field(ben).fill('Boo');
  await expect(said(ana, 'Ben Reader is typing…')).toBeVisible();
  await say(ben, 'Boots. Show me.');
  await expect(said(ana, 'Boots. Show me.')).toBeVisible();

  await button(ana, 'Add a photo or outfit').click();
  await phone.choosePhotos(button(ana, 'Choose from gallery'), {
    name: 'boots.jpg',
    mimeType: 'image/jpeg',
    buffer: await plainPhoto(),
  });
  await button(ana, 'Send').click();
  await button(ana, 'Add a photo or outfit').click();
  await button(ana, /Share an outfit/).click();
  await ana.getByRole('link', { name: 'Friday' }).click();
  await say(ana, 'With this');
  for (const name of ['Photo', 'Outfit: Friday'])
    await expect(button(ben, name).locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
  await expect(said(ben, 'With this')).toBeInViewport();

  await button(ben, 'More').click();
  await button(ben, /^Block/).click();
  await button(ben, 'Block').last().click();
  await expect(ben.getByText('No messages yet')).toBeVisible();
  await say(ana, 'Still there?');
  await expect(said(ana, 'Not sent. You cannot message this member.')).toBeVisible();

  await benMember.delete(`/blocks/${anaMember.user.id}`);
  await button(ana, 'Try again').click();
  await expect(button(ben, /Still there/)).toBeVisible();
  await expect(field(ana)).toBeVisible();
});

test('a long thread opens at its end and pages back, and a message written offline outlives a restart', async ({
  page,
  phone,
  member,
  server,
}) => {
  const friend = await server.signIn();
  const conversationId = await directChat(member, friend);
  const hear = (text: string) => sendMessage(server.context, friend.user.id, { conversationId, text });
  for (let n = 1; n <= 60; n++) await hear(`Note ${n}`);
  await page.goto(`/messages/${conversationId}`);
  await expect(said(page, 'Note 60')).toBeInViewport();

  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(said(page, 'Note 1')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await phone.goOffline();
  await expect(page.getByText('You’re offline. Messages will be sent')).toBeVisible();
  await say(page, 'From the train');
  await expect(said(page, 'Waiting for a connection')).toBeInViewport();
  await phone.restart();
  await expect(said(page, 'Waiting for a connection')).toBeVisible();
  await hear('While you were away');

  await phone.goOnline();
  await expect(said(page, 'While you were away')).toBeInViewport();
  await expect(said(page, /· Sent$/)).toBeInViewport();
  const { items } = (await friend.get(`/conversations/${conversationId}/messages?direction=forward&cursor=60`)).body;
  expect(items.map(({ text }) => text)).toEqual(['While you were away', 'From the train']);
});

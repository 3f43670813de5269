import { sendMessage } from '@pleat/server/messages/send';
import { directChat } from '../support/chatMembers.ts';
import { author } from '../support/community.ts';
import { button, tile } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';

const decide = async (page, option: RegExp, confirmation: string, note = '') => {
  await button(page, 'Take action').click();
  await button(page, option).click();
  await page.getByRole('textbox').fill(note);
  await button(page, confirmation).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

test('a look is reported and hidden, and its author is suspended and let back in', async ({
  page,
  member,
  phone,
  server,
  openPhone,
}) => {
  const owner = await author(server, { displayName: 'cheap.deals' });
  const look = await owner.publish({ name: 'Buy followers' });
  await page.goto(`/explore/${look.id}`);
  await button(page, 'More').click();
  await button(page, /Report this look/).click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await page.getByRole('textbox').fill('The name is an advert');
  await phone.goOffline();
  await button(page, 'Send report').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await phone.goOnline();
  await button(page, 'Send report').click();
  await expect(page.getByText('A moderator will review it')).toBeVisible();

  const { page: admin } = await openPhone(await server.signIn({ role: 'moderator' }));
  await admin.goto('/profile');
  await button(admin, /waiting for a moderator/).click();
  await button(admin, /Look by cheap.deals/).click();
  await expect(admin.getByText('The name is an advert')).toBeVisible();
  await decide(admin, /Hide it/, 'Hide', 'Pleat is not for adverts');
  expect((await member.get(look.coverUrl)).status).toBe(404);
  await owner.publish({ name: 'Plain shirt' });
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Explore' }).click();
  await expect(tile(page, 'Plain shirt')).toBeVisible();
  await expect(tile(page, 'Buy followers')).toHaveCount(0);

  const { page: theirs } = await openPhone(owner);
  await theirs.goto('/closet');
  await expect(theirs.getByRole('alert')).toContainText(/A moderator hid your look.*Buy followers.*not for adverts/);
  await decide(admin, /Suspend cheap.deals/, 'Suspend');
  await expect(theirs.getByText('Your account is suspended')).toBeVisible();

  await decide(admin, /Lift the suspension/, 'Lift suspension');
  await expect(admin.getByRole('group', { name: /Decisions/ })).toContainText(/lifted.*suspended.*hidden/);
  await button(admin, 'Back').click();
  await expect(button(admin, /Look by cheap.deals/)).toHaveCount(0);
  await admin.getByRole('tab', { name: /Actioned [1-9]/ }).click();
  await expect(button(admin, /Look by cheap.deals/)).toBeVisible();

  await button(theirs, 'Check again').click();
  await expect(theirs.getByText('A moderator hid your look')).toBeVisible();
});

test('a held message is reported, and its sender sees the warning until they acknowledge it', async ({
  page,
  member,
  server,
  openPhone,
}) => {
  const [sender, moderator] = await Promise.all([server.signIn(), server.signIn({ role: 'moderator' })]);
  const conversationId = await directChat(sender, member);
  await sendMessage(server.context, sender.user.id, { conversationId, text: 'You dress like a sofa' });

  await page.goto(`/messages/${conversationId}`);
  await page.getByText('You dress like a sofa').hover();
  await page.mouse.down();
  await expect(button(page, 'Report this message')).toBeVisible();
  await page.mouse.up();
  await button(page, 'Report this message').click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Choose a reason')).toBeVisible();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await button(page, 'Send report').click();
  await expect(page.getByText('A moderator will review it')).toBeVisible();

  const [report] = (await moderator.get('/reports')).body.items;
  await moderator.post(`/reports/${report.id}/actions`, { action: 'warn', note: 'Be kind' });
  const { page: theirs } = await openPhone(sender);
  await theirs.goto('/closet');
  await theirs.getByRole('tab', { name: 'Outfits' }).click();
  await expect(theirs.getByRole('alert')).toContainText(/A warning about your message.*sofa.*Be kind/);
  await button(theirs, 'I understand').click();
  await expect(theirs.getByRole('alert')).toHaveCount(0);
  expect((await sender.get('/notices')).body.items).toEqual([]);
});

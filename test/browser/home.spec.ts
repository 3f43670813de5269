import { addDays, localDay } from '@pleat/core/dates';
import { dayCell, expectStored, giveOutfit, storedPlan } from './harness/calendar.ts';
import { button, givePieces } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';

const heading = (page, name) => page.getByRole('heading', { name });
const tab = (page, name) => page.getByRole('tab', { name });

test('Acceptance 1: a new account has an empty closet, and Get started shows 0/5', async ({ page, member, phone }) => {
  await page.goto('/');
  await expect(heading(page, 'Get started')).toBeVisible();
  await expect(page.getByText('0/5')).toBeVisible();
  await tab(page, 'Closet').click();
  await expect(button(page, 'Add your first piece')).toBeVisible();
  await tab(page, 'Home').click();

  for (const [step, path] of Object.entries({
    'Add 5 pieces': '/add',
    'Create your style profile': '/profile/style',
    'Build an outfit': '/canvas',
    'Try the AI chat': '/stylist',
  })) {
    await button(page, new RegExp(`^${step}`)).click();
    await expect(page).toHaveURL(path);
    await button(page, 'Back').click();
  }
  await button(page, /^Plan a day/).click();
  await expect(button(page, 'Plan an outfit')).toBeVisible();
  await page.evaluate(`dispatchEvent(new CustomEvent('notificationtap', { detail: '/messages' }))`);
  await button(page, 'Back').click();
  await button(page, 'Close').click();
  await expect(heading(page, 'Calendar')).toBeVisible();

  await tab(page, 'Home').click();
  await button(page, 'Hide this checklist').click();
  await expect.poll(async () => (await member.get(`/profile/${member.user.id}`)).body.checklistDismissed).toBe(true);
  await phone.restart();
  await expect(button(page, 'Start my closet')).toBeVisible();
  await expect(page.getByText('Get started')).toHaveCount(0);
});

test('three pieces from one phone and two from another tick "Add 5 pieces" on both', async ({
  page,
  member,
  phone,
  openPhone,
}) => {
  const [first] = await givePieces(member, [{ name: 'Tee' }, { name: 'Shirt' }, { name: 'Polo' }]);
  const other = await openPhone(member);
  await other.page.goto('/');
  await expect(other.page.getByText('2 to go')).toBeVisible();

  await page.goto('/');
  await expect(page.getByText('2 to go')).toBeVisible();
  await phone.goOffline();
  for (let copies = 0; copies < 2; copies++) {
    await page.goto(`/pieces/${first.id}`);
    await button(page, /Duplicate/).click();
    await expect(page).not.toHaveURL(`/pieces/${first.id}`);
  }
  await page.goto('/');
  await button(page, /^Get started, 1\/5/).click();
  await expect(button(page, /^Add 5 pieces.*, done$/)).toBeVisible();

  await phone.goOnline();
  await expect.poll(async () => (await member.get('/pieces')).body.items).toHaveLength(5);
  await member.delete(`/pieces/${first.id}`);
  await other.restart();
  await expect(button(other.page, /^Get started, 1\/5/)).toBeVisible();
});

test('a dirty piece flags its days, and one tap repairs one of them offline', async ({ page, member, phone }) => {
  const days = [1, 2].map((offset) => addDays(localDay(new Date()), offset));
  const { shirt, jeans, sneakers, sweater, outfit } = await giveOutfit(member, days);
  await page.goto(`/pieces/${shirt.id}`);
  await expect(page.getByRole('radio', { name: 'Dirty' })).toBeVisible();
  await phone.goOffline();
  await page.getByRole('radio', { name: 'Dirty' }).click();
  await button(page, 'Back').click();

  await expect(page.getByText('Tomorrow needs a change')).toBeVisible();
  await expect(page.getByText('Swap the white shirt for your navy sweater.')).toBeVisible();
  await button(page, 'Make the swap').click();
  await expect(dayCell(page, days[0])).toHaveAccessibleName(/Work, Planned/);
  await expect(dayCell(page, days[1])).toHaveAccessibleName(/Needs a change/);

  await phone.goOnline();
  await expect.poll(() => storedPlan(member)).toMatchObject([{ outfitId: null }, { outfitId: outfit.id }]);
  expect((await storedPlan(member))[0].pieceIds.toSorted()).toEqual([sweater.id, jeans.id, sneakers.id].toSorted());
  expect((await member.get(`/outfits/${outfit.id}`)).body).toEqual(outfit);

  await button(page, 'Mark clean').click();
  await expect(dayCell(page, days[1])).toHaveAccessibleName(/Work, Planned/);
  await expectStored(member, shirt, { laundry: 'clean' });
});

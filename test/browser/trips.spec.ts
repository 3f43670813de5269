import { randomUUID } from 'node:crypto';
import { lisbon, tripClient } from '../support/tripClient.ts';
import { dayCell, giveOutfit, spoken, storedPlan } from './harness/calendar.ts';
import { button, givePieces, tile } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';

const tab = (page, name) => page.getByRole('tab', { name });
const chooseDay = async (page, row, day) => {
  await button(page, new RegExp(`^${row}:`)).click();
  await page.getByRole('radio', { name: spoken(day) }).click();
};

test.beforeEach(({ page }) => page.clock.setSystemTime('2026-01-10T12:00:00'));

test('Acceptance 7: a styled trip of three events gives three calendar entries and a list of distinct pieces', async ({
  page,
  member,
}) => {
  await givePieces(member, [
    ...['White sweater', 'Navy sweater', 'Grey sweater', 'Red sweater'].map((name) => ({ name })),
    ...['Blue jeans', 'Black jeans'].map((name) => ({ name, category: 'bottom' })),
    { name: 'Black ankle boots', category: 'shoes' },
  ]);
  const days = ['2026-01-11', '2026-01-12', '2026-01-13'];
  await page.goto('/calendar');
  await tab(page, 'Trips').click();
  await button(page, 'New trip').click();
  await button(page, /^Destination/).click();
  await page.getByRole('searchbox').fill('lisbon');
  await page.getByText('Lisbon, Portugal').click();
  await button(page, 'Create trip').click();
  await button(page, 'Add event').click();
  await page.getByLabel('What’s on').fill('Castle');
  await button(page, 'Save').click();
  await button(page, 'Fill empty days').click();

  await button(page, 'Style my trip').click();
  await button(page, 'Get looks').click();
  await expect(page.getByText(/3 looks from \d pieces/)).toBeVisible();
  await expect(page.getByText('Redo')).toHaveCount(3);
  await button(page, 'Approve').click();
  await expect(button(page, 'Approved')).toBeDisabled();
  await button(page, 'Redo').click();
  await expect(button(page, 'Approved')).toHaveCount(0);
  await button(page, 'Approve all').click();

  await expect.poll(() => storedPlan(member)).toMatchObject(days.map((date) => ({ date, status: 'planned' })));
  await expect(async () => {
    const [trip] = (await member.get('/trips')).body.items;
    const events = (await member.get(`/trips/${trip.id}/events`)).body.items;
    expect(events).toMatchObject(days.map(() => ({ approved: true })));
    const outfits = await Promise.all(events.map(({ outfitId }) => member.get(`/outfits/${outfitId}`)));
    const pieceIds = new Set(outfits.flatMap(({ body }) => body.items.map(({ pieceId }) => pieceId)));
    await tab(page, 'Packing').click();
    expect(await page.getByRole('checkbox').count()).toBe(pieceIds.size);
  }).toPass();

  await button(page, 'Back').click();
  await tab(page, 'Month').click();
  for (const day of days) await expect(dayCell(page, day)).toHaveAccessibleName(/Trip: Lisbon; Casual, Planned/);
});

test('a trip is planned and packed offline, and the calendar follows its dates', async ({ page, member, phone }) => {
  await giveOutfit(member);
  const id = randomUUID();
  await member.put(`/trips/${id}`, { ...lisbon, updatedAt: new Date().toISOString() });
  await page.goto('/calendar');
  await tab(page, 'Trips').click();
  await button(page, /Lisbon/).click();
  await expect(page.getByText('No events yet')).toBeVisible();
  await phone.goOffline();

  await button(page, 'Fill empty days').click();
  await expect(page.getByText('Choose a look')).toHaveCount(3);
  await button(page, /Choose a look/).click();
  await button(page, /A saved outfit/).click();
  await tile(page, 'Office').click();
  await tab(page, 'Packing 3').click();
  await page.getByRole('checkbox', { name: 'Blue jeans' }).click();
  await page.getByLabel('Anything else').fill('Passport');
  await button(page, 'Add to list').click();
  await expect(page.getByText('1/4')).toBeVisible();

  await button(page, 'Edit trip').click();
  await chooseDay(page, 'First day', '2026-02-10');
  await chooseDay(page, 'Last day', '2026-02-09');
  await expect(page.getByText('A trip cannot end before it starts.')).toBeVisible();
  await chooseDay(page, 'Last day', '2026-02-11');
  await button(page, 'Save').click();
  await expect(page.getByText('1 event falls outside the new dates')).toBeVisible();
  await button(page, 'Change dates').click();
  await expect(page.getByText('10 Feb – 11 Feb 2026 · 2 days')).toBeVisible();

  await phone.restart('/calendar?day=2026-02-11');
  await expect(button(page, 'Edit Office')).toBeVisible();
  await button(page, /Lisbon Out and about/).click();
  await phone.goOnline();
  await expect.poll(() => storedPlan(member)).toMatchObject([{ date: '2026-02-11' }]);
  expect((await member.get(`/trips/${id}/packing`)).body.items).toHaveLength(2);

  await button(page, 'Edit trip').click();
  await button(page, 'Delete trip').click();
  await button(page, 'Delete').click();
  await expect.poll(() => storedPlan(member)).toEqual([]);
});

test('Acceptance 12: a companion sees the trip chat and outfits, and cannot edit pieces', async ({
  page,
  phone,
  server,
  openPhone,
}) => {
  const [owner, companion] = [await tripClient(server), await server.signIn()];
  const displayName = `Ben ${randomUUID().slice(0, 8)}`;
  await companion.put(`/profile/${companion.user.id}`, { displayName, updatedAt: new Date().toISOString() });
  await phone.signInAs(owner);
  await page.goto(owner.path);
  await button(page, 'Companions').click();
  await button(page, 'Invite a companion').click();
  await page.getByRole('searchbox').fill(displayName);
  await tile(page, displayName).click();
  await expect(page.getByText('Invited')).toBeVisible();

  const { page: ben } = await openPhone(companion);
  await ben.goto('/calendar');
  await tab(ben, 'Trips 1').click();
  await button(ben, /Lisbon/).click();
  await button(ben, 'Join trip').click();
  await expect(ben.getByAltText('Look for Walk')).toHaveCount(3);
  await expect(ben.getByRole('button', { name: /Edit|Add event|Style/ })).toHaveCount(0);
  await button(ben, 'Trip chat').click();
  await ben.getByRole('textbox').fill('Bring a coat');
  await button(ben, 'Send').click();

  await button(page, 'Close').click();
  await button(page, 'Trip chat').click();
  await expect(page.getByText('Bring a coat')).toBeVisible();
  expect((await companion.put(`/pieces/${owner.piece.id}`, owner.piece)).status).toBe(403);

  await button(page, 'Back').click();
  await button(page, 'Companions').click();
  await button(page, `Remove ${displayName}`).click();
  await button(page, 'Remove').click();
  await expect(page.getByText(displayName)).toHaveCount(0);
  await button(ben, 'Back').click();
  await expect(ben.getByText('This trip is no longer available')).toBeVisible();
});

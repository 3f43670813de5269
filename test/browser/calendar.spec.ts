import { dayCell, expectStored, giveOutfit, spoken, storedPlan } from './harness/calendar.ts';
import { button, tile } from './harness/closet.ts';
import { expect, test } from './harness/fixtures.ts';

const [yesterday, today, tomorrow] = ['2026-03-09', '2026-03-10', '2026-03-11'];
const chip = (page, name) => page.getByRole('radio', { name, exact: true });
const tick = (page, name) => page.getByRole('checkbox', { name }).click();

// It is 00:30 on 10 March in Amsterdam, and still the 9th in UTC.
test.use({ timezoneId: 'Europe/Amsterdam' });
test.beforeEach(({ page }) => page.clock.setSystemTime('2026-03-09T23:30:00Z'));

test("Acceptance 5: an outfit planned for today and marked worn counts on the member's own day", async ({
  page,
  member,
}) => {
  const { shirt, jeans, sneakers, sweater } = await giveOutfit(member);
  await page.goto('/calendar');
  await button(page, 'Add to calendar').click();
  await button(page, 'Plan an outfit').click();
  await tile(page, 'Office').click();
  await chip(page, /^Today/).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Mark worn').click();

  const worn = { wearCount: 1, lastWornOn: today };
  await expectStored(member, shirt, { ...worn, laundry: 'dirty' });
  await expectStored(member, jeans, { ...worn, laundry: 'dirty' });
  await expectStored(member, sneakers, { ...worn, laundry: 'clean' });
  await expectStored(member, sweater, { wearCount: 0, laundry: 'clean' });

  await button(page, 'Undo').click();
  await expectStored(member, shirt, { wearCount: 0, lastWornOn: null, laundry: 'clean' });
});

test('Acceptance 6: a future entry cannot be marked, until it is moved to today', async ({ page, member }) => {
  await giveOutfit(member, [tomorrow]);
  await page.goto('/calendar');
  await dayCell(page, tomorrow).click();
  for (const mark of ['Worn', 'Changed', 'Skipped']) await expect(chip(page, mark)).toBeDisabled();

  await button(page, 'Edit Office').click();
  await button(page, 'Occasion: Work').click();
  await chip(page, 'Party').click();
  await button(page, 'Day: Tomorrow').click();
  await chip(page, /^Today/).click();
  await expect(page.getByRole('heading', { name: 'Nothing planned' })).toBeVisible();
  await button(page, 'Close').click();
  await dayCell(page, today).click();
  await chip(page, 'Worn').click();
  await expect.poll(() => storedPlan(member)).toMatchObject([{ date: today, occasion: 'party', status: 'worn' }]);

  await button(page, 'Edit Office').click();
  await button(page, 'Day: Today').click();
  await expect(chip(page, spoken(tomorrow))).toBeDisabled();
});

test('Acceptance 10: in airplane mode the calendar shows cached plans, and marks sync afterwards', async ({
  page,
  member,
  phone,
}) => {
  const { shirt } = await giveOutfit(member, [yesterday]);
  await page.goto('/calendar');
  await expect(dayCell(page, yesterday).locator('img')).toHaveCount(3);
  await phone.goOffline();
  await phone.restart();
  await expect(page.getByRole('alert')).toContainText(/offline/i);
  await expect(dayCell(page, yesterday).locator('img')).toHaveCount(3);

  await page.getByRole('tab', { name: 'Week' }).click();
  await button(page, /Office Work · Planned$/).click();
  await chip(page, 'Worn').click();
  await expect(chip(page, 'Worn')).toBeChecked();
  await phone.goOnline();
  await expectStored(member, shirt, { wearCount: 1, lastWornOn: yesterday });
});

test('a changed day counts what was worn instead, and a skipped one counts nothing', async ({ page, member }) => {
  const { shirt, jeans, sweater } = await giveOutfit(member, [today]);
  await page.goto('/calendar');
  await dayCell(page, today).click();
  await chip(page, 'Worn').click();
  await chip(page, 'Changed').click();
  await button(page, /Pieces from my closet/).click();
  await tick(page, 'White shirt');
  await tick(page, 'Navy sweater');
  await button(page, 'Use 3 pieces').click();
  await expect(page.getByText('Instead of Office')).toBeVisible();
  await expectStored(member, sweater, { wearCount: 1, laundry: 'dirty' });
  await expectStored(member, jeans, { wearCount: 1 });
  await expectStored(member, shirt, { wearCount: 0, laundry: 'clean' });

  await chip(page, 'Skipped').click();
  await expectStored(member, sweater, { wearCount: 0, laundry: 'clean' });
  await button(page, 'Undo mark').click();
  await expect.poll(() => storedPlan(member)).toMatchObject([{ status: 'planned' }]);
});

test('a second look is logged from pieces, and removing it takes its wears until that is undone', async ({
  page,
  member,
}) => {
  const { sweater } = await giveOutfit(member, [yesterday]);
  await page.goto('/calendar');
  await dayCell(page, yesterday).click();
  await button(page, 'Log what I wore').click();
  await button(page, /Pieces from my closet/).click();
  await tick(page, 'Navy sweater');
  await button(page, 'Use 1 piece').click();
  await expect(page.getByRole('radiogroup')).toHaveCount(2);
  await expectStored(member, sweater, { wearCount: 1, lastWornOn: yesterday });
  expect((await member.get('/outfits')).body.items).toHaveLength(1);

  await button(page, 'Edit Navy sweater').click();
  await button(page, 'Remove from calendar').click();
  await expectStored(member, sweater, { wearCount: 0 });
  await button(page, 'Undo').click();
  await expectStored(member, sweater, { wearCount: 1 });
});

test('a day whose piece was deleted is flagged and repaired', async ({ page, member }) => {
  const { shirt, sweater } = await giveOutfit(member, [tomorrow]);
  await member.delete(`/pieces/${shirt.id}`);
  await page.goto('/calendar');
  await expect(dayCell(page, tomorrow)).toHaveAccessibleName(/Needs a change/);
  await dayCell(page, tomorrow).click();
  await button(page, 'Make the swap').click();
  await expect.poll(async () => (await storedPlan(member))[0].pieceIds).toContain(sweater.id);
  await button(page, 'Undo').click();
  await expect(button(page, 'Edit Office')).toBeVisible();
});

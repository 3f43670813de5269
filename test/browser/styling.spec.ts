import type { Locator, Page } from '@playwright/test';
import { countBy } from 'es-toolkit';
import { addDays } from '@pleat/core/dates';
import { plainPhoto } from '../support/apiClient.ts';
import { cannedJeans, cannedShirt, cannedVision } from '../support/cannedVision.ts';
import { chatMember, chatPieces } from '../support/chatCloset.ts';
import { expect, test } from './harness/fixtures.ts';

test.use({ serverOptions: { services: { vision: cannedVision(() => [cannedShirt, cannedJeans]) } } });

const tap = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).click();
// Enough that a redo has another suitable look in any season.
const spares = ['Navy', 'Cream', 'Grey', 'Black', 'White', 'Beige', 'Brown'].flatMap((color) => [
  { name: `${color} crew sweater`, category: 'top' },
  { name: `${color} cotton tee`, category: 'top' },
  { name: `${color} slim chinos`, category: 'bottom' },
]);

test('a week is previewed, changed and approved, replacing only what the member confirms', async ({
  page,
  phone,
  server,
}) => {
  const ana = await chatMember(server, { pieces: [...chatPieces, ...spares] });
  const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  const pieceIds = [ana.piece('Brown loafers').id];
  const worn = await ana.savePlan({ date: today, status: 'worn', pieceIds });
  const replaced = await ana.savePlan({ date: addDays(today, 1), pieceIds });
  const kept = await ana.savePlan({ date: addDays(today, 2), pieceIds });
  await phone.signInAs(ana);
  await page.goto('/');
  await tap(page, 'Style my week');
  await tap(page, /^Today/);
  await page.getByRole('radio', { name: 'Party' }).click();
  await tap(page, 'Get looks');

  const tomorrow = page.getByRole('group', { name: /^Tomorrow ·/ });
  const proposed = await tomorrow.getByRole('checkbox').textContent();
  await tap(tomorrow, 'Redo');
  await expect(tomorrow.getByRole('checkbox')).not.toHaveText(proposed!);
  await tap(tomorrow, 'Swap');
  const shoes = page.getByRole('link', { name: /sneakers|loafers|boots/ });
  await shoes.click();
  const otherShoes = page.getByRole('dialog', { name: /^Swap/ }).getByRole('link').first();
  const chosen = await otherShoes.getAttribute('aria-label');
  await otherShoes.click();
  await tap(page, 'Close');
  await expect(tomorrow).toContainText(chosen!);

  const first = page.getByRole('group', { name: 'Today · Party' });
  await tap(first, 'Approve');
  await expect(first.getByRole('button', { name: 'Planned' })).toBeDisabled();
  await tap(page, 'Approve all');
  const question = page.getByRole('dialog', { name: 'Replace what’s planned?' });
  await expect(question.getByRole('checkbox')).toHaveCount(2);
  await question.getByRole('checkbox').last().click();
  await tap(question, 'Approve and replace 1 look');
  await tap(page, 'Open the calendar');

  const entryIds = async () => (await ana.read('/plan')).items.map(({ id }) => id);
  await expect.poll(entryIds).toHaveLength(9);
  expect(await entryIds()).toEqual(expect.arrayContaining([worn.id, kept.id]));
  expect(await entryIds()).not.toContain(replaced.id);
  const uses = countBy(
    (await ana.read('/outfits')).items.flatMap(({ items }) => items),
    ({ pieceId }: { pieceId: string }) => pieceId,
  );
  const clothes = [...chatPieces, ...spares].filter(({ category }) => category !== 'shoes');
  expect(clothes.filter(({ name }) => (uses[ana.piece(name).id] ?? 0) > 2)).toEqual([]);
  expect((await ana.read('/ai/usage')).used).toBe(1);
});

test('a saved outfit is scored and improved with one tap, and a photo is scored too', async ({
  page,
  phone,
  server,
}) => {
  const ana = await chatMember(server);
  const outfit = await ana.saveOutfit(['Black tee', 'Grey trousers', 'White sneakers'].map(ana.piece), {
    occasion: 'interview',
  });
  await phone.signInAs(ana);
  await page.goto(`/outfits/${outfit.id}`);
  await tap(page, 'Outfit check');
  await tap(page, 'Check this outfit');

  const score = page.getByText(/^\d+\.\d \/ 10$/);
  const before = parseFloat(await score.innerText());
  const suggestion = page.getByRole('group', { name: 'Suggestions' }).getByRole('button').first();
  const promised = await suggestion.getByText(/^\d+\.\d$/).innerText();
  await suggestion.click();
  await expect(score).toHaveText(`${promised} / 10`);
  expect(Number(promised)).toBeGreaterThan(before);
  await tap(page, 'Save as new');
  await expect.poll(async () => (await ana.read('/outfits')).items).toHaveLength(2);

  await tap(page, 'Check another');
  await tap(page, 'Use a photo');
  const photo = { name: 'mirror.png', mimeType: 'image/png', buffer: await plainPhoto() };
  await phone.choosePhotos(page.getByRole('button', { name: 'Choose from gallery' }), photo);
  await expect(page.getByRole('button', { name: 'Use a photo' }).locator('img')).toBeVisible();
  await tap(page, 'Check this outfit');
  await expect(page.getByText('Navy striped shirt, Blue jeans')).toBeVisible();
  await page
    .getByRole('button', { name: /(Add|for) your/ })
    .first()
    .click();
  await expect(page.getByText('With these from your closet')).toBeVisible();
});

test('a pair is banned from a look, and what was learned is seen and cleared', async ({ page, phone, server }) => {
  const ana = await chatMember(server);
  await ana.saveOutfit(['Red dress', 'Brown loafers'].map(ana.piece));
  const feedback = async () => (await ana.read('/feedback')).items;
  await phone.signInAs(ana);
  await page.goto('/ai-outfit');
  await tap(page, 'Get looks');
  await tap(page, 'Ban a pair');
  for (const at of [0, 1]) await page.getByRole('dialog').getByRole('checkbox').nth(at).click();
  await tap(page, 'Never pair these');
  await expect.poll(feedback).toMatchObject([{ kind: 'banned' }]);

  await phone.restart('/profile/style');
  await tap(page, /^Learned taste/);
  await expect(page.getByRole('group', { name: 'Saved: 1' })).toBeVisible();
  await tap(page, 'Clear what was learned');
  await tap(page, 'Clear');
  await expect(page.getByRole('group', { name: 'Saved: 0' })).toBeVisible();
  await tap(page, /^Allow /);
  await expect.poll(feedback).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { users } from '@pleat/server/auth/tables';
import { expect, test } from './harness/fixtures.ts';

test('a screen that always crashes is reported, and starting again leads home', async ({ page, phone, member }) => {
  const path = `/pieces/${randomUUID()}`;
  const piece = { name: 'Loden coat', category: 'outerwear', imageUrl: await member.uploadPhoto() };
  await member.put(path, { ...piece, price: '240', currency: 'CHF', updatedAt: new Date() });
  await page.addInitScript(`Number.prototype.toLocaleString = function (locale, options) {
    if (options?.currency === 'CHF') throw new RangeError('No such currency');
    return String(this);
  }`);

  await page.goto(path);
  await expect(page.getByText('Pleat hit a snag')).toBeVisible();
  await page.getByRole('button', { name: 'Start again' }).click();
  await page.getByRole('tab', { name: 'Closet' }).click();
  await expect(page.getByRole('link', { name: /Loden coat/ })).toBeVisible();
  expect(phone.errors.splice(0)).toEqual([expect.stringContaining('No such currency')]);
});

test('a member whom a restored backup lacks signs in again and keeps their wardrobe', async ({
  page,
  phone,
  member,
  server,
}) => {
  const [path, email] = [`/pieces/${randomUUID()}`, member.user.email];
  const piece = { name: 'Loden coat', category: 'outerwear', imageUrl: await member.uploadPhoto() };
  await member.put(path, { ...piece, updatedAt: new Date() });
  await member.put(`/profile/${member.user.id}`, { goals: 'Buy less', updatedAt: new Date() });
  await page.goto('/closet');
  await expect(page.getByRole('link', { name: /Loden coat/ })).toBeVisible();

  await server.db.delete(users).where(eq(users.id, member.user.id));
  await phone.restart();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Sign-in code').fill(await server.mailbox.codeFor(email));
  await page.getByRole('button', { name: 'Keep my wardrobe' }).click();

  const successor = await server.signIn({ email });
  await expect.poll(async () => (await successor.get(path)).body).toMatchObject(piece);
  expect((await successor.get(piece.imageUrl)).status).toBe(200);
  expect((await successor.get(`/profile/${successor.user.id}`)).body.goals).toBe('Buy less');
});

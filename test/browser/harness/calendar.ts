import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import dayjs from 'dayjs';
import type { TestMember } from '../../support/testServer.ts';
import { itemsOf } from '../../support/wardrobe.ts';
import { givePieces } from './closet.ts';

const give = async (member: TestMember, path: string, fields: object) =>
  (await member.put(`${path}/${randomUUID()}`, { updatedAt: new Date().toISOString(), ...fields })).body;

/** A shirt, jeans and sneakers saved as "Office" and planned for each of the days, and a spare sweater. */
export const giveOutfit = async (member: TestMember, days: string[] = []) => {
  const [shirt, jeans, sneakers, sweater] = await givePieces(member, [
    { name: 'White shirt' },
    { name: 'Blue jeans', category: 'bottom' },
    { name: 'White sneakers', category: 'shoes' },
    { name: 'Navy sweater' },
  ]);
  const items = itemsOf([shirt.id, jeans.id, sneakers.id]);
  const outfit = await give(member, '/outfits', { name: 'Office', occasion: 'work', items });
  for (const date of days)
    await give(member, '/plan', { date, occasion: 'work', status: 'planned', outfitId: outfit.id });
  return { shirt, jeans, sneakers, sweater, outfit };
};

/** Waits until the server holds these fields of the piece. */
export const expectStored = (member: TestMember, { id }: { id: string }, fields: Record<string, unknown>) =>
  expect.poll(async () => (await member.get(`/pieces/${id}`)).body).toMatchObject(fields);

export const storedPlan = async (member: TestMember) =>
  (await member.get('/plan')).body.items.toSorted((a, b) => a.date.localeCompare(b.date));

export const spoken = (day: string) => dayjs(day).format('dddd D MMMM YYYY');

export const dayCell = (page: Page, day: string) => page.getByRole('button', { name: `${spoken(day)}:` });

import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TestMember } from '../../support/testServer.ts';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();

export const tile = (page: Page, name: string) => page.getByRole('link', { name });

/** Pieces that share one photo, which is all that most tests need. */
export const givePieces = async (member: TestMember, pieces: Record<string, unknown>[]) => {
  const imageUrl = await member.uploadPhoto();
  const stored = [];
  for (const piece of pieces) {
    stored.push(
      (
        await member.put(`/pieces/${randomUUID()}`, {
          category: 'top',
          imageUrl,
          updatedAt: new Date().toISOString(),
          ...piece,
        })
      ).body,
    );
  }
  return stored;
};

export const storedPieces = async (member: TestMember) => (await member.get('/pieces')).body.items;

import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { isLive } from '@pleat/core/sync/merge';
import { settleOutfit } from '@pleat/core/wear/incomplete';
import { logActivity } from '../activity/log.ts';
import { keepPublication, publishedAtOf } from '../community/publishing.ts';
import { tickStep } from '../profile/onboarding.ts';
import type { Hooks } from '../sync/hooks.ts';
import { lookUpPieces } from './incomplete.ts';
import { outfitItems } from './tables.ts';

export const outfitHooks: Hooks<'outfit'> = {
  settle: async ({ tx }, before, outfit) => ({
    ...settleOutfit(before, outfit, await lookUpPieces(tx, outfit.items)),
    publishedAt: publishedAtOf(before, outfit),
  }),

  afterSave: async (writing, before, outfit) => {
    const { tx } = writing;
    if (!isEqual(before?.items, outfit.items)) {
      await tx.delete(outfitItems).where(eq(outfitItems.outfitId, outfit.id));
      await tx
        .insert(outfitItems)
        .values(outfit.items.map((item, position) => ({ ...item, position, outfitId: outfit.id })));
    }

    const line = { refId: outfit.id, at: outfit.updatedAt, name: outfit.name };
    if (!before) {
      await tickStep(writing, 'outfit');
      await logActivity(writing, { ...line, type: 'outfit_saved' });
    } else if (isLive(before) && !isLive(outfit)) {
      await logActivity(writing, { ...line, type: 'outfit_deleted' });
    }
    await keepPublication(writing, before, outfit);
  },
};

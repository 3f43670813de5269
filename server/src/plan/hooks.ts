import type { Outfit } from '@pleat/core/records/outfit';
import type { PlanEntry } from '@pleat/core/records/planEntry';
import { isLive } from '@pleat/core/sync/merge';
import { effectsOfEntry, settleTripEntry } from '@pleat/core/trips/effects';
import { outfitWornId, piecesAt, settleMark } from '@pleat/core/wear/marks';
import { logActivity, retractActivity } from '../activity/log.ts';
import { lookUpPieces } from '../outfits/incomplete.ts';
import { tickStep } from '../profile/onboarding.ts';
import type { Hooks } from '../sync/hooks.ts';
import type { OwnerLock } from '../sync/ownerLock.ts';
import { recordsWithIds } from '../sync/read.ts';
import { findEvent, storeEffects } from '../trips/effects.ts';
import { replaceWears } from './wears.ts';

/** A deleted outfit is found too: a day that was planned with it can still be marked. */
const findOutfit = async ({ tx, ownerId }: OwnerLock, id: string | null): Promise<Outfit | undefined> =>
  id === null ? undefined : (await recordsWithIds(tx, 'outfit', ownerId, [id]))[0];

/** An entry has one line for its planning and one for its mark, however often the member changes their mind. */
const logEntry = async (lock: OwnerLock, before: PlanEntry | undefined, entry: PlanEntry): Promise<void> => {
  if (before) {
    if ((['status', 'date', 'markedAt', 'deletedAt'] as const).every((field) => before[field] === entry[field])) return;
    await retractActivity(lock, entry.id, ['day_worn', 'day_changed', 'day_skipped']);
    if (entry.status === 'planned' || !isLive(entry)) return;
  }
  const outfit = await findOutfit(lock, entry.status === 'changed' ? entry.changedToOutfitId : entry.outfitId);
  const at = entry.markedAt ?? entry.updatedAt;
  await logActivity(lock, { type: `day_${entry.status}`, refId: entry.id, at, name: outfit?.name, date: entry.date });
};

export const planHooks: Hooks<'plan'> = {
  settle: async (writing, before, entry, { updatedAt }) => {
    const outfit = await findOutfit(writing, outfitWornId(entry));
    const outfitPieceIds = outfit && piecesAt(outfit, updatedAt, await lookUpPieces(writing.tx, outfit.items));
    const event = await findEvent(writing, entry.tripEventId);
    return settleTripEntry(before, settleMark(before, entry, updatedAt, outfitPieceIds), event);
  },

  afterSave: async (writing, before, entry) => {
    await replaceWears(writing, before, entry);
    const event = await findEvent(writing, entry.tripEventId);
    if (event) await storeEffects(writing, { tripEvent: [event] }, (records) => effectsOfEntry(records, entry));
    if (!before) await tickStep(writing, 'plan');
    await logEntry(writing, before, entry);
  },
};

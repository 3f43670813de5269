import { eq } from 'drizzle-orm';
import type { ActivityType } from '@pleat/core/api/activity';
import { piecesToStart } from '@pleat/core/records/onboarding';
import type { Piece } from '@pleat/core/records/piece';
import { isLive } from '@pleat/core/sync/merge';
import { outdatesCovers } from '@pleat/core/wear/incomplete';
import { affectsLaundry, withLaundrySetting, withWears } from '@pleat/core/wear/pieceWear';
import { logInOneGo } from '../activity/log.ts';
import { queueRedraw } from '../community/redraw.ts';
import { dropCoversShowing, flagOutfitsHolding } from '../outfits/incomplete.ts';
import { readWears } from '../plan/wears.ts';
import { tickStep } from '../profile/onboarding.ts';
import { profiles } from '../profile/tables.ts';
import type { Hooks } from '../sync/hooks.ts';

const activityOf = (before: Piece | undefined, piece: Piece): ActivityType | undefined => {
  if (!before) return 'piece_added';
  if (!isLive(piece)) return isLive(before) ? 'piece_deleted' : undefined;
  if (piece.archived && !before.archived) return 'piece_archived';
  const isWashed = piece.laundrySet !== before.laundrySet && piece.laundry === 'clean' && before.laundry !== 'clean';
  return isWashed ? 'piece_washed' : undefined;
};

export const pieceHooks: Hooks<'piece'> = {
  settle: async ({ tx, ownerId }, before, merged, { fields, updatedAt }) => {
    const piece = withLaundrySetting(merged, fields.laundry, updatedAt);
    if (before) return affectsLaundry(before, piece) ? withWears(piece, await readWears(tx, [piece.id])) : piece;
    if (fields.currency) return piece;
    const [owner] = await tx.select({ currency: profiles.currency }).from(profiles).where(eq(profiles.id, ownerId));
    return { ...piece, ...owner };
  },

  afterSave: async (writing, before, piece) => {
    if (before && isLive(before) !== isLive(piece)) await flagOutfitsHolding(writing, piece.id);
    if (before && outdatesCovers(before, piece)) await dropCoversShowing(writing, piece.id);
    if (before) await queueRedraw(writing, before, piece);
    if (!isLive(before) && writing.counts.piece === piecesToStart) await tickStep(writing, 'pieces');
    const type = activityOf(before, piece);
    if (type) await logInOneGo(writing, { type, refId: piece.id, at: piece.updatedAt, name: piece.name });
  },
};

import { and, eq, isNull, or } from 'drizzle-orm';
import { ApiError } from '../http/errors.ts';
import type { OwnerLock } from '../sync/ownerLock.ts';
import { pieces } from './tables.ts';

/** A piece cannot do without its pictures. Under the owner's lock, no piece can take this one up meanwhile. */
export const assertNoPieceShows = async ({ tx, ownerId }: OwnerLock, url: string): Promise<void> => {
  const [user] = await tx
    .select({ pieceId: pieces.id })
    .from(pieces)
    .where(
      and(
        eq(pieces.ownerId, ownerId),
        isNull(pieces.deletedAt),
        or(eq(pieces.imageUrl, url), eq(pieces.cutoutUrl, url)),
      ),
    )
    .limit(1);
  if (user) {
    throw new ApiError(
      409,
      'media_in_use',
      'A piece uses this photo. Give it another, or delete the piece first.',
      user,
    );
  }
};

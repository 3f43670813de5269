import type { Commit, Stored } from '../storage/LocalStore.ts';

/** The earlier account may have been deleted on purpose, or a look withdrawn since this phone last synced. */
const unpublished = (key: string, value: unknown): unknown =>
  key === 'visibility' && value === 'public' ? 'private' : value;

/**
 * One account's store as another's. The profile takes the new member's id, and every look is private. The server has
 * never heard of the checkpoint, so the first sync finds that it went back and sends every record.
 */
export const carriedOver = ({ rows, queue, photos, proposals, checkpoint }: Stored, from: string, to: string): Commit =>
  JSON.parse(
    JSON.stringify({ rows, queue, photos, proposals, checkpoint }).replaceAll(from, to),
    unpublished,
  ) as Commit;

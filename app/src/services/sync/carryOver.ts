import type { Commit, Stored } from '../storage/LocalStore.ts';

/**
 * One account's store as another's. The profile has its member's id, which is all that changes. The server has never
 * heard of the checkpoint, so the first sync finds that it went back and sends every record.
 */
export const carriedOver = ({ rows, queue, photos, proposals, checkpoint }: Stored, from: string, to: string): Commit =>
  JSON.parse(JSON.stringify({ rows, queue, photos, proposals, checkpoint }).replaceAll(from, to)) as Commit;

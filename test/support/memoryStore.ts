import type { Change } from '@pleat/core/sync/registry';
import type { Proposal } from '../../app/src/services/lens/proposal.ts';
import type {
  Checkpoint,
  KeptPhoto,
  LocalStore,
  QueueEntry,
  UnsentMessage,
} from '../../app/src/services/storage/LocalStore.ts';

const asStored = <T>(value: T): T => JSON.parse(JSON.stringify(value));

/** A phone's storage in memory. It outlives `close`, as a file does. */
export const memoryStore = (): LocalStore => {
  const rows = new Map<string, Change>();
  const queue = new Map<number, QueueEntry>();
  const photos = new Map<string, KeptPhoto>();
  const proposals = new Map<string, Proposal>();
  const outbox = new Map<string, UnsentMessage>();
  const replies = new Map<string, unknown>();
  let checkpoint: Checkpoint | undefined;

  return {
    load: async () =>
      asStored({
        rows: [...rows.values()],
        queue: [...queue.values()].sort((a, b) => a.position - b.position),
        photos: [...photos.values()],
        proposals: [...proposals.values()],
        outbox: [...outbox.values()],
        checkpoint,
      }),
    commit: async (given) => {
      const commit = asStored(given);
      commit.rows?.forEach((row) => rows.set(`${row.type}/${row.record.id}`, row));
      commit.queue?.forEach((entry) => queue.set(entry.position, entry));
      commit.photos?.forEach((photo) => photos.set(photo.address, photo));
      commit.proposals?.forEach((proposal) => proposals.set(proposal.id, proposal));
      commit.dropProposals?.forEach((id) => proposals.delete(id));
      commit.outbox?.forEach((message) => outbox.set(message.clientId, message));
      commit.dropRows?.forEach(({ type, id }) => rows.delete(`${type}/${id}`));
      commit.dropPositions?.forEach((position) => queue.delete(position));
      commit.dropPhotos?.forEach((address) => photos.delete(address));
      commit.dropMessages?.forEach((clientId) => outbox.delete(clientId));
      checkpoint = commit.checkpoint ?? checkpoint;
    },
    replies: {
      keep: async (path, reply) => replies.set(path, asStored(reply)),
      read: async (path) => replies.get(path) ?? null,
    },
    close: async () => undefined,
  };
};

import type { Pull } from '@pleat/core/api/sync';
import type { LostWrite } from '@pleat/core/sync/lostWrites';
import type { Change } from '@pleat/core/sync/registry';
import type { Seen } from '@pleat/core/sync/seen';
import type { Write } from '@pleat/core/sync/write';
import { differenceBy, isEqual } from 'es-toolkit';
import { takeTurns } from '../storage/inTurn.ts';
import type { Checkpoint, Commit, LocalStore, QueueEntry, Stored } from '../storage/LocalStore.ts';
import { type Clock, createClock } from './clock.ts';
import { draftWrite, type Edit } from './drafts.ts';
import { createQueue, isWaiting } from './queue.ts';
import { createReplica, referenceTo, type Replica } from './replica.ts';
import { knownShape } from './shape.ts';
import type { SyncStatusStore } from './status.ts';

interface FreshStart {
  /** All that the server has. */
  rows: Change[];
  checkpoint: Checkpoint;
  lost: LostWrite[];
  mend: (write: Write) => Write;
}

/** The account's rows and queue. Every change is saved before it is shown, and changes never interleave. */
export interface Ledger {
  replica: Replica;
  entries: () => QueueEntry[];
  version: () => number;
  seen: () => Seen;
  /** Call it as the page arrives. */
  checkpointAt: (page: Pull, seen: Seen) => Checkpoint;
  /** Saves all of the edits or none. */
  edit: (edits: Edit[]) => Promise<void>;
  /** Notes that entries were sent or refused. */
  mark: (entries: QueueEntry[]) => Promise<void>;
  takePage: (page: Pull) => Promise<void>;
  /** Replaces every row, and puts the lost writes ahead of the queue, all of which is then sent again. */
  startOver: (start: FreshStart) => Promise<void>;
  /** Shows what `mark` and `takePage` have put off, since replaying the queue after each would be quadratic. */
  refresh: () => Promise<void>;
  retry: (refusalId: number) => Promise<void>;
  discard: (refusalId: number) => Promise<void>;
}

interface LedgerParts {
  store: LocalStore;
  stored: Stored;
  status: SyncStatusStore;
  newId: () => string;
  phoneTime: () => number;
}

const positionsOf = (entries: QueueEntry[]): number[] => entries.map(({ position }) => position);

export const createLedger = ({ store, stored, status, newId, phoneTime }: LedgerParts): Ledger => {
  const inTurn = takeTurns();
  const queue = createQueue(stored.queue);
  const replica = createReplica(stored.rows, queue.shownWrites());
  let { checkpoint } = stored;
  let unshownRows: Change[] = [];
  let stale = false;
  let lastSent = stored.queue.filter(({ sent }) => sent).at(-1);

  const firstSeen = { reader: newId(), version: checkpoint?.version ?? 0 };
  const seen = (): Seen => ({ ...(checkpoint?.seen ?? firstSeen), writeId: lastSent?.write.writeId });

  const checkpointAt = ({ version, hasMore, serverTime }: Pull, before: Seen): Checkpoint => ({
    version,
    complete: !hasMore || (checkpoint?.complete ?? false),
    serverTime,
    // Taken on arrival, the offset errs by the reply's travel time toward the past, which the server never clamps.
    clockOffset: Date.parse(serverTime) - phoneTime(),
    shape: knownShape,
    seen: { reader: before.reader, version: Math.max(before.version, version) },
  });

  const newClock = (): Clock =>
    createClock(phoneTime, checkpoint, queue.entries().filter(isWaiting).at(-1)?.write.updatedAt);
  let clock = newClock();

  const save = async (commit: Commit): Promise<void> => {
    await store.commit(commit);
    commit.queue?.forEach(queue.put);
    commit.dropPositions?.forEach(queue.drop);
    checkpoint = commit.checkpoint ?? checkpoint;
    status.setState({ pending: queue.waitingCount() });
  };

  const refresh = (): void => {
    if (stale) replica.rebase(unshownRows, queue.shownWrites());
    unshownRows = [];
    stale = false;
    const notSaved = queue.notSaved();
    if (!isEqual(notSaved, status.getState().notSaved)) status.setState({ notSaved });
    status.setState({ pending: queue.waitingCount(), firstPullDone: checkpoint?.complete ?? false });
  };
  refresh();

  const resolve = (refusalId: number, decide: (entries: QueueEntry[]) => Commit): Promise<void> =>
    inTurn(async () => {
      await save(decide(queue.entries().filter(({ refusal }) => refusal?.id === refusalId)));
      stale = true;
      refresh();
    });

  return {
    replica,
    entries: queue.entries,
    version: () => checkpoint?.version ?? 0,
    seen,
    checkpointAt,
    edit: (edits) =>
      inTurn(async () => {
        const draft = replica.draft();
        const entries = edits.flatMap((edit) => {
          const creates = !draft.get(edit.type, edit.id);
          const write = draftWrite(draft, edit, clock, newId());
          return write ? [{ position: queue.takePosition(), write, creates }] : [];
        });
        await save({ queue: entries });
        replica.show(draft.changes());
      }),
    mark: (entries) =>
      inTurn(async () => {
        await save({ queue: entries });
        lastSent = entries.filter(({ sent }) => sent).at(-1) ?? lastSent;
        stale ||= entries.some(({ refusal }) => refusal);
      }),
    takePage: (page) => {
      const { items, hasMore } = page;
      const reached = checkpointAt(page, seen());
      return inTurn(async () => {
        const dropPositions = hasMore ? [] : positionsOf(queue.entries().filter(({ sent }) => sent));
        await save({ rows: items, dropPositions, checkpoint: reached });
        if (!hasMore) lastSent = undefined;
        unshownRows.push(...items);
        stale ||= items.length + dropPositions.length > 0;
        if (hasMore && unshownRows.length < queue.size()) return;
        clock = newClock();
        refresh();
      });
    },
    startOver: ({ rows, checkpoint: reached, lost, mend }) =>
      inTurn(async () => {
        const gone = differenceBy(replica.serverRows(), rows, ({ type, record }) => type + record.id);
        const queued = queue.entries();
        const again = [...lost, ...queued].map((entry) => ({
          ...entry,
          position: queue.takePosition(),
          write: mend(entry.write),
          sent: false,
        }));
        const drops = { dropRows: gone.map(referenceTo), dropPositions: positionsOf(queued) };
        await save({ rows, queue: again, checkpoint: reached, ...drops });
        lastSent = undefined;
        replica.rebase(rows, queue.shownWrites(), gone);
        refresh();
      }),
    refresh: () => inTurn(refresh),
    retry: (refusalId) =>
      resolve(refusalId, (entries) => ({ queue: entries.map((entry) => ({ ...entry, refusal: undefined })) })),
    discard: (refusalId) => resolve(refusalId, (entries) => ({ dropPositions: positionsOf(entries) })),
  };
};

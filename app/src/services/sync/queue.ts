import type { Write } from '@pleat/core/sync/write';
import type { QueueEntry, Refusal } from '../storage/LocalStore.ts';

/** A refused write, followed by the writes that depend on it. */
export interface NotSaved extends Refusal {
  entries: [QueueEntry, ...QueueEntry[]];
}

export interface Queue {
  /** In order of position. */
  entries: () => QueueEntry[];
  size: () => number;
  waitingCount: () => number;
  /** The writes that lie on top of the server's rows. */
  shownWrites: () => Write[];
  notSaved: () => NotSaved[];
  takePosition: () => number;
  put: (entry: QueueEntry) => void;
  drop: (position: number) => void;
}

export const isWaiting = (entry: QueueEntry | undefined): boolean => !!entry && !entry.sent && !entry.refusal;

export const createQueue = (stored: QueueEntry[]): Queue => {
  const byPosition = new Map(stored.map((entry) => [entry.position, entry]));
  let waiting = stored.filter(isWaiting).length;
  let lastPosition = stored.at(-1)?.position ?? 0;
  const entries = (): QueueEntry[] => [...byPosition.values()];

  return {
    entries,
    size: () => byPosition.size,
    waitingCount: () => waiting,
    shownWrites: () => entries().flatMap(({ write, refusal }) => (refusal ? [] : [write])),
    notSaved: () => {
      const groups = new Map<number, NotSaved>();
      for (const entry of byPosition.values()) {
        if (!entry.refusal) continue;
        const group = groups.get(entry.refusal.id);
        if (group) group.entries.push(entry);
        else groups.set(entry.refusal.id, { ...entry.refusal, entries: [entry] });
      }
      return [...groups.values()];
    },
    takePosition: () => ++lastPosition,
    put: (entry) => {
      waiting += Number(isWaiting(entry)) - Number(isWaiting(byPosition.get(entry.position)));
      byPosition.set(entry.position, entry);
    },
    drop: (position) => {
      waiting -= Number(isWaiting(byPosition.get(position)));
      byPosition.delete(position);
    },
  };
};

import { applyWrite } from '@pleat/core/sync/apply';
import { isLive } from '@pleat/core/sync/merge';
import type { Change, RecordOf, Reference, SyncedType } from '@pleat/core/sync/registry';
import type { Write } from '@pleat/core/sync/write';
import { isEqual } from 'es-toolkit';
import { createLayer, type Layer } from './layer.ts';

/** The live records as the member sees them. Each answer keeps its identity until its content changes. */
export interface LiveRecords {
  find: <T extends SyncedType>(type: T, id: string) => RecordOf<T> | undefined;
  list: <T extends SyncedType>(type: T) => readonly RecordOf<T>[];
  byId: <T extends SyncedType>(type: T) => ReadonlyMap<string, RecordOf<T>>;
  subscribe: (listener: () => void) => () => void;
}

/** The server's rows in memory, with the queue applied on top. */
export interface Replica extends LiveRecords {
  onServer: Layer['get'];
  serverRows: () => Change[];
  /** A scratch layer for trying edits, which nobody sees. */
  draft: () => Layer;
  show: (changes: Change[]) => void;
  /** Takes rows from the server and applies the queue afresh, which undoes any write that has left it. */
  rebase: (pulled: Change[], queue: Write[], gone?: Change[]) => void;
}

export const referenceTo = ({ type, record }: Change): Reference => ({ type, id: record.id });

const replay = (rows: Layer, queue: Write[]): Layer => {
  const layer = createLayer(rows);
  for (const write of queue) applyWrite(layer, write).forEach(layer.put);
  return layer;
};

export const createReplica = (storedRows: Change[], storedQueue: Write[]): Replica => {
  const rows = createLayer();
  storedRows.forEach(rows.put);
  let view = replay(rows, storedQueue);

  const listeners = new Set<() => void>();
  // Built when a screen asks, so an edit pays only for the records that it changes.
  const lists = new Map<SyncedType, unknown>();
  const maps = new Map<SyncedType, unknown>();

  const announce = (changes: Change[]): void => {
    for (const { type } of changes) {
      lists.delete(type);
      maps.delete(type);
    }
    if (changes.length > 0) listeners.forEach((listener) => listener());
  };

  const list = <T extends SyncedType>(type: T): RecordOf<T>[] => {
    if (!lists.has(type)) lists.set(type, view.all(type).filter(isLive));
    return lists.get(type) as RecordOf<T>[];
  };

  /** The server's echo of an edit is equal to what is on screen, and must not draw it again. */
  const keepingIdentity = (change: Change): Change => {
    const shown = view.get(change.type, change.record.id);
    return isEqual(shown, change.record) ? ({ type: change.type, record: shown } as Change) : change;
  };

  return {
    find: (type, id) => {
      const record = view.get(type, id);
      return isLive(record) ? record : undefined;
    },
    list,
    byId: <T extends SyncedType>(type: T) => {
      if (!maps.has(type)) maps.set(type, new Map(list(type).map((record) => [record.id, record])));
      return maps.get(type) as Map<string, RecordOf<T>>;
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    onServer: rows.get,
    serverRows: rows.changes,
    draft: () => createLayer(view),
    show: (changes) => {
      changes.forEach(view.put);
      announce(changes);
    },
    rebase: (pulled, queue, gone = []) => {
      const touched = [...pulled, ...gone, ...view.changes()];
      const before = touched.map(({ type, record }) => view.get(type, record.id));
      pulled.map(keepingIdentity).forEach(rows.put);
      gone.map(referenceTo).forEach(rows.drop);

      const next = replay(rows, queue);
      const replayed = next.changes().map(keepingIdentity);
      replayed.forEach(next.put);
      const changed = [
        ...touched.filter(({ type, record }, index) => next.get(type, record.id) !== before[index]),
        ...replayed.filter(({ type, record }) => record !== view.get(type, record.id)),
      ];
      view = next;
      announce(changed);
    },
  };
};

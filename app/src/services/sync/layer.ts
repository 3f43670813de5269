import {
  type Change,
  type RecordOf,
  type Reference,
  registry,
  type SyncedType,
  syncedTypes,
} from '@pleat/core/sync/registry';

/** Records that cover those of the layer below. Tombstones count as records. */
export interface Layer {
  get: <T extends SyncedType>(type: T, id: string) => RecordOf<T> | undefined;
  /** Given `referringTo`, it may leave out the records that refer to none of those ids. */
  all: <T extends SyncedType>(type: T, referringTo?: string[]) => RecordOf<T>[];
  put: (change: Change) => void;
  /** Takes a record out of this layer, tombstone and all. */
  drop: (record: Reference) => void;
  /** This layer's own records. */
  changes: () => Change[];
}

interface Table<T extends SyncedType> {
  records: Map<string, RecordOf<T>>;
  /** For an id, the records that refer to it or once did. Built at first use, to keep start-up short. */
  referrers?: Map<string, Set<string>>;
}

const noteReferences = <T extends SyncedType>(index: Map<string, Set<string>>, type: T, record: RecordOf<T>): void => {
  for (const { id } of registry[type].references(record)) {
    index.set(id, (index.get(id) ?? new Set<string>()).add(record.id));
  }
};

export const createLayer = (below?: Layer): Layer => {
  const tables = Object.fromEntries(syncedTypes.map((type) => [type, { records: new Map() }])) as {
    [T in SyncedType]: Table<T>;
  };

  const own = <T extends SyncedType>(type: T, referringTo?: string[]): RecordOf<T>[] => {
    const table: Table<T> = tables[type];
    if (!referringTo) return [...table.records.values()];
    if (!table.referrers) {
      table.referrers = new Map();
      for (const record of table.records.values()) noteReferences(table.referrers, type, record);
    }
    const ids = new Set(referringTo.flatMap((id) => [...(table.referrers?.get(id) ?? [])]));
    return [...ids].map((id) => table.records.get(id)).filter((record) => record !== undefined);
  };

  const put = <T extends SyncedType>({ type, record }: Change<T>): void => {
    const table: Table<T> = tables[type];
    table.records.set(record.id, record);
    if (table.referrers) noteReferences(table.referrers, type, record);
  };

  return {
    get: (type, id) => tables[type].records.get(id) ?? below?.get(type, id),
    all: (type, referringTo) => {
      if (!below) return own(type, referringTo);
      const { records } = tables[type];
      const lower = below.all(type, referringTo);
      if (records.size === 0) return lower;
      if (referringTo) return [...lower.filter(({ id }) => !records.has(id)), ...own(type, referringTo)];
      // An edited record keeps its place in the list.
      const added = own(type).filter(({ id }) => !below.get(type, id));
      return [...lower.map((record) => records.get(record.id) ?? record), ...added];
    },
    put,
    drop: ({ type, id }) => void tables[type].records.delete(id),
    changes: () => syncedTypes.flatMap((type) => own(type).map((record) => ({ type, record }) as Change)),
  };
};

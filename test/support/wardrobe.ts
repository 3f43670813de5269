import { randomUUID } from 'node:crypto';
import { applyWrite } from '@pleat/core/sync/apply';
import { syncedTypes } from '@pleat/core/sync/registry';
import { draftDeletion, draftEdit } from '@pleat/core/sync/write';

/** The stamp that many minutes into 2026. */
export const minute = (count) => new Date(Date.UTC(2026, 0, 1, 0, count)).toISOString();

export const itemsOf = (pieceIds) =>
  pieceIds.map((pieceId, z) => ({ pieceId, x: 0.5, y: 0.5, scale: 1, rotation: 0, z }));

/** One account's records in memory, changed by core's rules alone. Each write is a minute after the last. */
export const createWardrobe = (imageUrl = '/media/photo') => {
  const rows = Object.fromEntries(syncedTypes.map((type) => [type, new Map()]));
  const records = { get: (type, id) => rows[type].get(id), all: (type) => [...rows[type].values()] };
  const writes = [];
  const stamp = (at) => ({ updatedAt: at ?? minute(writes.length), writeId: randomUUID() });

  const apply = (write) => {
    for (const { type, record } of applyWrite(records, write)) rows[type].set(record.id, record);
  };
  const commit = (write) => {
    if (!write) return;
    writes.push(write);
    apply(write);
  };
  const edit = (type, id, changes, at?) => {
    commit(draftEdit(type, id, records.get(type, id), changes, stamp(at)));
    return id;
  };

  return {
    ...records,
    writes,
    apply,
    edit,
    remove: (type, id, at?) => commit(draftDeletion(type, records.get(type, id), stamp(at))),
    addPiece: (fields = {}) => edit('piece', randomUUID(), { name: 'Shirt', category: 'top', imageUrl, ...fields }),
    addOutfit: (pieceIds, fields = {}) =>
      edit('outfit', randomUUID(), { name: 'Look', items: itemsOf(pieceIds), ...fields }),
    plan: (fields) =>
      edit('plan', randomUUID(), { date: '2026-01-01', occasion: 'casual', status: 'planned', ...fields }),
  };
};

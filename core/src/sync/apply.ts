import { isEqual, union } from 'es-toolkit';
import { effectsOfEntry, effectsOfEvent, effectsOfTrip, settleTripEntry } from '../trips/effects.ts';
import { isIncomplete, outdatesCovers, settleOutfit } from '../wear/incomplete.ts';
import { outfitWornId, piecesAt, settleMark, wearsByPiece } from '../wear/marks.ts';
import { affectsLaundry, withLaundrySetting, withWears } from '../wear/pieceWear.ts';
import { type Edit, isLive, mergeDeletion, mergeEdit } from './merge.ts';
import type { Change, RecordOf, SyncedType } from './registry.ts';
import type { Write } from './write.ts';

/** One account's records, tombstones included. */
export type Records = {
  get: <T extends SyncedType>(type: T, id: string) => RecordOf<T> | undefined;
  /** May leave out the records that refer to none of the ids in `referringTo`. */
  all: <T extends SyncedType>(type: T, referringTo?: string[]) => Iterable<RecordOf<T>>;
};

type Rules<T extends SyncedType> = {
  /** Fills in the fields that follow from other records. */
  settle?: (records: Records, before: RecordOf<T> | undefined, merged: RecordOf<T>, edit: Edit<T>) => RecordOf<T>;
  /** The other records that change with this one. Their `updatedAt` stays, since nobody edited them. */
  effects?: (records: Records, before: RecordOf<T> | undefined, after: RecordOf<T>) => Change[];
};

const effectsOfWear = (records: Records, before: RecordOf<'plan'> | undefined, entry: RecordOf<'plan'>): Change[] => {
  const pieceIds = union(before?.wornPieceIds ?? [], entry.wornPieceIds);
  if (pieceIds.length === 0) return [];
  const calendar = [...records.all('plan', pieceIds)].filter((other) => other.id !== entry.id).concat(entry);
  return [...wearsByPiece(calendar, pieceIds)].flatMap(([id, wears]) => {
    const piece = records.get('piece', id);
    return piece ? [{ type: 'piece', record: withWears(piece, wears) }] : [];
  });
};

const rules: { [T in SyncedType]?: Rules<T> } = {
  piece: {
    settle: (records, before, merged, { fields, updatedAt }) => {
      const piece = withLaundrySetting(merged, fields.laundry, updatedAt);
      if (!before) {
        const [owner] = records.all('profile');
        return { ...piece, currency: fields.currency ?? owner?.currency ?? piece.currency };
      }
      if (!affectsLaundry(before, piece)) return piece;
      return withWears(piece, wearsByPiece(records.all('plan', [piece.id]), [piece.id]).get(piece.id) ?? []);
    },
    effects: (records, before, piece) => {
      if (!before) return [];
      const outdated = outdatesCovers(before, piece);
      if (!outdated && isLive(before) === isLive(piece)) return [];
      const pieceById = (id: string): RecordOf<'piece'> | undefined =>
        id === piece.id ? piece : records.get('piece', id);
      return [...records.all('outfit', [piece.id])]
        .filter((outfit) => outfit.items.some((item) => item.pieceId === piece.id))
        .map((outfit) => ({
          type: 'outfit',
          record: { ...outfit, incomplete: isIncomplete(outfit, pieceById), ...(outdated && { coverUrl: null }) },
        }));
    },
  },
  outfit: {
    settle: (records, before, outfit) => settleOutfit(before, outfit, (id) => records.get('piece', id)),
  },
  trip: { effects: effectsOfTrip },
  tripEvent: { effects: (records, _before, event) => effectsOfEvent(records, event) },
  plan: {
    settle: (records, before, entry, { updatedAt }) => {
      const outfitId = outfitWornId(entry);
      const outfit = outfitId === null ? undefined : records.get('outfit', outfitId);
      const outfitPieceIds = outfit && piecesAt(outfit, updatedAt, (id) => records.get('piece', id));
      const event = entry.tripEventId === null ? undefined : records.get('tripEvent', entry.tripEventId);
      return settleTripEntry(before, settleMark(before, entry, updatedAt, outfitPieceIds), event);
    },
    effects: (records, before, entry) => [...effectsOfWear(records, before, entry), ...effectsOfEntry(records, entry)],
  },
};

/** What changes when `records` takes this record: the record itself, then the ones that follow from it. */
export const applyRecord = <T extends SyncedType>(records: Records, type: T, record: RecordOf<T>): Change[] => {
  const effects = rules[type]?.effects?.(records, records.get(type, record.id), record) ?? [];
  const changed = effects.filter((change) => !isEqual(change.record, records.get(change.type, change.record.id)));
  return [{ type, record } as Change, ...changed];
};

/** What a write changes, by the rules that the server will apply to it. The written record comes first. */
export const applyWrite = <T extends SyncedType>(records: Records, write: Write<T>): Change[] => {
  const type: T = write.type;
  const before = records.get(type, write.id);
  if (!write.fields) return before ? applyRecord(records, type, mergeDeletion(type, before, write.updatedAt)) : [];

  const edit: Edit<T> = { ...write, fields: write.fields };
  const merged = mergeEdit(type, before, edit);
  return applyRecord(records, type, rules[type]?.settle?.(records, before, merged, edit) ?? merged);
};

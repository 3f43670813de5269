import { groupBy, partition, pick } from 'es-toolkit';
import { groupOf, isLive } from './merge.ts';
import { type Change, type RecordOf, registry, type SyncedType, syncedTypes } from './registry.ts';
import { stampAfter } from './stamps.ts';
import { draftDeletion, pathOf, type Write } from './write.ts';

export type LostWrite = { write: Write; creates: boolean };

type AnyRecord = RecordOf<SyncedType>;
type Values = Record<string, unknown>;

const editStamp = (type: SyncedType, record: AnyRecord, field: string): string =>
  record.editedAt?.[groupOf(type, field)[0] ?? field]?.split(' ')[0] ?? record.createdAt;

/** What the member set. A piece's `laundry` also follows from its wears, which come back with the calendar. */
const valuesOf = (held: Change): Values => ({
  ...pick<Values, string>(held.record, Object.keys(registry[held.type].fields.shape)),
  ...(held.type === 'piece' && { laundry: held.record.laundrySet?.value }),
});

const unmarked = { status: 'planned', changedToOutfitId: null, wornPieceIds: [] };

/** A mark dirties pieces as of its own stamp, so one that was made later must not ride on the creation. */
const firstValuesOf = (held: Change): Values =>
  held.type === 'plan' && editStamp('plan', held.record, 'status') > held.record.createdAt
    ? { ...valuesOf(held), ...unmarked }
    : valuesOf(held);

/** Repeating a mark changes nothing, so one that was undone and made again needs its undoing too. */
const wasMarkedAgain = (held: Change, kept: AnyRecord): boolean =>
  held.type === 'plan' && 'markedAt' in kept && !!kept.markedAt && (held.record.markedAt ?? '') > kept.markedAt;

const lostEdits = (held: Change, kept: AnyRecord | undefined, newId: () => string): LostWrite[] => {
  const { type, record } = held;
  const values = valuesOf(held);
  const writeAt = (updatedAt: string, touched: Values, creates = false): LostWrite => {
    const untouched = registry[type].alwaysSent.filter((field) => !(field in touched));
    const fields = { ...pick(values, untouched), ...touched };
    const { id } = record;
    const write = { type, id, path: pathOf(type, id, values), fields, untouched, updatedAt, writeId: newId() };
    return { write: write as Write, creates };
  };

  const lost = Object.keys(values).filter(
    (field) => editStamp(type, record, field) > (kept ? editStamp(type, kept, field) : record.createdAt),
  );
  const byStamp: Record<string, string[]> = groupBy(lost, (field) => editStamp(type, record, field));
  // Undoing a deletion may touch no field.
  if (isLive(record) && kept?.deletedAt && record.updatedAt > kept.deletedAt) byStamp[record.updatedAt] ??= [];

  const edits = Object.entries(byStamp)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([stamp, fields]) => writeAt(stamp, pick(values, fields)));
  if (!kept) return [writeAt(record.createdAt, firstValuesOf(held), true), ...edits];
  if (!lost.includes('status') || !wasMarkedAgain(held, kept)) return edits;
  return [writeAt(stampAfter(new Date(0), editStamp(type, kept, 'status')), unmarked), ...edits];
};

/**
 * The writes that a server lacks, judging by the rows that it once gave this phone (`held`) and those that it has now.
 * Each keeps its first stamp, so whatever other phones did later still wins. Deleted records are made and deleted
 * again, since outfits and past days may name them.
 */
export const lostWrites = (
  held: Change[],
  onServer: (type: SyncedType, id: string) => AnyRecord | undefined,
  newId: () => string,
): LostWrite[] => {
  const edits: LostWrite[] = [];
  const deletions: LostWrite[] = [];
  for (const row of syncedTypes.flatMap((type) => held.filter((row) => row.type === type))) {
    const { id, deletedAt } = row.record;
    const kept = onServer(row.type, id);
    const own = lostEdits(row, kept, newId);
    edits.push(...own);
    if (deletedAt && (own.length > 0 || (kept && isLive(kept) && deletedAt >= kept.updatedAt))) {
      const write = draftDeletion(row.type, row.record, { updatedAt: deletedAt, writeId: newId() });
      deletions.push({ write, creates: false });
    }
  }
  // A public outfit needs its pieces for its cover, and an event its trip, but a mark must not count deleted pieces.
  const [calendar, otherEdits] = partition(edits, ({ write }) => write.type === 'plan');
  const [ofPieces, otherDeletions] = partition(deletions, ({ write }) => write.type === 'piece');
  return [...otherEdits, ...ofPieces, ...calendar, ...otherDeletions.reverse()];
};

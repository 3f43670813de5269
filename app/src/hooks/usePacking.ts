import type { Piece } from '@pleat/core/records/piece';
import { packingList, type PackingLine } from '@pleat/core/trips/packing';
import type { Edit } from '../services/sync/drafts.ts';
import { useDevice } from './useDevice.ts';
import { useEdits } from './useEdits.ts';
import { useRecordMap, useRecords } from './useRecords.ts';
import type { DressedEvent } from './useTripEvents.ts';

export type Packing = {
  lines: PackingLine[];
  toggle: (line: PackingLine) => Promise<void>;
  addThing: (label: string) => Promise<unknown>;
  addPieces: (pieces: Piece[]) => Promise<void>;
  remove: (line: PackingLine) => Promise<void>;
};

export const usePacking = (tripId: string, events: DressedEvent[]): Packing => {
  const { batch, create } = useEdits();
  const { newId } = useDevice();
  const items = useRecords('packing').filter((item) => item.tripId === tripId);
  const lines = packingList(
    events.map(({ look }) => look?.pieceIds ?? []),
    items,
    useRecordMap('piece'),
  );

  const setting = (
    { item, piece, label }: Pick<PackingLine, 'item' | 'piece' | 'label'>,
    fields: { packed: boolean } | { manual: true },
  ): Edit =>
    item
      ? { action: 'update', type: 'packing', id: item.id, fields }
      : {
          action: 'create',
          type: 'packing',
          id: newId(),
          fields: { tripId, pieceId: piece?.id, label, manual: false, ...fields },
        };

  return {
    lines,
    toggle: (line) => batch([setting(line, { packed: !line.packed })]),
    addThing: (label) => create('packing', { tripId, label }),
    addPieces: (pieces) =>
      batch(
        pieces.map((piece) => {
          const item = lines.find((line) => line.piece === piece)?.item;
          return setting({ item, piece, label: piece.name }, { manual: true });
        }),
      ),
    remove: ({ item, piece }) =>
      batch(
        items
          .filter((other) => other === item || other.pieceId === piece?.id)
          .map(({ id }) => ({ action: 'remove', type: 'packing', id })),
      ),
  };
};

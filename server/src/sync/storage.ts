import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SelectedFieldsFlat } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';
import type { SyncedType } from '@pleat/core/sync/registry';
import { pieces } from '../closet/tables.ts';
import { feedback } from '../feedback/tables.ts';
import { outfitItems, outfits } from '../outfits/tables.ts';
import { planEntries } from '../plan/tables.ts';
import { profiles } from '../profile/tables.ts';
import { packingItems, tripEvents, trips } from '../trips/tables.ts';
import type { SyncedTable } from './columns.ts';

/** A type's table, and the selection that reads its rows as records. */
type Storage = { table: SyncedTable; record: SelectedFieldsFlat };

const storedIn = (table: SyncedTable, fromOtherTables?: Record<string, SQL>): Storage => ({
  table,
  record: { ...omit(getTableColumns(table), ['ownerId', 'version']), ...fromOtherTables },
});

const items = sql`(
  select json_agg(
    json_build_object('pieceId', piece_id, 'x', x, 'y', y, 'scale', scale, 'rotation', rotation, 'z', z) order by position
  )
  from ${outfitItems} where outfit_id = ${outfits}.id
)`;

export const storage: Record<SyncedType, Storage> = {
  profile: storedIn(profiles),
  piece: storedIn(pieces),
  outfit: storedIn(outfits, { items }),
  trip: storedIn(trips),
  tripEvent: storedIn(tripEvents),
  packing: storedIn(packingItems),
  plan: storedIn(planEntries),
  feedback: storedIn(feedback),
};

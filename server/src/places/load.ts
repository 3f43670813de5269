import { sql } from 'drizzle-orm';
import type { Db, Queries, Tx } from '../db/database.ts';
import { takeTurn } from '../db/locks.ts';
import { type Entry, readGazetteer } from './gazetteer.ts';
import { placeNames, places } from './tables.ts';

/** Small enough that preparing one never holds up a request noticeably. */
const batchSize = 500;

export const hasPlaces = async (db: Queries): Promise<boolean> =>
  (await db.select({ id: places.id }).from(places).limit(1)).length > 0;

// One JSON parameter a batch, because the query builder is slow at a million rows.
const insertBatch = async (tx: Tx, batch: Entry[]): Promise<void> => {
  await tx.execute(sql`
    insert into ${places} (id, name, region, country_code, lat, lon, time_zone)
    select * from json_to_recordset(${JSON.stringify(batch.map(({ place }) => place))})
      as place (id int, name text, region text, "countryCode" text, lat float8, lon float8, "timeZone" text)`);
  await tx.execute(sql`
    insert into ${placeNames} (name, place_id, weight)
    select * from json_to_recordset(${JSON.stringify(batch.flatMap(({ names }) => names))})
      as entry (name text, "placeId" int, weight int)`);
};

/** Fills the tables if they are empty: wholly or not at all, and once however many processes try. */
export const loadPlaces = (
  db: Db,
  { minPopulation = 0, signal }: { minPopulation?: number; signal?: AbortSignal },
): Promise<void> =>
  db.transaction(async (tx) => {
    await takeTurn(tx, 'places');
    if (await hasPlaces(tx)) return;

    const batch: Entry[] = [];
    for await (const entry of readGazetteer(minPopulation)) {
      signal?.throwIfAborted();
      if (batch.push(entry) === batchSize) await insertBatch(tx, batch.splice(0));
    }
    await insertBatch(tx, batch);
    await tx.execute(sql`analyze ${places}, ${placeNames}`);
  });

import { hash } from 'node:crypto';
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { snakeCase } from 'es-toolkit';
import type { Db, Tx } from '../db/database.ts';
import { takeTurn } from '../db/locks.ts';
import { type Product, products } from './tables.ts';

/** A product on sale. `key` is what its source knows it by. */
export type Listing = Omit<Product, 'id' | 'available'> & { key: string };

export type Changes = { written: number; withdrawn: number };

/** Small enough that a batch is garbage before the collector would promote it. */
const batchSize = 250;

/** The same in every import and every database. It is a name-based UUID of version 8. */
export const productId = ({ source, key }: Pick<Listing, 'source' | 'key'>): string => {
  const hex = hash('sha256', `${source}\n${key}`);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
};

const details = Object.keys(getTableColumns(products)).filter((name) => name !== 'id');
const detailsOf = (prefix: string): SQL => sql.raw(details.map((name) => prefix + snakeCase(name)).join(', '));

// One JSON parameter a batch, because the query builder is slow at a million rows.
const stage = async (tx: Tx, batch: Listing[]): Promise<void> => {
  const rows = JSON.stringify(batch.map((listing) => ({ ...listing, key: productId(listing) })));
  await tx.execute(sql`
    insert into listed (id, ${detailsOf('')})
    select *, true from json_to_recordset(${rows}) as listing (
      key uuid, source text, "storeName" text, title text, brand text, price numeric, currency text, "storeUrl" text,
      "imageUrl" text, category text, subcategory text, colors text[], pattern text, material text, "wearPreference" text
    )`);
};

/**
 * Makes the listings all that their sources offer, wholly or not at all.
 * `sources` names further ones, of which nothing may be left on sale.
 */
export const storeListings = (db: Db, listings: Iterable<Listing>, sources: Iterable<string> = []): Promise<Changes> =>
  db.transaction(async (tx) => {
    await takeTurn(tx, 'catalog');
    await tx.execute(sql`create temporary table listed (like ${products}) on commit drop`);
    const batch: Listing[] = [];
    for (const listing of listings) if (batch.push(listing) === batchSize) await stage(tx, batch.splice(0));
    await stage(tx, batch);
    await tx.execute(sql`analyze listed (id, source)`);

    // Unchanged rows are left out first, since even a conflict that updates nothing writes a lock to its row.
    const written = await tx.execute(sql`
      insert into ${products}
      select listed.* from listed left join ${products} as stored using (id)
      where (${detailsOf('stored.')}) is distinct from (${detailsOf('listed.')})
      order by id
      on conflict (id) do update set (${detailsOf('')}) = (${detailsOf('excluded.')})`);
    const withdrawn = await tx.execute(sql`
      update ${products} set available = false
      where available and not exists (select from listed where listed.id = products.id)
        and source in (select source from listed union select unnest(${sql.param([...sources])}::text[]))`);

    return { written: written.rowCount ?? 0, withdrawn: withdrawn.rowCount ?? 0 };
  });

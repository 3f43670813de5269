import { type SQL, sql } from 'drizzle-orm';
import type { Errand } from '@pleat/core/shop/errand';
import { type ForSale, type Offer, offerOf, rangesFor } from '@pleat/core/shop/offer';
import { shortlist } from '@pleat/core/shop/shortlist';
import type { StyleProfile } from '@pleat/core/stylist/wardrobe';
import type { Category, ColorName } from '@pleat/core/vocabulary/terms';
import { type Product, products } from '../catalog/tables.ts';
import type { Db } from '../db/database.ts';

/** The products of one kind and main colour, and the lowest price among them. */
type Shelf = { category: Category; kind: string; color: ColorName | ''; price: string };

const fewShelves = 150;
const rivalShelves = 8;
const productsPerRange = 600;

// Spelt as in the catalogue's index, which every query here must stay on.
const kind = sql`coalesce(${products.subcategory}, '')`;
const color = sql`coalesce(${products.colors}[1], '')`;

const rangesOf = ({ wearPreference }: StyleProfile): SQL =>
  sql`unnest(${sql.param(rangesFor(wearPreference))}::text[])`;

const onSaleTo = ({ currency, avoidColors }: StyleProfile, wear: SQL): SQL =>
  sql`${products.available} and ${products.currency} = ${currency} and ${products.wearPreference} = ${wear}
    and not ${products.colors} && ${sql.param(avoidColors)}::text[]`;

/** Hops from shelf to shelf along the index, so a larger catalogue takes hardly longer. */
const shelvesFor = async (db: Db, profile: StyleProfile): Promise<Shelf[]> => {
  const { rows } = await db.execute<Shelf>(sql`
    with recursive shelf (wear, category, kind, color, price) as (
      select ${rangesOf(profile)}, '', '', '', null::numeric
      union all
      select shelf.wear, next.* from shelf, lateral (
        select ${products.category}, ${kind}, ${color}, ${products.price} from ${products}
        where ${onSaleTo(profile, sql`shelf.wear`)}
          and (${products.category}, ${kind}, ${color}) > (shelf.category, shelf.kind, shelf.color)
        order by 1, 2, 3, 4 limit 1
      ) next
    )
    select category, kind, color, min(price) as price from shelf where price is not null group by 1, 2, 3`);
  return rows;
};

/** From every shelf, the `each` cheapest products of every range that the member wears. */
export const cheapestOn = (
  db: Db,
  profile: StyleProfile,
  shelves: Omit<Shelf, 'price'>[],
  each: number,
): Promise<Product[]> =>
  db.select().from(products).where(sql`${products.id} = any(array(
    select found.id
    from json_to_recordset(${JSON.stringify(shelves)}) as shelf (category text, kind text, color text),
    ${rangesOf(profile)} as wear,
    lateral (
      select ${products.id} from ${products}
      where ${onSaleTo(profile, sql`wear`)}
        and (${products.category}, ${kind}, ${color}) = (shelf.category, shelf.kind, shelf.color)
      order by ${products.price} limit ${each}
    ) found
  ))`);

/** A plain product that stands for its shelf. */
const sampleOf = (shelf: Shelf, currency: string): ForSale & { shelf: Shelf } => ({
  shelf,
  currency,
  id: '',
  title: '',
  category: shelf.category,
  subcategory: shelf.kind,
  colors: shelf.color ? [shelf.color] : [],
  price: shelf.price,
  wearPreference: 'unisex',
});

/** The few thousand products worth searching: the stylist picks shelves, and each gives its cheapest. */
export const offersFor = async (db: Db, errand: Errand): Promise<Offer<Product>[]> => {
  const { profile } = errand.scorer.stylist;
  const samples = (await shelvesFor(db, profile)).map((shelf) => offerOf(sampleOf(shelf, profile.currency)));
  const picked = samples.length > fewShelves ? shortlist(errand, samples, rivalShelves) : samples;
  const shelves = picked.map(({ product }) => product.shelf);
  return (await cheapestOn(db, profile, shelves, Math.ceil(productsPerRange / (shelves.length || 1)))).map(offerOf);
};

export const currenciesOnSale = async (db: Db): Promise<string[]> => {
  const { rows } = await db.execute<{ code: string }>(sql`
    with recursive sold (code) as (
      select ''
      union all
      select (select min(${products.currency}) from ${products} where ${products.available} and ${products.currency} > code)
      from sold where code is not null
    )
    select code from sold where code <> ''`);
  return rows.map(({ code }) => code);
};

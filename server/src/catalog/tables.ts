import { sql } from 'drizzle-orm';
import { boolean, index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Subcategory } from '@pleat/core/vocabulary/subcategories';
import type { Category, ColorName, Material, Pattern, WearPreference } from '@pleat/core/vocabulary/terms';

/** A row is never deleted, so that favourites and past suggestions outlive every import. */
export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey(),
    /** The feed that lists the product. An import replaces what its own sources offered, and leaves the rest. */
    source: text().notNull(),
    storeName: text().notNull(),
    title: text().notNull(),
    brand: text(),
    /** Without a fixed scale, PostgreSQL keeps the currency's own digits. */
    price: numeric().notNull(),
    currency: text().notNull(),
    storeUrl: text().notNull(),
    imageUrl: text().notNull(),
    category: text().$type<Category>().notNull(),
    subcategory: text().$type<Subcategory>(),
    colors: text().array().$type<ColorName[]>().notNull(),
    pattern: text().$type<Pattern>(),
    material: text().$type<Material>(),
    wearPreference: text().$type<WearPreference>().notNull(),
    /** False once the product has sold out or left its feed. */
    available: boolean().notNull(),
  },
  (table) => [
    index().on(table.source),
    // Shopping walks the kinds and colours on sale, and takes each by price.
    index('products_on_sale')
      .on(
        table.currency,
        table.wearPreference,
        table.category,
        sql`coalesce(subcategory, '')`,
        sql`coalesce(colors[1], '')`,
        table.price,
      )
      .where(sql`available`),
  ],
);
export type Product = typeof products.$inferSelect;

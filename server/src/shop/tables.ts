import { customType, index, numeric, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../auth/tables.ts';
import { products } from '../catalog/tables.ts';
import { createdAt } from '../db/columns.ts';

export const favoriteProducts = pgTable(
  'favorite_products',
  {
    userId: userId(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    /** What the product cost when it was saved. */
    savedPrice: numeric().notNull(),
    savedCurrency: text().notNull(),
    savedAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] }), index().on(table.userId, table.savedAt)],
);

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Copies of merchants' pictures. A row without files records a failed download. */
export const productPictures = pgTable('product_pictures', {
  productId: uuid()
    .primaryKey()
    .references(() => products.id),
  imageUrl: text().notNull(),
  full: bytes(),
  thumb: bytes(),
  fetchedAt: createdAt(),
});

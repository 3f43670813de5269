import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { z } from 'zod';
import { amount, currency, id } from '@pleat/core/records/fields';
import { products } from '../../catalog/tables.ts';
import { favoriteProducts } from '../../shop/tables.ts';
import { moment, type RecordKind } from './kind.ts';

const favoriteSchema = z.object({ productId: id, savedPrice: amount, savedCurrency: currency, savedAt: moment });

export const favoriteKind: RecordKind = {
  name: 'favorite-products',
  key: favoriteProducts.productId,
  fields: {
    ...omit(getTableColumns(favoriteProducts), ['userId']),
    product: sql`(
      select json_build_object('title', title, 'storeName', store_name, 'storeUrl', store_url)
      from ${products} where id = ${favoriteProducts.productId})`,
  },
  ofMember: (memberId) => eq(favoriteProducts.userId, memberId),
  // The catalogue is the operator's, so an archive can name its products and never add one.
  restore: async ({ tx, ownerId, records }) => {
    const favorites = records(favoriteSchema).map((favorite) => ({ ...favorite, userId: ownerId }));
    const named = favorites.map(({ productId }) => productId);
    const known = await tx.select({ id: products.id }).from(products).where(inArray(products.id, named));
    const kept = favorites.filter(({ productId }) => known.some((product) => product.id === productId));
    return kept.length && ((await tx.insert(favoriteProducts).values(kept).onConflictDoNothing()).rowCount ?? 0);
  },
};

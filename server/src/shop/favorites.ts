import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Page, PageQuery } from '@pleat/core/api/pages';
import type { FavoriteProduct } from '@pleat/core/api/shop';
import { offerOf } from '@pleat/core/shop/offer';
import { products } from '../catalog/tables.ts';
import type { Db } from '../db/database.ts';
import { pastCursor, toPage } from '../db/pages.ts';
import { loadStylist } from '../stylist/wardrobe.ts';
import { cardsFor } from './cards.ts';
import { productById } from './products.ts';
import { favoriteProducts as favorites } from './tables.ts';

export const addFavorite = async (db: Db, userId: string, productId: string): Promise<void> => {
  const { price: savedPrice, currency: savedCurrency } = await productById(db, productId);
  await db.insert(favorites).values({ userId, productId, savedPrice, savedCurrency }).onConflictDoNothing();
};

export const removeFavorite = async (db: Db, userId: string, productId: string): Promise<void> => {
  await db.delete(favorites).where(and(eq(favorites.userId, userId), eq(favorites.productId, productId)));
};

export const favoritesAmong = async (db: Db, userId: string, productIds: string[]): Promise<Set<string>> => {
  const rows = await db
    .select({ id: favorites.productId })
    .from(favorites)
    .where(and(eq(favorites.userId, userId), inArray(favorites.productId, productIds)));
  return new Set(rows.map(({ id }) => id));
};

/** Newest first, at today's prices. One that is no longer sold keeps its place. */
export const listFavorites = async (db: Db, userId: string, query: PageQuery): Promise<Page<FavoriteProduct>> => {
  const saved = { price: favorites.savedPrice, currency: favorites.savedCurrency };
  const [stylist, rows] = await Promise.all([
    loadStylist(db, userId),
    db
      .select({ product: products, saved, at: favorites.savedAt })
      .from(favorites)
      .innerJoin(products, eq(products.id, favorites.productId))
      .where(and(eq(favorites.userId, userId), pastCursor(favorites.savedAt, favorites.productId, query)))
      .orderBy(desc(favorites.savedAt), desc(favorites.productId))
      .limit(query.limit + 1),
  ]);
  const cardOf = cardsFor(stylist);
  return toPage(
    rows.map(({ product, saved: then, at }) => ({
      ...cardOf(offerOf(product), true),
      at: at.toISOString(),
      available: product.available,
      was: then.price === product.price && then.currency === product.currency ? null : then,
    })),
    query,
  );
};

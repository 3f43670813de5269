import { eq } from 'drizzle-orm';
import { type Product, products } from '../catalog/tables.ts';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/errors.ts';

/** The product, whether or not it is still on sale. */
export const productById = async (db: Db, id: string): Promise<Product> => {
  const [product] = await db.select().from(products).where(eq(products.id, id));
  if (!product) throw notFound();
  return product;
};

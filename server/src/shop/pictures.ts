import { and, eq, gt, isNotNull, lt, notExists, or, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { MediaSize } from '@pleat/core/api/media';
import type { Product } from '../catalog/tables.ts';
import type { Context } from '../context.ts';
import { ApiError } from '../http/errors.ts';
import { encodeImage } from '../media/encode.ts';
import { productById } from './products.ts';
import { favoriteProducts, productPictures } from './tables.ts';

type Files = Record<MediaSize, Buffer | null>;

// Each download is held in memory until it is encoded.
const sixAtATime = pLimit(6);
const underWay = new Map<string, Promise<Files>>();

const fetchFiles = async ({ db, log, downloadPicture }: Context, { id, imageUrl }: Product): Promise<Files> => {
  const files = await sixAtATime(async () => (await encodeImage(await downloadPicture(imageUrl))).files).catch(
    (err: unknown) => {
      log.warn({ err, productId: id }, 'A product’s picture could not be fetched');
      return { full: null, thumb: null };
    },
  );
  const copy = { ...files, imageUrl, fetchedAt: sql`now()` };
  await db
    .insert(productPictures)
    .values({ ...copy, productId: id })
    .onConflictDoUpdate({ target: productPictures.productId, set: copy });
  return files;
};

const fetchOnce = (context: Context, product: Product): Promise<Files> => {
  const files = underWay.get(product.id) ?? fetchFiles(context, product).finally(() => underWay.delete(product.id));
  underWay.set(product.id, files);
  return files;
};

/** A product and its picture as WebP. Only the address in the catalogue is ever requested. */
export const productWithPicture = async (
  context: Context,
  id: string,
  size: MediaSize = 'full',
): Promise<{ product: Product; picture: Buffer }> => {
  const product = await productById(context.db, id);
  const [kept] = await context.db
    .select({ picture: productPictures[size] })
    .from(productPictures)
    .where(
      and(
        eq(productPictures.productId, id),
        eq(productPictures.imageUrl, product.imageUrl),
        or(isNotNull(productPictures[size]), gt(productPictures.fetchedAt, sql`now() - interval '1 minute'`)),
      ),
    );
  const picture = kept ? kept.picture : (await fetchOnce(context, product))[size];
  if (!picture) {
    throw new ApiError(424, 'no_picture', `${product.storeName} did not give a picture of “${product.title}”.`);
  }
  return { product, picture };
};

/** A favourite's picture is kept, since its store may have taken it down. */
export const sweepProductPictures = async ({ db }: Context): Promise<void> => {
  const favored = db.select().from(favoriteProducts).where(eq(favoriteProducts.productId, productPictures.productId));
  await db
    .delete(productPictures)
    .where(and(lt(productPictures.fetchedAt, sql`now() - interval '14 days'`), notExists(favored)));
};

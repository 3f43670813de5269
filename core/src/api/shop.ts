import { z } from 'zod';
import { limits } from '../limits.ts';
import { amount, stamp } from '../records/fields.ts';
import { subcategories } from '../vocabulary/subcategories.ts';
import { categories, colorNames, conditions, occasions } from '../vocabulary/terms.ts';
import { pageOf } from './pages.ts';
import { pieceIds } from './stylist.ts';

export const budgetSchema = z
  .union([z.string(), z.number().transform(String)])
  .pipe(amount)
  .refine((value) => Number(value) >= 1 && Number(value) <= limits.budget, 'Must be from 1 to 100,000');

/** Without base pieces, each set is a full outfit. The budget is in the profile's currency. */
export const shopInputSchema = z.object({
  budget: budgetSchema,
  occasion: z.enum(occasions),
  basePieceIds: pieceIds.optional(),
  conditions: z.enum(conditions).nullish(),
});
export type ShopInput = z.infer<typeof shopInputSchema>;

const productSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  price: amount,
  currency: z.string(),
  storeName: z.string(),
  storeUrl: z.string(),
  /** On Pleat's own server, so that stores never learn who is looking. */
  imageUrl: z.string(),
  category: z.enum(categories),
  tryOnEligible: z.boolean(),
  favorite: z.boolean(),
  /** The looks that it makes with the closet. For a coat, bag or accessory, those that it can be added to. */
  newLooks: z.int(),
  /** A piece in the closet that is very like it. */
  alreadyOwned: z.object({ id: z.uuid(), name: z.string() }).nullable(),
});
export type ShopProduct = z.infer<typeof productSchema>;

export const productQuery = z.object({ subcategory: z.enum(subcategories), color: z.enum(colorNames) });
export type ProductQuery = z.infer<typeof productQuery>;
export const productPageSchema = pageOf(productSchema);

const setSchema = z.object({ total: amount, products: z.array(productSchema), reasons: z.array(z.string()) });
export type ShopSet = z.infer<typeof setSchema>;

export const shopOutputSchema = z.object({
  sets: z.array(setSchema),
  /** The member's pieces in every set: those they chose, then any that stand in for what no store sells. */
  basePieceIds: z.array(z.uuid()),
  budget: amount,
  currency: z.string(),
  /** When no set fits the budget, what the cheapest costs. */
  cheapest: z.string().nullable(),
});
export type ShopOutput = z.infer<typeof shopOutputSchema>;

const favoriteSchema = productSchema.extend({
  at: stamp,
  available: z.boolean(),
  /** What it cost when it was saved, if that has changed. */
  was: z.object({ price: amount, currency: z.string() }).nullable(),
});
export type FavoriteProduct = z.infer<typeof favoriteSchema>;
export const favoritePageSchema = pageOf(favoriteSchema);

/** The currencies in which something is on sale. */
export const catalogSchema = z.object({ currencies: z.array(z.string()) });

export const productPictureUrl = (productId: string): string => `/shop/pictures/${productId}`;

import { z } from 'zod';
import { id, sentStamp } from '../records/fields.ts';

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const pageOf = <Item>(item: z.ZodType<Item, Item>): z.ZodType<Page<Item>, Page<Item>> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** A place in a list that runs newest first: the moment and the id of the last row seen. */
export const momentCursor = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([sentStamp, id]));

export const pageSizes = { usual: 24, most: 100 } as const;

export const pageQuery = z.object({
  cursor: momentCursor.optional(),
  limit: z.coerce.number().int().min(1).max(pageSizes.most).default(pageSizes.usual),
});
export type PageQuery = z.infer<typeof pageQuery>;

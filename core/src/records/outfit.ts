import { z } from 'zod';
import { limits } from '../limits.ts';
import { occasions, seasons, styleTags, wearPreferences } from '../vocabulary/terms.ts';
import { id, mediaUrl, setOf, stamp, synced, tags, text } from './fields.ts';

/**
 * A piece on the 3:4 board. `x` and `y` place its centre as fractions of the board, `scale` sizes its square
 * (see `itemFrame`), and `rotation` is in degrees, clockwise.
 */
export const outfitItemSchema = z.object({
  pieceId: id,
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  scale: z.number().min(0.1).max(4),
  rotation: z.number().min(-360).max(360),
  z: z.int().min(-1000).max(1000),
});
export type OutfitItem = z.infer<typeof outfitItemSchema>;

export const outfitFields = z.object({
  name: text(limits.nameLength).min(1),
  items: z
    .array(outfitItemSchema)
    .min(1)
    .max(limits.outfitItems)
    .refine((items) => new Set(items.map((item) => item.pieceId)).size === items.length, 'Holds the same piece twice'),
  occasion: z.enum(occasions).nullable(),
  visibility: z.enum(['private', 'public']),
  source: z.enum(['manual', 'ai', 'chat', 'trip', 'week']),
  coverUrl: mediaUrl.nullable(),
  tags,
  seasons: setOf(seasons),
  styleTags: setOf(styleTags),
  wearPreference: z.enum(wearPreferences).nullable(),
});
export type OutfitFields = z.infer<typeof outfitFields>;

/** An item stays in its outfit after its piece is deleted; that is what makes the outfit `incomplete`. */
export const outfitSchema = outfitFields.extend({
  ...synced,
  incomplete: z.boolean(),
  publishedAt: stamp.nullable(),
  hiddenAt: stamp.nullable(),
});
export type Outfit = z.infer<typeof outfitSchema>;

export const outfitDefaults: Omit<OutfitFields, 'name' | 'items'> = {
  occasion: null,
  visibility: 'private',
  source: 'manual',
  coverUrl: null,
  tags: [],
  seasons: [],
  styleTags: [],
  wearPreference: null,
};

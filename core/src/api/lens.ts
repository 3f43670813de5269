import { z } from 'zod';
import { limits } from '../limits.ts';
import { id, mediaUrl } from '../records/fields.ts';
import { categories, colorNames, patterns, seasons } from '../vocabulary/terms.ts';

export const lensInputSchema = z.object({
  imageUrls: z
    .array(mediaUrl)
    .min(1, 'Send at least one photo')
    .max(limits.lensPhotos, `Send at most ${limits.lensPhotos} photos at a time`),
  /** For a piece that is in the closet already: only its photo's item of this category is cut out, and none is proposed. */
  cutoutOf: z.enum(categories).optional(),
});
export type LensInput = z.infer<typeof lensInputSchema>;

const fraction = z.number().min(0).max(1);

/** A piece in the closet, or an item proposed earlier and not yet reviewed, that seems to be the same garment. */
export const repeatSchema = z.object({
  kind: z.enum(['piece', 'proposal']),
  id,
  name: z.string(),
  imageUrl: z.string(),
});
export type Repeat = z.infer<typeof repeatSchema>;

/** A proposed piece. Fields that the lens is unsure of are null or empty. */
export const lensItemSchema = z.object({
  /** Saving a piece under this id accepts the proposal. */
  id,
  name: z.string(),
  category: z.enum(categories).nullable(),
  subcategory: z.string().nullable(),
  colors: z.array(z.enum(colorNames)),
  pattern: z.enum(patterns).nullable(),
  seasons: z.array(z.enum(seasons)),
  /** The chance that the likeliest category is right. */
  confidence: fraction,
  /** `[x, y, width, height]` as fractions of the photo. */
  box: z.tuple([fraction, fraction, fraction, fraction]),
  imageUrl: z.string(),
  cutoutUrl: z.string(),
  fromPerson: z.boolean(),
  repeats: repeatSchema.nullable(),
});
export type LensItem = z.infer<typeof lensItemSchema>;

export const lensPhotoSchema = z.object({
  imageUrl: z.string(),
  /** Only a session that is not done has `pending` photos. */
  status: z.enum(['pending', 'done', 'no_clothing', 'failed']),
  /** Why there are no items. */
  message: z.string().optional(),
  items: z.array(lensItemSchema).max(limits.lensItems),
});
export type LensPhoto = z.infer<typeof lensPhotoSchema>;

export const lensOutputSchema = z.object({ photos: z.array(lensPhotoSchema) });
export type LensOutput = z.infer<typeof lensOutputSchema>;

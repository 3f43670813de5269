import { z } from 'zod';
import { id, stamp } from '../records/fields.ts';
import { categories, colorNames, occasions, patterns, styleTags, wearPreferences } from '../vocabulary/terms.ts';
import { publicMemberSchema } from './members.ts';
import { pageOf, pageQuery } from './pages.ts';

/** A piece in the vocabulary's words. Nothing that its owner typed is among them. */
export const publicPieceSchema = z.object({
  category: z.enum(categories),
  subcategory: z.string().nullable(),
  colors: z.array(z.enum(colorNames)),
  pattern: z.enum(patterns).nullable(),
});
export type PublicPiece = z.infer<typeof publicPieceSchema>;

/** An outfit as other members see it. It has the outfit's id. */
export const publicLookSchema = z.object({
  id,
  name: z.string(),
  coverUrl: z.string(),
  author: publicMemberSchema,
  occasion: z.enum(occasions).nullable(),
  styleTags: z.array(z.enum(styleTags)),
  wearPreference: z.enum(wearPreferences),
  pieces: z.array(publicPieceSchema),
  publishedAt: stamp,
  /** Whether the viewer has saved it. */
  saved: z.boolean(),
});
export type PublicLook = z.infer<typeof publicLookSchema>;

export const lookPageSchema = pageOf(publicLookSchema);

/** `look` is null once it is no longer available. */
export const savedLookSchema = z.object({ id, look: publicLookSchema.nullable() });
export type SavedLook = z.infer<typeof savedLookSchema>;

export const savedLookPageSchema = pageOf(savedLookSchema);

export const feeds = ['latest', 'following'] as const;
export type Feed = (typeof feeds)[number];

export const feedQuery = pageQuery.extend({
  feed: z.enum(feeds).default('latest'),
  style: z.enum(styleTags).optional(),
  wear: z.enum(wearPreferences).optional(),
});
export type FeedQuery = z.infer<typeof feedQuery>;

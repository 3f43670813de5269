import { z } from 'zod';
import { daysBetween } from '../dates.ts';
import { limits } from '../limits.ts';
import { day, id, mediaUrl, text } from '../records/fields.ts';
import { pieceSchema } from '../records/piece.ts';
import { categories, conditions, occasions } from '../vocabulary/terms.ts';
import { weatherSchema } from './weather.ts';

export const pieceIds = z
  .array(id)
  .max(limits.outfitItems)
  .overwrite((list) => [...new Set(list)]);
const occasion = z.enum(occasions);
/** A style tag, or a few words such as "smart casual". */
export const style = text(60).nullish();
export const excludedIds = z.array(id).max(limits.pieces).optional();
/** Looks already offered, which are not offered again while other good ones remain. */
export const shown = z.array(pieceIds).max(300).optional();
/** Either of these takes the place of the forecast for the member's home city. */
const weatherByHand = { weather: weatherSchema.nullish(), conditions: z.enum(conditions).nullish() };

export const lookSchema = z.object({
  pieceIds: z.array(z.uuid()),
  reasons: z.array(z.string()),
  notes: z.array(z.string()),
});
export type Look = z.infer<typeof lookSchema>;

/** The details of a 422 `missing_categories`. `inLaundry` are those that a wash would bring back. */
export const missingCategoriesSchema = z.object({
  message: z.string(),
  missing: z.array(z.enum(categories)),
  inLaundry: z.array(z.enum(categories)),
});
export type MissingCategories = z.infer<typeof missingCategoriesSchema>;

export const outfitInputSchema = z.object({
  occasion,
  date: day,
  style,
  ...weatherByHand,
  pinnedIds: pieceIds.optional(),
  /** During a trip, looks come from the suitcase unless this is set. */
  wholeCloset: z.boolean().optional(),
  excludedIds,
  shown,
});
export type OutfitInput = z.infer<typeof outfitInputSchema>;

/** `weather` is null when it is unknown, or was given as `conditions`. */
export const outfitOutputSchema = z.object({ looks: z.array(lookSchema), weather: weatherSchema.nullable() });
export type OutfitOutput = z.infer<typeof outfitOutputSchema>;

const weekDaySchema = z.object({
  date: day,
  occasion,
  ...weatherByHand,
  /** A look that stays as it is while other days are redone. It counts toward the repeat cap. */
  keptPieceIds: pieceIds.min(1).optional(),
  shown,
});

const withinOneWeek = (days: { date: string }[]): boolean =>
  days.every((a, i) => days.slice(0, i).every((b) => a.date !== b.date && Math.abs(daysBetween(a.date, b.date)) < 7));

export const weekInputSchema = z.object({
  days: z
    .array(weekDaySchema)
    .min(1)
    .max(7, { abort: true })
    .refine(withinOneWeek, 'Must be different days within one week'),
  style,
  excludedIds,
  /** Planned entries on these days that will not be replaced: those of trips, unless given. Marked entries always stay. */
  keptEntryIds: z.array(id).max(100).optional(),
});
export type WeekInput = z.infer<typeof weekInputSchema>;

/** A day has a `look`, or a `shortage` that says why not. */
export const weekOutputSchema = z.object({
  days: z.array(
    z.object({
      date: z.iso.date(),
      occasion,
      weather: weatherSchema.nullable(),
      look: lookSchema.optional(),
      shortage: z.string().optional(),
    }),
  ),
});
export type WeekOutput = z.infer<typeof weekOutputSchema>;

/** With no occasion, the outfit is judged for the one it suits best. With no date or weather, weather plays no part. */
export const checkInputSchema = z
  .object({
    pieceIds: pieceIds.min(1).optional(),
    imageUrl: mediaUrl.optional(),
    occasion: occasion.nullish(),
    date: day.optional(),
    ...weatherByHand,
  })
  .refine((input) => !input.pieceIds !== !input.imageUrl, 'Give either pieceIds or imageUrl');
export type CheckInput = z.infer<typeof checkInputSchema>;

/** A swap, an addition (nothing removed) or a removal (nothing added). */
export const suggestionSchema = z.object({
  text: z.string(),
  removePieceId: z.uuid().nullable(),
  addPieceId: z.uuid().nullable(),
  /** The outfit's pieces after this one change, and the score it then earns. */
  pieceIds: z.array(z.uuid()),
  score: z.number(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** Something that the lens found in a photo. Its id belongs to no closet. */
const seenPieceSchema = pieceSchema.pick({
  id: true,
  name: true,
  category: true,
  subcategory: true,
  colors: true,
  pattern: true,
});
export type SeenPiece = z.infer<typeof seenPieceSchema>;

export const checkOutputSchema = z.object({
  /** From 1 to 10, to one decimal. */
  score: z.number().min(1).max(10),
  verdict: z.string(),
  occasion,
  strengths: z.array(z.string()),
  /** What holds the score back. */
  notes: z.array(z.string()),
  suggestions: z.array(suggestionSchema),
  /** The names of the items that were judged. */
  items: z.array(z.string()),
  /** A photo's items, so that the phone can score the suggestions that the member tries. */
  seen: z.array(seenPieceSchema).optional(),
});
export type CheckOutput = z.infer<typeof checkOutputSchema>;

import { z } from 'zod';
import { limits } from '../limits.ts';
import { id, stamp, text } from '../records/fields.ts';
import { subcategories } from '../vocabulary/subcategories.ts';
import { categories, colorNames, conditions, materials, occasions, patterns } from '../vocabulary/terms.ts';
import { lookSchema, missingCategoriesSchema } from './stylist.ts';
import { forecastSchema } from './weather.ts';

/** A button on an outfit card. Without a `turnId` it applies to the thread's latest look. */
const actionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('swap'), pieceId: id, turnId: id.optional() }),
  z.object({ type: z.literal('another'), turnId: id.optional() }),
]);
export type ChatAction = z.infer<typeof actionSchema>;

/** With an `action`, the text is only what the thread shows; it is not read. */
export const chatInputSchema = z.object({
  text: text(limits.messageLength).min(1),
  threadId: id.nullish(),
  action: actionSchema.optional(),
});
export type ChatInput = z.infer<typeof chatInputSchema>;

/** Pieces that a message speaks of. One with nothing but `words` is a piece's own name. */
const wishSchema = z.object({
  words: z.string(),
  category: z.enum(categories).optional(),
  subcategory: z.enum(subcategories).optional(),
  color: z.enum(colorNames).optional(),
  pattern: z.enum(patterns).optional(),
  material: z.enum(materials).optional(),
});
export type Wish = z.infer<typeof wishSchema>;

/** What a look was made for. The app shows it, and the next message starts from it. */
const understoodSchema = z.object({
  /** Null if none was named, which gets an everyday look. */
  occasion: z.enum(occasions).nullable(),
  date: z.iso.date(),
  /** Null for the home city. */
  place: z.object({ name: z.string(), lat: z.number(), lon: z.number() }).nullable(),
  /** The weather as the member stated it, which outranks the forecast. */
  conditions: z.array(z.enum(conditions)),
  celsius: z.number().nullable(),
  forecast: forecastSchema.nullable(),
  include: z.array(wishSchema),
  exclude: z.array(wishSchema),
  /** The suitcase, on a day of a trip. */
  packedIds: z.array(z.uuid()).optional(),
});
export type Understood = z.infer<typeof understoodSchema>;

const replySchema = z.object({
  /** Markdown, with no links or images. */
  text: z.string(),
  look: lookSchema.optional(),
  understood: understoodSchema.optional(),
  /** The pieces that an answer about the closet lists. */
  pieceIds: z.array(z.uuid()).optional(),
  /** What keeps the closet from making a look. */
  lack: missingCategoriesSchema.optional(),
  /** The screen that does what was asked for. */
  link: z.enum(['week', 'trip', 'check', 'shop']).optional(),
  /** Messages that the member might send next. */
  suggestions: z.array(z.string()).optional(),
});
export type ChatReply = z.infer<typeof replySchema>;

export const chatOutputSchema = replySchema.extend({ threadId: id, turnId: id });
export type ChatOutput = z.infer<typeof chatOutputSchema>;

/** A member's turn has plain text and nothing else. */
const turnSchema = replySchema.extend({ id, role: z.enum(['user', 'assistant']) });
export type ChatTurn = z.infer<typeof turnSchema>;

export const turnPageSchema = z.object({ items: z.array(turnSchema), nextCursor: z.string().nullable() });
export type TurnPage = z.infer<typeof turnPageSchema>;

/** `pieceIds` are those of the thread's latest look. */
const threadSchema = z.object({ id, title: z.string(), pieceIds: z.array(z.uuid()), updatedAt: stamp });
export type ChatThread = z.infer<typeof threadSchema>;

export const threadPageSchema = z.object({ items: z.array(threadSchema), nextCursor: z.string().nullable() });
export type ThreadPage = z.infer<typeof threadPageSchema>;

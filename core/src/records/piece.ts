import { z } from 'zod';
import { limits } from '../limits.ts';
import { categories, colorNames, laundryStates, materials, occasions, patterns, seasons } from '../vocabulary/terms.ts';
import { amount, currency, day, mediaUrl, setOf, stamp, synced, tags, text } from './fields.ts';

const level = z.int().min(1).max(5);

/** What a member can edit. */
export const pieceFields = z.object({
  name: text(limits.nameLength).min(1),
  category: z.enum(categories),
  subcategory: text(40).nullable(),
  colors: setOf(colorNames),
  seasons: setOf(seasons),
  occasions: setOf(occasions),
  tags,
  pattern: z.enum(patterns).nullable(),
  material: z.enum(materials).nullable(),
  warmth: level.nullable(),
  formality: level.nullable(),
  layer: z.enum(['base', 'mid', 'outer']).nullable(),
  openToe: z.boolean().nullable(),
  brand: text(limits.nameLength).nullable(),
  size: text(20).nullable(),
  price: amount.nullable(),
  currency,
  purchaseMonth: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Must be a month such as 2026-09')
    .nullable(),
  notes: text(limits.notesLength),
  imageUrl: mediaUrl,
  cutoutUrl: mediaUrl.nullable(),
  /** Turning this off shows the photo again and keeps the cutout. */
  showCutout: z.boolean(),
  /** The photo was cropped from a person, so other members may see only its cutout. */
  fromPerson: z.boolean(),
  laundry: z.enum(laundryStates),
  wearsPerWash: z.int().min(1).max(30),
  favorite: z.boolean(),
  archived: z.boolean(),
});
export type PieceFields = z.infer<typeof pieceFields>;

export const pieceSchema = pieceFields.extend({
  ...synced,
  wearCount: z.int(),
  lastWornOn: day.nullable(),
  /** The member's own last laundry setting. `laundry` follows from it and from the wears marked since. */
  laundrySet: z.object({ value: z.enum(laundryStates), at: stamp }).nullish(),
});
export type Piece = z.infer<typeof pieceSchema>;

/** A new piece's currency is its owner's, so it has no default here. */
export const pieceDefaults: Omit<PieceFields, 'name' | 'category' | 'imageUrl' | 'currency'> = {
  subcategory: null,
  colors: [],
  seasons: [],
  occasions: [],
  tags: [],
  pattern: null,
  material: null,
  warmth: null,
  formality: null,
  layer: null,
  openToe: null,
  brand: null,
  size: null,
  price: null,
  purchaseMonth: null,
  notes: '',
  cutoutUrl: null,
  showCutout: true,
  fromPerson: false,
  laundry: 'clean',
  wearsPerWash: 1,
  favorite: false,
  archived: false,
};

export const pictureOf = (piece: Pick<Piece, 'imageUrl' | 'cutoutUrl' | 'showCutout'>): string =>
  piece.showCutout && piece.cutoutUrl ? piece.cutoutUrl : piece.imageUrl;

import { z } from 'zod';
import { limits } from '../limits.ts';
import { isCurrency } from '../money/currency.ts';

/** PostgreSQL stores neither NUL nor half a surrogate pair. */
const storable = (value: string): boolean => !value.includes('\0') && !/\p{Cs}/u.test(value);

export const text = (max: number): z.ZodString =>
  z.string().trim().normalize().max(max).refine(storable, 'Contains a character that cannot be saved');

export const id = z.uuid().toLowerCase();
/** A day in the member's own zone. */
export const day = z.iso.date().refine((value) => value >= '1900-01-01', 'Must be 1900 or later');
export const stamp = z.iso.datetime({ offset: true });
/** A stamp from outside, brought to UTC and milliseconds so that stamps compare as strings. */
export const sentStamp = stamp
  .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : new Date(value).toISOString()))
  .refine((value) => value >= '1970', 'Must be 1970 or later');
export const mediaUrl = text(500).min(1);
export const amount = z.string().regex(/^\d{1,12}(\.\d{1,4})?$/, 'Must be a decimal amount such as 19.90');
export const currency = z.string().toUpperCase().refine(isCurrency, 'Must be an ISO 4217 code such as USD');
export const tags = z
  .array(text(limits.tagLength).min(1))
  .max(limits.tags)
  .overwrite((list) => [...new Set(list)]);

export const setOf = <const T extends readonly string[]>(values: T): z.ZodArray<z.ZodEnum<z.util.ToEnum<T[number]>>> =>
  z.array(z.enum(values)).overwrite((list) => [...new Set(list)]);

/** What every synced record carries. A deleted one stays as a tombstone. */
export const synced = {
  id,
  createdAt: stamp,
  updatedAt: stamp,
  deletedAt: stamp.nullable(),
  /** When each field was last edited, as `rankOf` puts it. One that is not listed dates from `createdAt`. */
  editedAt: z.record(z.string(), z.string()).optional(),
};
export type Synced = z.infer<z.ZodObject<typeof synced>>;

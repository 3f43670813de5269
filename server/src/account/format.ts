import { z } from 'zod';
import { mediaPurposes } from '@pleat/core/api/media';
import { id } from '@pleat/core/records/fields';

/** Rises when an older server could no longer read an export. */
export const formatVersion = 1;

export const manifestFile = 'pleat.json';
export const closetFile = 'closet.csv';
export const photoFile = (photoId: string): string => `photos/${photoId}.webp`;

/** Records are split over files, so that neither writing nor reading ever holds more than this many. */
export const recordsPerFile = 500;

/** `place` counts from 1. */
export const recordFile = (kind: string, place: number): string =>
  place === 1 ? `records/${kind}.json` : `records/${kind}-${place}.json`;

export const formatSchema = z.object({ format: z.literal('pleat-export'), version: z.int().min(1) });

export const manifestSchema = formatSchema.extend({
  exportedAt: z.string(),
  accountId: id,
  records: z.record(z.string(), z.object({ count: z.int().min(0), files: z.int().min(0) })),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The kind of record that lists the files in `photos/`. */
export const photoList = 'photos';
export const listedPhotoSchema = z.object({ id, purpose: z.enum(mediaPurposes) });

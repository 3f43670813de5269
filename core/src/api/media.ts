import { z } from 'zod';
import { id, mediaUrl } from '../records/fields.ts';

/** Try-on media is its owner's alone, and no piece, outfit or message may point at it. */
export const mediaPurposes = ['general', 'tryon'] as const;
export type MediaPurpose = (typeof mediaPurposes)[number];

export const mediaSizes = ['full', 'thumb'] as const;
export type MediaSize = (typeof mediaSizes)[number];

/** The longest side of each stored size, in pixels. */
export const mediaPixels: Record<MediaSize, number> = { full: 1600, thumb: 400 };

export const storedImageSchema = z.object({ id, url: z.string(), width: z.int(), height: z.int() });
export type StoredImage = z.infer<typeof storedImageSchema>;

export const reclaimedAtOnce = 50;
export const reclaimSchema = z.object({
  images: z.array(z.object({ url: mediaUrl, purpose: z.enum(mediaPurposes) })).max(reclaimedAtOnce),
});
export type Reclaim = z.infer<typeof reclaimSchema>;
export const reclaimedSchema = z.object({ missing: z.array(z.string()) });

export const mediaUrlOf = (mediaId: string): string => `/media/${mediaId}`;

/** Only the very address that an upload returned names an image, so a record can never point at another host. */
export const mediaIdOf = (url: string): string | undefined =>
  /^\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/.exec(url)?.[1];

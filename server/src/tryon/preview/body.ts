import type { Box } from '../../lens/pixels/raster.ts';

/** A stored body of another version is found again. */
export const bodyVersion = 1;

/** Where someone stands in their photo. It is plain JSON, so that it can be kept beside the photo. */
export type Body = { version: number; frame: Box };

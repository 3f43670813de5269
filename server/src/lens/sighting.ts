import type { LensItem } from '@pleat/core/api/lens';
import type { Category } from '@pleat/core/vocabulary/terms';
import type { Shape } from './pixels/shape.ts';

export type VisionRequest = {
  photo: Buffer;
  /** Whether to make each item's crop and cutout. */
  pictures: boolean;
  /** Keeps one item: the first of this category, or else the main one. */
  only?: Category;
};

export type Description = Pick<
  LensItem,
  'name' | 'category' | 'subcategory' | 'colors' | 'pattern' | 'seasons' | 'confidence'
>;

export type SeenItem = Description &
  Pick<LensItem, 'box' | 'fromPerson'> & {
    shape: Shape;
    /** A packed unit vector. Two photos of one garment give nearly the same. */
    signature: string;
    pictures?: { crop: Buffer; cutout: Buffer };
  };

/** What one photo shows: its items, the main one first, and the outline of whoever wears them. */
export type Sighting = {
  items: SeenItem[];
  person: Shape | null;
  /** The child process's time in the networks and its peak memory, since it started. */
  usage?: { modelMs: number; peakKilobytes: number };
};

import type { Category } from '@pleat/core/vocabulary/terms';
import type { Body } from './body.ts';

export const refusalMessages = {
  no_person: 'We could not find a person in this photo. Use one where you stand facing the camera.',
  too_close: 'This photo shows too little of you. Use one that shows you from your head to below your hips.',
  too_far: 'You are too small in this photo. Use one where you fill most of the frame.',
  legs_hidden: 'Your legs are not in this photo. Use a full-length one to try this on.',
  feet_hidden: 'Your feet are not in this photo. Use a full-length one to try on shoes.',
  nothing_to_fit: 'The preview cannot show these pieces on you. Try clothes, shoes, a bag or a hat.',
};

export type Refusal = { refusal: keyof typeof refusalMessages };

/** `image` is a cutout: a PNG or WebP file that is clear around the garment. */
export type Garment = { image: Buffer; category: Category; subcategory: string | null };

/** The garments may come in any order. */
export type PreviewRequest = { photo: Buffer; body: Body; garments: Garment[] };

/** `image` is a JPEG file of the photo's shape. `leftOut` indexes the garments that have no place in this photo. */
export type Preview = { image: Buffer; leftOut: number[] };

export type Fitting = {
  findBody: (photo: Buffer, signal?: AbortSignal) => Promise<Body | Refusal>;
  drawPreview: (request: PreviewRequest, signal?: AbortSignal) => Promise<Preview | Refusal>;
};

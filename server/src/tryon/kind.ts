import { type TryOnInput, tryOnInputSchema, type TryOnOutput, tryOnOutputSchema } from '@pleat/core/api/tryOn';
import { type AiRun, defineAiKind } from '../ai/kind.ts';
import type { Context } from '../context.ts';
import { ApiError } from '../http/errors.ts';
import { assertLensReady } from '../lens/readPhoto.ts';
import { readImageFile } from '../media/images.ts';
import { clothesIn, type Kind, noClothesFound } from './cutouts.ts';
import type { Clothing } from './engine.ts';
import { keepTryOn } from './history.ts';
import { holdPhoto, photoIdOf } from './photo.ts';
import { kindOf, subjectOf } from './subject.ts';

/** One picture that a store no longer serves should not cost the member the rest of the look. */
const unlessWithheld = (error: unknown): undefined => {
  if (!(error instanceof ApiError)) throw error;
};

const tryOn = async (context: Context, run: AiRun<TryOnInput, TryOnOutput>): Promise<TryOnOutput> => {
  const { ownerId, input, signal } = run;
  const { quality, study } = context.tryOnEngine;
  const { source, pictures } = await subjectOf(context, ownerId, input);
  let done = 0;
  const advance = (): Promise<void> => run.saveProgress({ done: ++done, total: pictures.length + 2 });

  const id = await photoIdOf(context.db, ownerId);
  const photo = { id, ownerId, file: await readImageFile(context, id, 'full') };
  const dress = await study(context, photo, signal);
  await advance();

  const clothes: Clothing[] = [];
  const unseen: Kind[] = [];
  for (const { kind, read } of pictures) {
    const picture = await read().catch(unlessWithheld);
    if (picture) clothes.push(...(await clothesIn(context, picture, kind, signal)));
    else if (kind) unseen.push(kind);
    await advance();
  }
  if (unseen.length === pictures.length) {
    throw new ApiError(502, 'no_pictures', 'The pictures of these clothes could not be loaded. Try again later.');
  }
  if (clothes.length === 0) throw noClothesFound();

  await holdPhoto(context.db, photo);
  const { image, leftOut } = await dress(clothes);
  signal.throwIfAborted();
  return keepTryOn(context, photo, image, { source, input, quality, leftOut: [...unseen, ...leftOut.map(kindOf)] });
};

export const tryOnKind = defineAiKind({
  name: 'tryon',
  queue: 'vision',
  input: tryOnInputSchema,
  output: tryOnOutputSchema,
  admit: async (context, { ownerId, input }) => {
    if (context.tryOnEngine.needsLens || input.imageUrl) assertLensReady(context);
    await subjectOf(context, ownerId, input);
    await photoIdOf(context.db, ownerId);
  },
  run: tryOn,
});

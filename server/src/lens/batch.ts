import { randomUUID } from 'node:crypto';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import type { LensInput, LensItem, LensOutput, LensPhoto } from '@pleat/core/api/lens';
import type { AiRun } from '../ai/kind.ts';
import type { Context } from '../context.ts';
import { storeImage } from '../media/images.ts';
import { StartError } from '../models/runner.ts';
import { dropProposalsFrom } from './proposals.ts';
import { lensUnavailable, readPhoto } from './readPhoto.ts';
import { type RepeatFinder, repeatFinder, saveSignature } from './repeats.ts';
import { photosAtOnce } from './services.ts';
import type { SeenItem } from './sighting.ts';
import { lensProposals } from './tables.ts';

type Run = AiRun<LensInput, LensOutput>;
type StoredItem = SeenItem & LensItem;

const failed = { status: 'failed', message: 'This photo could not be read. Try it again, or add it by hand.' } as const;
const noClothing = { status: 'no_clothing', message: 'No clothing was found in this photo.' } as const;

const originOf = ({ sessionId }: Run, index: number): string => `${sessionId}/${index}`;

/** A photo's items with their pictures stored, or nothing if it can't be read. */
const storeItems = async (context: Context, run: Run, imageUrl: string): Promise<StoredItem[] | undefined> => {
  const { ownerId, signal, input } = run;
  const store = async ({ pictures, ...item }: SeenItem): Promise<StoredItem> => {
    if (!pictures) throw new Error('The item came without its pictures');
    const crop = await storeImage(context, ownerId, pictures.crop);
    const cutout = await storeImage(context, ownerId, pictures.cutout);
    return { ...item, id: randomUUID(), imageUrl: crop.url, cutoutUrl: cutout.url, repeats: null };
  };
  try {
    signal.throwIfAborted();
    const { items } = await readPhoto(context, { ownerId, imageUrl, signal, pictures: true, only: input.cutoutOf });
    return await Promise.all(items.map(store));
  } catch (err) {
    // Neither the deadline nor a lens that broke down is the photo's fault, so it stays for the retry.
    signal.throwIfAborted();
    if (err instanceof StartError) throw lensUnavailable();
    context.log.warn({ err }, 'The lens could not read a photo');
    return undefined;
  }
};

type Source = { ownerId: string; origin: string; photoUrl: string };

const propose = async (
  { db }: Context,
  repeats: RepeatFinder,
  source: Source,
  items: StoredItem[],
): Promise<LensItem[]> => {
  const found = await repeats.find(items);
  for (const { id, name, imageUrl, cutoutUrl, signature } of items) {
    await db.insert(lensProposals).values({ ...source, id, name, imageUrl, cutoutUrl });
    await saveSignature(db, imageUrl, signature);
    repeats.add({ kind: 'proposal', id, name, imageUrl }, signature);
  }
  return items.map((item, index) => ({ ...item, repeats: found[index] ?? null }));
};

/** Reads the photos that no earlier attempt finished. They finish in order, so a repeat is always the later one. */
export const readBatch = async (context: Context, run: Run): Promise<LensOutput> => {
  const { ownerId, input, partial, signal } = run;
  const photos =
    partial?.photos ?? input.imageUrls.map((imageUrl): LensPhoto => ({ imageUrl, status: 'pending', items: [] }));
  const inTurn = pLimit(photosAtOnce + 1);
  const rest = photos.flatMap(({ imageUrl, status }, index) =>
    status === 'pending' ? { index, imageUrl, stored: inTurn(storeItems, context, run, imageUrl) } : [],
  );
  // The first rejection ends the attempt, and nothing awaits the others.
  for (const { stored } of rest) stored.catch(noop);

  await dropProposalsFrom(
    context.db,
    ownerId,
    rest.map(({ index }) => originOf(run, index)),
  );
  const repeats = input.cutoutOf ? undefined : await repeatFinder(context, ownerId, signal);

  for (const { index, imageUrl, stored } of rest) {
    const items = await stored;
    const source = { ownerId, origin: originOf(run, index), photoUrl: imageUrl };
    photos[index] = items?.length
      ? { imageUrl, status: 'done', items: repeats ? await propose(context, repeats, source, items) : items }
      : { imageUrl, items: [], ...(items ? noClothing : failed) };
    await run.savePartial({ photos }, { done: index + 1, total: photos.length });
  }
  return { photos };
};

import { aiHistorySchema } from '@pleat/core/api/ai';
import { healthSchema } from '@pleat/core/api/health';
import { lensInputSchema, type LensOutput, lensOutputSchema } from '@pleat/core/api/lens';
import { limits } from '@pleat/core/limits';
import { chunk, noop } from 'es-toolkit';
import { ApiError } from '../api/ApiError.ts';
import { askAi } from '../api/askAi.ts';
import type { ApiClient } from '../api/client.ts';
import type { KeptPhotos } from '../photos/keptPhotos.ts';
import { isFinalRefusal } from '../sync/failures.ts';
import type { Proposal, Reading } from './proposal.ts';
import type { Pause } from './proposalList.ts';

interface ReaderParts {
  api: ApiClient;
  photos: KeptPhotos;
  signal: AbortSignal;
  unread: () => Proposal[];
  onReading: (photo: Proposal, reading: Reading) => Promise<void>;
  onResumed: () => void;
}

interface Batch {
  /** The photos without a result yet, by their URL on the server. */
  waiting: Map<string, Proposal>;
  sessionId?: string;
}

const uploadsAtOnce = 3;
/** After this many attempts in a row that read nothing, the photo at the head of the batch takes the blame. */
const fruitlessAttempts = 3;

export const pauseFor = (error: unknown): Pause | undefined => {
  if (!(error instanceof ApiError)) return undefined;
  if (error.code === 'ai_limit') return { reason: 'limit', resetAt: String(error.details.resetAt) };
  if (error.code === 'lens_loading') return { reason: 'loading' };
  if (error.code === 'lens_unavailable') return { reason: 'unavailable' };
  return error.kind === 'network' ? { reason: 'offline' } : undefined;
};

/** The member's other phone, or a try-on, has the server's attention for now. */
const isBusy = (error: unknown): boolean => error instanceof ApiError && error.code === 'vision_busy';

/** Gives a function that has the lens read every unread photo, and throws if it has to be called again later. */
export const createReader = (parts: ReaderParts): (() => Promise<void>) => {
  const { api, photos, signal, unread, onReading, onResumed } = parts;
  let fruitless = 0;

  const fail = (photo: Proposal, { message }: ApiError): Promise<void> =>
    onReading(photo, { status: 'failed', message, items: [] });

  const upload = async (wanted: Proposal[]): Promise<Batch> => {
    const waiting: Batch['waiting'] = new Map();
    const send = (proposal: Proposal): Promise<string | undefined> =>
      photos.upload(proposal.photo).catch(async (error: unknown) => {
        if (!isFinalRefusal(error)) throw error;
        await fail(proposal, error);
        return undefined;
      });
    for (const few of chunk(wanted, uploadsAtOnce)) {
      const still = few.filter((proposal) => unread().includes(proposal));
      const urls = await Promise.all(still.map(send));
      still.forEach((proposal, index) => urls[index] && waiting.set(urls[index], proposal));
    }
    return { waiting };
  };

  /** The server remembers what it was asked, so neither a restart nor a lost reply costs a second AI request. */
  const earlierBatch = async (): Promise<Batch | undefined> => {
    const uploaded = unread().flatMap((proposal) => {
      const url = photos.uploadedUrl(proposal.photo);
      return url ? [[url, proposal] as const] : [];
    });
    if (uploaded.length === 0) return undefined;
    const { items } = await api.get('/sessions', aiHistorySchema, { query: { kind: 'lens' }, signal });
    return items
      .map(({ id, input, status }) => {
        const asked = lensInputSchema.safeParse(input).data?.imageUrls ?? [];
        const open = uploaded.filter(
          ([url, { askedAgain }]) => asked.includes(url) && !(askedAgain && status === 'done'),
        );
        return { sessionId: id, waiting: new Map(open) };
      })
      .find(({ waiting }) => waiting.size > 0);
  };

  const ask = async (batch: Batch): Promise<void> => {
    const take = async (output: LensOutput | undefined): Promise<void> => {
      for (const reading of output?.photos ?? []) {
        const proposal = batch.waiting.get(reading.imageUrl);
        if (!proposal || reading.status === 'pending') continue;
        await onReading(proposal, reading);
        batch.waiting.delete(reading.imageUrl);
        fruitless = 0;
      }
    };
    const output = await askAi(api, {
      kind: 'lens',
      input: { imageUrls: [...batch.waiting.keys()] },
      output: lensOutputSchema,
      sessionId: batch.sessionId,
      signal,
      onUpdate: ({ sessionId, partial }) => {
        batch.sessionId = sessionId;
        onResumed();
        return take(partial);
      },
    });
    await take(output);
  };

  const read = async (batch: Batch): Promise<void> => {
    const { size } = batch.waiting;
    const [head] = batch.waiting.values();
    if (!head) return;
    try {
      await ask(batch);
    } catch (error) {
      if (!(error instanceof ApiError) || pauseFor(error) || isBusy(error)) throw error;
      // A batch that met the deadline keeps its results, and the same session does the rest.
      if (batch.waiting.size < size) return read(batch);
      if (isFinalRefusal(error)) for (const proposal of batch.waiting.values()) await fail(proposal, error);
      else if (batch.sessionId && ++fruitless % fruitlessAttempts === 0) await fail(head, error);
      else throw error;
    }
  };

  return async () => {
    if (unread().length === 0) return;
    // Asked first, so that hundreds of photos are not uploaded to a server that cannot read them.
    const { lens = 'unavailable' } = (await api.get('/health', healthSchema, { signal })).capabilities;
    if (lens !== 'ready') throw new ApiError(503, `lens_${lens}`, 'The lens is not ready.');

    const earlier = await earlierBatch();
    if (earlier) await read(earlier);
    while (unread().length > 0) {
      const [now = [], next = []] = chunk(unread(), limits.lensPhotos);
      if (now.some(({ photo }) => !photos.uploadedUrl(photo))) onResumed();
      const batch = await upload(now);
      // The next batch travels while this one is read. If that fails, its own turn will say so.
      upload(next).catch(noop);
      await read(batch);
    }
  };
};

import { lensOutputSchema } from '@pleat/core/api/lens';
import type { Piece } from '@pleat/core/records/piece';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError.ts';
import { askAi } from '../api/askAi.ts';
import type { ApiClient } from '../api/client.ts';
import type { Edit } from '../sync/drafts.ts';
import type { LiveRecords } from '../sync/replica.ts';

export interface CutoutAttempt {
  status: 'waiting' | 'failed' | 'notFound';
  sessionId?: string;
  error?: ApiError;
}

/** Cutouts for pieces that are in the closet already. They go on after the member has left the piece's page. */
export interface Cutouts {
  /** By `attemptKey`, until the piece has its cutout. */
  attempts: StoreApi<Record<string, CutoutAttempt | undefined>>;
  /** After a failure it takes up the same session, which costs no second AI request. */
  make: (piece: Piece) => Promise<void>;
}

interface CutoutParts {
  api: ApiClient;
  records: LiveRecords;
  edit: (edits: Edit[]) => Promise<void>;
  signal: AbortSignal;
}

export const attemptKey = ({ id, imageUrl }: Piece): string => `${id} ${imageUrl}`;

export const createCutouts = ({ api, records, edit, signal }: CutoutParts): Cutouts => {
  const attempts: Cutouts['attempts'] = createStore(() => ({}));

  const make = async (piece: Piece): Promise<void> => {
    const { id, imageUrl, category } = piece;
    const key = attemptKey(piece);
    const earlier = attempts.getState()[key];
    if (earlier?.status === 'waiting') return;
    const show = (attempt: CutoutAttempt | undefined): void => attempts.setState({ [key]: attempt });

    let sessionId = earlier?.sessionId;
    show({ status: 'waiting' });
    try {
      const { photos } = await askAi(api, {
        kind: 'lens',
        input: { imageUrls: [imageUrl], cutoutOf: category },
        output: lensOutputSchema,
        sessionId,
        signal,
        onUpdate: (update) => (sessionId = update.sessionId),
      });
      const item = photos[0]?.items[0];
      if (!item) {
        show({ status: 'notFound' });
        return;
      }
      // Meanwhile the piece may have been deleted, or given another photo.
      if (records.find('piece', id)?.imageUrl === imageUrl) {
        // A small cut from a photo of a person may show too little of them for the lens to tell.
        const fields = { cutoutUrl: item.cutoutUrl, showCutout: true, fromPerson: item.fromPerson || piece.fromPerson };
        await edit([{ action: 'update', type: 'piece', id, fields }]);
      }
      show(undefined);
    } catch (error) {
      show({ status: 'failed', sessionId, error: error instanceof ApiError ? error : undefined });
    }
  };

  return { attempts, make };
};

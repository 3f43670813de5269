import type { PieceFields } from '@pleat/core/records/piece';
import { delay, differenceBy, noop } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/client.ts';
import type { KeptPhotos } from '../photos/keptPhotos.ts';
import type { Thumbnails } from '../photos/thumbnails.ts';
import type { LocalStore } from '../storage/LocalStore.ts';
import type { Edit } from '../sync/drafts.ts';
import { createScheduler, type Scheduler } from '../sync/scheduler.ts';
import { blankProposal, isUnread, type Proposal, proposalsFrom, type Reading } from './proposal.ts';
import { createProposalList, type ImportState } from './proposalList.ts';
import { createReader, pauseFor } from './reader.ts';

/** Photos on their way to becoming pieces. They are kept on the phone until the member adds or drops each. */
export interface Imports {
  state: StoreApi<ImportState>;
  /** Decides when the lens is asked. */
  reading: Scheduler;
  add: (pickedUris: string[]) => Promise<Proposal[]>;
  /** Adds them to the closet as they stand, or as the member described them. */
  accept: (proposals: Proposal[], described?: Partial<PieceFields>) => Promise<void>;
  choose: (id: string, chosen: boolean) => Promise<void>;
  /** The server hears of it only once the time for an undo has passed. */
  drop: (proposals: Proposal[], undoMs?: number) => Promise<void>;
  /** Undoes a drop. */
  restore: (proposal: Proposal) => Promise<void>;
  readAgain: (proposal: Proposal) => Promise<void>;
}

interface ImportParts {
  store: LocalStore;
  stored: Proposal[];
  api: ApiClient;
  photos: KeptPhotos;
  thumbnails: Thumbnails;
  edit: (edits: Edit[]) => Promise<void>;
  newId: () => string;
  isAwake: () => boolean;
  signal: AbortSignal;
}

export const createImports = (parts: ImportParts): Imports => {
  const { api, photos, thumbnails, signal } = parts;
  const { state, change } = createProposalList(parts.store, parts.stored);

  /** The server would otherwise keep their pictures, and flag later photos as repeats of them. */
  const withdraw = async (items: { id: string }[]): Promise<void> => {
    for (const { id } of items) await api.delete(`/lens/proposals/${id}`, { signal });
  };

  const onReading = async (photo: Proposal, result: Reading): Promise<void> => {
    await change((proposals) => {
      if (proposals.some(({ id }) => id === photo.id)) {
        return { remove: [photo], put: proposalsFrom(photo, result), read: 1 };
      }
      withdraw(result.items).catch(noop);
      return {};
    });
    thumbnails.want(result.items.flatMap(({ cutoutUrl, imageUrl }) => [cutoutUrl, imageUrl]));
    void thumbnails.fetchWanted();
  };

  const onResumed = (): void => state.setState({ pause: undefined });
  const unread = (): Proposal[] => state.getState().proposals.filter(isUnread);
  const readAll = createReader({ api, photos, signal, unread, onReading, onResumed });
  const reading = createScheduler({
    isAwake: parts.isAwake,
    round: () =>
      readAll().then(onResumed, (error: unknown) => {
        state.setState({ pause: pauseFor(error) });
        throw error;
      }),
  });

  const drop = async (proposals: Proposal[], undoMs = 0): Promise<void> => {
    await change(() => ({ remove: proposals }));
    const items = proposals.filter(({ status }) => status === 'done');
    delay(undoMs, { signal })
      .then(() => withdraw(differenceBy(items, state.getState().proposals, ({ id }) => id)))
      .catch(noop);
  };

  const restore = async (proposal: Proposal): Promise<void> => {
    await change(() => ({ put: [proposal] }));
    reading.nudge();
  };

  return {
    state,
    reading,
    add: async (pickedUris) => {
      const added: Proposal[] = [];
      try {
        for (const uri of pickedUris) {
          const photo = await photos.keep(uri);
          await change((proposals) => {
            added.push(blankProposal(parts.newId(), photo, Math.floor(proposals.at(-1)?.order ?? 0) + 1));
            return { put: added.slice(-1) };
          });
        }
      } finally {
        // Only now, so that every AI request carries as many photos as it can.
        reading.nudge();
      }
      return added;
    },
    accept: async (proposals, described) => {
      const { showCutouts: showCutout } = state.getState();
      await parts.edit(
        proposals.map(({ id, fields }) => ({
          action: 'create',
          type: 'piece',
          id,
          fields: { ...fields, category: fields.category ?? undefined, showCutout, ...described },
        })),
      );
      await change(() => ({ remove: proposals }));
      // The lens may have read a photo while the member was describing it. If it saw one item, that is this piece.
      for (const { photo } of proposals.filter(isUnread)) {
        const seen = state.getState().proposals.filter((other) => other.photo === photo);
        if (seen.length === 1) await drop(seen);
      }
    },
    choose: (id, chosen) =>
      change((proposals) => ({ put: proposals.filter((one) => one.id === id).map((one) => ({ ...one, chosen })) })),
    drop,
    restore,
    readAgain: (proposal) => restore({ ...proposal, status: 'pending', message: undefined, askedAgain: true }),
  };
};

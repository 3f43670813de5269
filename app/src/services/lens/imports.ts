import type { PieceFields } from '@pleat/core/records/piece';
import { delay, noop } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/client.ts';
import type { KeptPhotos } from '../photos/keptPhotos.ts';
import type { Thumbnails } from '../photos/thumbnails.ts';
import type { LocalStore } from '../storage/LocalStore.ts';
import type { Edit } from '../sync/drafts.ts';
import { createScheduler, type Scheduler } from '../sync/scheduler.ts';
import { blankProposal, isUnread, missedProposal, type Proposal, proposalsFrom, type Reading } from './proposal.ts';
import { createProposalList, type ImportState } from './proposalList.ts';
import { createReader, pauseFor } from './reader.ts';

/** Photos on their way to becoming pieces. They are kept on the phone until the member adds or drops each. */
export interface Imports {
  state: StoreApi<ImportState>;
  /** Decides when the lens is asked. */
  reading: Scheduler;
  add: (pickedUris: string[]) => Promise<Proposal[]>;
  /** Proposes a piece that the lens missed in the photo of `beside`, for the member to describe. */
  addMissed: (beside: Proposal, cutUri: string) => Promise<Proposal>;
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

const asDropped = (proposals: Proposal[]): Proposal[] =>
  proposals.filter(({ status }) => status === 'done').map((item) => ({ ...item, dropped: true }));

export const createImports = (parts: ImportParts): Imports => {
  const { api, photos, thumbnails, signal } = parts;
  const { state, dropped, change } = createProposalList(parts.store, parts.stored);

  const undoable = new WeakSet<Proposal>();

  /** The server would otherwise keep their pictures, and flag later photos as repeats of them. */
  const withdrawDropped = async (): Promise<void> => {
    for (const item of dropped().filter((one) => !undoable.has(one))) {
      await api.delete(`/lens/proposals/${item.id}`, { signal });
      await change(() => ({ remove: [item] }));
    }
  };

  const onReading = async (photo: Proposal, result: Reading): Promise<void> => {
    const found = proposalsFrom(photo, result);
    await change((proposals) =>
      proposals.some(({ id }) => id === photo.id)
        ? { remove: [photo], put: found, read: 1 }
        : { put: asDropped(found) },
    );
    thumbnails.want(result.items.flatMap(({ cutoutUrl, imageUrl }) => [cutoutUrl, imageUrl]));
    void thumbnails.fetchWanted();
  };

  const onResumed = (): void => state.setState({ pause: undefined });
  const unread = (): Proposal[] => state.getState().proposals.filter(isUnread);
  const readAll = createReader({ api, photos, signal, unread, onReading, onResumed });
  const reading = createScheduler({
    isAwake: parts.isAwake,
    round: async () => {
      try {
        await readAll();
        onResumed();
      } catch (error) {
        state.setState({ pause: pauseFor(error) });
        throw error;
      } finally {
        // What does not go through waits for the next round.
        await withdrawDropped().catch(noop);
      }
    },
  });

  const drop = async (proposals: Proposal[], undoMs = 0): Promise<void> => {
    const items = asDropped(proposals);
    for (const item of items) undoable.add(item);
    await change(() => ({ remove: proposals, put: items }));
    delay(undoMs, { signal })
      .then(() => {
        for (const item of items) undoable.delete(item);
        return withdrawDropped();
      })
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
    addMissed: async (beside, cutUri) => {
      const missed = missedProposal(parts.newId(), await photos.keep(cutUri), beside);
      await change(() => ({ put: [missed] }));
      return missed;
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

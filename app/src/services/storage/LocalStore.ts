import type { MediaPurpose } from '@pleat/core/api/media';
import type { Change, Reference } from '@pleat/core/sync/registry';
import type { Seen } from '@pleat/core/sync/seen';
import type { Write } from '@pleat/core/sync/write';
import type { Proposal } from '../lens/proposal.ts';

export interface Refusal {
  /** The position of the write that the server refused. Its dependants carry the same refusal. */
  id: number;
  code: string;
  message: string;
}

/** An edit that the server's rows on this phone do not hold yet. */
export interface QueueEntry {
  position: number;
  write: Write;
  /** The record did not exist before this write. */
  creates: boolean;
  /** The server took it. It stays on top of the rows until a pull brings its result. */
  sent?: boolean;
  refusal?: Refusal;
}

export interface KeptPhoto {
  address: string;
  purpose?: MediaPurpose;
  keptAt: number;
  /** Its address on the server, once uploaded. */
  url?: string;
  uploadedAt?: number;
  /** A record on the server holds it and its thumbnail is cached, so this copy can go. */
  replaced?: boolean;
}

/** A chat message that the server has not confirmed. */
export interface UnsentMessage {
  position: number;
  clientId: string;
  conversationId: string;
  text: string;
  /** A kept photo's address. */
  photo?: string;
  /** The member's own outfit has no `coverUrl` yet, and is drawn from its record. */
  look?: { id: string; name: string; coverUrl?: string };
  /** Why the server would not take it. */
  refusal?: string;
}

/** Where the last pull left off. */
export interface Checkpoint {
  version: number;
  /** Some pull has run to its last page. */
  complete: boolean;
  serverTime: string;
  /** Milliseconds to add to the phone's clock to get the server's. */
  clockOffset: number;
  /** The record types and fields that the app knew at the time. */
  shape: string;
  /** Absent from what an earlier version of the app saved. */
  seen?: Seen;
}

export interface Stored {
  /** The server's rows, tombstones included. */
  rows: Change[];
  /** In order of position. */
  queue: QueueEntry[];
  photos: KeptPhoto[];
  proposals: Proposal[];
  outbox: UnsentMessage[];
  checkpoint: Checkpoint | undefined;
}

/** Rows, entries, photos, proposals and messages are added, or replace the ones with the same key. */
export interface Commit extends Partial<Stored> {
  dropRows?: Reference[];
  dropPositions?: number[];
  dropPhotos?: string[];
  dropProposals?: string[];
  dropMessages?: string[];
}

/** The server's last answer at a path, for reading offline. */
export interface KeptReplies {
  keep: (path: string, reply: unknown) => Promise<unknown>;
  /** Null if there is none. */
  read: (path: string) => Promise<unknown>;
}

/** What one account keeps on the phone. */
export interface LocalStore {
  load: () => Promise<Stored>;
  /** Saves all of it or none. Commits take effect in the order of the calls. */
  commit: (commit: Commit) => Promise<void>;
  replies: KeptReplies;
  close: () => Promise<void>;
}

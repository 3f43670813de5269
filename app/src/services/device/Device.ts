import type { Authorization, Provider } from '@pleat/core/api/auth';
import type { PushAddress } from '@pleat/core/api/push';
import type { Archives } from './Archives.ts';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's async API that Pleat uses. Transactions are `BEGIN` and `COMMIT`, queued by the caller. */
export interface SqlDatabase {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, params: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
  closeAsync: () => Promise<void>;
}

/** One secret that outlives the app's process. */
export interface Vault {
  read: () => Promise<string | null>;
  write: (secret: string) => Promise<void>;
}

/** Photos that must survive until they are uploaded. Each is named by a `local:…` address (see localPhoto.ts). */
export interface PhotoFiles {
  /** Copies a picked or captured image (a file or `data:` URI) to durable storage, and returns its address. */
  keep: (uri: string) => Promise<string>;
  /** A URI that an image view can show. It may differ after a restart, so it is never stored. */
  read: (address: string) => Promise<string>;
  /** What `api.upload` takes. */
  formPart: (address: string) => Promise<Blob>;
  /** Removing a photo that is already gone succeeds. */
  remove: (address: string) => Promise<void>;
}

export interface PickedPhoto {
  /** Temporary: `photos.keep` it. */
  uri: string;
  width: number;
  height: number;
}

/** A rectangle, in fractions of a photo's width and height. */
export type PhotoPart = Record<'x' | 'y' | 'width' | 'height', number>;

export interface PickRequest {
  source: 'camera' | 'gallery';
  multiple?: boolean;
  /** Called as the chosen photos are resized, which takes a while when there are hundreds. */
  onProgress?: (done: number, total: number) => void;
}

export type PickResult =
  | { status: 'picked'; photos: PickedPhoto[]; /** How many chosen files were no image. */ unreadable: number }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Shows images that need the bearer header, and keeps copies for offline use. */
export interface ImageCache {
  /** A source that can be drawn in this very render, if there is one. */
  peek: (image: ImageSource) => ImageSource | undefined;
  load: (image: ImageSource) => Promise<ImageSource>;
  /** Stores the image for offline use, unless it is stored already. */
  prefetch: (image: ImageSource) => Promise<void>;
  /** Removes every other stored image, so that a deleted photo leaves the phone too. */
  keepOnly: (images: ImageSource[]) => Promise<void>;
  /** Removes a photo of the member at once, with the copies that picking and showing it left behind. */
  forget: (image: ImageSource) => Promise<void>;
  clear: () => Promise<void>;
}

export interface Push {
  /** Null without the member's permission. `ask` lets the system ask for it. */
  address: (ask: boolean) => Promise<PushAddress | null>;
  /** Reports the path of each tapped notification, and of the one that started the app. Returns a way to stop. */
  onOpen: (listener: (path: string) => void) => () => void;
}

export interface LocaleHints {
  currency: string | null;
  timeZone: string | null;
  temperatureUnit: 'C' | 'F';
  /** 0 is Sunday. */
  weekStart: number;
}

/** Everything the app asks of the machine it runs on. The entry point hands one to `createApp`. */
export interface Device {
  /** The server's address, with no trailing slash. */
  apiUrl: string;
  linkPrefixes: string[];
  /** The publisher's own pages, which the stores want linked from inside the app. */
  legalPages: { kind: 'terms' | 'privacy'; url: string }[];
  vault: Vault;
  photos: PhotoFiles;
  images: ImageCache;
  archives: Archives;
  openDatabase: (name: string) => Promise<SqlDatabase>;
  /** The database must be closed. */
  deleteDatabase: (name: string) => Promise<void>;
  newId: () => string;
  pickPhotos: (request: PickRequest) => Promise<PickResult>;
  /** What the camera or gallery answered after Android had ended the app. It is given once. */
  interruptedPhotos: () => Promise<PickedPhoto[]>;
  /** Gives a temporary URI. */
  cropPhoto: (uri: string, part: PhotoPart) => Promise<string>;
  /** Offers an image (a file or `data:` URI) to other apps. */
  shareImage: (uri: string) => Promise<void>;
  /** Shows a provider's sign-in page. Null if the member leaves it. */
  authorize: (provider: Provider) => Promise<Authorization | null>;
  push: Push;
  localeHints: () => LocaleHints;
  reportError: (error: unknown, tags?: Record<string, string>) => void;
}

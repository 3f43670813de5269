export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  name: string;
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}

/** An export that has arrived whole. It lies in the app's own cache until the member puts it somewhere. */
export interface DownloadedArchive {
  name: string;
  bytes: number;
  /** Copies it to a folder of the member's choice. False if they choose none. */
  save: () => Promise<boolean>;
  share: () => Promise<void>;
}

export interface PickedArchive {
  bytes: number;
  /** A stretch of the file, which may be larger than the phone's memory. */
  read: (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
}

/** Moves an account's zip between the server, the app and the member's files. */
export interface Archives {
  download: (request: DownloadRequest) => Promise<DownloadedArchive>;
  /** Null if the member chooses nothing. */
  pick: () => Promise<PickedArchive | null>;
  /** Removes the app's own copy of an export. */
  clear: () => Promise<void>;
}

/** Where image files are kept. Keys are made by the server, never by a client. */
export type MediaStore = {
  put: (key: string, bytes: Buffer) => Promise<void>;
  get: (key: string) => Promise<Buffer | undefined>;
  /** Removing a missing key is no error. */
  remove: (key: string) => Promise<void>;
};

import { z } from 'zod';
import { id } from '../records/fields.ts';

/** What the server has told one phone. It goes with each write and pull, so that a restored backup is noticed. */
export type Seen = {
  /** Made up by the phone. */
  reader: string;
  /** The highest that a pull has given this reader. */
  version: number;
  /** The last write that was acknowledged and that no pull has brought back yet. */
  writeId?: string;
};

export const seenHeader = 'pleat-seen';
export const wentBackCode = 'went_back';

export const headersFor = ({ reader, version, writeId = '' }: Seen): Record<string, string> => ({
  [seenHeader]: `${reader} ${version} ${writeId}`.trim(),
});

export const seenSchema = z
  .string()
  .transform((text): unknown => text.split(' '))
  .pipe(z.tuple([id, z.coerce.number().int().min(0), id.optional()]))
  .transform(([reader, version, writeId]): Seen => ({ reader, version, writeId }));

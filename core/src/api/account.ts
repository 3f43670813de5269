import dayjs from 'dayjs';
import { z } from 'zod';
import { id } from '../records/fields.ts';
import { signedInSchema } from './auth.ts';
import { errorSchema } from './errors.ts';

export const archiveLimits = {
  /** Both as a zip and unpacked. */
  bytes: 8 * 2 ** 30,
  files: 150_000,
  recordFileBytes: 32 * 2 ** 20,
  /** All the record files that an import reads. */
  recordBytes: 256 * 2 ** 20,
} as const;

/** A zip is sent in parts of this size, which pass any proxy and cost little to send again. */
export const partBytes = 2 * 2 ** 20;

export const partCount = (bytes: number): number => Math.ceil(bytes / partBytes);

export const partLength = (bytes: number, index: number): number => Math.min(partBytes, bytes - index * partBytes);

export const holdingsSchema = z.object({
  pieces: z.int(),
  outfits: z.int(),
  photos: z.int(),
  /** An estimate of the export's size, which is known exactly only once it has been sent. */
  bytes: z.int(),
});
export type Holdings = z.infer<typeof holdingsSchema>;

/** Where decimals take a comma, a spreadsheet expects semicolons between cells. */
export const exportQuery = z.object({ decimalComma: z.stringbool().default(false) });
export type ExportOptions = z.infer<typeof exportQuery>;

export const exportName = (now: Date): string => `pleat-${dayjs(now).format('YYYY-MM-DD-HHmmss')}.zip`;

export const importRequestSchema = z.object({ bytes: z.int().min(0) });

export const importStages = ['uploading', 'checking', 'photos', 'saving', 'done', 'failed'] as const;
export type ImportStage = (typeof importStages)[number];

/** The server has the whole zip and goes on by itself. */
export const isUnderWay = (stage: ImportStage | undefined): stage is 'checking' | 'photos' | 'saving' =>
  stage === 'checking' || stage === 'photos' || stage === 'saving';

export const accountImportSchema = z.object({
  id,
  stage: z.enum(importStages),
  /** Parts while uploading, and photos after that. */
  done: z.int(),
  total: z.int(),
  /** How many records of each kind the finished import added, deleted ones aside. */
  added: z.record(z.string(), z.int()),
  error: errorSchema.nullable(),
});
export type AccountImport = z.infer<typeof accountImportSchema>;

export const latestImportSchema = z.object({ latest: accountImportSchema.nullable() });

/** What the 403 of a suspended member's sign-in carries: a session that can export and delete, and nothing more. */
export const suspendedSignInSchema = z.object({ session: signedInSchema });

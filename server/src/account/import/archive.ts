import { attempt } from 'es-toolkit';
import type { Entry } from 'yauzl';
import type { z } from 'zod';
import { archiveLimits } from '@pleat/core/api/account';
import { limits } from '@pleat/core/limits';
import {
  formatSchema,
  formatVersion,
  type Manifest,
  manifestFile,
  manifestSchema,
  photoFile,
  recordFile,
  recordsPerFile,
} from '../format.ts';
import { damaged, notAnExport, tooLarge, unsupported } from './refusals.ts';
import type { Zip } from './zip.ts';

export type RecordFile = { name: string; records: <Item>(schema: z.ZodType<Item>) => Item[] };

export type Archive = {
  manifest: Manifest;
  filesOf: (kind: string) => AsyncGenerator<RecordFile>;
  /** Where in the zip a photo starts. */
  offsetOf: (photoId: string) => number;
  readPhoto: (photoId: string) => Promise<Buffer>;
};

/** Finder and Explorer put what they zip inside a folder. Finder's own files start with `._`, so they don't match. */
const rootOf = (names: string[]): string => {
  const [manifest, another] = names.filter((name) => `/${name}`.endsWith(`/${manifestFile}`));
  if (manifest === undefined) throw notAnExport(`it has no ${manifestFile}`);
  if (another) throw unsupported('That zip holds several exports. Import them one at a time.');
  return manifest.slice(0, -manifestFile.length);
};

const parse = <Value>(name: string, schema: z.ZodType<Value>, json: unknown): Value => {
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  const [{ path, message } = { path: [], message: 'Invalid' }] = error.issues;
  throw damaged(`${[name, path.join('.')].filter(Boolean).join(', ')}: ${message}`);
};

export const openArchive = async (zip: Zip): Promise<Archive> => {
  const root = rootOf([...zip.entries.keys()]);
  const entryOf = (name: string): Entry => {
    const entry = zip.entries.get(root + name);
    if (!entry) throw damaged(`${name} is missing`);
    return entry;
  };

  const counted = new Set<string>();
  let bytesRead = 0;
  const readJson = async (name: string): Promise<unknown> => {
    const bytes = await zip.read(entryOf(name), archiveLimits.recordFileBytes);
    if (!counted.has(name)) bytesRead += bytes.length;
    counted.add(name);
    if (bytesRead > archiveLimits.recordBytes) throw tooLarge('An export’s records', archiveLimits.recordBytes);
    // The decoder drops the byte order mark that some editors add.
    const [error, json] = attempt((): unknown => JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)));
    if (error) throw damaged(`${name} is not valid JSON in UTF-8`);
    return json;
  };

  const json = await readJson(manifestFile);
  const version = formatSchema.safeParse(json).data?.version;
  if (!version) throw notAnExport(`its ${manifestFile} is of another format`);
  if (version > formatVersion) throw unsupported('That export comes from a newer Pleat than this server runs.');
  const manifest = parse(manifestFile, manifestSchema, json);

  return {
    manifest,
    async *filesOf(kind) {
      for (let place = 1; place <= (manifest.records[kind]?.files ?? 0); place++) {
        const name = recordFile(kind, place);
        const items = await readJson(name);
        if (!Array.isArray(items) || items.length > recordsPerFile) {
          throw damaged(`${name} is not a list of up to ${recordsPerFile} records`);
        }
        yield { name, records: (schema) => items.map((item, at) => parse(`${name}, record ${at + 1}`, schema, item)) };
      }
    },
    offsetOf: (photoId) => entryOf(photoFile(photoId)).relativeOffsetOfLocalHeader,
    readPhoto: (photoId) => zip.read(entryOf(photoFile(photoId)), limits.photoBytes),
  };
};

import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readSync, unlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { type Draft, mergeDrafts } from './drafts.ts';

export type Grouping = {
  add: (draft: Draft) => void;
  /** One draft for each key, after the last `add`. */
  merged: (onProgress?: (fraction: number) => void) => Generator<Draft>;
  close: () => void;
};

type Bucket = { waiting: Buffer; used: number; blocks: { start: number; length: number }[] };

/** Enough that a bucket of the largest file holds a megabyte or two. */
const bucketCount = 512;
const blockBytes = 16 * 1024;

/**
 * Brings together the rows of each product, however far apart they lie, in little memory: they are dealt by key
 * into the buckets of a temporary file, which are then merged one at a time.
 */
export const openGrouping = (): Grouping => {
  const path = join(tmpdir(), `pleat-catalog-${randomUUID()}`);
  const file = openSync(path, 'wx+', 0o600);
  // Without a name the file lasts as long as it is open, so not even a killed import leaves it behind.
  unlinkSync(path);
  const buckets = new Map<number, Bucket>();
  let size = 0;
  let latest: Draft | undefined;

  const write = (bucket: Bucket, bytes: Buffer): void => {
    writeFileSync(file, bytes);
    bucket.blocks.push({ start: size, length: bytes.length });
    size += bytes.length;
  };

  const deal = (draft: Draft): void => {
    const index = crc32(draft.key) % bucketCount;
    let bucket = buckets.get(index);
    if (!bucket) buckets.set(index, (bucket = { waiting: Buffer.allocUnsafe(blockBytes), used: 0, blocks: [] }));
    const json = `,${JSON.stringify(draft)}`;
    const length = Buffer.byteLength(json);
    if (bucket.used + length > blockBytes) {
      write(bucket, bucket.waiting.subarray(0, bucket.used));
      bucket.used = 0;
    }
    if (length > blockBytes) write(bucket, Buffer.from(json));
    else bucket.used += bucket.waiting.write(json, bucket.used);
  };

  const parse = (bytes: Buffer): Draft[] => JSON.parse(`[${bytes.toString('utf8', 1)}]`) as Draft[];

  function* draftsIn({ blocks, waiting, used }: Bucket): Generator<Draft> {
    for (const { start, length } of blocks) {
      const bytes = Buffer.allocUnsafe(length);
      readSync(file, bytes, 0, length, start);
      yield* parse(bytes);
    }
    yield* parse(waiting.subarray(0, used));
  }

  return {
    add: (draft) => {
      // Most feeds keep a product's rows together, and those never reach the disk one by one.
      if (latest && latest.key !== draft.key) deal(latest);
      latest = latest?.key === draft.key ? mergeDrafts(latest, draft) : draft;
    },
    *merged(onProgress) {
      if (latest) deal(latest);
      let done = 0;
      for (const bucket of buckets.values()) {
        const drafts = new Map<string, Draft>();
        for (const draft of draftsIn(bucket)) {
          const earlier = drafts.get(draft.key);
          drafts.set(draft.key, earlier ? mergeDrafts(earlier, draft) : draft);
        }
        yield* drafts.values();
        onProgress?.(++done / buckets.size);
      }
    },
    close: () => closeSync(file),
  };
};

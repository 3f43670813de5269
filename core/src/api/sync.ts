import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { id, sentStamp, stamp } from '../records/fields.ts';
import { type Change, type FieldsOf, registry, type SyncedType, syncedTypes } from '../sync/registry.ts';

const envelope = z.object({
  updatedAt: sentStamp,
  writeId: id.optional().describe('Makes a repeat of this write harmless.'),
  untouched: z
    .array(z.string().max(40))
    .max(20)
    .optional()
    .describe('Required fields that this edit did not change. With it, an older write keeps what no later one set.'),
});
export type WriteBody<T extends SyncedType> = Partial<FieldsOf<T>> & z.infer<typeof envelope>;

/** The body of a PUT. Unknown and read-only fields are dropped. */
export const writeSchema = <T extends SyncedType>(type: T): z.ZodType<WriteBody<T>> => {
  const { alwaysSent, path } = registry[type];
  const required: string[] = alwaysSent.filter((name) => !path.includes(`:${name}`));
  const shape: Record<string, z.ZodType> = registry[type].fields.shape;
  const fields = mapValues(shape, (field, name) => (required.includes(name) ? field : field.optional()));
  return z.object({ ...fields, ...envelope.shape }) as z.ZodType as z.ZodType<WriteBody<T>>;
};

export const deletionQuery = z.object({ updatedAt: sentStamp.optional(), writeId: id.optional() });

const pageSize = z.coerce.number().int().min(1).max(1000);

export const listQuery = z.object({ cursor: id.optional(), limit: pageSize.default(200) });

export const pullQuery = z.object({
  since: z.coerce.number().int().min(0).default(0),
  limit: pageSize.default(1000),
});

export type Pull = {
  /** Every record that changed after `since`, tombstones included. */
  items: Change[];
  /** The next pull's `since`. */
  version: number;
  hasMore: boolean;
  serverTime: string;
};

const changes = syncedTypes.map((type) => z.object({ type: z.literal(type), record: registry[type].record }));

export const pullSchema = z.object({
  items: z.array(z.discriminatedUnion('type', changes as [(typeof changes)[number]])),
  version: z.int(),
  hasMore: z.boolean(),
  serverTime: stamp,
}) as z.ZodType<Pull, Pull>;

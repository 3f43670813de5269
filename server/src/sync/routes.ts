import { z } from 'zod';
import { deletionQuery, listQuery, pullQuery, pullSchema, writeSchema } from '@pleat/core/api/sync';
import { registry, type SyncedType, syncedTypes } from '@pleat/core/sync/registry';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { notFound } from '../http/errors.ts';
import { idParams, noContent } from '../http/schemas.ts';
import { pull } from './pull.ts';
import { findRecord, listRecords } from './read.ts';
import { saveDeletion, saveEdit, writeAs } from './write.ts';

const recordRoutes = (app: App, context: Context, type: SyncedType): void => {
  const { path, comesWithAccount } = registry[type];
  const record: z.ZodType = registry[type].record;
  const list = z.object({ items: z.array(record), nextCursor: z.string().nullable() });

  app.get(path, { schema: { querystring: listQuery, response: { 200: list } } }, ({ member, query }) =>
    listRecords(context.db, type, member.id, query),
  );

  app.get(`${path}/:id`, { schema: { params: idParams, response: { 200: record } } }, async ({ member, params }) => {
    const found = await findRecord(context.db, type, member.id, params.id);
    if (!found) throw notFound();
    return found;
  });

  app.put(
    `${path}/:id`,
    { schema: { params: idParams, body: writeSchema(type), response: { 200: record } } },
    ({ member, params: { id }, body: { updatedAt, writeId, untouched, ...fields } }) =>
      writeAs(context, member.id, (writing) => saveEdit(writing, type, { id, updatedAt, writeId, untouched, fields })),
  );

  if (comesWithAccount) return;
  app.delete(
    `${path}/:id`,
    { schema: { params: idParams, querystring: deletionQuery, response: noContent } },
    async ({ member, params, query }, reply) => {
      await writeAs(context, member.id, (writing) => saveDeletion(writing, type, { ...query, id: params.id }));
      return reply.code(204).send();
    },
  );
};

export const syncRoutes = (app: App, context: Context): void => {
  for (const type of syncedTypes) recordRoutes(app, context, type);
  app.get('/sync', { schema: { querystring: pullQuery, response: { 200: pullSchema } } }, ({ member, query }) =>
    pull(context.db, member.id, query),
  );
};

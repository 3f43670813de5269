import { sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { deletionQuery, listQuery, pullQuery, pullSchema, writeSchema } from '@pleat/core/api/sync';
import { registry, type SyncedType, syncedTypes } from '@pleat/core/sync/registry';
import { type Seen, seenHeader, seenSchema } from '@pleat/core/sync/seen';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { invalid, notFound } from '../http/errors.ts';
import { idParams, noContent } from '../http/schemas.ts';
import { pull } from './pull.ts';
import { findRecord, listRecords } from './read.ts';
import { assertRemembered, rememberPull } from './readers.ts';
import { saveDeletion, saveEdit, writeAs } from './write.ts';

const recordRoutes = (app: App, context: Context, type: SyncedType): void => {
  const { path, comesWithAccount } = registry[type];
  const record: z.ZodType = registry[type].record;
  const list = z.object({ items: z.array(record), nextCursor: z.string().nullable() });

  // A trip's events and packing items have its id in their address.
  const scope = z.object(path.includes(':tripId') ? { tripId: idParams.shape.id } : {});
  const listParams = scope as z.ZodType<{ tripId?: string }>;
  const params = scope.extend(idParams.shape) as z.ZodType<{ tripId?: string; id: string }>;

  app.get(
    path,
    { schema: { params: listParams, querystring: listQuery, response: { 200: list } } },
    async ({ member, params: { tripId }, query }) => {
      if (tripId && !(await findRecord(context.db, 'trip', member.id, tripId))) throw notFound();
      return listRecords(context.db, type, member.id, query, tripId ? sql`trip_id = ${tripId}` : undefined);
    },
  );

  app.get(`${path}/:id`, { schema: { params, response: { 200: record } } }, async ({ member, params: { id } }) => {
    const found = await findRecord(context.db, type, member.id, id);
    if (!found) throw notFound();
    return found;
  });

  app.put(
    `${path}/:id`,
    { schema: { params, body: writeSchema(type), response: { 200: record } } },
    ({ member, params: { id, ...addressed }, body: { updatedAt, writeId, untouched, ...sent } }) => {
      const edit = { id, updatedAt, writeId, untouched, fields: { ...sent, ...addressed } };
      return writeAs(context, member.id, (writing) => saveEdit(writing, type, edit));
    },
  );

  if (comesWithAccount) return;
  app.delete(
    `${path}/:id`,
    { schema: { params, querystring: deletionQuery, response: noContent } },
    async ({ member, params: { id }, query }, reply) => {
      await writeAs(context, member.id, (writing) => saveDeletion(writing, type, { ...query, id }));
      return reply.code(204).send();
    },
  );
};

const seenBy = ({ headers }: FastifyRequest): Seen | undefined => {
  if (headers[seenHeader] === undefined) return undefined;
  const { data } = seenSchema.safeParse(headers[seenHeader]);
  if (!data) throw invalid(seenHeader, 'Pleat-Seen must be a UUID, a version and, optionally, a writeId.');
  return data;
};

export const syncRoutes = (app: App, context: Context): void => {
  const { db } = context;
  app.get('/sync', { schema: { querystring: pullQuery, response: { 200: pullSchema } } }, async (request) => {
    const [ownerId, seen] = [request.member.id, seenBy(request)];
    const page = await pull(db, ownerId, request.query, seen && (await assertRemembered(db, ownerId, seen)));
    if (seen) await rememberPull(db, ownerId, seen, page.version);
    return page;
  });
  void app.register((records: App, _options, done) => {
    records.addHook('preHandler', async (request) => {
      const seen = seenBy(request);
      if (seen) await assertRemembered(db, request.member.id, seen);
    });
    for (const type of syncedTypes) recordRoutes(records, context, type);
    done();
  });
};

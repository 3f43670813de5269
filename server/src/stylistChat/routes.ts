import { z } from 'zod';
import { threadPageSchema, turnPageSchema } from '@pleat/core/api/stylistChat';
import { id } from '@pleat/core/records/fields';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { idParams, noContent } from '../http/schemas.ts';
import { assertOwnThread, deleteThread, listThreads, listTurns } from './threads.ts';

const threadQuery = z.object({
  cursor: z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([z.iso.datetime().startsWith('2'), id]))
    .optional(),
});
const turnQuery = z.object({ cursor: z.coerce.number().int().optional() });

export const threadRoutes = (app: App, { db }: Context): void => {
  app.get(
    '/stylist/threads',
    { schema: { querystring: threadQuery, response: { 200: threadPageSchema } } },
    ({ member, query }) => listThreads(db, member.id, query.cursor),
  );

  app.get(
    '/stylist/threads/:id',
    { schema: { params: idParams, querystring: turnQuery, response: { 200: turnPageSchema } } },
    async ({ member, params, query }) => {
      await assertOwnThread(db, member.id, params.id, 'read');
      return listTurns(db, params.id, query.cursor);
    },
  );

  app.delete(
    '/stylist/threads/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ member, params }, reply) => {
      await assertOwnThread(db, member.id, params.id, 'write');
      await deleteThread(db, member.id, params.id);
      return reply.code(204).send();
    },
  );
};

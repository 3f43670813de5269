import { z } from 'zod';
import { aiHistorySchema, aiKindNames, aiSessionSchema, aiUsageSchema } from '@pleat/core/api/ai';
import { id } from '@pleat/core/records/fields';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { idParams } from '../http/schemas.ts';
import { retrySession, startSession } from './accept.ts';
import { readUsage } from './allowance.ts';
import { pollSession } from './poll.ts';
import { allKinds, listSessions } from './sessions.ts';

const accepted = { 202: aiSessionSchema };
const pollQuery = z.object({
  wait: z.coerce.number().min(0).default(0),
  seen: z.coerce.number().int().min(0).optional(),
});
const historyQuery = z.object({ kind: z.enum(aiKindNames).optional(), cursor: id.optional() });

export const aiRoutes = (app: App, context: Context): void => {
  for (const kind of allKinds(context)) {
    app.post(
      `/ai/${kind.name}`,
      { schema: { body: kind.input, response: accepted } },
      async ({ member, body }, reply) =>
        reply.code(202).send(await startSession(context, kind, { ownerId: member.id, input: body })),
    );
  }

  app.post('/ai/:id/retry', { schema: { params: idParams, response: accepted } }, async ({ member, params }, reply) =>
    reply.code(202).send(await retrySession(context, member.id, params.id)),
  );

  app.get(
    '/ai/:id',
    { schema: { params: idParams, querystring: pollQuery, response: { 200: aiSessionSchema } } },
    ({ member, params, query }) => pollSession(context, member.id, params.id, query),
  );

  app.get('/ai/usage', { schema: { response: { 200: aiUsageSchema } } }, ({ member }) =>
    readUsage(context.db, member.id),
  );

  app.get(
    '/sessions',
    { schema: { querystring: historyQuery, response: { 200: aiHistorySchema } } },
    ({ member, query }) => listSessions(context.db, member.id, query),
  );
};

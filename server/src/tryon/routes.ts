import { tryOnIdsSchema, tryOnOutfitSchema, tryOnPageSchema, tryOnQuery, tryOnSchema } from '@pleat/core/api/tryOn';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { idParams, noContent } from '../http/schemas.ts';
import { deleteTryOns, listTryOns, readTryOn, saveToOutfit } from './history.ts';

export const tryOnRoutes = (app: App, context: Context): void => {
  const { db } = context;
  const one = { params: idParams, response: { 200: tryOnSchema } };

  app.get(
    '/try-ons',
    { schema: { querystring: tryOnQuery, response: { 200: tryOnPageSchema } } },
    ({ member, query }) => listTryOns(db, member.id, query),
  );

  app.get('/try-ons/:id', { schema: one }, ({ member, params }) => readTryOn(db, member.id, params.id));

  app.put('/try-ons/:id/outfit', { schema: { ...one, body: tryOnOutfitSchema } }, ({ member, params, body }) =>
    saveToOutfit(db, member.id, params.id, body.outfitId),
  );

  app.post(
    '/try-ons/delete',
    { schema: { body: tryOnIdsSchema, response: noContent } },
    async ({ member, body }, reply) => {
      await deleteTryOns(context, member.id, body.ids);
      return reply.code(204).send();
    },
  );
};

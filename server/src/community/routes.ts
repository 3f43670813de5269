import { memberPageSchema } from '@pleat/core/api/members';
import { pageQuery } from '@pleat/core/api/pages';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import type { App } from '../http/app.ts';
import { idParams, noContent } from '../http/schemas.ts';
import { block, listBlocked, unblock } from './blocks.ts';

type Change = (db: Db, memberId: string, id: string) => Promise<void>;

const members = { 200: memberPageSchema };

export const communityRoutes = (app: App, { db }: Context): void => {
  /** PUT turns it on and DELETE turns it off. Both may be repeated. */
  const switchAt = (path: string, changes: { PUT: Change; DELETE: Change }): void => {
    for (const [method, change] of Object.entries(changes)) {
      app.route({
        method,
        url: path,
        schema: { params: idParams, response: noContent },
        handler: async ({ member, params }, reply) => {
          await change(db, member.id, params.id);
          return reply.code(204).send();
        },
      });
    }
  };

  switchAt('/blocks/:id', { PUT: block, DELETE: unblock });
  app.get('/blocks', { schema: { querystring: pageQuery, response: members } }, ({ member, query }) =>
    listBlocked(db, member.id, query),
  );
};

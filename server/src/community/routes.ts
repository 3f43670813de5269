import { feedQuery, lookPageSchema, publicLookSchema, savedLookPageSchema } from '@pleat/core/api/explore';
import { followLists, memberPageSchema, memberProfileSchema, memberSearchQuery } from '@pleat/core/api/members';
import { pageQuery } from '@pleat/core/api/pages';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import type { App } from '../http/app.ts';
import { idParams, noContent } from '../http/schemas.ts';
import { block, listBlocked, unblock } from './blocks.ts';
import { looksBy, readFeed } from './feed.ts';
import { follow, listFollows, readMemberProfile, unfollow } from './follows.ts';
import { lookSeenBy } from './looks.ts';
import { searchMembers } from './members.ts';
import { listSavedLooks, saveLook, unsaveLook } from './savedLooks.ts';

type Change = (db: Db, memberId: string, id: string) => Promise<void>;

const looks = { 200: lookPageSchema };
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

  app.get('/explore', { schema: { querystring: feedQuery, response: looks } }, ({ member, query }) =>
    readFeed(db, member.id, query),
  );
  app.get('/explore/:id', { schema: { params: idParams, response: { 200: publicLookSchema } } }, ({ member, params }) =>
    lookSeenBy(db, member.id, params.id),
  );

  switchAt('/saved-looks/:id', { PUT: saveLook, DELETE: unsaveLook });
  app.get(
    '/saved-looks',
    { schema: { querystring: pageQuery, response: { 200: savedLookPageSchema } } },
    ({ member, query }) => listSavedLooks(db, member.id, query),
  );

  app.get('/members', { schema: { querystring: memberSearchQuery, response: members } }, ({ member, query }) =>
    searchMembers(db, member.id, query.q),
  );
  app.get(
    '/members/:id',
    { schema: { params: idParams, response: { 200: memberProfileSchema } } },
    ({ member, params }) => readMemberProfile(db, member.id, params.id),
  );
  app.get(
    '/members/:id/looks',
    { schema: { params: idParams, querystring: pageQuery, response: looks } },
    ({ member, params, query }) => looksBy(db, member.id, params.id, query),
  );

  switchAt('/follows/:id', { PUT: follow, DELETE: unfollow });
  for (const list of followLists) {
    app.get(
      `/members/:id/${list}`,
      { schema: { params: idParams, querystring: pageQuery, response: members } },
      ({ member, params: { id }, query }) => listFollows(db, member.id, { id, list }, query),
    );
  }

  switchAt('/blocks/:id', { PUT: block, DELETE: unblock });
  app.get('/blocks', { schema: { querystring: pageQuery, response: members } }, ({ member, query }) =>
    listBlocked(db, member.id, query),
  );
};

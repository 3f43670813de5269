import { activityPageSchema, activityQuery } from '@pleat/core/api/activity';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { readHistory } from './history.ts';

export const activityRoutes = (app: App, { db }: Context): void => {
  const schema = { querystring: activityQuery, response: { 200: activityPageSchema } };
  app.get('/activity', { schema }, ({ member, query }) => readHistory(db, member.id, query));
};

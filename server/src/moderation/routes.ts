import { z } from 'zod';
import { mediaSizes } from '@pleat/core/api/media';
import { pageQuery } from '@pleat/core/api/pages';
import {
  decisionSchema,
  noticePageSchema,
  queueQuery,
  receiptSchema,
  reportCountsSchema,
  reportDetailSchema,
  reportPageSchema,
  reportRequestSchema,
} from '@pleat/core/api/reports';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { idParams, noContent } from '../http/schemas.ts';
import { decide } from './decide.ts';
import { fileReport } from './fileReport.ts';
import { readCopy } from './images.ts';
import { acknowledgeNotice, listNotices } from './notices.ts';
import { countReports, listReports, readReport } from './queue.ts';

export const memberRoutes = (app: App, context: Context): void => {
  app.post(
    '/reports',
    { schema: { body: reportRequestSchema, response: { 200: receiptSchema } } },
    ({ member, body }) => fileReport(context, member.id, body),
  );

  app.get(
    '/notices',
    { schema: { querystring: pageQuery, response: { 200: noticePageSchema } } },
    ({ member, query }) => listNotices(context.db, member.id, query),
  );

  app.delete(
    '/notices/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ member, params }, reply) => {
      await acknowledgeNotice(context.db, member.id, params.id);
      return reply.code(204).send();
    },
  );
};

export const moderatorRoutes = (app: App, { db }: Context): void => {
  const config = { access: 'moderator' } as const;
  const oneReport = { params: idParams, response: { 200: reportDetailSchema } };

  app.get(
    '/reports',
    { config, schema: { querystring: queueQuery, response: { 200: reportPageSchema } } },
    ({ member, query }) => listReports(db, member.id, query),
  );

  app.get('/reports/counts', { config, schema: { response: { 200: reportCountsSchema } } }, ({ member }) =>
    countReports(db, member.id),
  );

  app.get('/reports/:id', { config, schema: oneReport }, ({ member, params }) => readReport(db, member.id, params.id));

  app.post(
    '/reports/:id/actions',
    { config, schema: { ...oneReport, body: decisionSchema } },
    ({ member, params, body }) => decide(db, member.id, params.id, body),
  );

  app.get(
    '/reports/images/:id',
    { config, schema: { params: idParams, querystring: z.object({ size: z.enum(mediaSizes).default('full') }) } },
    async ({ params, query }, reply) => {
      const file = await readCopy(db, params.id, query.size);
      return reply.header('cache-control', 'private, no-store').type('image/webp').send(file);
    },
  );
};

import { eq } from 'drizzle-orm';
import { z } from 'zod';
import {
  accountImportSchema,
  exportName,
  exportQuery,
  holdingsSchema,
  importRequestSchema,
  latestImportSchema,
  partBytes,
} from '@pleat/core/api/account';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { invalid } from '../http/errors.ts';
import { type RateLimit, spend } from '../http/rateLimit.ts';
import { idParams, noContent } from '../http/schemas.ts';
import { closeAccount } from './deletion/close.ts';
import { readHoldings } from './export/holdings.ts';
import { writeArchive } from './export/writeArchive.ts';
import { discardImport, findImport, receivePart, startImport } from './import/imports.ts';
import { imports } from './tables.ts';

const exportsPerHour: RateLimit = {
  name: 'export',
  points: 30,
  seconds: 3600,
  message: 'You can export 30 times an hour.',
};

/** A download that nobody reads for this long is ended. */
const stalledMs = 5 * 60_000;

const config = { access: 'evenSuspended' } as const;

export const accountRoutes = (app: App, context: Context): void => {
  const { db } = context;
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.get('/me/holdings', { config, schema: { response: { 200: holdingsSchema } } }, ({ member }) =>
    readHoldings(context, member.id),
  );

  app.get(
    '/me/export',
    {
      config,
      exposeHeadRoute: false,
      schema: { description: 'A zip of everything that the member has.', querystring: exportQuery },
    },
    async ({ member, query }, reply) => {
      await spend(context, exportsPerHour, member.id);
      reply.raw.setTimeout(stalledMs);
      return reply
        .type('application/zip')
        .headers({
          'content-disposition': `attachment; filename="${exportName(new Date())}"`,
          'cache-control': 'private, no-store',
          // Or nginx spools the whole zip to its own disk.
          'x-accel-buffering': 'no',
        })
        .send(writeArchive(context, member.id, query));
    },
  );

  app.post(
    '/me/import',
    { schema: { body: importRequestSchema, response: { 200: accountImportSchema } } },
    ({ member, body }) => startImport(context, member.id, body.bytes),
  );

  app.put(
    '/me/import/:id/parts/:index',
    {
      bodyLimit: partBytes,
      schema: {
        description: `Takes the next ${partBytes} bytes of the zip, or its rest, as application/octet-stream.`,
        params: idParams.extend({ index: z.coerce.number().int().min(0) }),
        response: { 200: accountImportSchema },
      },
    },
    ({ member, params, body }) => {
      if (!Buffer.isBuffer(body)) throw invalid('body', 'Send the part as application/octet-stream.');
      return receivePart(context, member.id, { ...params, bytes: body });
    },
  );

  app.get('/me/import', { schema: { response: { 200: latestImportSchema } } }, async ({ member }) => ({
    latest: (await findImport(db, eq(imports.ownerId, member.id))) ?? null,
  }));

  app.delete('/me/import', { schema: { response: noContent } }, async ({ member }, reply) => {
    await db.transaction((tx) => discardImport(tx, eq(imports.ownerId, member.id)));
    return reply.code(204).send();
  });

  app.delete('/me', { config, schema: { response: noContent } }, async ({ member }, reply) => {
    await closeAccount(db, member.id);
    return reply.code(204).send();
  });
};

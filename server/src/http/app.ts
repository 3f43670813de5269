import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { frameBytes } from '@pleat/core/api/socket';
import { limits } from '@pleat/core/limits';
import { requireMembers } from '../access/member.ts';
import type { Context } from '../context.ts';
import { handleError } from './errorHandler.ts';
import { notFound } from './errors.ts';
import { replyWriter } from './replyWriter.ts';
import { describeRoutes } from './openApi.ts';
import { RequestLog } from './requestLog.ts';
import { securityHeaders } from './securityHeaders.ts';
import { dropSilentConnectionsOnClose } from './silentConnections.ts';

export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

export const createApp = async (context: Context): Promise<App> => {
  const loggerInstance: FastifyBaseLogger = context.log;
  const app = Fastify({
    loggerInstance,
    logController: new RequestLog(),
    bodyLimit: limits.jsonBytes,
    // Long enough for the largest photo on a slow connection.
    requestTimeout: 5 * 60_000,
    trustProxy: context.settings.TRUST_PROXY ?? false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(replyWriter);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => reply.code(404).send(notFound().reply));

  // Many clients name JSON on every call, a DELETE included, and Fastify's own parser refuses an empty body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );

  app.addHook('onSend', (_request, reply, _payload, done) => {
    // A phone's HTTP cache would otherwise keep each reply on disk, messages included, long after a sign-out.
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // A connection that is kept alive after its last answer would hold up the shutdown.
    if (context.stopping.aborted) reply.header('connection', 'close');
    done();
  });
  dropSilentConnectionsOnClose(app);

  // Ahead of every other hook and route, so that it lets go of each upgrade request that is refused.
  await app.register(websocket, {
    options: { maxPayload: frameBytes },
    errorHandler: (err, _socket, request) => request.log.info({ err }, 'A socket was closed'),
  });
  app.addHook('onRequest', securityHeaders);
  // Any origin may call: there are no cookies, so a page can send only a token that it was given.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
    maxAge: 7200,
  });
  await describeRoutes(app);
  requireMembers(app, context);

  for (const { routes } of context.features) {
    if (routes) await app.register(async (scope: App) => routes(scope, context));
  }
  return app;
};

import { codeRequestSchema, signedInSchema, userSchema, verifyRequestSchema } from '@pleat/core/api/auth';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { noContent } from '../http/schemas.ts';
import { readUser } from './accounts.ts';
import { mailCode, verifyMailedCode } from './emailSignIn.ts';
import { closeSession } from './sessions.ts';

export const authRoutes = (app: App, context: Context): void => {
  app.post(
    '/auth/code',
    { config: { access: 'public' }, schema: { body: codeRequestSchema, response: noContent } },
    async (request, reply) => {
      await mailCode(context, request.body.email, request.ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    { config: { access: 'public' }, schema: { body: verifyRequestSchema, response: { 200: signedInSchema } } },
    (request) => verifyMailedCode(context, request.body),
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'evenSuspended' }, schema: { response: noContent } },
    async (request, reply) => {
      await closeSession(context.db, request.member.sessionId);
      return reply.code(204).send();
    },
  );

  app.get('/me', { schema: { response: { 200: userSchema } } }, (request) => readUser(context.db, request.member.id));
};

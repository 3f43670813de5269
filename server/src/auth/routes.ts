import {
  codeRequestSchema,
  signedInSchema,
  signInMethodsSchema,
  socialRequestSchema,
  userSchema,
  verifyRequestSchema,
} from '@pleat/core/api/auth';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { noContent } from '../http/schemas.ts';
import { readUser } from './accounts.ts';
import { sendCode, verifyCode } from './codeSignIn.ts';
import { signInSocially } from './socialSignIn.ts';
import { closeSession } from './sessions.ts';

export const authRoutes = (app: App, context: Context): void => {
  app.post(
    '/auth/code',
    { config: { access: 'public' }, schema: { body: codeRequestSchema, response: noContent } },
    async (request, reply) => {
      await sendCode(context, request.body, request.ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    { config: { access: 'public' }, schema: { body: verifyRequestSchema, response: { 200: signedInSchema } } },
    (request) => verifyCode(context, request.body),
  );

  app.get(
    '/auth/methods',
    { config: { access: 'public' }, schema: { response: { 200: signInMethodsSchema } } },
    () => ({
      phone: context.sms !== undefined,
      providers: context.identityProviders,
    }),
  );

  app.post(
    '/auth/social',
    { config: { access: 'public' }, schema: { body: socialRequestSchema, response: { 200: signedInSchema } } },
    (request) => signInSocially(context, request.body, request.ip),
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

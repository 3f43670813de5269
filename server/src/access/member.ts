import type { FastifyRequest } from 'fastify';
import type { Role } from '@pleat/core/api/auth';
import { endedByDeletion } from '../account/deletion/endedSessions.ts';
import { sessionFinder } from '../auth/sessions.ts';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { ApiError, forbidden } from '../http/errors.ts';

export type Member = { id: string; role: Role; suspended: boolean; sessionId: string };

declare module 'fastify' {
  interface FastifyRequest {
    /** Who is calling. Public routes have none. */
    member: Member;
  }
  interface FastifyContextConfig {
    /** Unset, a route is for signed-in members who are not suspended. */
    access?: 'public' | 'evenSuspended' | 'moderator';
    /** For a WebSocket, whose handshake can carry no header of the caller's. */
    tokenInQuery?: boolean;
  }
}

export const suspended = (details?: ApiError['details']): ApiError =>
  new ApiError(403, 'suspended', 'This account is suspended.', details);

const bearerToken = (request: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

const queryToken = (request: FastifyRequest): string | undefined => {
  const { token } = request.query as { token?: unknown };
  return request.routeOptions.config.tokenInQuery && typeof token === 'string' ? token : undefined;
};

/** Denies by default, and before any body is read. */
export const requireMembers = (app: App, { db }: Context): void => {
  const findMember = sessionFinder(db);
  app.decorateRequest('member');
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = bearerToken(request) ?? queryToken(request);
    const member = token && (await findMember(token));
    if (!member && token && (await endedByDeletion(db, token)))
      throw new ApiError(401, 'account_deleted', 'This account has been deleted.');
    if (!member) throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
    if (member.suspended && access !== 'evenSuspended') throw suspended();
    if (access === 'moderator' && member.role !== 'moderator') throw forbidden('Only moderators can do that.');
    request.member = member;
  });
};

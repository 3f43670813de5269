import { attempt } from 'es-toolkit';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { WebSocket } from '@fastify/websocket';
import { z } from 'zod';
import { type ClientEvent, clientEventSchema, type SendEvent, type ServerEvent } from '@pleat/core/api/socket';
import { id } from '@pleat/core/records/fields';
import type { Context } from '../context.ts';
import { ApiError, forbidden, invalid } from '../http/errors.ts';
import { messagesSeenBy } from './history.ts';
import { tell } from './peers.ts';
import { markRead, showTyping } from './presence.ts';
import { sendMessage } from './send.ts';

const eventsPerMinute = 1200;

/** With more events than this waiting their turn, the socket is not read. */
const longestBacklog = 16;

const withClientId = z.object({ clientId: id });

const parse = (json: unknown): ClientEvent => {
  const { data, error } = clientEventSchema.safeParse(json);
  if (data) return data;
  const [issue] = error.issues;
  const field = String(issue?.path[0] ?? 'event');
  throw invalid(field, `${field}: ${issue?.message ?? 'Invalid'}`);
};

/** A new message reaches its sender as it reaches everyone. A repeat is confirmed to this socket alone. */
const send = async (context: Context, memberId: string, event: SendEvent): Promise<ServerEvent | undefined> => {
  const sent = await sendMessage(context, memberId, event);
  if (!sent.repeat) return undefined;
  const [message] = await messagesSeenBy(context.db, memberId, [sent.id]);
  if (!message) throw forbidden('You are no longer in this conversation.');
  return { type: 'message.new', ...message };
};

const act = async (context: Context, memberId: string, event: ClientEvent): Promise<ServerEvent | undefined> => {
  if (event.type === 'ping') return { type: 'pong' };
  if (event.type === 'message.send') return send(context, memberId, event);
  if (event.type === 'read') await markRead(context.db, memberId, event.conversationId, event.seq);
  else await showTyping(context.db, memberId, event.conversationId);
  return undefined;
};

/** Gives the function that serves one socket's events, one at a time and in the order sent. */
export const socketListener = (context: Context): ((socket: WebSocket, memberId: string) => void) => {
  // Counted in memory, so that a flood never reaches the database.
  const limiter = new RateLimiterMemory({ points: eventsPerMinute, duration: 60 });
  const tooFast = (refusal: unknown): never => {
    const resetAt = new Date(Date.now() + (refusal as RateLimiterRes).msBeforeNext).toISOString();
    throw new ApiError(429, 'rate_limited', 'You can send 1,200 events a minute.', { resetAt });
  };

  const answer = async (memberId: string, frame: Buffer): Promise<ServerEvent | undefined> => {
    const [, json] = attempt((): unknown => JSON.parse(frame.toString()));
    try {
      await limiter.consume(memberId).catch(tooFast);
      return await act(context, memberId, parse(json));
    } catch (err) {
      const failure = err instanceof ApiError ? err : new ApiError(500, 'server_error', 'That could not be sent.');
      if (failure !== err && !context.stopping.aborted) context.log.error({ err }, 'A socket event failed');
      return { ...failure.reply, ...withClientId.safeParse(json).data, type: 'error', status: failure.status };
    }
  };

  return (socket, memberId) => {
    let turn = Promise.resolve();
    let backlog = 0;
    socket.on('message', (frame: Buffer) => {
      if (++backlog > longestBacklog) socket.pause();
      turn = turn.then(async () => {
        // A socket that is being closed goes on delivering frames until its other end agrees.
        const reply = socket.readyState === socket.OPEN && (await answer(memberId, frame));
        if (reply) tell(socket, reply);
        if (--backlog === 0) socket.resume();
      });
    });
  };
};

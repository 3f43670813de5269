import { and, eq, gt, sql } from 'drizzle-orm';
import type { WebSocket } from '@fastify/websocket';
import { accessEndedCode, type ServerEvent } from '@pleat/core/api/socket';
import type { Member } from '../access/member.ts';
import { sessions, users } from '../auth/tables.ts';
import { batched } from '../db/batched.ts';
import type { Db } from '../db/database.ts';

export type Peer = { socket: WebSocket; member: Member; answeredPing: boolean };

/** The sockets that are open on this process. */
export type Peers = {
  add: (socket: WebSocket, member: Member) => void;
  of: (memberIds: string[]) => Peer[];
  all: () => Peer[];
  /** Closes the socket if its session has ended or its member is suspended. */
  recheck: (peer: Peer) => void;
};

const socketsPerMember = 20;
const unreadBytes = 1024 * 1024;

/** A phone that has stopped reading is cut off, and catches up when it returns. */
export const tell = (socket: WebSocket, event: ServerEvent): void => {
  if (socket.bufferedAmount > unreadBytes) socket.terminate();
  else socket.send(JSON.stringify(event));
};

export const createPeers = (db: Db): Peers => {
  const byMember = new Map<string, Set<Peer>>();

  const isValid = batched(async (sessionIds) => {
    const valid = await db
      .select({ id: sessions.id })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(
        and(
          eq(sessions.id, sql`any(${sql.param(sessionIds)})`),
          gt(sessions.expiresAt, sql`now()`),
          eq(users.suspended, false),
        ),
      );
    return new Map(valid.map(({ id }) => [id, true]));
  });

  const recheck = ({ socket, member }: Peer): void => {
    isValid(member.sessionId).then(
      (valid) => valid ?? socket.close(accessEndedCode),
      () => socket.terminate(),
    );
  };

  return {
    add: (socket, member) => {
      const peer = { socket, member, answeredPing: true };
      const own = byMember.get(member.id) ?? new Set();
      byMember.set(member.id, own.add(peer));
      socket.on('pong', () => (peer.answeredPing = true));
      socket.on('close', () => {
        own.delete(peer);
        if (own.size === 0) byMember.delete(member.id);
      });
      for (const oldest of [...own].slice(0, -socketsPerMember)) oldest.socket.terminate();
      // A suspension may have been announced during the handshake.
      recheck(peer);
    },
    of: (memberIds) => memberIds.flatMap((id) => [...(byMember.get(id) ?? [])]),
    all: () => [...byMember.values()].flatMap((own) => [...own]),
    recheck,
  };
};

import { groupBy } from 'es-toolkit';
import { heartbeatMs } from '@pleat/core/api/socket';
import { type BlockEvent, blockTopic } from '../community/blocks.ts';
import type { Context } from '../context.ts';
import { batched } from '../db/batched.ts';
import { resumedTopic } from '../db/events.ts';
import { directConversationId } from './directChat.ts';
import { viewsOf } from './history.ts';
import { type Peer, type Peers, tell } from './peers.ts';
import { onSignal } from './signals.ts';

/** A phone catches up whenever it reconnects, so this is the answer to anything that it may have missed. */
const cutOff = (peers: Peer[]): void => peers.forEach(({ socket }) => socket.terminate());

/** Drops the sockets that have not answered since the last beat, and those whose session has run out. */
const beat = (peers: Peers): void => {
  for (const peer of peers.all()) {
    // A paused socket's answer waits behind its backlog.
    if (!peer.answeredPing && !peer.socket.isPaused) peer.socket.terminate();
    peer.answeredPing = false;
    peer.socket.ping();
    peers.recheck(peer);
  }
};

/** Passes what every process announces to this one's sockets, until the server stops. */
export const relay = ({ db, events, log, stopping }: Context, peers: Peers): void => {
  const loadViews = batched(
    async (ids) => new Map(Object.entries(groupBy(await viewsOf(db, ids), (view) => view.message.id))),
  );
  let delivered = Promise.resolve();

  // Messages load side by side, and everything goes out in the order in which it was announced.
  const deliverMessage = async (messageId: string, waiting: Peer[], earlier: Promise<void>): Promise<void> => {
    const [loaded] = await Promise.allSettled([loadViews(messageId), earlier]);
    if (loaded.status === 'rejected') {
      log.warn({ err: loaded.reason as unknown }, 'A message could not be delivered');
      cutOff(waiting);
      return;
    }
    for (const { viewerId, message } of loaded.value ?? []) {
      for (const { socket } of peers.of([viewerId])) tell(socket, { type: 'message.new', ...message });
    }
  };

  onSignal(events, ({ to, ...event }) => {
    const waiting = peers.of(to);
    if (waiting.length === 0) return;
    if (event.type === 'recheck') waiting.forEach(peers.recheck);
    else if (event.type === 'message') delivered = deliverMessage(event.messageId, waiting, delivered);
    else delivered = delivered.then(() => waiting.forEach(({ socket }) => tell(socket, event)));
  });

  // Someone who is blocked is not told until they write. When the block ends, both are.
  const announceBlock = async ({ blockerId, blockedId, blocked }: BlockEvent): Promise<void> => {
    const conversationId = await directConversationId(db, blockerId, blockedId);
    if (!conversationId) return;
    for (const { socket } of peers.of(blocked ? [blockerId] : [blockerId, blockedId])) {
      tell(socket, { type: 'conversation.changed', conversationId });
    }
  };
  events.subscribe(blockTopic, (event) => {
    announceBlock(event as BlockEvent).catch((err: unknown) => log.warn({ err }, 'A block could not be announced'));
  });
  events.subscribe(resumedTopic, () => cutOff(peers.all()));

  const heartbeat = setInterval(beat, heartbeatMs, peers).unref();
  stopping.addEventListener('abort', () => {
    clearInterval(heartbeat);
    cutOff(peers.all());
  });
};

import type { Conversation } from '@pleat/core/api/messages';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { presenceKey } from '../services/messages/presence.ts';
import { type ThreadRow, threadRows } from '../services/messages/rows.ts';
import { useAccount } from './useAccount.ts';
import { useMessenger } from './useMessenger.ts';
import { useOnline } from './useOnline.ts';
import { useProfile } from './useRecords.ts';

type ThreadView = {
  data: ThreadRow[] | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<void>;
  /** Unset once the first message is on screen. */
  loadEarlier?: () => Promise<void>;
};

/** A conversation's messages, live, followed by the unsent ones. What the member has in front of them is marked read. */
export const useThread = (id: string): ThreadView => {
  const { threads, link } = useMessenger();
  const viewerId = useProfile().id;
  const { messages, hasEarlier, error = null } = useStore(threads.byId, (all) => all[id]) ?? {};
  const outbox = useStore(useAccount().outbox.unsent);
  const linked = useStore(link.state) === 'open';
  const inFront = useIsFocused();
  const seq = messages?.findLast(({ sender }) => sender.id !== viewerId)?.seq;

  useEffect(() => threads.watch(id), [threads, id]);
  useEffect(() => {
    if (linked && inFront && seq) link.send({ type: 'read', conversationId: id, seq });
  }, [link, linked, inFront, id, seq]);

  const data = useMemo(() => {
    const unsent = outbox.filter(({ conversationId }) => conversationId === id);
    return messages || unsent.length > 0 ? threadRows(messages ?? [], unsent, viewerId) : undefined;
  }, [messages, outbox, id, viewerId]);

  return {
    data,
    error,
    isPaused: !useOnline(),
    refetch: () => threads.refresh(id),
    loadEarlier: hasEarlier ? () => threads.loadEarlier(id) : undefined,
  };
};

/** The other members, with what the socket has said of them since the conversation was read. */
export const useOthers = (
  conversation: Conversation | undefined,
): (Conversation['others'][number] & { typing: boolean })[] => {
  const { presence } = useMessenger();
  const typing = useStore(presence.typing);
  const readSeqs = useStore(presence.readSeqs);
  if (!conversation) return [];
  return conversation.others.map((other) => {
    const key = presenceKey(conversation.id, other.id);
    return { ...other, typing: key in typing, readSeq: Math.max(other.readSeq, readSeqs[key] ?? 0) };
  });
};

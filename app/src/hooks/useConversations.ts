import { type Conversation, conversationPageSchema, conversationSchema, unreadSchema } from '@pleat/core/api/messages';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { toast } from '../stores/overlays.ts';
import { useApi } from './useApi.ts';
import { useErrorMessage } from './useErrorMessage.ts';
import { type PagedQuery, usePagedQuery } from './usePagedQuery.ts';

export const listKey = '/conversations';
export const conversationKey = 'conversation';

export const useConversations = (): PagedQuery<Conversation> => usePagedQuery(listKey, conversationPageSchema);

export const useConversation = (id: string): UseQueryResult<Conversation> => {
  const api = useApi();
  return useQuery({
    queryKey: [conversationKey, id],
    queryFn: ({ signal }) => api.get(`/conversations/${id}`, conversationSchema, { signal }),
  });
};

export const useUnreadCount = (): number => {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [listKey, 'unread'],
    queryFn: ({ signal }) => api.get('/conversations/unread', unreadSchema, { signal }),
  });
  return data?.unread ?? 0;
};

/** Gives the id of the conversation with a member, or shows why there can't be one. */
export const useDirectConversation = (): ((memberId: string) => Promise<string | undefined>) => {
  const api = useApi();
  const client = useQueryClient();
  const messageOf = useErrorMessage();
  return async (memberId) => {
    try {
      const conversation = await api.post('/conversations', { memberId }, conversationSchema);
      client.setQueryData([conversationKey, conversation.id], conversation);
      return conversation.id;
    } catch (error) {
      toast(messageOf(error));
      return undefined;
    }
  };
};

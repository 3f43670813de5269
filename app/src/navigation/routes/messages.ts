import ConversationScreen from '../../screens/ConversationScreen.tsx';
import MessagesScreen from '../../screens/MessagesScreen.tsx';

export const messagesRoutes = {
  Messages: { screen: MessagesScreen, linking: 'messages' },
  Conversation: {
    screen: ConversationScreen,
    linking: 'messages/:id',
    // A screen for each conversation, so that a draft never passes from one to another.
    getId: ({ params }: { params?: { id?: string } }): string | undefined => params?.id,
  },
};

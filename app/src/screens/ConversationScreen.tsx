import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import AboveKeyboard from '../components/chat/AboveKeyboard.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import EmptyState from '../components/common/EmptyState.tsx';
import MissingPage from '../components/common/MissingPage.tsx';
import QueryState from '../components/common/QueryState.tsx';
import Screen from '../components/common/Screen.tsx';
import ConversationMenu from '../components/messages/ConversationMenu.tsx';
import LinkNotice from '../components/messages/LinkNotice.tsx';
import MessageComposer from '../components/messages/MessageComposer.tsx';
import MessageList from '../components/messages/MessageList.tsx';
import { useConversation } from '../hooks/useConversations.ts';
import { useAskToNotify } from '../hooks/usePush.ts';
import { useThread } from '../hooks/useThread.ts';
import { isRefusal } from '../services/api/ApiError.ts';

const ConversationScreen = ({ route }: StaticScreenProps<{ id: string }>): ReactElement => {
  const { t } = useTranslation('messages');
  const { id } = route.params;
  const { data: conversation, error } = useConversation(id);
  const thread = useThread(id);
  const gone = isRefusal(error);
  const askToNotify = useAskToNotify();
  useEffect(() => void askToNotify?.(), [askToNotify]);

  if (gone && !thread.data) return <MissingPage icon="message-off-outline" title={t('gone')} />;
  return (
    <Screen>
      <DetailHeader title={conversation?.title}>
        {!gone && !!conversation?.others.length && <ConversationMenu conversation={conversation} />}
      </DetailHeader>
      <LinkNotice />
      <AboveKeyboard>
        <QueryState query={thread}>
          {(rows) =>
            rows.length > 0 ? (
              <MessageList conversation={conversation} rows={rows} onEarlier={thread.loadEarlier} />
            ) : (
              <EmptyState icon="hand-wave-outline" title={t('start.title')} message={t('start.message')} />
            )
          }
        </QueryState>
        <MessageComposer conversationId={id} closed={gone || !!conversation?.closed} />
      </AboveKeyboard>
    </Screen>
  );
};

export default ConversationScreen;

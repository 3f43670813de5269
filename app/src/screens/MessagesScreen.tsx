import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../components/common/DetailHeader.tsx';
import IconButton from '../components/common/IconButton.tsx';
import Screen from '../components/common/Screen.tsx';
import MemberSearchSheet from '../components/explore/MemberSearchSheet.tsx';
import ConversationList from '../components/messages/ConversationList.tsx';
import LinkNotice from '../components/messages/LinkNotice.tsx';
import OutboxNotice from '../components/messages/OutboxNotice.tsx';
import { useDirectConversation } from '../hooks/useConversations.ts';

const MessagesScreen = (): ReactElement => {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const conversationWith = useDirectConversation();
  const [searching, setSearching] = useState(false);

  const open = (id: string | undefined): void => {
    setSearching(false);
    if (id) navigation.navigate('Conversation', { id });
  };

  return (
    <Screen>
      <DetailHeader title={t('title')}>
        <IconButton icon="square-edit-outline" label={t('new')} onPress={() => setSearching(true)} />
      </DetailHeader>
      <LinkNotice />
      <OutboxNotice />
      <ConversationList onOpen={open} onFindMember={() => setSearching(true)} />
      {searching && (
        <MemberSearchSheet
          title={t('new')}
          onPick={({ id }) => void conversationWith(id).then(open)}
          onClose={() => setSearching(false)}
        />
      )}
    </Screen>
  );
};

export default MessagesScreen;

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectConversation } from '../../hooks/useConversations.ts';
import Button from '../common/Button.tsx';

type Props = { memberId: string };

const MessageButton = ({ memberId }: Props): ReactElement => {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const conversationWith = useDirectConversation();
  const open = async (): Promise<void> => {
    const id = await conversationWith(memberId);
    if (id) navigation.navigate('Conversation', { id }, { pop: true });
  };
  return <Button kind="secondary" icon="message-outline" label={t('message')} onPress={open} />;
};

export default MessageButton;

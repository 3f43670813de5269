import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../../hooks/useConversations.ts';
import IconButton from '../common/IconButton.tsx';

const InboxButton = (): ReactElement => {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const count = useUnreadCount();
  const label = count > 0 ? t('titleUnread', { count }) : t('title');
  return (
    <IconButton icon="message-outline" label={label} count={count} onPress={() => navigation.navigate('Messages')} />
  );
};

export default InboxButton;

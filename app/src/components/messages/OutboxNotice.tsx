import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount.ts';
import { useOnline } from '../../hooks/useOnline.ts';
import Notice from '../common/Notice.tsx';

/** Leads to unsent messages, whose conversation may be gone from the list, or out of reach. */
const OutboxNotice = (): ReactNode => {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const online = useOnline();
  const stuck = useStore(useAccount().outbox.unsent).filter(({ refusal }) => !online || refusal !== undefined);
  const id = stuck[0]?.conversationId;
  if (!id) return null;
  const action = { label: t('show'), onPress: () => navigation.navigate('Conversation', { id }) };
  return <Notice icon="message-alert-outline" message={t('unsent', { count: stuck.length })} action={action} />;
};

export default OutboxNotice;

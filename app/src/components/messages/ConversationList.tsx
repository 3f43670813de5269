import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConversations } from '../../hooks/useConversations.ts';
import { gutter } from '../../styles/metrics.ts';
import EmptyState from '../common/EmptyState.tsx';
import QueryState from '../common/QueryState.tsx';
import ConversationRow from './ConversationRow.tsx';

type Props = { onOpen: (id: string) => void; onFindMember: () => void };

const ConversationList = ({ onOpen, onFindMember }: Props): ReactElement => {
  const { t } = useTranslation('messages');
  const conversations = useConversations();
  if (conversations.data?.length === 0) {
    const action = { label: t('findMember'), onPress: onFindMember };
    return <EmptyState icon="message-outline" title={t('none.title')} message={t('none.message')} action={action} />;
  }
  return (
    <QueryState query={conversations}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ConversationRow conversation={item} onPress={() => onOpen(item.id)} />}
          onEndReached={conversations.loadMore}
          // A conversation that rises to the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
    </QueryState>
  );
};

const styles = StyleSheet.create({ list: { padding: gutter } });

export default ConversationList;

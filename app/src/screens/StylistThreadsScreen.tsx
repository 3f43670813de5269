import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DetailHeader from '../components/common/DetailHeader.tsx';
import EmptyState from '../components/common/EmptyState.tsx';
import QueryState from '../components/common/QueryState.tsx';
import Screen from '../components/common/Screen.tsx';
import ThreadRow from '../components/stylistChat/ThreadRow.tsx';
import { useStylistThreads } from '../hooks/useStylistThreads.ts';
import { gutter } from '../styles/metrics.ts';

const StylistThreadsScreen = (): ReactElement => {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { threads, remove } = useStylistThreads();
  const open = (threadId?: string): void => navigation.navigate('StylistChat', { threadId }, { pop: true });

  return (
    <Screen>
      <DetailHeader title={t('threads.title')} />
      <QueryState query={threads}>
        {(items) =>
          items.length > 0 ? (
            <FlashList
              data={items}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <ThreadRow thread={item} onOpen={() => open(item.id)} onDelete={() => remove(item)} />
              )}
              onEndReached={() => void (threads.hasNextPage && threads.fetchNextPage({ cancelRefetch: false }))}
              contentContainerStyle={styles.list}
            />
          ) : (
            <EmptyState
              icon="chat-outline"
              title={t('threads.empty')}
              message={t('threads.emptyMessage')}
              action={{ label: t('threads.start'), onPress: () => open() }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({ list: { padding: gutter } });

export default StylistThreadsScreen;

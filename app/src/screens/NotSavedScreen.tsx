import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/common/AppText.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import EmptyState from '../components/common/EmptyState.tsx';
import Screen from '../components/common/Screen.tsx';
import ConnectionNotice from '../components/sync/ConnectionNotice.tsx';
import NotSavedCard from '../components/sync/NotSavedCard.tsx';
import { useNotSaved } from '../hooks/useNotSaved.ts';
import { gutter } from '../styles/metrics.ts';

const NotSavedScreen = (): ReactElement => {
  const { t } = useTranslation('sync');
  const { items, retry, discard } = useNotSaved();
  return (
    <Screen>
      <DetailHeader title={t('notSaved.title')} />
      <ConnectionNotice />
      {items.length === 0 ? (
        <EmptyState icon="cloud-check-outline" title={t('notSaved.emptyTitle')} message={t('notSaved.emptyMessage')} />
      ) : (
        <FlashList
          data={items}
          keyExtractor={({ id }) => String(id)}
          ListHeaderComponent={<AppText tone="secondary">{t('notSaved.intro')}</AppText>}
          renderItem={({ item }) => (
            <NotSavedCard item={item} onRetry={() => retry(item)} onDiscard={() => discard(item)} />
          )}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ list: { padding: gutter } });

export default NotSavedScreen;

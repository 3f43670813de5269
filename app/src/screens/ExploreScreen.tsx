import { feeds } from '@pleat/core/api/explore';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../components/common/IconButton.tsx';
import PillRow from '../components/common/PillRow.tsx';
import Screen from '../components/common/Screen.tsx';
import TitleHeader from '../components/common/TitleHeader.tsx';
import FeedFilters, { type FeedFilter } from '../components/explore/FeedFilters.tsx';
import FeedGrid from '../components/explore/FeedGrid.tsx';
import MemberSearchSheet from '../components/explore/MemberSearchSheet.tsx';
import OfflineNotice from '../components/explore/OfflineNotice.tsx';
import SavedGrid from '../components/explore/SavedGrid.tsx';
import InboxButton from '../components/messages/InboxButton.tsx';
import { useCommunityCache } from '../hooks/useCommunityCache.ts';
import { space } from '../styles/metrics.ts';

const pages = [...feeds, 'saved'] as const;

const ExploreScreen = (): ReactElement => {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const { reload } = useCommunityCache();
  const [page, setPage] = useState<(typeof pages)[number]>('latest');
  const [filter, setFilter] = useState<FeedFilter>({});
  const [searching, setSearching] = useState(false);
  const [refreshes, setRefreshes] = useState(0);

  // Pulling does the same, but only from the top of the list.
  const refresh = (): void => {
    setRefreshes(refreshes + 1);
    void reload();
  };

  return (
    <Screen>
      <TitleHeader title={t('title')}>
        <IconButton icon="refresh" label={t('refresh')} onPress={refresh} />
        <IconButton icon="account-search-outline" label={t('member.search')} onPress={() => setSearching(true)} />
        <InboxButton />
      </TitleHeader>
      <OfflineNotice />
      <View style={styles.choices}>
        <PillRow
          options={pages.map((value) => ({ value, label: t(`pages.${value}`) }))}
          value={page}
          onChange={setPage}
        />
        {page !== 'saved' && <FeedFilters value={filter} onChange={setFilter} />}
      </View>
      {page === 'saved' ? (
        <SavedGrid key={refreshes} />
      ) : (
        <FeedGrid
          key={refreshes}
          feed={page}
          filter={filter}
          onClearFilter={() => setFilter({})}
          onFindMembers={() => setSearching(true)}
        />
      )}
      {searching && (
        <MemberSearchSheet
          title={t('member.search')}
          onPick={({ id }) => navigation.navigate('Member', { id })}
          onClose={() => setSearching(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ choices: { gap: space.xs, paddingBottom: space.xs } });

export default ExploreScreen;

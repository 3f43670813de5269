import type { SharedTrip } from '@pleat/core/api/trips';
import type { Trip } from '@pleat/core/records/trip';
import { FlashList } from '@shopify/flash-list';
import { partition, sortBy } from 'es-toolkit';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedTrips } from '../../hooks/useCompanions.ts';
import { useRecords } from '../../hooks/useRecords.ts';
import { useToday } from '../../hooks/useToday.ts';
import { floatingClearance, gutter, space } from '../../styles/metrics.ts';
import AddMenu from '../common/AddMenu.tsx';
import EmptyState from '../common/EmptyState.tsx';
import Notice from '../common/Notice.tsx';
import TripCard from './TripCard.tsx';

/** The trips ahead, soonest first, and then those that are over. */
const TripList = (): ReactElement => {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const shared = useSharedTrips();
  const all: (Trip | SharedTrip)[] = [...useRecords('trip'), ...(shared.data ?? [])];
  const [ahead, over] = partition(sortBy(all, ['startDate']), ({ endDate }) => endDate >= today);
  const add = { label: t('form.new'), onPress: () => navigation.navigate('EditTrip') };

  return (
    <>
      {shared.isError && (
        <View style={styles.notice}>
          <Notice
            message={t('list.sharedFailed')}
            action={{ label: t('common:retry'), onPress: () => shared.refetch() }}
          />
        </View>
      )}
      {all.length === 0 ? (
        <EmptyState
          icon="bag-suitcase-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={add}
        />
      ) : (
        <>
          <FlashList
            data={[...ahead, ...over.reverse()]}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
              <View style={styles.card}>
                <TripCard trip={item} />
              </View>
            )}
          />
          <AddMenu label={add.label} actions={[{ ...add, icon: 'bag-suitcase-outline' }]} />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  notice: { paddingTop: space.md },
  list: { padding: gutter, paddingBottom: floatingClearance },
  card: { paddingBottom: space.md },
});

export default TripList;

import { activityPageSchema, type ActivityEvent, type ActivityType } from '@pleat/core/api/activity';
import { localDay } from '@pleat/core/dates';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { useKeptList } from '../../hooks/useKeptList.ts';
import { gutter, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import EmptyState from '../common/EmptyState.tsx';
import type { IconName } from '../common/Icon.tsx';
import IconDisc from '../common/IconDisc.tsx';
import QueryState from '../common/QueryState.tsx';

const icons: Record<ActivityType, IconName> = {
  piece_added: 'hanger',
  piece_washed: 'washing-machine',
  piece_archived: 'archive-outline',
  piece_deleted: 'trash-can-outline',
  outfit_saved: 'cards-outline',
  outfit_deleted: 'trash-can-outline',
  day_planned: 'calendar-plus',
  day_worn: 'check',
  day_changed: 'swap-horizontal',
  day_skipped: 'calendar-remove-outline',
  style_profile_updated: 'palette-outline',
};

const ActivityList = (): ReactElement => {
  const { t } = useTranslation('profile');
  const dayLabel = useDayLabel();
  const query = useKeptList('/activity', activityPageSchema);

  const renderEvent = ({ item: { type, name, date, count, at } }: { item: ActivityEvent }): ReactElement => (
    <View style={styles.event}>
      <IconDisc icon={icons[type]} size={40} fill="tile" />
      <View style={styles.words}>
        <AppText variant="chip">
          {t(`activity.${type}`, { count, name: name ?? t('activity.loosePieces'), day: date && dayLabel(date) })}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {t('activity.at', { date: dayLabel(localDay(new Date(at))), at: new Date(at) })}
        </AppText>
      </View>
    </View>
  );

  return (
    <QueryState query={query}>
      {(events) =>
        events.length > 0 ? (
          <FlashList
            // Nothing in the list takes focus, and a keyboard must be able to scroll it.
            tabIndex={0}
            data={events}
            renderItem={renderEvent}
            keyExtractor={({ id }) => id}
            onEndReached={query.loadMore}
          />
        ) : (
          <EmptyState icon="history" title={t('activity.empty')} message={t('activity.emptyHint')} />
        )
      }
    </QueryState>
  );
};

const styles = StyleSheet.create({
  event: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: gutter,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});

export default ActivityList;

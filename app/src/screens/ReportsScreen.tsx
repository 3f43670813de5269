import { reportPageSchema, reportStatuses, type ReportStatus } from '@pleat/core/api/reports';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DetailHeader from '../components/common/DetailHeader.tsx';
import EmptyState from '../components/common/EmptyState.tsx';
import IconButton from '../components/common/IconButton.tsx';
import Notice from '../components/common/Notice.tsx';
import PillRow from '../components/common/PillRow.tsx';
import QueryState from '../components/common/QueryState.tsx';
import Screen from '../components/common/Screen.tsx';
import ReportCard from '../components/moderation/ReportCard.tsx';
import { useOnline } from '../hooks/useOnline.ts';
import { usePagedQuery } from '../hooks/usePagedQuery.ts';
import { useReportCounts } from '../hooks/useReports.ts';
import { space } from '../styles/metrics.ts';

const ReportsScreen = (): ReactElement => {
  const { t } = useTranslation('moderation');
  const online = useOnline();
  const [status, setStatus] = useState<ReportStatus>('open');
  const counts = useReportCounts();
  const queue = usePagedQuery('/reports', reportPageSchema, { status });
  const refresh = (): Promise<unknown> => Promise.all([queue.refresh(), counts.refetch()]);

  return (
    <Screen>
      <DetailHeader title={t('queue.title')}>
        <IconButton icon="refresh" label={t('queue.refresh')} onPress={refresh} />
      </DetailHeader>
      {!online && <Notice icon="cloud-off-outline" message={t('offline')} />}
      {online && queue.isError && queue.data && <Notice icon="cloud-alert" message={t('queue.stale')} />}
      <View style={styles.pills}>
        <PillRow
          pinned
          options={reportStatuses.map((value) => ({
            value,
            label: t(`statuses.${value}`),
            count: counts.data?.[value],
          }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <QueryState query={queue}>
        {(reports) =>
          reports.length === 0 ? (
            <EmptyState
              icon="shield-check-outline"
              title={t(`queue.empty.${status}.title`)}
              message={t(`queue.empty.${status}.message`)}
            />
          ) : (
            <FlashList
              key={status}
              data={reports}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <ReportCard report={item} />}
              onEndReached={queue.loadMore}
              maintainVisibleContentPosition={{ disabled: true }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({ pills: { paddingTop: space.md } });

export default ReportsScreen;

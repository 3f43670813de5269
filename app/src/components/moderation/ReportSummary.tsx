import type { Report } from '@pleat/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReportWords } from '../../hooks/useReportWords.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Badge from '../common/Badge.tsx';
import { actionIcons } from './actionIcons.ts';

type Props = { report: Report };

/** The complaint, and where it stands. */
const ReportSummary = ({ report }: Props): ReactElement => {
  const { t } = useTranslation('moderation');
  const words = useReportWords();
  const name = report.reporter?.displayName ?? t('detail.deleted');

  return (
    <View style={styles.summary}>
      <View style={styles.badges}>
        <Badge label={t(`statuses.${report.status}`)} />
        {report.hidden && <Badge icon={actionIcons.hide} label={t('detail.hidden')} />}
        {report.subject.suspended && <Badge icon={actionIcons.suspend} label={t('detail.suspended')} />}
      </View>
      <AppText variant="title" role="heading">
        {words.reason(report)}
      </AppText>
      {!!report.details && <AppText selectable>{report.details}</AppText>}
      <AppText variant="detail" tone="secondary">
        {t('detail.reportedBy', { name, age: words.age(report.createdAt) })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

export default ReportSummary;

import type { ReportDetail } from '@pleat/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReportWords } from '../../hooks/useReportWords.ts';
import { space, touchTarget } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Badge from '../common/Badge.tsx';
import IconDisc from '../common/IconDisc.tsx';
import Section from '../common/Section.tsx';
import { actionIcons } from './actionIcons.ts';

type Props = { report: ReportDetail };

const DecisionHistory = ({ report }: Props): ReactElement => {
  const { t } = useTranslation('moderation');
  const { age } = useReportWords();
  const { subject, history } = report;

  return (
    <Section
      title={t('detail.history', { name: subject.displayName })}
      hint={history.length === 0 ? t('detail.noHistory') : undefined}
    >
      {history.map(({ id, reportId, action, note, moderatorName, createdAt }) => (
        <View key={id} style={styles.entry}>
          <IconDisc icon={actionIcons[action]} size={touchTarget} fill="tile" />
          <View style={styles.words}>
            <AppText variant="cardTitle">{t(`actions.${action}.done`)}</AppText>
            {!!note && <AppText variant="detail">{note}</AppText>}
            <AppText variant="caption" tone="secondary">
              {t('detail.decidedBy', { name: moderatorName ?? t('detail.deleted'), age: age(createdAt) })}
            </AppText>
          </View>
          {reportId !== report.id && <Badge label={t('detail.otherReport')} />}
        </View>
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1 },
});

export default DecisionHistory;

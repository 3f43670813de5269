import type { WearInsights } from '@pleat/core/insights/wearInsights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Card from '../common/Card.tsx';
import ProgressBar from '../common/ProgressBar.tsx';
import Section from '../common/Section.tsx';

type Props = { counts: WearInsights['categories'] };

const CategoryBalance = ({ counts }: Props): ReactElement => {
  const { t } = useTranslation(['profile', 'terms']);
  const most = Math.max(...counts.map(({ count }) => count));
  return (
    <Section title={t('insights.balance')}>
      <Card>
        {counts.map(({ category, count }) => (
          <View key={category} accessible style={styles.row}>
            <AppText variant="chip" style={styles.name}>
              {t(`terms:categories.${category}`)}
            </AppText>
            <View aria-hidden style={styles.bar}>
              <ProgressBar label={t(`terms:categories.${category}`)} progress={count / most} />
            </View>
            <AppText variant="chip" tone="secondary" style={styles.count}>
              {count}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { width: '30%' },
  bar: { flex: 1 },
  count: { minWidth: 36, textAlign: 'right' },
});

export default CategoryBalance;

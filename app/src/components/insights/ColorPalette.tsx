import type { WearInsights } from '@pleat/core/insights/wearInsights';
import { swatches } from '@pleat/core/vocabulary/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Section from '../common/Section.tsx';

type Props = { palette: WearInsights['palette'] };

const ColorPalette = ({ palette }: Props): ReactElement => {
  const { t } = useTranslation(['profile', 'terms']);
  return (
    <Section title={t('insights.palette')}>
      <View aria-hidden style={styles.band}>
        {palette.map(({ color, count }) => (
          <View key={color} style={{ flex: count, backgroundColor: swatches[color] }} />
        ))}
      </View>
      <View style={styles.legend}>
        {palette.map(({ color, count }) => (
          <View key={color} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: swatches[color] }]} />
            <AppText variant="detail" tone="secondary">
              {t('insights.colorCount', { color: t(`terms:color.${color}`), count })}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  band: {
    height: 56,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 12, height: 12, borderRadius: radius.round, borderWidth: 1, borderColor: colors.border },
});

export default ColorPalette;

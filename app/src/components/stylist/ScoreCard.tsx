import type { CheckOutput } from '@pleat/core/api/stylist';
import { boardRatio } from '@pleat/core/canvas/board';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Card from '../common/Card.tsx';
import ProgressBar from '../common/ProgressBar.tsx';

type Props = { check: CheckOutput; children: ReactNode };

/** The score, beside a picture of what was scored. */
const ScoreCard = ({ check: { score, verdict, occasion }, children }: Props): ReactElement => {
  const { t } = useTranslation(['stylist', 'terms']);
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>{children}</View>
      <View aria-live="polite" style={styles.words}>
        <AppText variant="title">{t('check.score', { score: score.toFixed(1) })}</AppText>
        <ProgressBar label={t('check.scoreLabel')} progress={score / 10} />
        <AppText variant="label">{verdict}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('check.judgedFor', { occasion: t(`terms:occasion.${occasion}`) })}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  picture: { flex: 1, aspectRatio: boardRatio, overflow: 'hidden', borderRadius: radius.tile },
  words: { flex: 1, gap: space.sm },
});

export default ScoreCard;

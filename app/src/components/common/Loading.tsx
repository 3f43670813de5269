import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { space } from '../../styles/metrics.ts';

const Loading = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <ActivityIndicator size="large" color={colors.accentOutline} aria-label={t('loading')} style={styles.spinner} />
  );
};

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });

export default Loading;

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import RailDrawing from './RailDrawing.tsx';

const Welcome = (): ReactElement => {
  const { t } = useTranslation('auth');
  return (
    <View style={styles.welcome}>
      <AppText variant="sheetTitle">{t('name')}</AppText>
      <View aria-hidden style={styles.drawing}>
        <RailDrawing />
      </View>
      <AppText variant="title" role="heading">
        {t('welcome.title')}
      </AppText>
      <AppText tone="secondary">{t('welcome.message')}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, gap: space.sm },
  drawing: { flexGrow: 1, minHeight: 140, marginBottom: space.sm },
});

export default Welcome;

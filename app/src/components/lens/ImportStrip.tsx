import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useImports } from '../../hooks/useImports.ts';
import { colors } from '../../styles/colors.ts';
import { gutter, radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Icon from '../common/Icon.tsx';
import ProgressBar from '../common/ProgressBar.tsx';
import Touchable from '../common/Touchable.tsx';

/** Shows under a header that an import is going on or waits for review, and leads to it. */
const ImportStrip = (): ReactElement | null => {
  const { t } = useTranslation(['lens', 'ai']);
  const navigation = useNavigation();
  const { proposals, unread, work } = useImports();
  if (!work && proposals.length === 0) return null;

  const ready = proposals.length - unread.length;
  const resting = ready > 0 ? t('strip.ready', { count: ready }) : t('strip.waiting', { count: unread.length });
  const title = work ? t(`stage.${work.stage}`, { count: work.total }) : resting;
  const counted = work && work.total > 1 ? work : undefined;

  return (
    <Touchable
      aria-label={t('strip.open', { title: counted ? `${title}, ${t('ai:progress', counted)}` : title })}
      onPress={() => navigation.navigate('Review')}
      style={styles.strip}
    >
      <View style={styles.line}>
        <Icon name="image-search-outline" size={20} />
        <AppText variant="chip" style={styles.title}>
          {title}
        </AppText>
        {counted && (
          <AppText variant="detail" tone="secondary">
            {t('ai:progress', counted)}
          </AppText>
        )}
        <Icon name="chevron-right" size={20} />
      </View>
      {work && <ProgressBar label={title} progress={counted && counted.done / counted.total} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  strip: {
    marginHorizontal: gutter,
    marginVertical: space.sm,
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});

export default ImportStrip;

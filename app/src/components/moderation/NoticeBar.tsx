import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNotices } from '../../hooks/useNotices.ts';
import { colors } from '../../styles/colors.ts';
import { gutter, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import IconDisc from '../common/IconDisc.tsx';
import { actionIcons } from './actionIcons.ts';

/** A warning, or word that something was hidden. It stays on every tab until it is acknowledged. */
const NoticeBar = (): ReactElement | null => {
  const { t } = useTranslation('moderation');
  const { notice, acknowledge } = useNotices();
  if (!notice) return null;

  const { id, action, targetType, about, note } = notice;
  const hidden = targetType === 'outfit' ? 'notice.hiddenLook' : 'notice.hiddenMessage';
  return (
    <View role="alert" style={styles.bar}>
      <ScrollView contentContainerStyle={styles.content}>
        <IconDisc icon={actionIcons[action]} />
        <View style={styles.words}>
          <AppText variant="cardTitle">{t(action === 'warn' ? `notice.warn.${targetType}` : hidden)}</AppText>
          {targetType !== 'user' && !!about && (
            <AppText variant="detail" tone="secondary" numberOfLines={2}>
              {t('notice.about', { about })}
            </AppText>
          )}
          {!!note && <AppText variant="detail">{note}</AppText>}
        </View>
      </ScrollView>
      <Button label={t('notice.acknowledge')} onPress={() => acknowledge(id)} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { maxHeight: '40%', padding: gutter, gap: space.md, backgroundColor: colors.accentSoft },
  content: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.xs, justifyContent: 'center' },
});

export default NoticeBar;

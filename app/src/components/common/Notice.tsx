import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { gutter, radius, space, touchTarget } from '../../styles/metrics.ts';
import { fonts } from '../../styles/typography.ts';
import AppText from './AppText.tsx';
import Icon, { type IconName } from './Icon.tsx';
import Touchable from './Touchable.tsx';

type Props = {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  /** A rounded card among a page's content, in place of the strip under its header. */
  inline?: boolean;
};

const Notice = ({ message, icon = 'information-outline', action, inline }: Props): ReactElement => (
  <View role="alert" style={[styles.notice, inline ? styles.inline : styles.strip]}>
    <Icon name={icon} size={20} />
    <AppText variant="detail" style={styles.message}>
      {message}
    </AppText>
    {action && (
      <Touchable onPress={() => action.onPress()} style={styles.action}>
        <AppText variant="chip" style={styles.actionLabel}>
          {action.label}
        </AppText>
      </Touchable>
    )}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    backgroundColor: colors.accentSoft,
  },
  strip: { paddingHorizontal: gutter, marginBottom: space.sm },
  inline: { paddingHorizontal: space.md, borderRadius: radius.tile },
  message: { flex: 1, paddingVertical: space.sm },
  action: { minHeight: touchTarget, minWidth: touchTarget, alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { fontFamily: fonts.bold, textDecorationLine: 'underline' },
});

export default Notice;

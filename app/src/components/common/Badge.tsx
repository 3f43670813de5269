import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Icon, { type IconName } from './Icon.tsx';

type Props = { label: string; icon?: IconName; style?: StyleProp<ViewStyle> };

const Badge = ({ label, icon, style }: Props): ReactElement => (
  <View style={[styles.badge, style]}>
    {icon && <Icon name={icon} size={14} />}
    <AppText variant="caption" numberOfLines={1}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
});

export default Badge;

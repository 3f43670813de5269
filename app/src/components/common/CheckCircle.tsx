import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius } from '../../styles/metrics.ts';
import Icon from './Icon.tsx';

type Props = { checked: boolean; style?: StyleProp<ViewStyle> };

/** Only the mark: the row or tile around it takes the tap and the role. */
const CheckCircle = ({ checked, style }: Props): ReactElement => (
  <View style={[styles.circle, checked && styles.checked, style]}>{checked && <Icon name="check" size={16} />}</View>
);

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.accentOutline,
    backgroundColor: colors.page,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});

export default CheckCircle;

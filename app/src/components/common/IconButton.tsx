import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space, touchTarget } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Icon, { type IconName } from './Icon.tsx';
import Touchable from './Touchable.tsx';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  fill?: 'accent' | 'page' | 'tile';
  count?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const IconButton = ({ icon, label, onPress, fill, count = 0, disabled, style }: Props): ReactElement => (
  <Touchable
    aria-label={label}
    onPress={() => onPress()}
    disabled={disabled}
    style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
  >
    <Icon name={icon} />
    {count > 0 && (
      <View style={styles.count}>
        <AppText variant="caption">{count}</AppText>
      </View>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
});

export default IconButton;

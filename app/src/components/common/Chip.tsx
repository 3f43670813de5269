import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space, touchTarget } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Icon, { type IconName } from './Icon.tsx';
import Touchable from './Touchable.tsx';

type Props = {
  label: string;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  selected?: boolean;
  swatch?: string;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  disabled?: boolean;
};

const Chip = ({
  label,
  onPress,
  role = 'button',
  selected = false,
  swatch,
  trailingIcon,
  accessibilityLabel,
  disabled,
}: Props): ReactElement => {
  const tone = selected ? 'page' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={disabled}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {selected && <Icon name="check" size={16} color={colors.page} />}
        {!!swatch && <View style={[styles.swatch, { backgroundColor: swatch }]} />}
        <AppText variant="chip" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={colors[tone]} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: touchTarget, minWidth: touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.chip,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
  swatch: { width: 16, height: 16, borderRadius: radius.round, borderWidth: 1, borderColor: colors.border },
  label: { flexShrink: 1 },
});

export default Chip;

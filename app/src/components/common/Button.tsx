import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space, touchTarget } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Icon, { type IconName } from './Icon.tsx';
import Touchable from './Touchable.tsx';

type Props = {
  label: string;
  /** While a returned promise is pending, the button is busy and ignores further taps. */
  onPress: () => unknown;
  kind?: 'primary' | 'secondary' | 'danger' | 'plain';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const Button = ({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled = false,
  busy = false,
  accessibilityLabel,
  style,
}: Props): ReactElement => {
  const [waiting, setWaiting] = useState(false);
  // State alone would let a second tap through before the next render.
  const running = useRef(false);
  const large = kind === 'primary' || kind === 'danger';
  const tone = ({ primary: 'ink', secondary: 'ink', danger: 'page', plain: 'accentText' } as const)[kind];

  const press = (): void => {
    if (running.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setWaiting(true);
    void result.finally(() => {
      running.current = false;
      setWaiting(false);
    });
  };

  return (
    <Touchable
      onPress={press}
      disabled={disabled || busy}
      aria-busy={busy || waiting}
      aria-label={accessibilityLabel ?? label}
      style={[styles.button, large && styles.large, styles[kind], style]}
    >
      {busy || waiting ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={colors[tone]} />
      )}
      <AppText variant={large ? 'button' : 'chip'} tone={tone} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.tile,
  },
  large: { padding: space.lg },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.tile },
  danger: { backgroundColor: colors.danger },
  plain: {},
});

export default Button;

import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, type ToastMessage } from '../../stores/overlays.ts';
import { colors } from '../../styles/colors.ts';
import { gutter, radius, space, touchTarget } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Touchable from './Touchable.tsx';

type Props = { toast: ToastMessage };

const Toast = ({ toast }: Props): ReactElement => {
  const insets = useSafeAreaInsets();
  const { message, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? 6000 : 3500);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = (): void => {
    dismissToast();
    action?.onPress();
  };

  return (
    <View role="status" style={[styles.toast, { bottom: insets.bottom + 84 }]}>
      <View style={styles.message}>
        <AppText variant="chip" tone="page">
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <AppText variant="chip" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: gutter,
    maxWidth: '72%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.selected,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.md, pointerEvents: 'none' },
  action: { minHeight: touchTarget, justifyContent: 'center', paddingRight: space.lg },
  actionLabel: { color: colors.accent },
});

export default Toast;

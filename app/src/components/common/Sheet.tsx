import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../styles/colors.ts';
import { gutter, radius, space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import IconButton from './IconButton.tsx';
import ModalLayer from './ModalLayer.tsx';
import Overlays from './Overlays.tsx';

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Nearly full height and unpadded, for content that scrolls by itself. */
  tall?: boolean;
};

const rise = {
  animationName: { from: { transform: [{ translateY: 160 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
} as const;

/** A bottom sheet. It is open for as long as it is rendered. */
const Sheet = ({ title, onClose, children, footer, tall }: Props): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, tall && styles.scrimDeep]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: tall ? 0 : 1, minHeight: insets.top + 72 }}
        />
        <Animated.View style={[styles.sheet, tall && styles.fill, { paddingBottom: insets.bottom }, rise]}>
          <View style={styles.header}>
            <AppText variant="sheetTitle" role="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          {tall ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <Overlays />
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
  scrimDeep: { backgroundColor: colors.scrimDeep },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    backgroundColor: colors.page,
  },
  fill: { flex: 1, minWidth: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gutter,
    paddingRight: space.sm,
    paddingVertical: space.md,
  },
  content: { paddingHorizontal: gutter, paddingBottom: gutter, gap: space.md },
  footer: { padding: gutter, paddingTop: space.md, gap: space.sm },
});

export default Sheet;

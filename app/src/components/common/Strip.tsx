import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { gutter, space } from '../../styles/metrics.ts';

type Props = {
  children: ReactNode;
  gap?: number;
  /** Inside a padded page or sheet, run on to the screen's edges. */
  bleed?: boolean;
  role?: Role;
  label?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView>;
};

/** A row that scrolls sideways. */
const Strip = ({ children, gap = space.sm, bleed, role, label, style, ref }: Props): ReactElement => (
  <ScrollView
    ref={ref}
    horizontal
    role={role}
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.strip, bleed && styles.bleed, style]}
    contentContainerStyle={[styles.content, { gap }]}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -gutter },
  content: { paddingHorizontal: gutter },
});

export default Strip;

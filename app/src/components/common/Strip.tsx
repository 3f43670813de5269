import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type Role } from 'react-native';
import { gutter, space } from '../../styles/metrics.ts';

type Props = {
  children: ReactNode;
  gap?: number;
  /** Inside a padded page or sheet, run on to the screen's edges. */
  bleed?: boolean;
  role?: Role;
  label?: string;
};

/** A row that scrolls sideways. */
const Strip = ({ children, gap = space.sm, bleed, role, label }: Props): ReactElement => (
  <ScrollView
    horizontal
    role={role}
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.strip, bleed && styles.bleed]}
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

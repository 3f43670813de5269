import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../styles/colors.ts';
import { gutter, space } from '../../styles/metrics.ts';

type Props = { children: ReactNode };

/** Holds a screen's main button over the end of its content, and rides up with the keyboard. */
const FloatingBar = ({ children }: Props): ReactElement => (
  <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} style={styles.bar}>
    {children}
  </KeyboardStickyView>
);

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: gutter,
    paddingTop: space.sm,
    gap: space.sm,
    backgroundColor: colors.page,
  },
});

export default FloatingBar;

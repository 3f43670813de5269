import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { floatingClearance, gutter, space } from '../../styles/metrics.ts';

type Props = { children: ReactNode };

/** A screen's scrolling body. It keeps the focused field above the keyboard and a floating bar. */
const ScrollPage = ({ children }: Props): ReactElement => (
  <KeyboardAwareScrollView
    // A keyboard must be able to scroll a page that has no control.
    tabIndex={0}
    bottomOffset={floatingClearance}
    keyboardShouldPersistTaps="handled"
    style={styles.scroll}
    contentContainerStyle={styles.content}
  >
    {children}
  </KeyboardAwareScrollView>
);

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, padding: gutter, paddingBottom: floatingClearance, gap: space.lg },
});

export default ScrollPage;

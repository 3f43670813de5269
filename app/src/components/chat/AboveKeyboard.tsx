import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Props = { children: ReactNode };

/** The rest of a `Screen`, for messages and a composer. It shrinks as the keyboard rises. */
const AboveKeyboard = ({ children }: Props): ReactElement => (
  <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useSafeAreaInsets().top} style={styles.body}>
    {children}
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({ body: { flex: 1 } });

export default AboveKeyboard;

import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, rowHeight, space } from '../../styles/metrics.ts';
import { inputText } from '../../styles/typography.ts';
import AppText from './AppText.tsx';
import FieldError from './FieldError.tsx';

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  error?: string | null;
  hint?: string;
  ref?: Ref<TextInput>;
};

const TextField = ({ label, error, hint, ...input }: Props): ReactElement => {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
        {...input}
      />
      {!!hint && (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      )}
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    ...inputText,
    minHeight: rowHeight,
    padding: space.md,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.clear,
    color: colors.ink,
    backgroundColor: colors.tile,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: colors.accentOutline },
  invalid: { borderColor: colors.danger },
});

export default TextField;

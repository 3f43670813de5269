import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, rowHeight, space, touchTarget } from '../../styles/metrics.ts';
import { inputText } from '../../styles/typography.ts';
import AppText from './AppText.tsx';
import FieldError from './FieldError.tsx';

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur'> & { label: string; error?: string; ref?: Ref<TextInput> };

/** A detail row whose value is typed in place. */
const InputRow = ({ label, error, ...input }: Props): ReactElement => {
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          returnKeyType="done"
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, focused && styles.focused]}
          {...input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: rowHeight, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { minWidth: '30%' },
  input: {
    ...inputText,
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    textAlign: 'right',
    color: colors.secondary,
  },
  focused: { color: colors.ink, backgroundColor: colors.tile },
});

export default InputRow;

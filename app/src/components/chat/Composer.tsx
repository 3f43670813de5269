import { limits } from '@pleat/core/limits';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { gutter, space, touchTarget } from '../../styles/metrics.ts';
import { inputText } from '../../styles/typography.ts';
import FieldError from '../common/FieldError.tsx';
import IconButton from '../common/IconButton.tsx';

type Props = {
  value: string;
  onChange: (text: string) => void;
  onSend: (text: string) => void;
  placeholder: string;
  /** Sending waits, while typing goes on. */
  held?: boolean;
  /** A button before the field. */
  leading?: ReactNode;
  /** What goes with the text, which may then be empty. */
  attachment?: ReactNode;
};

const Composer = ({ value, onChange, onSend, placeholder, held, leading, attachment }: Props): ReactElement => {
  const { t } = useTranslation('chat');
  const text = value.trim();
  const excess = text.length - limits.messageLength;
  const canSend = !held && (text !== '' || !!attachment) && excess <= 0;
  const send = (): void => {
    if (canSend) onSend(text);
  };
  return (
    <View style={styles.composer}>
      {attachment}
      <FieldError message={excess > 0 ? t('composer.tooLong', { count: excess }) : null} />
      <View style={styles.row}>
        {leading}
        <TextInput
          aria-label={t('composer.label')}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={send}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          enterKeyHint="send"
          submitBehavior="submit"
          // eslint-disable-next-line @typescript-eslint/no-deprecated -- browsers know only this older name for it
          blurOnSubmit
          multiline
          style={[styles.input, value === '' && styles.empty]}
        />
        <IconButton icon="arrow-up" fill="accent" label={t('composer.send')} disabled={!canSend} onPress={send} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  composer: {
    gap: space.xs,
    paddingHorizontal: gutter,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    ...inputText,
    flex: 1,
    minHeight: touchTarget,
    maxHeight: touchTarget * 3,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: touchTarget / 2,
    color: colors.ink,
    backgroundColor: colors.tile,
  },
  empty: { height: touchTarget },
});

export default Composer;

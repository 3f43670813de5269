import { codeLength } from '@pleat/core/api/auth';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import { textStyles } from '../../styles/typography.ts';

type Props = { cellsRef: RefObject<OtpInputRef | null>; onChange: (digits: string) => void };

const CodeCells = ({ cellsRef, onChange }: Props): ReactElement => {
  const { t } = useTranslation('auth');
  return (
    <OtpInput
      ref={cellsRef}
      numberOfDigits={codeLength}
      focusColor={colors.accentOutline}
      onTextChange={onChange}
      textProps={{ maxFontSizeMultiplier: 1.5 }}
      textInputProps={{
        'aria-label': t('code.label'),
        // Left to itself, the input would cut a pasted "123 456" at six characters.
        maxLength: undefined,
        onChangeText: (typed) => cellsRef.current?.setValue(typed.normalize('NFKC').replace(/\D/g, '')),
      }}
      theme={{ containerStyle: styles.row, pinCodeContainerStyle: styles.cell, pinCodeTextStyle: styles.digit }}
    />
  );
};

const styles = StyleSheet.create({
  row: { gap: space.sm },
  cell: { flex: 1, borderWidth: 2, borderColor: colors.tile, borderRadius: radius.tile, backgroundColor: colors.tile },
  digit: { ...textStyles.title, color: colors.ink },
});

export default CodeCells;

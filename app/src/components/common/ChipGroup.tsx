import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Chip from './Chip.tsx';
import Strip from './Strip.tsx';

export type Choice<T> = { value: T; label: string; swatch?: string };

type Props<T> = {
  label: string;
  options: readonly Choice<T>[];
  /** One scrolling line in place of wrapped ones. */
  scroll?: boolean;
  hideLabel?: boolean;
  disabled?: boolean;
} & (
  | { multiple: true; value: readonly T[]; onChange: (value: T[]) => void }
  /** With `onClear`, tapping the chosen chip unchooses it. */
  | { multiple?: false; value: T | null; onChange: (value: T) => void; onClear?: () => void }
);

const ChipGroup = <T extends string | number>(props: Props<T>): ReactElement => {
  const { label, options, scroll, hideLabel, disabled } = props;

  const press = (value: T): void => {
    if (props.multiple) props.onChange(xor(props.value, [value]));
    else if (props.value === value) props.onClear?.();
    else props.onChange(value);
  };

  const chips = options.map(({ value, ...option }) => (
    <Chip
      key={value}
      {...option}
      role={props.multiple ? 'checkbox' : 'radio'}
      selected={props.multiple ? props.value.includes(value) : props.value === value}
      disabled={disabled}
      onPress={() => press(value)}
    />
  ));

  return (
    <View role={props.multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      {scroll ? <Strip bleed>{chips}</Strip> : <View style={styles.wrapped}>{chips}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: space.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});

export default ChipGroup;

import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { gutter, rowHeight } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import type { Choice } from './ChipGroup.tsx';
import Touchable from './Touchable.tsx';

type Props<T> = {
  label: string;
  options: readonly Choice<T>[];
  value: T | null;
  onChange: (value: T) => void;
  shaded?: boolean;
};

/** One column of a picker in a tall sheet. The second of two is shaded. */
const PickerList = <T extends string | number>({ label, options, value, onChange, shaded }: Props<T>): ReactElement => (
  <View role="radiogroup" aria-label={label} style={[styles.list, shaded && styles.shaded]}>
    <FlashList
      data={options}
      extraData={value}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={(option) => String(option.value)}
      renderItem={({ item }) => (
        <Touchable
          role="radio"
          aria-checked={item.value === value}
          onPress={() => onChange(item.value)}
          style={[styles.row, item.value === value && styles.chosen]}
        >
          <AppText variant={item.value === value ? 'cardTitle' : 'body'}>{item.label}</AppText>
        </Touchable>
      )}
    />
  </View>
);

const styles = StyleSheet.create({
  list: { flex: 1 },
  shaded: { backgroundColor: colors.tile },
  row: { minHeight: rowHeight, justifyContent: 'center', paddingHorizontal: gutter },
  chosen: { backgroundColor: colors.accentSoft },
});

export default PickerList;

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, rowHeight, space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Touchable from './Touchable.tsx';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
};

/** The whole row is the switch, which gives it a full-size touch target. */
const SwitchRow = ({ label, hint, value, onChange, disabled }: Props): ReactElement => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={value}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    <View style={styles.words}>
      <AppText variant="label">{label}</AppText>
      {!!hint && (
        <AppText variant="detail" tone="secondary">
          {hint}
        </AppText>
      )}
    </View>
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { minHeight: rowHeight, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  track: {
    width: 48,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.border },
  thumbOn: { backgroundColor: colors.ink },
});

export default SwitchRow;

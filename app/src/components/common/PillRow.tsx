import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Strip from './Strip.tsx';
import Touchable from './Touchable.tsx';

type Props<T> = {
  options: readonly { value: T; label: string; count?: number }[];
  value: T;
  onChange: (value: T) => void;
  bleed?: boolean;
};

const PillRow = <T extends string>({ options, value, onChange, bleed }: Props<T>): ReactElement => (
  <Strip role="tablist" bleed={bleed}>
    {options.map((option) => {
      const selected = option.value === value;
      const tone = selected ? 'ink' : 'secondary';
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={selected}
          aria-label={[option.label, option.count].join(' ').trim()}
          onPress={() => onChange(option.value)}
          style={[styles.pill, selected && styles.selected]}
        >
          <AppText variant="chip" tone={tone}>
            {option.label}
          </AppText>
          {option.count !== undefined && (
            <AppText variant="caption" tone={tone}>
              {option.count}
            </AppText>
          )}
        </Touchable>
      );
    })}
  </Strip>
);

const styles = StyleSheet.create({
  pill: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.tile,
  },
  selected: { backgroundColor: colors.accent },
});

export default PillRow;

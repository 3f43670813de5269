import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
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
  /** Draws the edge under which the page scrolls. */
  pinned?: boolean;
};

/** A tapped pill scrolls to this far from the edge, so that its neighbours on both sides show. */
const inset = 120;

const PillRow = <T extends string>({ options, value, onChange, bleed, pinned }: Props<T>): ReactElement => {
  const strip = useRef<ScrollView>(null);
  const starts = useRef(new Map<T, number>());

  const choose = (chosen: T): void => {
    strip.current?.scrollTo({ x: Math.max(0, (starts.current.get(chosen) ?? 0) - inset) });
    onChange(chosen);
  };

  return (
    <Strip ref={strip} role="tablist" bleed={bleed} style={pinned && styles.pinned}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'ink' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            aria-label={[option.label, option.count].join(' ').trim()}
            onLayout={({ nativeEvent }) => starts.current.set(option.value, nativeEvent.layout.x)}
            onPress={() => choose(option.value)}
            style={[styles.pill, selected && styles.selected, pinned && styles.aboveEdge]}
          >
            <View style={styles.words}>
              <AppText variant="chip" tone={tone}>
                {option.label}
              </AppText>
              {option.count !== undefined && (
                <AppText variant="caption" tone={tone}>
                  {option.count}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </Strip>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.tile,
  },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  pinned: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  aboveEdge: { marginBottom: space.sm },
  selected: { backgroundColor: colors.accent },
});

export default PillRow;

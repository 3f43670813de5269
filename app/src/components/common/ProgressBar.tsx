import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors } from '../../styles/colors.ts';
import { radius } from '../../styles/metrics.ts';

type Props = {
  label: string;
  /** From 0 to 1. Without it the bar sweeps, as the length of the wait is unknown. */
  progress?: number;
};

const sweep = {
  width: '35%',
  animationName: { from: { left: '-35%' }, to: { left: '100%' } },
  animationDuration: 1100,
  animationIterationCount: 'infinite',
} as const;

const ProgressBar = ({ label, progress }: Props): ReactElement => {
  const percent = progress === undefined ? undefined : Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          percent === undefined
            ? sweep
            : { width: `${percent}%`, transitionProperty: 'width', transitionDuration: 300 },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
});

export default ProgressBar;

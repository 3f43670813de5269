import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';

type Props = { caption: string };

/** A quick answer comes and goes without a word flashing by. */
const afterAMoment = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: 300,
  animationDuration: 200,
  animationFillMode: 'backwards',
} as const;

/** Covers a picture that the lens is working on. */
const Veil = ({ caption }: Props): ReactElement => (
  <BlurView intensity={60} tint="light" style={styles.veil}>
    <ActivityIndicator size="large" color={colors.accentOutline} aria-label={caption} />
    <Animated.View style={[styles.caption, afterAMoment]}>
      <AppText variant="chip" centered>
        {caption}
      </AppText>
    </Animated.View>
  </BlurView>
);

const styles = StyleSheet.create({
  veil: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', gap: space.md },
  caption: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
});

export default Veil;

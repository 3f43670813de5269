import type { TryOn } from '@pleat/core/api/tryOn';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors } from '../../styles/colors.ts';
import { space } from '../../styles/metrics.ts';
import IconDisc from '../common/IconDisc.tsx';
import Picture from '../common/Picture.tsx';
import PillRow from '../common/PillRow.tsx';
import CoverTile from '../outfit/CoverTile.tsx';

type Props = { tryOn: TryOn };

const views = ['before', 'compare', 'after'] as const;
type Shown = (typeof views)[number];

/** How much of the width each view gives to the photo as it was. */
const shares: Record<Shown, number> = { before: 1, compare: 0.5, after: 0 };

const dragSlop = 8;

/** The result under the original photo, which a divider wipes away. */
const BeforeAfter = ({ tryOn: { photoUrl, imageUrl } }: Props): ReactElement => {
  const { t } = useTranslation('tryOn');
  const [shown, setShown] = useState<Shown>('after');
  const [width, setWidth] = useState(0);
  const share = useSharedValue(shares.after);
  const wipe = useAnimatedStyle(() => ({ width: share.get() * width }));
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: share.get() * width }] }));

  const drag = Gesture.Pan()
    .enabled(shown === 'compare')
    .activeOffsetX([-dragSlop, dragSlop])
    .onUpdate(({ x }) => share.set(clamp(x / width, 0, 1)));

  const show = (view: Shown): void => {
    setShown(view);
    share.set(withTiming(shares[view]));
  };

  return (
    <View style={styles.view}>
      <PillRow
        bleed
        options={views.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={shown}
        onChange={show}
      />
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View collapsable={false} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <CoverTile>
            <Picture url={imageUrl} size="full" label={t('result.after')} personal />
            <Animated.View aria-hidden={shown === 'after'} style={[styles.before, wipe]}>
              <Picture url={photoUrl} size="full" label={t('result.before')} personal style={{ width }} />
            </Animated.View>
            {shown === 'compare' && (
              <Animated.View style={[styles.divider, slide]}>
                <IconDisc icon="arrow-left-right" />
              </Animated.View>
            )}
          </CoverTile>
        </View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  view: { gap: space.md },
  before: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden', backgroundColor: colors.tile },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
});

export default BeforeAfter;

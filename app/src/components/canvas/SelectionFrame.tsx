import { itemFrame } from '@pleat/core/canvas/board';
import { handleOf, type Corner } from '@pleat/core/canvas/placement';
import type { OutfitItem } from '@pleat/core/records/outfit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import type { BoardGestures } from '../../hooks/useBoardGestures.ts';
import { colors } from '../../styles/colors.ts';
import { radius, touchTarget } from '../../styles/metrics.ts';
import IconDisc from '../common/IconDisc.tsx';
import Touchable from '../common/Touchable.tsx';

type Props = {
  gestures: BoardGestures;
  width: number;
  /** Given while a piece is selected. The outline needs no render to follow a drag, so it is always there. */
  onRemove?: () => void;
};

const discSize = 28;

const atCorner = (
  item: OutfitItem | undefined,
  corner: Corner,
  width: number,
): Pick<ViewStyle, 'opacity' | 'transform'> => {
  'worklet';
  if (!item) return { opacity: 0 };
  const { x, y } = handleOf(item, corner, width);
  return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
};

/** The selected piece's outline and handles. A screen reader gets the buttons under the board in their place. */
const SelectionFrame = ({
  gestures: { liveItems, liveSelectedId, onHandle },
  width,
  onRemove,
}: Props): ReactElement => {
  const selected = useDerivedValue(() => liveItems.get().find(({ pieceId }) => pieceId === liveSelectedId.get()));
  const upper = useAnimatedStyle(() => atCorner(selected.get(), 'topRight', width));
  const lower = useAnimatedStyle(() => atCorner(selected.get(), 'bottomRight', width));
  const outline = useAnimatedStyle(() => {
    const item = selected.get();
    if (!item) return { opacity: 0 };
    const { left, top, side } = itemFrame(item, width);
    return { opacity: 1, left, top, width: side, height: side, transform: [{ rotate: `${item.rotation}deg` }] };
  });

  return (
    <>
      <View style={styles.clip}>
        <Animated.View style={[styles.outline, outline]} />
      </View>
      {onRemove && (
        <>
          <Animated.View aria-hidden style={[styles.handle, upper]}>
            <Touchable tabIndex={-1} onPress={onRemove} style={styles.target}>
              <IconDisc icon="close" size={discSize} fill="accent" />
            </Touchable>
          </Animated.View>
          <GestureDetector gesture={onHandle}>
            <Animated.View aria-hidden testID="resize-handle" style={[styles.handle, styles.target, lower]}>
              <IconDisc icon="arrow-top-left-bottom-right" size={discSize} fill="accent" />
            </Animated.View>
          </GestureDetector>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  outline: { position: 'absolute', borderWidth: 2, borderRadius: radius.control, borderColor: colors.accentOutline },
  handle: { position: 'absolute', top: -touchTarget / 2, left: -touchTarget / 2 },
  target: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});

export default SelectionFrame;

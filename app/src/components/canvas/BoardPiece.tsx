import { unitSide } from '@pleat/core/canvas/board';
import { centerOf } from '@pleat/core/canvas/placement';
import type { OutfitItem } from '@pleat/core/records/outfit';
import { pictureOf, type Piece } from '@pleat/core/records/piece';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Picture from '../common/Picture.tsx';

type Props = { piece: Piece; liveItems: SharedValue<OutfitItem[]>; width: number };

/** Laid out as wide as the board and scaled from there, so a pinch needs no layout pass and the picture stays sharp. */
const BoardPiece = ({ piece, liveItems, width }: Props): ReactElement => {
  const { id } = piece;
  const placed = useAnimatedStyle(() => {
    const item = liveItems.get().find(({ pieceId }) => pieceId === id);
    if (!item) return { opacity: 0 };
    const { x, y } = centerOf(item, width);
    return {
      opacity: 1,
      transform: [
        { translateX: x - width / 2 },
        { translateY: y - width / 2 },
        { rotate: `${item.rotation}deg` },
        { scale: item.scale * unitSide },
      ],
    };
  });

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={piece.name}
      style={[styles.piece, { width, height: width }, placed]}
    >
      <Picture url={pictureOf(piece)} size="full" />
    </Animated.View>
  );
};

const styles = StyleSheet.create({ piece: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } });

export default BoardPiece;

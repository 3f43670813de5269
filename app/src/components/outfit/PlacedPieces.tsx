import { boardRatio, itemFrame } from '@pleat/core/canvas/board';
import type { OutfitItem } from '@pleat/core/records/outfit';
import type { Piece } from '@pleat/core/records/piece';
import { sortBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useRecordMap } from '../../hooks/useRecords.ts';

type Props = { items: readonly OutfitItem[]; draw: (piece: Piece) => ReactElement };

const placed = (item: OutfitItem): ViewStyle => {
  const { left, top, side } = itemFrame(item, 100);
  return {
    position: 'absolute',
    left: `${left}%`,
    top: `${top * boardRatio}%`,
    width: `${side}%`,
    height: `${side * boardRatio}%`,
    transform: [{ rotate: `${item.rotation}deg` }],
  };
};

/** Puts each piece in its place on a 3:4 parent. */
const PlacedPieces = ({ items, draw }: Props): ReactNode => {
  const closet = useRecordMap('piece');
  // Keyed by layer, so that a recycled tile reuses its views for another outfit.
  return sortBy(items, ['z']).map((item, layer) => {
    const piece = closet.get(item.pieceId);
    return (
      piece && (
        <View key={layer} style={placed(item)}>
          {draw(piece)}
        </View>
      )
    );
  });
};

export default PlacedPieces;

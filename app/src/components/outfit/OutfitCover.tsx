import { boardRatio } from '@pleat/core/canvas/board';
import { arrange } from '@pleat/core/canvas/layouts';
import type { OutfitItem } from '@pleat/core/records/outfit';
import { pictureOf } from '@pleat/core/records/piece';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useRecordMap } from '../../hooks/useRecords.ts';
import { colors } from '../../styles/colors.ts';
import { radius } from '../../styles/metrics.ts';
import Picture from '../common/Picture.tsx';
import PlacedPieces from './PlacedPieces.tsx';

type Props = {
  /** A saved outfit, or the pieces of a look that nobody has arranged. */
  look: { items: readonly OutfitItem[] } | { pieceIds: readonly string[] };
  size?: 'thumb' | 'full';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A look on its 3:4 tile, as wide as its parent. */
const OutfitCover = ({ look, size, style, children }: Props): ReactElement => {
  const pieces = useRecordMap('piece');
  const items = 'items' in look ? look.items : arrange(compact(look.pieceIds.map((id) => pieces.get(id))));
  return (
    <View style={[styles.board, style]}>
      <PlacedPieces items={items} draw={(piece) => <Picture url={pictureOf(piece)} size={size} />} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  board: { aspectRatio: boardRatio, overflow: 'hidden', borderRadius: radius.tile, backgroundColor: colors.tile },
});

export default OutfitCover;

import { arrange } from '@pleat/core/canvas/layouts';
import type { OutfitItem } from '@pleat/core/records/outfit';
import { pictureOf } from '@pleat/core/records/piece';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePieceLookup } from '../../hooks/usePieces.ts';
import Picture from '../common/Picture.tsx';
import CoverTile from './CoverTile.tsx';
import PlacedPieces from './PlacedPieces.tsx';

type Props = {
  /** A saved outfit, or the pieces of a look that nobody has arranged. */
  look: { items: readonly OutfitItem[] } | { pieceIds: readonly string[] };
  size?: 'thumb' | 'full';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const OutfitCover = ({ look, size, style, children }: Props): ReactElement => {
  const piecesOf = usePieceLookup();
  const items = 'items' in look ? look.items : arrange(piecesOf(look.pieceIds));
  return (
    <CoverTile style={style}>
      <PlacedPieces items={items} draw={(piece) => <Picture url={pictureOf(piece)} size={size} />} />
      {children}
    </CoverTile>
  );
};

export default OutfitCover;

import type { Piece } from '@pleat/core/records/piece';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import AppText from '../common/AppText.tsx';
import PieceTile from './PieceTile.tsx';

type Props = { piece: Piece; caption?: string; onPress: () => void; style?: StyleProp<ViewStyle> };

const NamedPiece = ({ piece, caption, onPress, style }: Props): ReactElement => (
  <PieceTile
    piece={piece}
    note={caption}
    onPress={onPress}
    style={style}
    caption={
      <>
        <AppText variant="caption" numberOfLines={caption ? 1 : 2}>
          {piece.name}
        </AppText>
        {!!caption && (
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        )}
      </>
    }
  />
);

export default NamedPiece;

import type { Piece } from '@pleat/core/records/piece';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/metrics.ts';
import Strip from '../common/Strip.tsx';
import NamedPiece from './NamedPiece.tsx';

type Props = {
  pieces: readonly Piece[];
  caption?: (piece: Piece) => string;
  /** A tap opens the piece unless this is given. */
  onPress?: (piece: Piece) => void;
};

/** A few named pieces in a row, inside a padded page. */
const PieceStrip = ({ pieces, caption, onPress }: Props): ReactElement => {
  const navigation = useNavigation();
  const press = onPress ?? (({ id }: Piece): void => navigation.navigate('Piece', { id }));
  return (
    <Strip bleed gap={space.md}>
      {pieces.map((piece) => (
        <NamedPiece
          key={piece.id}
          piece={piece}
          caption={caption?.(piece)}
          onPress={() => press(piece)}
          style={styles.item}
        />
      ))}
    </Strip>
  );
};

const styles = StyleSheet.create({ item: { width: 100 } });

export default PieceStrip;

import type { Piece } from '@pleat/core/records/piece';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Strip from '../common/Strip.tsx';
import PieceTile from './PieceTile.tsx';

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
        <View key={piece.id} style={styles.item}>
          <PieceTile piece={piece} onPress={() => press(piece)} />
          <AppText variant="caption" numberOfLines={caption ? 1 : 2} aria-hidden>
            {piece.name}
          </AppText>
          {caption && (
            <AppText variant="caption" tone="secondary">
              {caption(piece)}
            </AppText>
          )}
        </View>
      ))}
    </Strip>
  );
};

const styles = StyleSheet.create({ item: { width: 100, gap: space.xs } });

export default PieceStrip;

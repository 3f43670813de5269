import type { PublicPiece } from '@pleat/core/api/explore';
import { swatches } from '@pleat/core/vocabulary/terms';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePieceLabel } from '../../hooks/usePieceLabel.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';

type Props = { pieces: readonly PublicPiece[] };

const LookPieces = ({ pieces }: Props): ReactElement => {
  const labelOf = usePieceLabel();
  return (
    <View role="list" style={styles.list}>
      {pieces.map((piece, index) => (
        <View key={index} role="listitem" style={styles.piece}>
          <View style={[styles.swatch, piece.colors[0] && { backgroundColor: swatches[piece.colors[0]] }]} />
          <AppText variant="detail" style={styles.label}>
            {labelOf(piece)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: space.sm },
  piece: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  swatch: { width: 16, height: 16, borderRadius: radius.round, borderWidth: 1, borderColor: colors.border },
  label: { flex: 1 },
});

export default LookPieces;

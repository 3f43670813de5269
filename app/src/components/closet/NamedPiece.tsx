import type { Piece } from '@pleat/core/records/piece';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import PieceTile from './PieceTile.tsx';

type Props = { piece: Piece; caption?: string; onPress: () => void; style?: StyleProp<ViewStyle> };

const NamedPiece = ({ piece, caption, onPress, style }: Props): ReactElement => (
  <View style={[styles.item, style]}>
    <PieceTile piece={piece} onPress={onPress} />
    <AppText variant="caption" numberOfLines={caption ? 1 : 2} aria-hidden>
      {piece.name}
    </AppText>
    {!!caption && (
      <AppText variant="caption" tone="secondary">
        {caption}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({ item: { gap: space.xs } });

export default NamedPiece;

import { boardRatio } from '@pleat/core/canvas/board';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius } from '../../styles/metrics.ts';

/** The 3:4 tile that a look lies on, as wide as its parent. */
const CoverTile = ({ style, ...rest }: ViewProps): ReactElement => <View style={[styles.tile, style]} {...rest} />;

const styles = StyleSheet.create({
  tile: { aspectRatio: boardRatio, overflow: 'hidden', borderRadius: radius.tile, backgroundColor: colors.tile },
});

export default CoverTile;

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';

const Card = ({ style, ...rest }: ViewProps): ReactElement => <View style={[styles.card, style]} {...rest} />;

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.tile, backgroundColor: colors.tile },
});

export default Card;

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { gutter, space } from '../../styles/metrics.ts';
import Picture from '../common/Picture.tsx';
import Veil from '../lens/Veil.tsx';

type Props = {
  url: string;
  label: string;
  short?: boolean;
  /** What is being done to the picture, which is veiled meanwhile. */
  working?: string;
  children?: ReactNode;
};

/** A piece's picture across the top of a padded page, with round buttons in its corner. */
const PieceHero = ({ url, label, short, working, children }: Props): ReactElement => (
  <View style={[styles.hero, short && styles.short]}>
    <Picture url={url} size="full" label={label} />
    {working ? <Veil caption={working} /> : <View style={styles.buttons}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  hero: { aspectRatio: 1, margin: -gutter, marginBottom: 0, padding: space.xl, backgroundColor: colors.tile },
  short: { aspectRatio: 4 / 3, padding: space.md },
  buttons: { position: 'absolute', right: gutter, bottom: gutter, gap: space.sm },
});

export default PieceHero;

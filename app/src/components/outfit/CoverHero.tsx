import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { gutter } from '../../styles/metrics.ts';

type Props = { label: string; corner: ReactNode; children: ReactNode };

/** A cover across the top of a padded page, with a button in its corner. */
const CoverHero = ({ label, corner, children }: Props): ReactElement => (
  <View style={styles.hero}>
    <View accessible role="img" aria-label={label} style={styles.look}>
      {children}
    </View>
    <View style={styles.corner}>{corner}</View>
  </View>
);

const styles = StyleSheet.create({
  hero: { alignItems: 'center', margin: -gutter, marginBottom: 0, backgroundColor: colors.tile },
  look: { width: '82%' },
  corner: { position: 'absolute', right: gutter, bottom: gutter },
});

export default CoverHero;

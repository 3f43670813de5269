import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';

type Props = { own?: boolean; children: ReactNode };

/** One message: the member's own on the right in soft accent, anyone else's on the left on a tile. */
const Bubble = ({ own, children }: Props): ReactElement => (
  <View style={[styles.bubble, own ? styles.own : styles.other]}>
    {typeof children === 'string' ? <AppText selectable>{children}</AppText> : children}
  </View>
);

const styles = StyleSheet.create({
  bubble: { maxWidth: '90%', paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.pill },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs, backgroundColor: colors.accentSoft },
  other: { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs, backgroundColor: colors.tile },
});

export default Bubble;

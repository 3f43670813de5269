import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius } from '../../styles/metrics.ts';
import Icon, { type IconName } from './Icon.tsx';

type Props = { icon: IconName; size?: number; fill?: 'page' | 'tile' | 'accent' | 'accentSoft' };

const IconDisc = ({ icon, size = 48, fill = 'page' }: Props): ReactElement => (
  <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}>
    <Icon name={icon} size={size / 2} />
  </View>
);

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});

export default IconDisc;

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Picture from './Picture.tsx';

type Props = { member: { displayName: string; avatarUrl: string | null }; size?: number };

const Avatar = ({ member: { displayName, avatarUrl }, size = 48 }: Props): ReactElement => (
  <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
    {avatarUrl ? (
      <Picture url={avatarUrl} fit="cover" />
    ) : (
      <AppText variant="button" allowFontScaling={false} style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}>
        {Array.from(displayName)[0]?.toUpperCase()}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  disc: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
});

export default Avatar;

import { boardRatio } from '@pleat/core/canvas/board';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import type { IconName } from './Icon.tsx';
import IconDisc from './IconDisc.tsx';
import Touchable from './Touchable.tsx';

type Props = { icon: IconName; label: string; onPress: () => void; disabled?: boolean; children?: ReactNode };

/** A 3:4 box that invites a choice and, given children, shows it. It shares a row equally. */
const PhotoBox = ({ icon, label, onPress, disabled, children }: Props): ReactElement => (
  <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={[styles.box, !children && styles.empty]}>
    {!children && <IconDisc icon={icon} size={64} />}
    {!children && (
      <AppText variant="chip" tone="secondary" centered>
        {label}
      </AppText>
    )}
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  box: {
    flex: 1,
    aspectRatio: boardRatio,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  empty: { alignItems: 'center', justifyContent: 'center', gap: space.sm },
});

export default PhotoBox;

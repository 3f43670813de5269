import { boardRatio } from '@pleat/core/canvas/board';
import type { DayLook } from '@pleat/core/plan/looks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Icon from '../common/Icon.tsx';
import LookCover from '../plan/LookCover.tsx';
import { statusIcons, statusOf } from '../plan/lookStatus.ts';

type Props = { looks: DayLook[]; outlined?: boolean };

/** The look that matters most on a day, with its mark and a count of the others. */
const DayThumbnail = ({ looks, outlined }: Props): ReactElement => {
  const look =
    looks.find(({ needsRepair }) => needsRepair) ?? looks.find(({ entry }) => entry.status !== 'skipped') ?? looks[0];
  const status = look ? statusOf(look) : 'planned';
  return (
    <View aria-hidden style={styles.frame}>
      {look ? (
        <View style={status === 'skipped' && styles.skipped}>
          <LookCover small look={look} />
        </View>
      ) : (
        <View style={styles.free}>
          <Icon name="plus" size={16} color={colors.border} />
        </View>
      )}
      {outlined && <View style={styles.outline} />}
      {status !== 'planned' && (
        <View style={[styles.dot, styles.mark, status === 'repair' && styles.alert]}>
          <Icon name={statusIcons[status]} size={12} color={status === 'repair' ? colors.page : colors.ink} />
        </View>
      )}
      {looks.length > 1 && (
        <View style={[styles.dot, styles.more]}>
          <AppText variant="caption" maxFontSizeMultiplier={1}>
            +{looks.length - 1}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { aspectRatio: boardRatio },
  free: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.6,
    borderRadius: radius.control,
    backgroundColor: colors.tile,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.accentOutline,
  },
  skipped: { opacity: 0.4 },
  dot: {
    position: 'absolute',
    bottom: 2,
    minWidth: space.lg,
    height: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  mark: { right: 2, backgroundColor: colors.accentSoft },
  alert: { backgroundColor: colors.danger },
  more: { left: 2, paddingHorizontal: 2 },
});

export default DayThumbnail;

import type { DayLook } from '@pleat/core/plan/looks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius } from '../../styles/metrics.ts';
import Icon from '../common/Icon.tsx';
import OutfitCover from '../outfit/OutfitCover.tsx';

type Props = { look: DayLook; small?: boolean };

const LookCover = ({ look, small }: Props): ReactElement => (
  <OutfitCover look={look.outfit ?? look} style={[styles.cover, small && styles.small]}>
    {look.pieceIds.length === 0 && <Icon name="hanger" color={colors.secondary} />}
  </OutfitCover>
);

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
  small: { borderRadius: radius.control },
});

export default LookCover;

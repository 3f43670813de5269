import type { DayLook } from '@pleat/core/plan/looks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDaySummary } from '../../hooks/useDaySummary.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Touchable from '../common/Touchable.tsx';
import DayThumbnail from './DayThumbnail.tsx';

type Props = { day: string; heading: string; looks: DayLook[]; isToday?: boolean; onOpen: (day: string) => void };

/** One column's worth of a day: its date over its thumbnail. */
const DayCell = ({ day, heading, looks, isToday, onOpen }: Props): ReactElement => {
  const summaryOf = useDaySummary();
  return (
    <Touchable aria-label={summaryOf(day, looks)} onPress={() => onOpen(day)} style={styles.cell}>
      <View style={styles.heading}>
        <AppText
          variant="caption"
          tone={isToday ? 'ink' : 'secondary'}
          maxFontSizeMultiplier={1.3}
          style={isToday && styles.today}
        >
          {heading}
        </AppText>
      </View>
      <View style={styles.thumbnail}>
        <DayThumbnail looks={looks} outlined={isToday} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: { paddingBottom: space.xs },
  heading: { alignItems: 'center' },
  today: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
  thumbnail: { padding: 2 },
});

export default DayCell;

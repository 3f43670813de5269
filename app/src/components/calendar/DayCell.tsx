import type { DayLook } from '@pleat/core/plan/looks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDaySummary } from '../../hooks/useDaySummary.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Icon from '../common/Icon.tsx';
import Touchable from '../common/Touchable.tsx';
import DayThumbnail from './DayThumbnail.tsx';
import { useTripOn } from '../../hooks/useTripOn.ts';

type Props = { day: string; heading: string; looks: DayLook[]; isToday?: boolean; onOpen: (day: string) => void };

/** One column's worth of a day: its date over its thumbnail. */
const DayCell = ({ day, heading, looks, isToday, onOpen }: Props): ReactElement => {
  const summaryOf = useDaySummary();
  const trip = useTripOn()(day);
  // Voice control finds a button by the words that it shows.
  const shown = looks.length > 1 ? `${heading} +${looks.length - 1}` : heading;
  return (
    <Touchable aria-label={`${shown}, ${summaryOf(day, looks)}`} onPress={() => onOpen(day)} style={styles.cell}>
      <View
        style={[
          styles.heading,
          trip && styles.band,
          day === trip?.startDate && styles.bandStart,
          day === trip?.endDate && styles.bandEnd,
        ]}
      >
        {day === trip?.startDate && <Icon name="bag-suitcase" size={12} />}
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
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  band: { backgroundColor: colors.accentSoft },
  bandStart: { borderTopLeftRadius: radius.control, borderBottomLeftRadius: radius.control },
  bandEnd: { borderTopRightRadius: radius.control, borderBottomRightRadius: radius.control },
  today: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
  thumbnail: { padding: 2 },
});

export default DayCell;

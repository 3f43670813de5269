import type { SharedEvent } from '@pleat/core/api/trips';
import type { TripFields } from '@pleat/core/records/trip';
import { nearestDayOf } from '@pleat/core/trips/days';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { useToday } from '../../hooks/useToday.ts';
import { floatingClearance, gutter, space } from '../../styles/metrics.ts';
import WeatherLine from '../weather/WeatherLine.tsx';
import DayHeading from './DayHeading.tsx';

type Props<Event> = {
  trip: TripFields;
  events: Event[];
  renderEvent: (event: Event) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
};

/** A trip's events under their days. */
const Itinerary = <Event extends SharedEvent>({
  trip,
  events,
  renderEvent,
  header,
  footer,
}: Props<Event>): ReactElement => {
  const dayLabel = useDayLabel();
  const nextDay = nearestDayOf(trip, useToday());
  return (
    <FlashList
      tabIndex={0}
      data={events}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          {header}
          <WeatherLine place={trip} name={dayLabel(nextDay)} date={nextDay} />
        </>
      }
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      renderItem={({ item, index }) => (
        <View style={styles.event}>
          {item.date !== events[index - 1]?.date && <DayHeading place={trip} day={item.date} />}
          {renderEvent(item)}
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  list: { padding: gutter, paddingBottom: floatingClearance },
  event: { paddingTop: space.md, gap: space.sm },
  footer: { paddingTop: space.lg, gap: space.md },
});

export default Itinerary;

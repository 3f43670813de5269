import type { ReactElement } from 'react';
import { useTripOn } from '../../hooks/useTripOn.ts';
import HomeWeather from './HomeWeather.tsx';
import WeatherLine from './WeatherLine.tsx';

type Props = { date: string };

/** The weather where the member will be: on a trip, or else at home. */
const DayWeather = ({ date }: Props): ReactElement => {
  const trip = useTripOn()(date);
  return trip ? <WeatherLine place={trip} name={trip.destination} date={date} /> : <HomeWeather date={date} />;
};

export default DayWeather;

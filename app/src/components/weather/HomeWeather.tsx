import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdits } from '../../hooks/useEdits.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import OptionCard from '../common/OptionCard.tsx';
import PlaceSheet from './PlaceSheet.tsx';
import WeatherLine from './WeatherLine.tsx';

type Props = { date: string };

/** The weather at home on a day, or the way to say where home is. */
const HomeWeather = ({ date }: Props): ReactElement => {
  const { t } = useTranslation();
  const profile = useProfile();
  const edits = useEdits();
  const [choosing, setChoosing] = useState(false);

  if (profile.homeCity) return <WeatherLine place={profile} name={profile.homeCity} date={date} />;
  return (
    <>
      <OptionCard
        leading="map-marker-outline"
        title={t('weather.unknown')}
        description={t('weather.setCity')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <PlaceSheet
          title={t('weather.homeCity')}
          onChange={({ label, lat, lon }) => edits.update('profile', profile.id, { homeCity: label, lat, lon })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};

export default HomeWeather;

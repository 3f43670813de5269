import { canMark } from '@pleat/core/wear/marks';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/useCalendar.ts';
import { usePlanActions } from '../../hooks/usePlanActions.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { useToday } from '../../hooks/useToday.ts';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import EmptyState from '../common/EmptyState.tsx';
import Sheet from '../common/Sheet.tsx';
import WeatherLine from '../weather/WeatherLine.tsx';
import DayEntry from './DayEntry.tsx';
import LookPicker from './LookPicker.tsx';
import { useTripOn } from '../../hooks/useTripOn.ts';
import TripDayCard from '../trips/TripDayCard.tsx';

type Props = { day: string; onClose: () => void };

/** A day's looks, to mark, mend or add to. */
const DaySheet = ({ day, onClose }: Props): ReactElement => {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const today = useToday();
  const profile = useProfile();
  const looks = useCalendar()(day);
  const { add } = usePlanActions();
  const [adding, setAdding] = useState<'planned' | 'worn'>();
  const trip = useTripOn()(day);
  const placeName = trip?.destination ?? profile.homeCity;
  const ahead = day >= today;

  const suggest = (): void => {
    onClose();
    navigation.navigate('AiOutfit', { date: day });
  };

  return (
    <Sheet title={dayjs(day).format(t('day.title'))} onClose={onClose}>
      {trip && <TripDayCard trip={trip} day={day} onLeave={onClose} />}
      {ahead && !!placeName && <WeatherLine place={trip ?? profile} name={placeName} date={day} />}
      {looks.map((look) => (
        <DayEntry key={look.entry.id} look={look} onLeave={onClose} />
      ))}
      {looks.length === 0 && (
        <EmptyState icon="calendar-blank-outline" title={t(ahead ? 'day.free' : 'day.unlogged')} />
      )}
      <Button
        kind={looks.length === 0 ? 'primary' : 'secondary'}
        icon="plus"
        label={t(ahead ? 'add.plan' : 'add.log')}
        onPress={() => setAdding(ahead ? 'planned' : 'worn')}
      />
      {ahead && (
        <ButtonRow>
          <Button kind="secondary" icon="creation" label={t('add.suggest')} onPress={suggest} />
          {canMark(day, today) && (
            <Button kind="secondary" icon="check" label={t('add.log')} onPress={() => setAdding('worn')} />
          )}
        </ButtonRow>
      )}
      {adding && (
        <LookPicker
          title={t(adding === 'worn' ? 'pick.worn' : 'add.plan')}
          onChange={(look) => add(day, look, adding)}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Sheet>
  );
};

export default DaySheet;

import { limits } from '@pleat/core/limits';
import type { Trip } from '@pleat/core/records/trip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTripForm } from '../../hooks/useTripForm.ts';
import Button from '../common/Button.tsx';
import DateRow from '../common/DateRow.tsx';
import DetailRow from '../common/DetailRow.tsx';
import FieldError from '../common/FieldError.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import TextField from '../common/TextField.tsx';
import PlaceSheet from '../weather/PlaceSheet.tsx';

type Props = { trip?: Trip };

const TripForm = ({ trip }: Props): ReactElement => {
  const { t } = useTranslation(['trips', 'common']);
  const { draft, errors, change, moveStart, save, remove } = useTripForm(trip);
  const [searching, setSearching] = useState(false);

  return (
    <>
      <ScrollPage>
        <View>
          <DetailRow
            label={t('form.destination')}
            value={draft.destination ?? t('common:notSet')}
            onPress={() => setSearching(true)}
          />
          <FieldError message={errors.destination} />
          <DateRow label={t('form.start')} value={draft.startDate} onChange={moveStart} />
          <DateRow label={t('form.end')} value={draft.endDate} onChange={(endDate) => change({ endDate })} />
          <FieldError message={errors.dates} />
        </View>
        <TextField
          label={t('form.name')}
          placeholder={t('form.nameHint')}
          maxLength={limits.nameLength}
          value={draft.name}
          error={errors.name}
          onChangeText={(name) => change({ name })}
        />
        {trip && <DetailRow danger label={t('form.delete')} onPress={() => remove(trip)} />}
      </ScrollPage>
      <FloatingBar>
        <Button label={t(trip ? 'common:save' : 'form.create')} onPress={save} />
      </FloatingBar>
      {searching && (
        <PlaceSheet
          title={t('form.destination')}
          onChange={({ label, name, lat, lon }) =>
            change({ destination: label, lat, lon, name: draft.name || name.slice(0, limits.nameLength) })
          }
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
};

export default TripForm;

import type { OutfitInput } from '@pleat/core/api/stylist';
import { conditions } from '@pleat/core/vocabulary/terms';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecord } from '../../hooks/useRecords.ts';
import { useTerms } from '../../hooks/useTerms.ts';
import { useToday } from '../../hooks/useToday.ts';
import { useTripOn } from '../../hooks/useTripOn.ts';
import ClosetTray from '../closet/ClosetTray.tsx';
import Button from '../common/Button.tsx';
import ChipGroup from '../common/ChipGroup.tsx';
import DateRow from '../common/DateRow.tsx';
import DetailRow from '../common/DetailRow.tsx';
import SwitchRow from '../common/SwitchRow.tsx';
import DayWeather from '../weather/DayWeather.tsx';

type Props = { wish: OutfitInput; onChange: (changes: Partial<OutfitInput>) => void };

const OutfitWishForm = ({ wish, onChange }: Props): ReactElement => {
  const { t } = useTranslation(['stylist', 'common', 'trips']);
  const terms = useTerms();
  const today = useToday();
  const trip = useTripOn()(wish.date);
  const pinned = useRecord('piece', wish.pinnedIds?.[0] ?? null);
  const [choosing, setChoosing] = useState(false);

  const pin = (pinnedIds: string[]): void => {
    setChoosing(false);
    onChange({ pinnedIds });
  };

  return (
    <>
      <ChipGroup
        label={t('wish.occasion')}
        options={terms.occasions}
        value={wish.occasion}
        onChange={(occasion) => onChange({ occasion })}
      />
      <ChipGroup
        scroll
        label={t('wish.style')}
        options={terms.styleTags}
        value={wish.style ?? null}
        onChange={(style) => onChange({ style })}
        onClear={() => onChange({ style: null })}
      />
      <View>
        <DetailRow
          label={t('wish.around')}
          value={pinned?.name ?? t('wish.anyPiece')}
          onPress={() => setChoosing(true)}
        />
        <DateRow label={t('wish.date')} value={wish.date} min={today} onChange={(date) => onChange({ date })} />
      </View>
      {trip && (
        <SwitchRow
          label={t('trips:style.fromSuitcase')}
          hint={t('trips:style.fromSuitcaseHint', { name: trip.name })}
          value={!wish.wholeCloset}
          onChange={(packed) => onChange({ wholeCloset: !packed })}
        />
      )}
      <DayWeather date={wish.date} />
      <ChipGroup
        label={t('wish.conditions')}
        options={conditions.map((value) => ({ value, label: t(`conditions.${value}`) }))}
        value={wish.conditions ?? null}
        onChange={(chosen) => onChange({ conditions: chosen })}
        onClear={() => onChange({ conditions: null })}
      />
      {choosing && (
        <ClosetTray
          title={t('wish.around')}
          onPress={({ id }) => pin([id])}
          onClose={() => setChoosing(false)}
          footer={pinned && <Button kind="secondary" label={t('wish.anyPiece')} onPress={() => pin([])} />}
        />
      )}
    </>
  );
};

export default OutfitWishForm;

import type { Trip } from '@pleat/core/records/trip';
import { daysOf } from '@pleat/core/trips/days';
import { conditions } from '@pleat/core/vocabulary/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { useOnline } from '../../hooks/useOnline.ts';
import type { TripStyling } from '../../hooks/useTripStyling.ts';
import AiStatus from '../ai/AiStatus.tsx';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ChoiceRow from '../common/ChoiceRow.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import SwitchRow from '../common/SwitchRow.tsx';

type Props = { trip: Trip; styling: TripStyling };

const TripWishForm = ({ trip, styling }: Props): ReactElement => {
  const { events, wish, hasSuitcase, changeWish, request, generate } = styling;
  const { t } = useTranslation(['trips', 'stylist']);
  const online = useOnline();
  const dayLabel = useDayLabel();
  const washDays = daysOf(trip).slice(0, -1);

  return (
    <>
      <ScrollPage>
        <AiStatus request={request} />
        <AppText tone="secondary">{t('style.intro', { count: events.length, destination: trip.destination })}</AppText>
        <SwitchRow
          label={t('style.packLight')}
          hint={t('style.packLightHint')}
          value={wish.packLight}
          onChange={(packLight) => changeWish({ packLight })}
        />
        {hasSuitcase && (
          <SwitchRow
            label={t('style.fromSuitcase')}
            hint={t('style.underWay')}
            value={!wish.wholeCloset}
            onChange={(packed) => changeWish({ wholeCloset: !packed })}
          />
        )}
        {events.some(({ look }) => look) && (
          <SwitchRow
            label={t('style.restyle')}
            hint={t('style.restyleHint')}
            value={wish.restyle}
            onChange={(restyle) => changeWish({ restyle })}
          />
        )}
        <View>
          {washDays.length > 0 && (
            <ChoiceRow
              label={t('style.washDay')}
              options={[
                { value: '', label: t('style.noWash') },
                ...washDays.map((value) => ({ value, label: dayLabel(value) })),
              ]}
              value={wish.washDate ?? ''}
              onChange={(day) => changeWish({ washDate: day || null })}
            />
          )}
          <ChoiceRow
            label={t('style.shoes')}
            options={[0, 1, 2, 3, 4].map((count) => ({ value: count, label: t('style.pairs', { count }) }))}
            value={wish.maxShoes ?? 0}
            onChange={(pairs) => changeWish({ maxShoes: pairs || null })}
          />
          <ChoiceRow
            label={t('style.conditions')}
            options={[
              { value: 'season' as const, label: t('style.bySeason') },
              ...conditions.map((value) => ({ value, label: t(`stylist:conditions.${value}`) })),
            ]}
            value={wish.conditions ?? 'season'}
            onChange={(chosen) => changeWish({ conditions: chosen === 'season' ? null : chosen })}
          />
        </View>
      </ScrollPage>
      <FloatingBar>
        <Button icon="creation" label={t('style.generate')} disabled={!online} onPress={generate} />
      </FloatingBar>
    </>
  );
};

export default TripWishForm;

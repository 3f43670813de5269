import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { useOnline } from '../../hooks/useOnline.ts';
import { useTerms } from '../../hooks/useTerms.ts';
import { useToday } from '../../hooks/useToday.ts';
import type { WeekStyling } from '../../hooks/useWeekStyling.ts';
import AiStatus from '../ai/AiStatus.tsx';
import Button from '../common/Button.tsx';
import ChoiceRow from '../common/ChoiceRow.tsx';
import DateRow from '../common/DateRow.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import Section from '../common/Section.tsx';
import HomeWeather from '../weather/HomeWeather.tsx';

type Props = { week: WeekStyling };

const WeekForm = ({ week: { start, setStart, wishes, setOccasion, request, generate } }: Props): ReactElement => {
  const { t } = useTranslation('stylist');
  const today = useToday();
  const online = useOnline();
  const dayLabel = useDayLabel();
  const options = [...useTerms().occasions, { value: 'none', label: t('week.skip') } as const];
  return (
    <>
      <ScrollPage>
        <AiStatus request={request} />
        <DateRow label={t('week.start')} value={start} min={today} onChange={setStart} />
        <HomeWeather date={start} />
        <Section title={t('week.occasions')} hint={t('week.rule')}>
          <View>
            {wishes.map(({ date, occasion }) => (
              <ChoiceRow
                key={date}
                label={dayLabel(date)}
                options={options}
                value={occasion ?? 'none'}
                onChange={(chosen) => setOccasion(date, chosen === 'none' ? null : chosen)}
              />
            ))}
          </View>
        </Section>
      </ScrollPage>
      <FloatingBar>
        <Button
          icon="creation"
          label={t('outfit.generate')}
          disabled={!online || wishes.every(({ occasion }) => !occasion)}
          busy={request.status === 'waiting'}
          onPress={generate}
        />
      </FloatingBar>
    </>
  );
};

export default WeekForm;

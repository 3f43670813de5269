import { isApproved, overCapAfter, replaceableBy, usedUpFor, type ProposedDay } from '@pleat/core/plan/proposedWeek';
import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { useWeekApproval } from '../../hooks/useWeekApproval.ts';
import type { WeekStyling } from '../../hooks/useWeekStyling.ts';
import Button from '../common/Button.tsx';
import DetailRow from '../common/DetailRow.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import Sheet from '../common/Sheet.tsx';
import ApproveWeekSheet from './ApproveWeekSheet.tsx';
import LookDetails from './LookDetails.tsx';
import LookFeedback from './LookFeedback.tsx';
import WeekDayCard from './WeekDayCard.tsx';

type Props = { week: WeekStyling };

const WeekPreview = ({ week: { stylist, start, days, request, redo, change } }: Props): ReactElement => {
  const { t } = useTranslation('stylist');
  const navigation = useNavigation();
  const dayLabel = useDayLabel();
  const save = useWeekApproval();
  const [unticked, setUnticked] = useState<string[]>([]);
  const [openDate, setOpenDate] = useState<string>();
  const [confirming, setConfirming] = useState<ProposedDay[]>();

  const waiting = days.filter((day) => day.look && !isApproved(stylist, day));
  const ticked = waiting.filter(({ date }) => !unticked.includes(date));
  const open = days.find(({ date }) => date === openDate);

  const approve = async (chosen: ProposedDay[]): Promise<void> => {
    const needsAsking =
      replaceableBy(stylist, chosen).length > 0 || overCapAfter(stylist, start, chosen, []).length > 0;
    if (needsAsking) setConfirming(chosen);
    else await save(chosen, []);
  };

  return (
    <>
      <ScrollPage>
        <DetailRow label={t('week.days', { count: days.length })} value={t('outfit.change')} onPress={request.reset} />
        {days.map((day) => (
          <WeekDayCard
            key={day.date}
            day={day}
            ticked={waiting.includes(day) ? ticked.includes(day) : undefined}
            onTick={() => setUnticked(xor(unticked, [day.date]))}
            onRedo={() => redo(day)}
            onSwap={() => setOpenDate(day.date)}
            onApprove={() => approve([day])}
          />
        ))}
      </ScrollPage>
      <FloatingBar>
        {waiting.length > 0 ? (
          <Button
            icon="check"
            label={
              ticked.length === waiting.length ? t('week.approveAll') : t('week.approveSome', { count: ticked.length })
            }
            disabled={ticked.length === 0}
            onPress={() => approve(ticked)}
          />
        ) : (
          <Button
            icon="calendar-month-outline"
            label={t('week.openCalendar')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true })}
          />
        )}
      </FloatingBar>
      {open?.look && (
        <Sheet title={dayLabel(open.date)} onClose={() => setOpenDate(undefined)}>
          <LookDetails
            look={open.look}
            brief={{ ...open, excludedIds: usedUpFor(stylist, start, days, open.date) }}
            onChange={(look) => change(open, look)}
          />
          <LookFeedback pieceIds={open.look.pieceIds} onRejected={() => redo(open)} />
        </Sheet>
      )}
      {confirming && (
        <ApproveWeekSheet
          stylist={stylist}
          start={start}
          days={confirming}
          onApprove={save}
          onClose={() => setConfirming(undefined)}
        />
      )}
    </>
  );
};

export default WeekPreview;

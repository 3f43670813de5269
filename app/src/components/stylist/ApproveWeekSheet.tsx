import { overCapAfter, replaceableBy, tripEntryIds, type ProposedDay } from '@pleat/core/plan/proposedWeek';
import type { CalendarEntry } from '@pleat/core/stylist/calendar';
import type { Stylist } from '@pleat/core/stylist/stylist';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import Notice from '../common/Notice.tsx';
import Sheet from '../common/Sheet.tsx';
import LookRow from './LookRow.tsx';

type Props = {
  stylist: Stylist;
  start: string;
  days: ProposedDay[];
  onApprove: (days: ProposedDay[], replaced: CalendarEntry[]) => Promise<void>;
  onClose: () => void;
};

/** Asks before approving replaces a planned look, or takes a piece past the weekly cap. */
const ApproveWeekSheet = ({ stylist, start, days, onApprove, onClose }: Props): ReactElement => {
  const { t } = useTranslation('stylist');
  const dayLabel = useDayLabel();
  const planned = replaceableBy(stylist, days);
  const [keptIds, setKeptIds] = useState(() => tripEntryIds(stylist, days));
  const replaced = planned.filter(({ entry }) => !keptIds.includes(entry.id));
  const overused = overCapAfter(stylist, start, days, replaced).map(({ piece }) => piece.name);

  const footer = (
    <>
      {overused.length > 0 && <Notice inline message={t('week.overCap', { names: overused.join(', ') })} />}
      <Button
        label={replaced.length > 0 ? t('week.replace', { count: replaced.length }) : t('week.keepAll')}
        onPress={() => onApprove(days, replaced).then(onClose)}
      />
    </>
  );

  return (
    <Sheet title={t(planned.length > 0 ? 'week.replaceTitle' : 'week.overCapTitle')} footer={footer} onClose={onClose}>
      <AppText variant="detail" tone="secondary">
        {t(planned.length > 0 ? 'week.replaceHint' : 'week.overCapHint')}
      </AppText>
      {planned.map(({ entry: { id, date }, plannedIds }) => (
        <LookRow
          key={id}
          title={dayLabel(date)}
          pieceIds={plannedIds}
          ticked={!keptIds.includes(id)}
          onTick={() => setKeptIds(xor(keptIds, [id]))}
        />
      ))}
    </Sheet>
  );
};

export default ApproveWeekSheet;

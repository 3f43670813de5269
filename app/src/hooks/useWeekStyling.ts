import { weekOutputSchema, type Look, type WeekOutput } from '@pleat/core/api/stylist';
import { addDays } from '@pleat/core/dates';
import { isApproved, reviseWeek, tripEntryIds, type ProposedDay } from '@pleat/core/plan/proposedWeek';
import { pairsOf } from '@pleat/core/stylist/pairMap';
import type { Stylist } from '@pleat/core/stylist/stylist';
import type { Occasion } from '@pleat/core/vocabulary/terms';
import dayjs from 'dayjs';
import { isEqual, range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../stores/overlays.ts';
import { useAiRequest, type AiRequest } from './useAiRequest.ts';
import { useStylist } from './useStylist.ts';
import { useToday } from './useToday.ts';

export type WeekStyling = {
  stylist: Stylist;
  start: string;
  setStart: (day: string) => void;
  /** A day without an occasion is left out. */
  wishes: { date: string; occasion: Occasion | null }[];
  setOccasion: (date: string, occasion: Occasion | null) => void;
  request: AiRequest<WeekOutput>;
  generate: () => Promise<unknown>;
  /** The answer with the member's changes, which are worked out on the phone and so are free. */
  days: ProposedDay[];
  redo: (day: ProposedDay) => void;
  change: (day: ProposedDay, look: Look) => void;
};

const usualOccasion = (date: string): Occasion => (dayjs(date).day() % 6 === 0 ? 'casual' : 'work');

const breaksABan = (stylist: Stylist, { look }: ProposedDay): boolean =>
  pairsOf(stylist.garments(look?.pieceIds ?? [])).some(([a, b]) => !stylist.allows(a, b));

export const useWeekStyling = (): WeekStyling => {
  const { t } = useTranslation('stylist');
  const stylist = useStylist();
  const request = useAiRequest('week', weekOutputSchema);
  const [start, setStart] = useState(useToday());
  const [occasions, setOccasions] = useState<Record<string, Occasion | null>>({});
  const [revised, setRevised] = useState<{ from?: WeekOutput; days: ProposedDay[]; passedOver: ProposedDay[] }>();
  const { output } = request;
  const { days, passedOver } =
    revised && revised.from === output ? revised : { days: output?.days ?? [], passedOver: [] };

  // A pair banned on one day leaves the other days too, each in a render of its own.
  const spoilt = days.find((day) => breaksABan(stylist, day) && !isApproved(stylist, day));
  if (spoilt) setRevised({ from: output, days: reviseWeek(stylist, days, { date: spoilt.date }), passedOver });

  const wishes = range(7).map((offset) => {
    const date = addDays(start, offset);
    const { [date]: occasion = usualOccasion(date) } = occasions;
    return { date, occasion };
  });

  return {
    stylist,
    start,
    wishes,
    request,
    days,
    setStart: (day) => {
      setStart(day);
      request.reset();
    },
    setOccasion: (date, occasion) => {
      setOccasions({ ...occasions, [date]: occasion });
      request.reset();
    },
    generate: () =>
      request.ask({ days: wishes.filter(({ occasion }) => occasion), keptEntryIds: tripEntryIds(stylist, wishes) }),
    redo: (day) => {
      const seen = [...passedOver, day];
      const shown = seen.flatMap(({ date, look }) => (look && date === day.date ? [look.pieceIds] : []));
      const next = reviseWeek(stylist, days, { date: day.date, shown });
      if (isEqual(next[days.indexOf(day)]?.look?.pieceIds, day.look?.pieceIds)) toast(t('week.noOther'));
      setRevised({ from: output, days: next, passedOver: seen });
    },
    change: ({ date }, { pieceIds }) =>
      setRevised({ from: output, days: reviseWeek(stylist, days, { date, keptPieceIds: pieceIds }), passedOver }),
  };
};

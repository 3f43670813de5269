import type { Look } from '@pleat/core/api/stylist';
import { tripOutputSchema, type TripInput, type TripOutput } from '@pleat/core/api/tripStyling';
import { lookKey } from '@pleat/core/closet/outfitPieces';
import type { Trip } from '@pleat/core/records/trip';
import { missingCategories } from '@pleat/core/stylist/missing';
import { styleTrip } from '@pleat/core/stylist/trip/styleTrip';
import type { Brief } from '@pleat/core/stylist/wardrobe';
import { isUnderWay } from '@pleat/core/trips/days';
import { isHistory } from '@pleat/core/trips/effects';
import { difference, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../stores/overlays.ts';
import { useAiRequest, type AiRequest } from './useAiRequest.ts';
import { useLeftAtHome } from './useLeftAtHome.ts';
import { useStylist } from './useStylist.ts';
import { useToday } from './useToday.ts';
import { useTripEvents, type DressedEvent } from './useTripEvents.ts';

export type TripWish = Pick<TripInput, 'washDate' | 'maxShoes' | 'conditions'> & {
  packLight: boolean;
  restyle: boolean;
  wholeCloset?: boolean;
};

export type Proposal = { event: DressedEvent; look: Look; approved: boolean; weather: Brief['weather'] };

export type TripStyling = {
  events: DressedEvent[];
  wish: TripWish;
  /** The trip is under way, and what is clean in its suitcase still makes a look. */
  hasSuitcase: boolean;
  changeWish: (changes: Partial<TripWish>) => void;
  request: AiRequest<TripOutput>;
  generate: () => Promise<unknown>;
  /** The answer, with the member's swaps and redone looks. */
  proposals: Proposal[];
  /** About the whole trip, among them what holds for every one of its looks. */
  notes: string[];
  /** For a swap, which prefers what the other looks pack anyway. */
  briefFor: (proposal: Proposal) => Brief;
  change: (proposal: Proposal, look: Look) => void;
  redo: (proposal: Proposal) => void;
};

export const useTripStyling = (trip: Trip): TripStyling => {
  const { t } = useTranslation('trips');
  const stylist = useStylist();
  const events = useTripEvents(trip.id);
  const request = useAiRequest('trip', tripOutputSchema);
  const [wish, setWish] = useState<TripWish>({ packLight: true, restyle: events.every(({ look }) => look) });
  const [revised, setRevised] = useState<{ from?: TripOutput; answer: TripOutput; shown: string[][] }>();
  const { answer = request.output, shown = [] } = revised && revised.from === request.output ? revised : {};
  const today = useToday();
  const underWay = isUnderWay(trip, today);
  const leftAtHome = useLeftAtHome(underWay ? trip.id : undefined);
  const atHand = difference(stylist.wearable, stylist.garments(leftAtHome));
  const hasSuitcase = leftAtHome.length > 0 && !missingCategories(atHand.map(({ piece }) => piece));
  const { restyle, wholeCloset, ...chosen } = wish;
  const options = { ...chosen, tripId: trip.id, excludedIds: hasSuitcase && !wholeCloset ? leftAtHome : [] };

  const proposals = events.flatMap((event) => {
    const { look, weather } = answer?.events.find(({ eventId }) => eventId === event.id) ?? {};
    if (!look) return [];
    const approved = isHistory(event.look?.entry) || lookKey(look.pieceIds) === lookKey(event.look?.pieceIds ?? []);
    return [{ event, look, weather, approved }];
  });
  const commonNotes = (proposals[0]?.look.notes ?? []).filter((note) =>
    proposals.every(({ look }) => look.notes.includes(note)),
  );
  const besides = ({ event }: Proposal): Proposal[] => proposals.filter((other) => other.event.id !== event.id);

  return {
    events,
    wish,
    hasSuitcase,
    request,
    proposals,
    notes: [...(answer?.notes ?? []), ...commonNotes],
    changeWish: (changes) => setWish({ ...wish, ...changes }),
    generate: () => {
      // A day gone by may not be marked yet, and its look is the only record of what was worn.
      const staying = restyle ? events.filter(({ date }) => underWay && date < today) : events;
      const kept = staying.flatMap(({ id, look }) =>
        look?.pieceIds.length ? [{ eventId: id, pieceIds: look.pieceIds }] : [],
      );
      return request.ask({ ...options, kept });
    },
    briefFor: (proposal) => ({
      occasion: proposal.event.occasion,
      date: proposal.event.date,
      weather: proposal.weather,
      conditions: proposal.weather ? null : wish.conditions,
      lat: trip.lat,
      excludedIds: options.excludedIds,
      packedIds: uniq(besides(proposal).flatMap(({ look }) => look.pieceIds)),
    }),
    change: ({ event }, look) => {
      if (!answer) return;
      const swapped = answer.events.map((other) => (other.eventId === event.id ? { ...other, look } : other));
      setRevised({ from: request.output, answer: { ...answer, events: swapped }, shown });
    },
    // Worked out on the phone, so it is instant and costs no AI request.
    redo: (proposal) => {
      const seen = [...shown, proposal.look.pieceIds];
      const kept = besides(proposal).map(({ event, look }) => ({ eventId: event.id, pieceIds: look.pieceIds }));
      const itinerary = {
        lat: trip.lat,
        events: proposals.map(({ event, weather }) => ({ ...event, weather: weather ?? null })),
      };
      const next = styleTrip(stylist, itinerary, { ...options, kept, shown: seen });
      const look = next.events.find(({ eventId }) => eventId === proposal.event.id)?.look;
      if (!look || lookKey(look.pieceIds) === lookKey(proposal.look.pieceIds)) toast(t('style.noOther'));
      else setRevised({ from: request.output, answer: next, shown: seen });
    },
  };
};

import { uniq } from 'es-toolkit';
import type { TripInput, TripOutput } from '../../api/tripStyling.ts';
import type { Weather } from '../../api/weather.ts';
import { seasonOn } from '../../dates.ts';
import type { TripEvent } from '../../records/trip.ts';
import { atOnce, type Steps } from '../../steps.ts';
import { isHistory } from '../../trips/effects.ts';
import { poolFor } from '../brief.ts';
import { explain, inDressingOrder } from '../explain.ts';
import { holds, idsOf, ofCategory, type Garment } from '../garment.ts';
import { isWearable } from '../rules.ts';
import { listOf, mention, say } from '../say.ts';
import { affinitiesFor, createScorer } from '../scorer.ts';
import { bestLook, type Search } from '../search.ts';
import type { Stylist } from '../stylist.ts';
import { otherThan, strainAllowance } from '../variety.ts';
import type { Setting } from '../wardrobe.ts';
import { finishLooks } from './finish.ts';
import { packFor } from './pack.ts';
import { shoesToTake } from './shoes.ts';
import { isOverworn, Suitcase, type Leg } from './suitcase.ts';

export type Itinerary = {
  lat: number;
  events: (Pick<TripEvent, 'id' | 'date' | 'occasion'> & { weather: Weather | null })[];
};
export type TripOptions = Omit<TripInput, 'tripId'>;

/** What a bag or an accessory must add to the trip's looks to get into a light suitcase. */
const finishingPrice = 1;

/** Narrows a search to the chosen shoes and to unseen looks, each as far as it still leaves the event a look. */
const narrow = (search: Search, shoes: Garment[] | null, shown: Garment[][]): Search => {
  const shod = {
    ...search,
    pool: search.pool.filter((garment) => garment.category !== 'shoes' || shoes?.includes(garment)),
  };
  const allowed = shoes && bestLook({ ...shod, width: 1 }) ? shod : search;
  if (shown.length === 0) return allowed;
  const unseen = otherThan(allowed, shown);
  const [best, other] = [allowed, unseen].map((attempt) => bestLook({ ...attempt, width: 8 }));
  return best && other && search.scorer.strain(other) <= search.scorer.strain(best) + strainAllowance
    ? unseen
    : allowed;
};

const concessions = (worn: { look: Garment[]; leg: Leg }[], maxShoes: number): string[] => {
  const suitcase = new Suitcase({ packing: 0, rewearing: 0 });
  const options = worn.map(({ look, leg }) => {
    const option = suitcase.optionOf(look, 0);
    suitcase.add(option, leg);
    return option;
  });
  const items = uniq(options.flatMap((option) => option.items));
  const overworn = items.filter(isOverworn).map(({ garment }) => mention(garment));
  const named =
    overworn.length > 4 ? [...overworn.slice(0, 3), say('trip.others', { total: overworn.length - 3 })] : overworn;
  return [
    ...(named.length > 0 ? [say('trip.overworn', { pieces: listOf(named) })] : []),
    ...(options.some(({ outing }) => outing.count > 1) ? [say('trip.repeated')] : []),
    ...(ofCategory(
      items.map(({ garment }) => garment),
      'shoes',
    ).length > maxShoes
      ? [say('trip.moreShoes')]
      : []),
  ];
};

/** A look for every event, from the smallest suitcase that keeps them good. */
export function* tripSteps(stylist: Stylist, itinerary: Itinerary, options: TripOptions): Steps<TripOutput> {
  const { packLight = true, washDate, maxShoes, style, conditions, excludedIds } = options;
  const { lat } = itinerary;
  const settled = new Map([
    ...(options.kept ?? []).map(({ eventId, pieceIds }) => [eventId, pieceIds] as const),
    ...stylist.calendar
      .filter(({ entry }) => isHistory(entry))
      .map(({ entry, usedIds }) => [entry.id, usedIds] as const),
  ]);

  const affinities = affinitiesFor(stylist);
  const searchIn = (setting: Setting): Search => {
    const scorer = createScorer(stylist, { ...setting, conditions, lat, style, ignoresRotation: true }, affinities);
    return { scorer, pool: poolFor(scorer, excludedIds) };
  };
  const searches = new Map<string, Search>();
  const events = itinerary.events.map(({ id, date, occasion, weather }) => {
    const key = JSON.stringify([occasion, weather ?? seasonOn(date, lat)]);
    const search = searches.get(key) ?? searchIn({ date, occasion, weather });
    searches.set(key, search);
    const keptIds = settled.get(id);
    const leg: Leg = washDate && date > washDate ? 1 : 0;
    return { id, weather, search, leg, kept: keptIds && stylist.garments(keptIds) };
  });

  const coming = events.flatMap(({ kept }) => kept ?? []);
  const open = events.flatMap(({ kept, search }) => (kept ? [] : search));
  const scorers = open.map(({ scorer }) => scorer);
  const usable = (garment: Garment): boolean => isWearable(garment.piece) && !excludedIds?.includes(garment.id);
  const shoes = maxShoes
    ? yield* shoesToTake(scorers, ofCategory(stylist.wearable, 'shoes').filter(usable), coming, maxShoes)
    : null;
  const shown = options.shown?.map(stylist.garments) ?? [];
  for (const search of new Set(open)) {
    Object.assign(search, narrow({ ...search }, shoes, shown));
    yield;
  }

  const clothes = yield* packFor(events, packLight);
  const dressed = events.map((event, index) => ({ ...event, look: [...(clothes[index] ?? [])] }));
  const worn = dressed.filter(({ look }) => look.length > 0);
  yield* finishLooks(
    worn.filter(({ kept }) => !kept),
    coming.filter(usable),
    packLight ? finishingPrice : 0,
  );

  const packed = uniq(worn.flatMap(({ look }) => look));
  // A note that advises a coat names one that is coming anyway.
  const atHand = holds(packed, 'outerwear') ? { ...stylist, wearable: packed } : stylist;
  const explained = [];
  for (const { id, weather, search, look } of dressed) {
    const scorer = { ...search.scorer, stylist: atHand };
    explained.push({ eventId: id, weather, look: look.length > 0 ? explain(scorer, look) : undefined });
    yield;
  }

  return {
    events: explained,
    pieceIds: idsOf(inDressingOrder(packed)),
    notes: [
      ...concessions(worn, maxShoes ?? Infinity),
      ...(dressed.some(({ kept, look }) => !kept && look.length === 0) ? [say('missing.ruledOut')] : []),
    ],
  };
}

export const styleTrip = (stylist: Stylist, itinerary: Itinerary, options: TripOptions = {}): TripOutput =>
  atOnce(tripSteps(stylist, itinerary, options));

import { isSubset, uniqWith } from 'es-toolkit';
import type { Understood, Wish } from '@pleat/core/api/stylistChat';
import type { Stylist } from '@pleat/core/stylist/stylist';
import type { Context } from '../context.ts';
import { ApiError } from '../http/errors.ts';
import { foldName } from '../places/fold.ts';
import { searchPlaces } from '../places/search.ts';
import { withWeather } from '../stylist/wardrobe.ts';
import { tripOn } from '../stylist/whereabouts.ts';
import type { Conversation } from './conversation.ts';
import { meantBy } from './matching.ts';
import type { Reading } from './reader/reading.ts';
import { sameWish } from './reader/wishes.ts';

/** What is asked for, and plain sentences about anything that could not be taken in. */
export type Request = { understood: Understood; remarks: string[] };

/** No look has room for more, and each one costs a search. */
const mostWanted = 8;

const findTown = async ({ db }: Context, words: string): Promise<Understood['place']> => {
  const towns = await searchPlaces(db, words).catch((error: unknown) => {
    if (error instanceof ApiError) return [];
    throw error;
  });
  // The search completes a name as it is typed, but in a sentence "Sam" is not the start of Samara.
  const typed = foldName(words);
  const [best] = towns;
  const name = foldName(best?.name ?? '');
  if (!best || (name.startsWith(typed) && !`${name} `.startsWith(`${typed} `))) return null;
  return { name: `${best.name}, ${best.country}`, lat: best.lat, lon: best.lon };
};

/** Earlier wishes stand until a later one contradicts them. */
const mergeWishes = (
  { closet }: Stylist,
  earlier: Understood | undefined,
  latest: Pick<Reading, 'include' | 'exclude'>,
): Pick<Understood, 'include' | 'exclude'> => {
  const rulesOut = (refusal: Wish, wish: Wish): boolean => isSubset(meantBy(closet, refusal), meantBy(closet, wish));
  const displaces = (later: Wish, wish: Wish): boolean =>
    later.category === wish.category || [later.category, wish.category].includes('dress');
  const wanted = (earlier?.include ?? []).filter(
    (wish) =>
      !latest.exclude.some((refusal) => rulesOut(refusal, wish)) &&
      !latest.include.some((later) => displaces(later, wish)),
  );
  const refused = (earlier?.exclude ?? []).filter((refusal) => !latest.include.some((wish) => rulesOut(refusal, wish)));
  return {
    include: [...latest.include, ...wanted].slice(0, mostWanted),
    exclude: uniqWith([...refused, ...latest.exclude], sameWish),
  };
};

/** A message adds to the request before it, unless it names another occasion, which starts afresh. */
export const understand = async (context: Context, conversation: Conversation, reading: Reading): Promise<Request> => {
  const { ownerId, stylist, today } = conversation;
  const last = conversation.current?.understood;
  const startsAfresh =
    reading.goal === 'outfit' && reading.occasion && last?.occasion && reading.occasion !== last.occasion;
  const earlier = startsAfresh ? undefined : last;

  const town = reading.place ? await findTown(context, reading.place) : null;
  const date = reading.day ?? (earlier && earlier.date >= today ? earlier.date : today);
  const trip = await tripOn(context.db, ownerId, stylist, date);
  const destination = trip && { name: trip.destination, lat: trip.lat, lon: trip.lon };
  // A place holds for the next message too, but not on the way into or out of a trip.
  const staysPut = earlier?.date === date || !(trip ?? earlier?.packedIds);
  const place = town ?? (staysPut ? earlier?.place : null) ?? destination ?? null;
  const sameSky = earlier?.date === date && !town && reading.conditions.length === 0;
  const { conditions, celsius } = sameSky ? earlier : reading;
  const stated = conditions.find((condition) => condition !== 'rain');
  const { weather } = await withWeather(context, place ?? stylist.profile, { date, conditions: stated });

  const asked = reading.include.slice(0, mostWanted);
  const owned = asked.filter((wish) => meantBy(stylist.closet, wish).length > 0);
  return {
    understood: {
      occasion: reading.occasion ?? earlier?.occasion ?? null,
      date,
      place,
      conditions,
      celsius,
      forecast: weather && context.weather ? { ...weather, source: context.weather.credit } : null,
      ...(trip && { packedIds: trip.packedIds }),
      ...mergeWishes(stylist, earlier, { include: owned, exclude: reading.exclude }),
    },
    remarks: [
      ...asked.flatMap((wish) => (owned.includes(wish) ? [] : `I couldn’t find “${wish.words}” in your closet.`)),
      ...(reading.unclearDay ? [`“${reading.unclearDay}” could be two different days. Which month do you mean?`] : []),
    ],
  };
};

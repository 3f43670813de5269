import { desc, eq, getTableColumns, like, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Place } from '@pleat/core/api/places';
import type { Db } from '../db/database.ts';
import { ApiError } from '../http/errors.ts';
import { foldName } from './fold.ts';
import { hasPlaces } from './load.ts';
import { placeNames, places } from './tables.ts';
import { usStates } from './usStates.ts';

const shown = 10;
/** Enough to hold every town of one name, for a country to choose among. */
const considered = 200;
/** A whole name counts this many times more than the start of one. */
const wholeNameFactor = 30;

const countries = new Intl.DisplayNames('en', { type: 'region' });
const everydayCountryNames: Record<string, string[]> = { US: ['USA'], GB: ['UK', 'England', 'Scotland', 'Wales'] };

const startingWith = async (db: Db, name: string): Promise<Place[]> => {
  const score =
    sql`max(${placeNames.weight}::bigint * case when ${placeNames.name} = ${name} then ${wholeNameFactor} else 1 end)`.as(
      'score',
    );
  const best = db
    .select({ placeId: placeNames.placeId, score })
    .from(placeNames)
    // Folding has left no wildcard. One letter begins too many names to be worth a search.
    .where(like(placeNames.name, name.length > 1 ? `${name}%` : name))
    .groupBy(placeNames.placeId)
    .orderBy(desc(score), placeNames.placeId)
    .limit(considered)
    .as('best');
  const rows = await db
    .select(getTableColumns(places))
    .from(best)
    .innerJoin(places, eq(places.id, best.placeId))
    .orderBy(desc(best.score), places.id);
  return rows.map((row) => ({ ...row, country: countries.of(row.countryCode) ?? row.countryCode }));
};

const liesIn = ({ region, country, countryCode }: Place, area: string): boolean =>
  [region ?? '', usStates[region ?? ''] ?? '', country, countryCode, ...(everydayCountryNames[countryCode] ?? [])].some(
    (name) => foldName(name).startsWith(area),
  );

const findNamed = async (db: Db, name: string, area: string): Promise<Place[]> => {
  const found = await startingWith(db, name);
  if (found.length > 0) return partition(found, (place) => !area || liesIn(place, area)).flat();

  // People leave out the comma: "porto portugal", "perth united kingdom".
  const words = name.split(' ');
  for (const areaWords of [1, 2].filter((count) => count < words.length)) {
    const towns = await startingWith(db, words.slice(0, -areaWords).join(' '));
    const inArea = towns.filter((town) => liesIn(town, words.slice(-areaWords).join(' ')));
    if (inArea.length > 0) return inArea;
  }
  return [];
};

/** The likeliest places for what has been typed so far, such as "sao pau" or "Paris, TX". */
export const searchPlaces = async (db: Db, typed: string): Promise<Place[]> => {
  const [name = '', area = ''] = typed.split(',').map(foldName);
  const found = await findNamed(db, name, area);
  if (found.length === 0 && !(await hasPlaces(db))) {
    throw new ApiError(503, 'places_loading', 'The list of places is still loading. Try again in a moment.');
  }
  return found.slice(0, shown);
};

import { clamp } from 'es-toolkit';
import type { Weather } from '../api/weather.ts';
import { seasonOn } from '../dates.ts';
import { dressCodes } from '../vocabulary/dressCodes.ts';
import type { Conditions, Season } from '../vocabulary/terms.ts';
import { allowsOuterwear, prefersClosedShoes } from './rules.ts';
import type { Setting } from './wardrobe.ts';

/** The weather that a look is made for. */
export type Climate = {
  /** Only a forecast's figures are quoted to the member; the others are typical ones. */
  source: 'forecast' | 'stated' | 'season';
  weather: Weather;
  /** The temperature to dress for outside. */
  feels: number;
  /** The temperature that the clothes under the coat must suit. */
  underCoat: number;
  isWet: boolean;
  allowsOuterwear: boolean;
  /** The seasons whose clothes suit the day, which need not be the calendar's. */
  seasons: Season[];
};

export const coldBelow = 11;
/** Below this a blazer is no longer outerwear enough. */
export const coatBelow = 7;
export const hotFrom = 22;

const typicalWeather: Record<Conditions, Weather> = {
  hot: { high: 30, low: 21, rainChance: 0 },
  mild: { high: 18, low: 12, rainChance: 0 },
  cold: { high: 5, low: -1, rainChance: 0 },
  rain: { high: 15, low: 10, rainChance: 90 },
};

/** Degrees by which a season's usual high falls with each degree of latitude beyond the tropics. */
const coolingByLatitude: Record<Season, number> = { summer: 0.17, spring: 0.45, autumn: 0.45, winter: 1 };

const usualWeather = (season: Season, lat: number | null): Weather => {
  const high = Math.max(3, 30 - coolingByLatitude[season] * Math.max(0, Math.abs(lat ?? 45) - 18));
  return { high, low: high - 7, rainChance: 0 };
};

const seasonsAt = (feels: number): Season[] => [
  ...(feels >= 19 ? (['summer'] as const) : []),
  ...(feels >= 7 && feels < 24 ? (['spring', 'autumn'] as const) : []),
  ...(feels < coldBelow ? (['winter'] as const) : []),
];

const climateFrom = (source: Climate['source'], weather: Weather): Climate => {
  // People are out in the warm part of the day. A cold morning before a warm day gets a layer to take instead.
  const drop = Math.max(0, weather.high - weather.low) * 0.3;
  const feels = weather.high - Math.min(drop, allowsOuterwear(weather) ? 4 : 1.5);
  return {
    source,
    weather,
    feels,
    underCoat: feels,
    isWet: prefersClosedShoes(weather),
    allowsOuterwear: allowsOuterwear(weather),
    seasons: seasonsAt(feels),
  };
};

const expectedClimate = ({ weather, conditions, date, lat }: Setting, homeLat: number | null): Climate | null => {
  if (weather) return climateFrom('forecast', weather);
  if (conditions) return climateFrom('stated', typicalWeather[conditions]);
  if (!date) return null;
  const place = lat ?? homeLat;
  const season = seasonOn(date, place);
  const usual = climateFrom('season', usualWeather(season, place));
  // A guess disables nothing. In the tropics the calendar's season is not the one to dress for.
  return { ...usual, allowsOuterwear: true, seasons: usual.seasons.includes(season) ? [season] : usual.seasons };
};

export const climateOf = (setting: Setting, homeLat: number | null): Climate | null => {
  const climate = expectedClimate(setting, homeLat);
  if (!climate) return null;
  if (setting.occasion === 'home') {
    const feels = clamp(climate.feels, 13, 26);
    return { ...climate, feels, underCoat: feels, isWet: false };
  }
  const sheltered = Math.min(17, climate.feels + (dressCodes[setting.occasion].shelter ?? 0));
  return { ...climate, underCoat: Math.max(climate.feels, sheltered), isWet: climate.isWet || !!setting.rain };
};

import type { Profile } from './records/profile.ts';

/** Temperatures are kept in Celsius, and rules read them so. Only what a member sees is converted. */
export const formatTemperature = (celsius: number, unit: Profile['temperatureUnit']): string =>
  `${Math.round(unit === 'F' ? celsius * 1.8 + 32 : celsius)} °${unit}`;

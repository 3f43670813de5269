import { upperFirst } from 'es-toolkit';
import { createInstance } from 'i18next';
import { formatTemperature } from '../temperature.ts';
import type { Garment } from './garment.ts';
import en from './locales/en.json' with { type: 'json' };
import type { StyleProfile } from './wardrobe.ts';

type Catalogue = typeof en;
type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type Message = { [Group in keyof Catalogue]: `${Group}.${Singular<keyof Catalogue[Group] & string>}` }[keyof Catalogue];

const i18n = createInstance();
// The results are plain text, which whoever shows them escapes.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

// The app declares its own keys to i18next's types, and those are not this catalogue's.
export const say = i18n.t as unknown as (message: Message, values?: Record<string, string | number>) => string;

/** A piece's name for the middle of a sentence. Brands, possessives and initials keep their capital. */
export const mention = ({ piece: { name, brand } }: Garment): string => {
  const isOrdinary =
    /^[A-Z][a-z]+(?:[\s-]|$)/.test(name) && !(brand && name.startsWith(brand)) && !/\s[A-Z][a-z]+$/.test(name);
  return isOrdinary ? name.charAt(0).toLowerCase() + name.slice(1) : name;
};

/** "a, b and c". Phones have no `Intl.ListFormat`. */
export const listOf = (items: string[]): string =>
  items.length > 1
    ? say('list.and', { most: items.slice(0, -1).join(', '), last: items.at(-1) ?? '' })
    : items.join('');

export const degrees = (celsius: number, { temperatureUnit }: StyleProfile): string =>
  formatTemperature(celsius, temperatureUnit);

/** A mark as a label. Kinds and materials are named as the vocabulary spells them. */
export const nameMark = (mark: string): string => upperFirst(say(`mark.${mark}` as Message, { defaultValue: mark }));

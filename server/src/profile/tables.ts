import { boolean, doublePrecision, index, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import type { Profile } from '@pleat/core/records/profile';
import { stamp, syncedColumns } from '../sync/columns.ts';
import { nameWords } from './nameSearch.ts';

/** A profile's id is its owner's. */
export const profiles = pgTable(
  'profiles',
  {
    ...syncedColumns,
    displayName: text().notNull(),
    avatarUrl: text(),
    currency: text().notNull(),
    timeZone: text().notNull(),
    temperatureUnit: text().$type<Profile['temperatureUnit']>().notNull(),
    weekStart: smallint().notNull(),
    checklistDismissed: boolean().notNull(),
    eveningReminder: boolean().notNull().default(false),
    onboardingSteps: text().array().$type<Profile['onboardingSteps']>().notNull(),
    styleTags: text().array().$type<Profile['styleTags']>().notNull(),
    likedColors: text().array().$type<Profile['likedColors']>().notNull(),
    avoidColors: text().array().$type<Profile['avoidColors']>().notNull(),
    fits: text().array().$type<Profile['fits']>().notNull(),
    fitNotes: text().notNull(),
    goals: text().notNull(),
    wearPreference: text().$type<Profile['wearPreference']>().notNull(),
    homeCity: text(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    tryOnPhotoUrl: text(),
    learnSince: stamp(),
  },
  (table) => [index().on(table.ownerId), index('profiles_name_words_index').using('gin', nameWords(table.displayName))],
);

import { z } from 'zod';
import { isTimeZone } from '../dates.ts';
import { limits } from '../limits.ts';
import { colorNames, fits, styleTags, wearPreferences } from '../vocabulary/terms.ts';
import { currency, mediaUrl, sentStamp, setOf, synced, text } from './fields.ts';

export const onboardingSteps = ['pieces', 'profile', 'outfit', 'plan', 'chat'] as const;
export type OnboardingStep = (typeof onboardingSteps)[number];

/** A member's name, settings and style profile. Its id is the member's. */
export const profileFields = z.object({
  displayName: text(30).min(2),
  avatarUrl: mediaUrl.nullable(),
  currency,
  timeZone: z.string().max(64).refine(isTimeZone, 'Must be a time zone such as Europe/Lisbon'),
  temperatureUnit: z.enum(['C', 'F']),
  /** 0 is Sunday. */
  weekStart: z.int().min(0).max(6),
  checklistDismissed: z.boolean(),
  eveningReminder: z.boolean(),
  styleTags: setOf(styleTags),
  likedColors: setOf(colorNames),
  avoidColors: setOf(colorNames),
  fits: setOf(fits),
  fitNotes: text(limits.goalsLength),
  goals: text(limits.goalsLength),
  wearPreference: z.enum(wearPreferences),
  homeCity: text(200).nullable(),
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  tryOnPhotoUrl: mediaUrl.nullable(),
  /** The stylist learns only from saves, wears and skips after this moment. */
  learnSince: sentStamp.nullable(),
});
export type ProfileFields = z.infer<typeof profileFields>;

export const profileSchema = profileFields.extend({ ...synced, onboardingSteps: z.array(z.enum(onboardingSteps)) });
export type Profile = z.infer<typeof profileSchema>;

export const profileDefaults: Omit<ProfileFields, 'displayName'> = {
  avatarUrl: null,
  currency: 'USD',
  timeZone: 'UTC',
  temperatureUnit: 'C',
  weekStart: 1,
  checklistDismissed: false,
  eveningReminder: false,
  styleTags: [],
  likedColors: [],
  avoidColors: [],
  fits: [],
  fitNotes: '',
  goals: '',
  wearPreference: 'unisex',
  homeCity: null,
  lat: null,
  lon: null,
  tryOnPhotoUrl: null,
  learnSince: null,
};

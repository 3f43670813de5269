import { isEqual } from 'es-toolkit';
import { profileDefaults, type ProfileFields } from './profile.ts';

export const piecesToStart = 5;

const styleFields = [
  'styleTags',
  'likedColors',
  'avoidColors',
  'fits',
  'fitNotes',
  'goals',
  'wearPreference',
  'tryOnPhotoUrl',
] as const;
type Style = Pick<ProfileFields, (typeof styleFields)[number]>;

export const isSameStyle = (a: Style, b: Style): boolean => styleFields.every((field) => isEqual(a[field], b[field]));

/** Settings do not count, nor does a home city that was given for the weather. */
export const hasStyleProfile = (profile: Style): boolean => !isSameStyle(profile, profileDefaults);

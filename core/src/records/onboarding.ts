import { isEqual } from 'es-toolkit';
import type { ProfileFields } from './profile.ts';

export const piecesToStart = 5;

const styleFields = [
  'styleTags',
  'likedColors',
  'avoidColors',
  'fits',
  'fitNotes',
  'goals',
  'wearPreference',
  'homeCity',
  'tryOnPhotoUrl',
] as const;

/** Compares what the style profile asks for, leaving out the member's name and settings. */
export const isSameStyle = (a: ProfileFields, b: ProfileFields): boolean =>
  styleFields.every((field) => isEqual(a[field], b[field]));

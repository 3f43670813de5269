import { isEqual } from 'es-toolkit';
import { onboardingSteps, profileDefaults, type OnboardingStep, type Profile, type ProfileFields } from './profile.ts';

export const piecesToStart = 5;

const tasteFields = ['styleTags', 'likedColors', 'avoidColors', 'fits', 'fitNotes', 'goals', 'wearPreference'] as const;
const styleFields = [...tasteFields, 'homeCity', 'tryOnPhotoUrl'] as const;

type Style = Pick<ProfileFields, (typeof styleFields)[number]>;

/** Compares what the style profile asks for, leaving out the member's name and settings. */
export const isSameStyle = (a: Style, b: Style): boolean => styleFields.every((field) => isEqual(a[field], b[field]));

/** The home city and the try-on photo do not count: other screens ask for them, and they say nothing of taste. */
export const statesTaste = (style: Style): boolean =>
  tasteFields.some((field) => !isEqual(style[field], profileDefaults[field]));

/** The steps that the server has ticked, with those that it will tick once this phone's records reach it. */
export const stepsDone = (profile: Profile, counts: Record<'piece' | 'outfit' | 'plan', number>): OnboardingStep[] => {
  const earned = {
    pieces: counts.piece >= piecesToStart,
    profile: statesTaste(profile),
    outfit: counts.outfit > 0,
    plan: counts.plan > 0,
    chat: false,
  };
  return onboardingSteps.filter((step) => earned[step] || profile.onboardingSteps.includes(step));
};

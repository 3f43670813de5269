import { union } from 'es-toolkit';
import { isSameStyle } from '@pleat/core/records/onboarding';
import { logInOneGo } from '../activity/log.ts';
import { deleteImages } from '../media/images.ts';
import type { Hooks } from '../sync/hooks.ts';

export const profileHooks: Hooks<'profile'> = {
  settle: (_writing, before, profile) =>
    before && !isSameStyle(before, profile)
      ? { ...profile, onboardingSteps: union(profile.onboardingSteps, ['profile']) }
      : profile,

  afterSave: async (writing, before, profile) => {
    if (!before || isSameStyle(before, profile)) return;
    if (before.tryOnPhotoUrl && before.tryOnPhotoUrl !== profile.tryOnPhotoUrl) {
      await deleteImages(writing.tx, writing.ownerId, [before.tryOnPhotoUrl]);
    }
    await logInOneGo(writing, { type: 'style_profile_updated', refId: profile.id, at: profile.updatedAt });
  },
};

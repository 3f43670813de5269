import { union } from 'es-toolkit';
import { mediaIdOf } from '@pleat/core/api/media';
import { isSameStyle, statesTaste } from '@pleat/core/records/onboarding';
import { logInOneGo } from '../activity/log.ts';
import { deleteWithDerived, findImage } from '../media/images.ts';
import { assertOwnMedia } from '../media/ownership.ts';
import type { Hooks } from '../sync/hooks.ts';

export const profileHooks: Hooks<'profile'> = {
  // A phone that was offline can bring a try-on photo that the member has since replaced or deleted on another.
  afterMerge: async ({ context, tx, ownerId }, profile, { fields: { tryOnPhotoUrl: url } }) => {
    const id = url !== profile.tryOnPhotoUrl && mediaIdOf(url ?? '');
    const outdated = id ? await findImage(tx, id) : undefined;
    if (url && outdated?.ownerId === ownerId && outdated.purpose === 'tryon') {
      await deleteWithDerived(context, tx, ownerId, url);
    }
  },

  settle: (_writing, _before, profile) =>
    statesTaste(profile) ? { ...profile, onboardingSteps: union(profile.onboardingSteps, ['profile']) } : profile,

  afterSave: async (writing, before, profile) => {
    if (!before || isSameStyle(before, profile)) return;
    if (before.tryOnPhotoUrl && before.tryOnPhotoUrl !== profile.tryOnPhotoUrl) {
      const { context, tx, ownerId } = writing;
      await deleteWithDerived(context, tx, ownerId, before.tryOnPhotoUrl);
      // A result cannot take its photo's place, since it has just gone with it.
      await assertOwnMedia(tx, ownerId, { tryOnPhotoUrl: profile.tryOnPhotoUrl }, 'tryon');
    }
    await logInOneGo(writing, { type: 'style_profile_updated', refId: profile.id, at: profile.updatedAt });
  },
};

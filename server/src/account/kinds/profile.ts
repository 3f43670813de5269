import { isEqual, omit, pickBy, union } from 'es-toolkit';
import { type ProfileFields, profileFields, profileSchema } from '@pleat/core/records/profile';
import { groupOf, mergeEdit } from '@pleat/core/sync/merge';
import { stampAfter } from '@pleat/core/sync/stamps';
import { findRecord } from '../../sync/read.ts';
import { storeRecord } from '../../sync/store.ts';
import type { Restoring } from './kind.ts';
import { syncedKind } from './synced.ts';

/** Other members see the name and the avatar, and an import shows them nothing. The zone follows the phone. */
const notImported = ['displayName', 'avatarUrl', 'timeZone'] as const;

/** Fills what the member has not set in this account. */
const restoreProfile = async (file: Restoring): Promise<number> => {
  const [archived] = file.records(profileSchema);
  const held = await findRecord(file.tx, 'profile', file.ownerId, file.ownerId);
  if (!archived || !held) return 0;

  const fields: Partial<ProfileFields> = pickBy(omit(profileFields.parse(archived), notImported), (_value, field) => {
    const group = groupOf('profile', field) as (keyof ProfileFields)[];
    return group.every((name) => !held.editedAt?.[name]) && group.some((name) => !isEqual(held[name], archived[name]));
  });
  if (fields.tryOnPhotoUrl) fields.tryOnPhotoUrl = file.photo(fields.tryOnPhotoUrl, 'tryon');
  const onboardingSteps = union(held.onboardingSteps, archived.onboardingSteps);
  if (Object.keys(fields).length === 0 && isEqual(onboardingSteps, held.onboardingSteps)) return 0;

  const merged = mergeEdit('profile', held, { id: held.id, updatedAt: stampAfter(new Date(), held.updatedAt), fields });
  await storeRecord(file, 'profile', held, { ...merged, onboardingSteps });
  return 1;
};

export const profileKind = syncedKind('profile', 'profile', restoreProfile);

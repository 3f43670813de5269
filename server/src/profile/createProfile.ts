import { isUndefined, mapValues, omitBy } from 'es-toolkit';
import { type ProfileFields, profileFields } from '@pleat/core/records/profile';
import { mergeEdit } from '@pleat/core/sync/merge';
import type { Tx } from '../db/database.ts';
import { lockOwner } from '../sync/ownerLock.ts';
import { profiles } from './tables.ts';

type FirstProfile = Pick<ProfileFields, 'displayName'> &
  Partial<Pick<ProfileFields, 'currency' | 'timeZone' | 'temperatureUnit' | 'weekStart'>>;

// The first values are guesses, so any edit beats them, even one from a phone whose clock is behind.
const neverEdited = { updatedAt: new Date(0).toISOString(), editedAt: mapValues(profileFields.shape, () => '') };

export const createProfile = async (tx: Tx, userId: string, first: FirstProfile): Promise<void> => {
  const { version } = await lockOwner(tx, userId);
  const edit = { id: userId, updatedAt: new Date().toISOString(), fields: omitBy(first, isUndefined) };
  await tx
    .insert(profiles)
    .values({ ...mergeEdit('profile', undefined, edit), ...neverEdited, ownerId: userId, version });
};

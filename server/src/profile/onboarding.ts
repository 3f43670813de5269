import { and, eq, sql } from 'drizzle-orm';
import type { OnboardingStep } from '@pleat/core/records/profile';
import type { Tx } from '../db/database.ts';
import { prepared, type Slot } from '../db/prepared.ts';
import { lockOwner, type OwnerLock } from '../sync/ownerLock.ts';
import { profiles } from './tables.ts';

const addStep = prepared((db, ownerId: Slot, version: Slot<number>, step: Slot<OnboardingStep>) =>
  db
    .update(profiles)
    .set({ onboardingSteps: sql`array_append(${profiles.onboardingSteps}, ${step})`, version: sql`${version}` })
    .where(and(eq(profiles.id, ownerId), sql`${step} <> all(${profiles.onboardingSteps})`)),
);

/** A step stays ticked, even when the records that earned it are deleted. */
export const tickStep = async ({ tx, ownerId, version }: OwnerLock, step: OnboardingStep): Promise<void> => {
  await addStep(tx, ownerId, version, step);
};

/** For a step that no synced record earns. */
export const completeOnboardingStep = async (tx: Tx, ownerId: string, step: OnboardingStep): Promise<void> =>
  tickStep(await lockOwner(tx, ownerId), step);

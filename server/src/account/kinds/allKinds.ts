import { communityKinds } from './community.ts';
import { historyKinds } from './history.ts';
import type { RecordKind } from './kind.ts';
import { profileKind } from './profile.ts';
import { favoriteKind } from './shopping.ts';
import { signInKinds } from './signIn.ts';
import { wardrobeKinds } from './synced.ts';
import { tryOnKind } from './tryOns.ts';

/** Each kind comes after those that it refers to. */
export const allKinds: RecordKind[] = [
  ...signInKinds,
  profileKind,
  ...wardrobeKinds,
  ...historyKinds,
  favoriteKind,
  tryOnKind,
  ...communityKinds,
];

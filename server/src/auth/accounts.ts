import { randomInt, randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import type { ProfileHints, SignedIn, User } from '@pleat/core/api/auth';
import { suspended } from '../access/member.ts';
import type { Db, Tx } from '../db/database.ts';
import { takeTurn } from '../db/locks.ts';
import { notFound } from '../http/errors.ts';
import { createProfile } from '../profile/createProfile.ts';
import { profiles } from '../profile/tables.ts';
import { openSession } from './sessions.ts';
import { identities, users } from './tables.ts';

export type Identity = { provider: string; subject: string };

const userById = memoize((db: Db) =>
  db
    .select({
      role: users.role,
      createdAt: users.createdAt,
      email: identities.subject,
      displayName: profiles.displayName,
    })
    .from(users)
    .innerJoin(profiles, eq(profiles.id, users.id))
    .leftJoin(identities, and(eq(identities.userId, users.id), eq(identities.provider, 'email')))
    .where(eq(users.id, sql.placeholder('id')))
    .prepare('user_by_id'),
);

export const readUser = async (db: Db, id: string): Promise<User> => {
  const [user] = await userById(db).execute({ id });
  if (!user) throw notFound();
  return { ...user, id, createdAt: user.createdAt.toISOString() };
};

const createAccount = async (tx: Tx, identity: Identity, hints: ProfileHints): Promise<string> => {
  const id = randomUUID();
  await tx.insert(users).values({ id });
  await tx.insert(identities).values({ ...identity, userId: id });
  // Others see this name, so it is never made from the address.
  await createProfile(tx, id, { ...hints, displayName: hints.displayName ?? `Member ${randomInt(1000, 10_000)}` });
  return id;
};

const findOrCreateAccount = (db: Db, identity: Identity, hints: ProfileHints): Promise<string> =>
  db.transaction(async (tx) => {
    // Two first sign-ins at once must not make two accounts.
    await takeTurn(tx, identity.provider, identity.subject);
    const [known] = await tx
      .select({ id: users.id, suspended: users.suspended })
      .from(identities)
      .innerJoin(users, eq(users.id, identities.userId))
      .where(and(eq(identities.provider, identity.provider), eq(identities.subject, identity.subject)));
    if (known?.suspended) throw suspended();

    return known?.id ?? createAccount(tx, identity, hints);
  });

/** Opens a session for an identity that has been proven, and an account if it has none. */
export const signInAs = async (db: Db, identity: Identity, hints: ProfileHints = {}): Promise<SignedIn> => {
  const id = await findOrCreateAccount(db, identity, hints);
  return { token: await openSession(db, id), user: await readUser(db, id) };
};

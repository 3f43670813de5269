import { randomInt, randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { ProfileHints, SignedIn, User } from '@pleat/core/api/auth';
import { suspended } from '../access/member.ts';
import type { Db, Tx } from '../db/database.ts';
import { takeTurn } from '../db/locks.ts';
import { prepared, type Slot } from '../db/prepared.ts';
import { notFound } from '../http/errors.ts';
import { createProfile } from '../profile/createProfile.ts';
import { profiles } from '../profile/tables.ts';
import { openSession } from './sessions.ts';
import { identities, users } from './tables.ts';

/** A new identity with a `verifiedEmail` joins the account of that address. */
export type Identity = { provider: string; subject: string; verifiedEmail?: string };

const userById = prepared((db, id: Slot) =>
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
    .where(eq(users.id, id)),
);

export const readUser = async (db: Db, id: string): Promise<User> => {
  const [user] = await userById(db, id);
  if (!user) throw notFound();
  return { ...user, id, createdAt: user.createdAt.toISOString() };
};

const createAccount = async (tx: Tx, hints: ProfileHints): Promise<string> => {
  const id = randomUUID();
  await tx.insert(users).values({ id });
  // Others see this name, so it is never made from the address.
  await createProfile(tx, id, { ...hints, displayName: hints.displayName ?? `Member ${randomInt(1000, 10_000)}` });
  return id;
};

const accountOf = async (
  tx: Tx,
  { provider, subject, verifiedEmail }: Identity,
  hints: ProfileHints,
): Promise<string> => {
  // Two first sign-ins at once must not make two accounts.
  await takeTurn(tx, provider, subject);
  const [known] = await tx
    .select({ id: identities.userId })
    .from(identities)
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  if (known) return known.id;

  const userId = await (verifiedEmail
    ? accountOf(tx, { provider: 'email', subject: verifiedEmail }, hints)
    : createAccount(tx, hints));
  await tx.insert(identities).values({ provider, subject, userId });
  return userId;
};

/** Opens a session for an identity that has been proven, and an account if it has none. */
export const signInAs = async (db: Db, identity: Identity, hints: ProfileHints = {}): Promise<SignedIn> => {
  const id = await db.transaction((tx) => accountOf(tx, identity, hints));
  const session = { token: await openSession(db, id), user: await readUser(db, id) };
  // The refusal carries the session, with which a suspended member can export and delete their account.
  if ((await db.$count(users, and(eq(users.id, id), users.suspended))) > 0) throw suspended({ session });
  return session;
};

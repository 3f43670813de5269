import { eq } from 'drizzle-orm';
import type { ProfileHints, Role, SignedIn } from '@pleat/core/api/auth';
import { signInAs } from '@pleat/server/auth/accounts';
import { users } from '@pleat/server/auth/tables';
import type { Db } from '@pleat/server/db/database';

export type TestLogin = ProfileHints & { email: string; role?: Role };

/** A session without the round trip by mail, for a new member unless the address is known. */
export const signInWithoutCode = async (db: Db, { email, role, ...hints }: TestLogin): Promise<SignedIn> => {
  const { token, user } = await signInAs(db, { provider: 'email', subject: email }, hints);
  if (role) await db.update(users).set({ role }).where(eq(users.id, user.id));
  return { token, user: { ...user, role: role ?? user.role } };
};

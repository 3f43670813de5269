import { signInAs } from '@pleat/server/auth/accounts';
import { identities, users } from '@pleat/server/auth/tables';
import type { Context } from '@pleat/server/context';
import type { Db } from '@pleat/server/db/database';
import { recordsWhere } from '@pleat/server/sync/read';
import { and, eq } from 'drizzle-orm';
import { fillAccount } from './fillAccount.ts';
import { testLogins, type TestLogin } from './logins.ts';

/** Looks before signing in, because a login that was suspended to try out moderation would be refused. */
const accountOf = async (db: Db, { email, displayName }: TestLogin): Promise<string> => {
  const [known] = await db
    .select()
    .from(identities)
    .where(and(eq(identities.provider, 'email'), eq(identities.subject, email)));
  if (known) return known.userId;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const { user } = await signInAs(db, { provider: 'email', subject: email }, { displayName, timeZone });
  return user.id;
};

/** Creates the test logins. One that has ever held a piece is left as it is. */
export const seed = async (context: Context): Promise<void> => {
  const { db } = context;
  await Promise.all(
    testLogins.map(async (login) => {
      const id = await accountOf(db, login);
      await db.update(users).set({ role: login.role }).where(eq(users.id, id));
      const everHeld = await recordsWhere(db, 'piece', id, undefined);
      if (login.sample && everHeld.length === 0) await fillAccount(context, id, login.sample);
    }),
  );
};

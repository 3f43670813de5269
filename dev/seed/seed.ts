import type { Context } from '@pleat/server/context';
import { ApiError } from '@pleat/server/http/errors';
import { recordsWhere } from '@pleat/server/sync/read';
import { signInWithoutCode } from '../server/testLogin.ts';
import { fillAccount } from './fillAccount.ts';
import { testLogins, type SeededLogin } from './logins.ts';

const seedLogin = async (context: Context, { sample, ...login }: SeededLogin): Promise<void> => {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const { user } = await signInWithoutCode(context.db, { ...login, timeZone });
  const everHeld = await recordsWhere(context.db, 'piece', user.id, undefined);
  if (sample && everHeld.length === 0) await fillAccount(context, user.id, sample);
};

/** Creates the test logins. One that has ever held a piece, or was suspended to try out moderation, is left as it is. */
export const seed = async (context: Context): Promise<void> => {
  for (const login of testLogins) {
    await seedLogin(context, login).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.code === 'suspended')) throw error;
    });
  }
};

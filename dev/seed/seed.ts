import { compact } from 'es-toolkit';
import type { Context } from '@pleat/server/context';
import { ApiError } from '@pleat/server/http/errors';
import { recordsWhere } from '@pleat/server/sync/read';
import { signInWithoutCode } from '../server/testLogin.ts';
import { seedCatalog } from './catalog.ts';
import { seedAuthor } from './community.ts';
import { sampleChats, seedChat } from './conversations.ts';
import { fillAccount } from './fillAccount.ts';
import { testLogins, type SeededLogin } from './logins.ts';
import { seedReports } from './reports.ts';
import { sampleAuthors } from './sampleAuthors.ts';
import { seedTrip } from './trip.ts';

const seedLogin = async (context: Context, { sample, ...login }: SeededLogin): Promise<string> => {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const { user } = await signInWithoutCode(context.db, { ...login, timeZone });
  const everHeld = await recordsWhere(context.db, 'piece', user.id, undefined);
  if (sample && everHeld.length === 0) await fillAccount(context, user.id, sample);
  return user.id;
};

const unlessSuspended = (error: unknown): undefined => {
  if (!(error instanceof ApiError && error.code === 'suspended')) throw error;
};

/** A block or a suspension that was made to try it out refuses an invitation, a conversation or a report. */
const unlessRefused = (error: unknown): void => {
  if (!(error instanceof ApiError)) throw error;
};

/**
 * Creates the catalogue, the test logins, the feed, a trip, a few chats and a few reports.
 * An account that is in use, or was suspended to try out moderation, is left as it is.
 */
export const seed = async (context: Context): Promise<void> => {
  await seedCatalog(context.db);
  const fans: Record<string, string | undefined> = {};
  for (const login of testLogins) {
    const id = await seedLogin(context, login).catch(unlessSuspended);
    if (login.sample) fans[login.sample] = id;
  }
  await Promise.all(
    sampleAuthors.map((author) =>
      seedAuthor(context, author, compact([fans[author.wearPreference]])).catch(unlessSuspended),
    ),
  );
  if (fans.womenswear) await seedTrip(context, fans.womenswear, fans.menswear).catch(unlessRefused);
  for (const chat of sampleChats) await seedChat(context, chat).catch(unlessRefused);
  if (fans.menswear) await seedReports(context, fans.menswear).catch(unlessRefused);
};

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import type { ProfileHints, Role, SignedIn } from '@pleat/core/api/auth';
import { signInAs } from '@pleat/server/auth/accounts';
import { users } from '@pleat/server/auth/tables';
import type { Feature } from '@pleat/server/feature';
import { createServer } from '@pleat/server/server';
import { type Services, servicesFrom } from '@pleat/server/services';
import { type Environment, readSettings } from '@pleat/server/settings';
import { startMailbox } from '../../dev/server/mailbox.ts';
import { type ApiClient, apiClient } from './apiClient.ts';
import { createTestDatabase } from './testDatabase.ts';

export type TestMember = ApiClient & SignedIn;
export type TestServerOptions = { services?: Partial<Services>; env?: Environment; features?: Feature[] };
type SignInOptions = ProfileHints & { email?: string; role?: Role };

/** The real server and its workers, on a free port and a throwaway database. */
export const startTestServer = async ({ services, env, features }: TestServerOptions = {}) => {
  const database = await createTestDatabase();
  const mailbox = await startMailbox();
  const folder = await mkdtemp(join(tmpdir(), 'pleat-test-'));
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Pleat <hello@pleat.test>',
    MEDIA_DIR: join(folder, 'media'),
    PORT: '0',
    LOG_LEVEL: 'error',
    ...env,
  };

  const build = (PORT: string) =>
    createServer({ ...servicesFrom(readSettings({ ...environment, PORT })), ...services }, features);
  let server = await build(environment.PORT);
  const url = await server.start();

  return {
    url,
    mailbox,
    /** The settings, for starting another process on the same database. */
    environment,
    get app() {
      return server.app;
    },
    get context() {
      return server.context;
    },
    get db() {
      return server.context.db;
    },
    nobody: apiClient(url),
    /** A session without the round trip by mail, for a new member unless the address is known. */
    signIn: async ({
      email = `${randomUUID()}@pleat.test`,
      role,
      ...hints
    }: SignInOptions = {}): Promise<TestMember> => {
      const { db } = server.context;
      const { token, user } = await signInAs(db, { provider: 'email', subject: email }, hints);
      if (role) await db.update(users).set({ role }).where(eq(users.id, user.id));
      return { ...apiClient(url, token), token, user: { ...user, role: role ?? user.role } };
    },
    restart: async () => {
      await server.stop();
      server = await build(new URL(url).port);
      await server.start();
    },
    stop: async () => {
      await server.stop();
      await Promise.all([database.drop(), mailbox.stop(), rm(folder, { recursive: true })]);
    },
  };
};
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

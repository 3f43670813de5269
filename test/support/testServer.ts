import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SignedIn } from '@pleat/core/api/auth';
import type { Feature } from '@pleat/server/feature';
import { createServer } from '@pleat/server/server';
import { type Services, servicesFrom } from '@pleat/server/services';
import { type Environment, readSettings } from '@pleat/server/settings';
import { serveOnLoopback } from '../../dev/server/loopback.ts';
import { startMailbox } from '../../dev/server/mailbox.ts';
import { startSampleWeather } from '../../dev/server/sampleWeather.ts';
import { signInWithoutCode, type TestLogin } from '../../dev/server/testLogin.ts';
import { type ApiClient, apiClient } from './apiClient.ts';
import { cannedVision } from './cannedVision.ts';
import { createTestDatabase } from './testDatabase.ts';

export type TestMember = ApiClient & SignedIn;
export type TestServerOptions = {
  services?: Partial<Services>;
  env?: Environment;
  features?: Feature[];
  /** Without it there is no weather server, so a test's looks don't change with the date. */
  sampleWeather?: boolean;
};

/** The real server and its workers, on a free port and a throwaway database. */
export const startTestServer = async ({ services, env, features, sampleWeather }: TestServerOptions = {}) => {
  const database = await createTestDatabase();
  const mailbox = await startMailbox();
  const weather = sampleWeather ? await startSampleWeather() : undefined;
  // Tests use the weights that are on the machine, and download none.
  const emptyHub = await serveOnLoopback((_request, response) => response.writeHead(404).end());
  const folder = await mkdtemp(join(tmpdir(), 'pleat-test-'));
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Pleat <hello@pleat.test>',
    MEDIA_DIR: join(folder, 'media'),
    MODEL_HUB_URL: emptyHub.url,
    PORT: '0',
    LOG_LEVEL: 'error',
    ...env,
  };

  const build = (PORT: string) =>
    createServer(
      {
        ...servicesFrom(readSettings({ ...environment, PORT })),
        ...(weather && { weather: weather.source }),
        vision: cannedVision(),
        ...services,
      },
      features,
    );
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
    signIn: async ({
      email = `${randomUUID()}@pleat.test`,
      ...login
    }: Partial<TestLogin> = {}): Promise<TestMember> => {
      const signedIn = await signInWithoutCode(server.context.db, { email, ...login });
      return { ...apiClient(url, signedIn.token), ...signedIn };
    },
    restart: async () => {
      await server.stop();
      server = await build(new URL(url).port);
      await server.start();
    },
    stop: async () => {
      await server.stop();
      await Promise.all([
        database.drop(),
        mailbox.stop(),
        emptyHub.stop(),
        weather?.stop(),
        rm(folder, { recursive: true }),
      ]);
    },
  };
};
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

import { test as base, expect } from '@playwright/test';
import { startTestServer, type TestMember, type TestServer, type TestServerOptions } from '../../support/testServer.ts';
import { asPhone, type Phone } from './phone.ts';

type TestFixtures = {
  /** The test's own `page`, as a phone. */
  phone: Phone;
  /** A new member with an API client. A test that takes it starts signed in. */
  member: TestMember;
  openPhone: (member?: TestMember) => Promise<Phone>;
};

type WorkerFixtures = { serverOptions: TestServerOptions; server: TestServer };

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverOptions }, provide) => {
      const server = await startTestServer(serverOptions);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: process.env.WEB_APP_URL,

  phone: [
    async ({ page, server }, provide) => {
      const phone = await asPhone(page, server.url);
      await provide(phone);
      expect(phone.errors, 'Errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  member: async ({ server, phone, timezoneId }, provide) => {
    const member = await server.signIn({ timeZone: timezoneId ?? Intl.DateTimeFormat().resolvedOptions().timeZone });
    await phone.signInAs(member);
    await provide(member);
  },

  openPhone: async ({ browser, server }, provide) => {
    const phones: Phone[] = [];
    await provide(async (member) => {
      const phone = await asPhone(await browser.newPage(), server.url);
      phones.push(phone);
      if (member) await phone.signInAs(member);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.close()));
    expect(
      phones.flatMap(({ errors }) => errors),
      'Errors in the page',
    ).toEqual([]);
  },
});

export { expect };

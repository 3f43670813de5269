import { afterAll, afterEach, beforeAll } from 'vitest';
import { type TestPhone, testPhone } from './testPhone.ts';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer.ts';

/** Runs the real server for a test file, and gives a way to sign up members who own phones. */
export const phoneSuite = (serverOptions?: TestServerOptions) => {
  let server: TestServer;
  const phones: TestPhone[] = [];
  beforeAll(async () => void (server = await startTestServer(serverOptions)));
  afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.account().stop())));
  afterAll(() => server.stop());

  return async () => {
    const member = await server.signIn();
    const imageUrl = await member.uploadPhoto();
    const newPhone = async (options: Partial<Parameters<typeof testPhone>[0]> = {}) => {
      const phone = await testPhone({ url: server.url, token: member.token, ...options });
      phones.push(phone);
      await phone.sync();
      return phone;
    };
    const shirt = { name: 'Shirt', category: 'top', imageUrl } as const;
    return { server, member, shirt, newPhone, phone: await newPhone() };
  };
};

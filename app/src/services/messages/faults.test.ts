import { range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { tripChat } from '../../../../test/support/chatMembers.ts';
import { chatPhone } from '../../../../test/support/chatPhone.ts';
import { seeded } from '../../../../test/support/random.ts';
import { startServerProcess } from '../../../../test/support/serverProcess.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';

const server = await startTestServer();
afterAll(server.stop);
const until = (check) => vi.waitUntil(check, { timeout: 60_000, interval: 2 });
const total = 1000;

test(
  '1,000 messages arrive once and in order while sockets are cut and servers are killed',
  { timeout: 180_000 },
  async () => {
    const seed = Number(process.env.SEED ?? 7);
    const [random, balancer] = [seeded(seed), seeded(seed + 1)];
    const processes = await Promise.all(range(4).map(() => startServerProcess(server)));
    onTestFinished(async () => void (await Promise.all(processes.map(({ kill }) => kill()))));
    // Two serve at a time. A killed one stays behind the balancer for a while before a spare takes its place.
    let replaced = 0;
    const route = () => balancer.pick(processes.slice(replaced, replaced + 2)).url;
    const killsAt = [random.between(100, 400), random.between(500, 900)];

    const members = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);
    const id = await tripChat(server, members[0], members.slice(1));
    const phones = await Promise.all(
      members.map(async ({ token, user }) => ({
        ...(await chatPhone(route, token, id)),
        id: user.id,
        said: [] as string[],
      })),
    );
    let brokenScreens = 0;
    const open = (phone) => {
      phone.app().threads.byId.subscribe(() => {
        if (phone.shown()?.some(({ seq }, index, [first]) => seq !== first.seq + index)) brokenScreens++;
      });
      phone.connect();
    };
    phones.forEach(open);

    for (const count of range(total)) {
      const phone = random.pick(phones);
      await until(() => phone.unsent().length < 5);
      phone.said.push(`Message ${count}`);
      await phone.say(`Message ${count}`);

      if (random.chance(0.05)) random.pick(phones).cut();
      if (random.chance(0.01)) await phone.restart().then(() => open(phone));
      if (killsAt.includes(count)) await processes[replaced]?.kill();
      if (killsAt.includes(count - 50)) replaced++;
    }

    await until(() => phones.every((phone) => phone.unsent().length === 0 && phone.shown()?.at(-1)?.seq === total));
    expect(brokenScreens).toBe(0);
    for (const reader of phones) {
      while (reader.shown()?.[0]?.seq !== 1) await reader.app().threads.loadEarlier(id);
      const shown = reader.shown() ?? [];
      expect(shown.map(({ seq }) => seq)).toEqual(range(1, total + 1));
      for (const writer of phones)
        expect(shown.filter(({ sender }) => sender.id === writer.id).map(({ text }) => text)).toEqual(writer.said);
    }
  },
);

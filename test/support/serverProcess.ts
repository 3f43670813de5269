import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { TestServer } from './testServer.ts';

const entry = fileURLToPath(new URL('./serverProcess.child.ts', import.meta.url));

/** Another process of the real server, on the test server's database. */
export const startServerProcess = async ({ environment }: TestServer) => {
  const child = fork(entry, {
    env: { ...process.env, ...environment, RUN_WORKERS: 'false' },
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error('The server process did not start');
  return {
    url,
    peakMegabytes: async (): Promise<number> => {
      child.send('memory');
      return (await once(child, 'message'))[0];
    },
    kill: async () => {
      child.kill('SIGKILL');
      await exited;
    },
  };
};

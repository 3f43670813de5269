import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { expect, onTestFinished, test } from 'vitest';
import { serveOnLoopback } from '../../dev/server/loopback.ts';
import { createTestDatabase } from '../support/testDatabase.ts';
import { secrets } from './secrets.ts';

const beside = (file: string) => fileURLToPath(new URL(file, import.meta.url));

/** Runs Node with a DSN on loopback, and gives all that arrived there. */
const receiveFrom = async (args: string[], env = {}, input = '') => {
  const envelopes: string[] = [];
  const receiver = await serveOnLoopback(async (request, response) => {
    envelopes.push(await text(request));
    response.end('{}');
  });
  onTestFinished(receiver.stop);
  const SENTRY_DSN = `${receiver.url.replace('//', '//key@')}/1`;
  const child = spawn(process.execPath, args, { env: { ...env, SENTRY_DSN }, stdio: ['pipe', 'ignore', 'inherit'] });
  onTestFinished(() => void child.kill());
  child.stdin.end(input);
  const [exitCode] = await once(child, 'exit');

  const items = envelopes.flatMap((envelope) => envelope.split('\n').map((line) => JSON.parse(line)));
  const reports = items.flatMap(({ exception, tags }) => exception?.values.map((value) => ({ ...value, tags })) ?? []);
  const leaked = Object.values(secrets).filter((secret) => envelopes.join().includes(secret));
  return { exitCode, reports, leaked };
};

const like = (report: object) => expect.objectContaining(report);

test('the server reports 500s, failed jobs and its crash, once each and without content', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const { exitCode, reports, leaked } = await receiveFrom(['--import', 'tsx', beside('server.child.ts')], {
    DATABASE_URL: database.url,
    PGPASSWORD: process.env.PGPASSWORD,
    SMTP_URL: 'smtp://unused.test',
    MAIL_FROM: 'hello@pleat.test',
    MEDIA_DIR: tmpdir(),
    PORT: '0',
    LOG_LEVEL: 'silent',
  });

  expect([exitCode, leaked]).toEqual([1, []]);
  for (const parser of ['SyntaxError', 'ZodError'])
    expect(reports.filter(({ type }) => type === parser)).toHaveLength(1);
  const route = 'POST /fail/:index/:image';
  expect(reports).toContainEqual(
    like({ type: 'DrizzleQueryError', value: 'A request failed: 22P02', tags: { route } }),
  );
  expect(reports).toContainEqual(like({ value: 'A job failed: 22P02', tags: { job: 'fail' } }));
  expect(reports).toContainEqual(like({ value: 'The process crashed: 22P02' }));
  expect(JSON.stringify(reports.find(({ type }) => type === 'TypeError').stacktrace)).toContain('secrets.ts');
});

test('the app reports failed renders, failed syncs and uncaught errors without content', async () => {
  // The SDK's own JavaScript, on a phone with no native modules, where it sends its events by `fetch`.
  const bareReactNative = `module.exports = {
    Platform: { OS: 'ios', constants: { reactNativeVersion: {} } }, NativeModules: {}, UIManager: {},
    StyleSheet: { create: (styles) => styles }, LogBox: { ignoreLogs() {} }, polyfillGlobal() {} }`;
  const { outputFiles } = await build({
    entryPoints: [beside('app.child.ts')],
    bundle: true,
    write: false,
    define: { __DEV__: 'false' },
    plugins: [
      {
        name: 'bare-react-native',
        setup: (bundler) => {
          bundler.onResolve({ filter: /^react-native($|\/)/ }, ({ path }) => ({ path, namespace: 'bare' }));
          bundler.onLoad({ filter: /./, namespace: 'bare' }, () => ({ contents: bareReactNative }));
        },
      },
    ],
  });
  const { reports, leaked } = await receiveFrom([], {}, `${outputFiles[0].text}\n//# sourceURL=/app/main.jsbundle`);

  expect([leaked, reports.length]).toEqual([[], 6]);
  expect(reports).toContainEqual(like({ value: 'Sync failed: 422 invalid', tags: like({ area: 'sync' }) }));
  const crash = reports.find(({ type }) => type === 'RangeError');
  expect(crash.mechanism.handled).toBe(false);
  expect(crash.stacktrace.frames.at(-1)).toMatchObject({
    filename: 'app:///main.jsbundle',
    lineno: expect.any(Number),
  });
});

import { pino } from 'pino';
import { afterEach, expect, it, vi } from 'vitest';
import { runnableModels } from './runnableModels.ts';
import { StartError } from './runner.ts';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

const withFiles = () =>
  runnableModels<Error, never>(
    { status: () => ({ state: 'ready', progress: 1 }), prepare: async () => {} },
    { call: (error) => Promise.reject(error), stop: () => {} },
  );

it.each([
  ['ready', ''],
  ['unavailable', '--no-addons'],
])('is %s after trying the runtime with Node options "%s"', async (state, options) => {
  vi.stubEnv('NODE_OPTIONS', options);
  const models = withFiles();
  await models.prepare(pino({ enabled: false }), new AbortController().signal);
  expect(models.status().state).toBe(state);
});

it('is unavailable for a while when its child cannot start, but not after a bad input', async () => {
  const models = withFiles();
  await expect(models.call(new Error('Bad input'))).rejects.toThrow('Bad input');
  expect(models.status().state).toBe('ready');
  await expect(models.call(new StartError())).rejects.toThrow(StartError);
  expect(models.status().state).toBe('unavailable');
  vi.setSystemTime(Date.now() + 5 * 60_000);
  expect(models.status().state).toBe('ready');
});

import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { afterAll, expect, it, vi } from 'vitest';
import { createRunner, StartError } from './runner.ts';

vi.mock('node:child_process', { spy: true });

const file = fileURLToPath(new URL('../../../test/support/stubbornChild.ts', import.meta.url));
const runner = createRunner<string, number>({ file, concurrency: 2 });
afterAll(runner.stop);

it('keeps its child after a bad input, and starts another after a crash', async () => {
  const first = await runner.call('answer');
  await expect(runner.call('throw')).rejects.toThrow('Bad input');
  expect(await runner.call('answer')).toBe(first);
  await expect(runner.call('crash')).rejects.toThrow('ended with 1');
  expect(await runner.call('answer')).not.toBe(first);
});

it("kills a blocked child at the deadline, and still answers someone else's call", async () => {
  const first = await runner.call('answer');
  const blocked = runner.call('block', AbortSignal.timeout(200));
  const other = runner.call('answer');
  await expect(blocked).rejects.toThrow(/timeout/);
  expect(await other).not.toBe(first);
  await vi.waitFor(() => expect(() => process.kill(first, 0)).toThrow(), 20_000);
});

it('lets a child that is still loading at the deadline serve the retry', async () => {
  runner.stop();
  vi.mocked(fork).mockClear();
  await expect(runner.call('block', AbortSignal.timeout(1))).rejects.toThrow(/timeout/);
  await runner.call('answer');
  expect(fork).toHaveBeenCalledOnce();
});

it('blames no input when the child cannot start', async () => {
  const notAServer = fileURLToPath(new URL('modelFile.ts', import.meta.url));
  await expect(createRunner({ file: notAServer }).call('answer')).rejects.toThrow(StartError);
});

import { fileURLToPath } from 'node:url';
import { afterAll, expect, it, vi } from 'vitest';
import { createRunner } from './runner.ts';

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

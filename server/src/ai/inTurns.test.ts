import { expect, test } from 'vitest';
import { inTurns } from './inTurns.ts';

function* until(isDone) {
  while (!isDone()) yield;
  return 'done';
}

test('timers fire while the work goes on', async () => {
  const timer = AbortSignal.timeout(1);
  expect(
    await inTurns(
      until(() => timer.aborted),
      new AbortController().signal,
    ),
  ).toBe('done');
});

test('work that never ends stops with its signal', async () => {
  await expect(
    inTurns(
      until(() => false),
      AbortSignal.timeout(1),
    ),
  ).rejects.toThrow('aborted');
});

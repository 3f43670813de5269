import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ApiError } from '../api/ApiError.ts';
import { createScheduler, idleMs } from './scheduler.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const started = async (work = async () => {}, isAwake = () => true) => {
  const round = vi.fn(work);
  const scheduler = createScheduler({ round, isAwake });
  scheduler.start();
  await vi.advanceTimersByTimeAsync(0);
  return { round, scheduler };
};

it('syncs at start, and then once a minute while the app is awake', async () => {
  let awake = true;
  const { round } = await started(undefined, () => awake);
  await vi.advanceTimersByTimeAsync(2 * idleMs);
  expect(round).toHaveBeenCalledTimes(3);

  awake = false;
  await vi.advanceTimersByTimeAsync(10 * idleMs);
  expect(round).toHaveBeenCalledTimes(3);
});

it('backs off from a second to a minute, however many edits are made meanwhile', async () => {
  const times = [];
  const { scheduler } = await started(async () => {
    times.push(Date.now());
    throw new ApiError(503, 'unavailable', '');
  });
  for (let second = 0; second < 300; second++) {
    scheduler.nudge();
    await vi.advanceTimersByTimeAsync(1000);
  }
  [1, 2, 4, 8, 16, 32, 60, 60].forEach((seconds, turn) => {
    expect(times[turn + 1] - times[turn]).toBeGreaterThanOrEqual(seconds * 750);
    expect(times[turn + 1] - times[turn]).toBeLessThanOrEqual(seconds * 1000);
  });
});

it('answers all edits made during a round with one more round', async () => {
  const { round, scheduler } = await started(() => new Promise((resolve) => setTimeout(resolve, 100)));
  for (let edit = 0; edit < 50; edit++) scheduler.nudge();
  expect(round).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1000);
  expect(round).toHaveBeenCalledTimes(2);
});

it('sends at once an edit that is made during the round that ends an outage', async () => {
  const { round, scheduler } = await started(() => Promise.reject(new ApiError(0, 'unreachable', '')));
  round.mockImplementationOnce(async () => scheduler.nudge()).mockResolvedValue(undefined);
  await scheduler.syncNow();
  await vi.advanceTimersByTimeAsync(0);
  expect(round).toHaveBeenCalledTimes(3);
});

it('pauses at a 401', async () => {
  const { round, scheduler } = await started(() => Promise.reject(new ApiError(401, 'unauthorized', '')));
  await vi.advanceTimersByTimeAsync(10 * idleMs);
  expect(await scheduler.syncNow()).toBe(false);
  expect(round).toHaveBeenCalledTimes(1);
});

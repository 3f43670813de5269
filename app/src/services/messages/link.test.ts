import { accessEndedCode, heartbeatMs } from '@pleat/core/api/socket';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLink } from './link.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const setUp = () => {
  const socket = { send: vi.fn(), close: vi.fn(), onopen: vi.fn(), onmessage: vi.fn(), onclose: vi.fn() };
  const parts = {
    openSocket: vi.fn(() => socket as never),
    backoffMs: (failures) => 1000 * failures,
    onTurnedAway: vi.fn(),
  };
  const link = createLink(parts, vi.fn());
  link.want(true);
  socket.onopen();
  return { socket, link, ...parts };
};

test('a socket that stops answering is replaced, and one that answers is kept', () => {
  const { socket, link, openSocket } = setUp();
  vi.advanceTimersByTime(heartbeatMs);
  expect(socket.send).toHaveBeenCalledWith('{"type":"ping"}');
  socket.onmessage({ data: '{"type":"pong"}' });
  vi.advanceTimersByTime(heartbeatMs);
  expect(link.state.getState()).toBe('open');
  vi.advanceTimersByTime(11_000);
  expect(link.state.getState()).toBe('down');
  expect(openSocket).toHaveBeenCalledTimes(2);
});

test('each failure waits longer, and none is tried once the link is not wanted', () => {
  const { socket, link, openSocket } = setUp();
  for (const failures of [1, 2, 3]) {
    socket.onclose({ code: 1006 });
    vi.advanceTimersByTime(1000 * failures - 1);
    expect(openSocket).toHaveBeenCalledTimes(failures);
    vi.advanceTimersByTime(1);
  }
  link.want(false);
  vi.runAllTimers();
  expect(openSocket).toHaveBeenCalledTimes(4);
});

test('being turned away has the session checked', () => {
  const { socket, onTurnedAway } = setUp();
  socket.onclose({ code: accessEndedCode });
  expect(onTurnedAway).toHaveBeenCalledOnce();
});

test('a socket that opens after it was hung up is closed again', () => {
  const { socket, link } = setUp();
  link.want(false);
  socket.onopen();
  expect(socket.close).toHaveBeenCalledTimes(2);
  expect(link.state.getState()).toBe('idle');
});

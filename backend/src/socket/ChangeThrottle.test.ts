import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ChangeThrottle } from './ChangeThrottle';

let throttle: ChangeThrottle;
beforeEach(() => {
  vi.useFakeTimers();
  throttle = new ChangeThrottle();
});
afterEach(() => void vi.useRealTimers());

function announceToNewSocket() {
  const socket = { send: vi.fn() };
  throttle.announceChange(socket);
  return socket;
}

it('sends a change at once below the limit', () => {
  expect(announceToNewSocket().send).toHaveBeenCalledWith('{"type":"changed"}');
});

it('sends at most 50 messages in one second', () => {
  const sockets = range(60).map(announceToNewSocket);

  vi.advanceTimersByTime(999);

  expect(sockets.flatMap(({ send }) => send.mock.calls)).toHaveLength(50);
});

it('sends a queued socket one message for all of its changes', () => {
  range(50).forEach(announceToNewSocket);
  const socket = announceToNewSocket();
  throttle.announceChange(socket);

  vi.runAllTimers();

  expect(socket.send).toHaveBeenCalledTimes(1);
});

import { randomUUID } from 'node:crypto';
import { ApiError, NO_CONNECTION } from '../api/ApiError';
import { ClockService } from './ClockService';

const MAPLE = { projectId: randomUUID(), projectName: 'Maple St. repaint' };
const LOCATION_FIX = { status: 'located', coordinates: { latitude: 39.5, longitude: -84.5, accuracyM: 10 } };

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T13:00:00Z') }));
afterEach(() => jest.useRealTimers());

/** A clock whose location fix arrives after `fixDelayMs`, and whose uploads fail with `uploadError`. */
function createClock(fixDelayMs: number, uploadError = new ApiError(null, NO_CONNECTION, 'Network Error')) {
  const storedValues = new Map<string, string>();
  const scope = {
    userId: 'luis',
    storage: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
    },
    api: { post: jest.fn().mockRejectedValue(uploadError) },
    location: { getCurrentLocation: () => new Promise((resolve) => setTimeout(resolve, fixDelayMs, LOCATION_FIX)) },
    createId: randomUUID,
    getNowMs: () => Date.now(),
  };
  return new ClockService(scope, () => true);
}

it('adds a location fix that arrives within 10 seconds, and keeps the time of the tap', async () => {
  const clock = createClock(9900);

  await clock.clockIn(MAPLE);
  await jest.advanceTimersByTimeAsync(11_000);

  expect(clock.getEntries()).toMatchObject([{ clockIn: '2027-01-08T13:00:00.000Z', inLat: 39.5 }]);
});

it('ignores a location fix that arrives after 10 seconds', async () => {
  const clock = createClock(10_100);

  await clock.clockIn(MAPLE);
  await jest.advanceTimersByTimeAsync(11_000);

  expect(clock.getEntries()).toMatchObject([{ inLat: null }]);
});

it('does not upload the location of a rejected clock-out', async () => {
  const clock = createClock(2000, new ApiError(422, 'device_clock_ahead', 'clockOut is in the future'));
  const openEntry = {
    id: randomUUID(),
    ...MAPLE,
    clockIn: '2027-01-08T12:00:00.000Z',
    clockOut: null,
    deletedAt: null,
  };
  await clock.cache.refreshSnapshot(async () => ({ entries: [openEntry] }));

  await clock.clockOut();
  await jest.advanceTimersByTimeAsync(11_000);

  expect(clock.queue.store.getState().rejections).toMatchObject([
    { payload: { clockOut: '2027-01-08T13:00:00.000Z' } },
  ]);
});

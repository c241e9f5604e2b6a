import { randomUUID } from 'node:crypto';
import { startWork, stopWork, type Tap } from './clockTaps';

const MAPLE = { projectId: 'maple', projectName: 'Maple St. repaint' };
const OAKVIEW = { projectId: 'oakview', projectName: 'Oakview Dental' };
const MORNING_ENTRY = {
  id: 'morning',
  ...MAPLE,
  clockIn: '2027-01-08T13:00:00.000Z',
  clockOut: null,
  source: 'online',
};

const CLOCKED_OUT = { kind: 'clockedOut' };
const WORKING = { kind: 'working', entry: MORNING_ENTRY };
const AT_LUNCH = { kind: 'atLunch', entry: MORNING_ENTRY, lunchStart: '2027-01-08T18:00:00.000Z' };

function createTap(status, utcTime: string): Tap {
  return { status, instant: `2027-01-08T${utcTime}.000Z`, source: 'offline', createId: randomUUID };
}

describe('startWork', () => {
  it('starts an entry with the instant and source of the tap', () => {
    expect(startWork(createTap(CLOCKED_OUT, '13:02:41'), MAPLE)).toEqual({
      startedEntry: { id: expect.any(String), ...MAPLE, clockIn: '2027-01-08T13:02:41.000Z', source: 'offline' },
    });
  });

  it('ends one entry and starts the next at the same instant on a job switch', () => {
    expect(startWork(createTap(WORKING, '17:15:00'), OAKVIEW)).toMatchObject({
      endedEntry: { id: 'morning', clockOut: '2027-01-08T17:15:00.000Z' },
      startedEntry: { ...OAKVIEW, clockIn: '2027-01-08T17:15:00.000Z' },
    });
  });

  it('writes nothing for the project that is already running', () => {
    expect(startWork(createTap(WORKING, '17:15:00'), MAPLE)).toEqual({});
  });

  it('pays a lunch of exactly 20 minutes on the project before it', () => {
    expect(startWork(createTap(AT_LUNCH, '18:20:00'), OAKVIEW).paidBreak).toMatchObject({
      ...MAPLE,
      clockIn: '2027-01-08T18:00:00.000Z',
      clockOut: '2027-01-08T18:20:00.000Z',
      isPaidBreak: true,
    });
  });

  it('does not pay a lunch of 20 minutes and one second', () => {
    expect(startWork(createTap(AT_LUNCH, '18:20:01'), MAPLE).paidBreak).toBeUndefined();
  });

  it('writes no break when the device clock was set back during lunch', () => {
    expect(startWork(createTap(AT_LUNCH, '17:59:00'), MAPLE).paidBreak).toBeUndefined();
  });
});

describe('stopWork', () => {
  it('marks an entry that ends for lunch', () => {
    expect(stopWork(createTap(WORKING, '18:00:00'), true).endedEntry).toMatchObject({
      clockOut: '2027-01-08T18:00:00.000Z',
      endedForLunch: true,
    });
  });

  it.each([CLOCKED_OUT, AT_LUNCH])('writes nothing while $kind', (status) => {
    expect(stopWork(createTap(status, '18:30:00'), false)).toEqual({});
  });

  it('throws device_clock_behind for a tap before the clock-in', () => {
    expect(() => stopWork(createTap(WORKING, '12:59:00'), false)).toThrow(
      expect.objectContaining({ code: 'device_clock_behind' }),
    );
  });
});
